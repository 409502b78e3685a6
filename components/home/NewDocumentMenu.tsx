import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { openCapture } from '@/components/capture/openCapture';
import { DOCUMENT_TYPE_ICONS } from '@/components/documents/documentTypeOptions';
import { IconButton } from '@/components/ui/IconButton';
import { type MenuItem, MenuSheet } from '@/components/ui/MenuSheet';

const MENU_ITEMS: MenuItem[] = [
  {
    label: 'New invoice',
    subtitle: 'Bill for a finished job',
    icon: DOCUMENT_TYPE_ICONS.invoice,
    onPress: () => openCapture('invoice'),
  },
  {
    label: 'New estimate',
    subtitle: 'Quote a job before you start',
    icon: DOCUMENT_TYPE_ICONS.estimate,
    onPress: () => openCapture('estimate'),
  },
  {
    label: 'New client',
    subtitle: 'Save their details for next time',
    icon: 'person-add-outline',
    onPress: () => router.navigate('/clients/new'),
  },
];

export function NewDocumentMenu(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton icon="add" label="Create" variant="filled" onPress={() => setIsOpen(true)} />
      <MenuSheet
        visible={isOpen}
        title="Create"
        items={MENU_ITEMS}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
