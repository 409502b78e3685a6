import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { openCapture } from '@/components/capture/openCapture';
import { DocumentRowMenu } from '@/components/documents/DocumentRowMenu';
import { DOCUMENT_TYPE_ICONS } from '@/components/documents/documentTypeOptions';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { type MenuItem, MenuSheet } from '@/components/ui/MenuSheet';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import type { ClientSummary } from '@/domain/clientList';
import type { DocumentSummary } from '@/domain/documentList';
import { useSetClientArchived } from '@/hooks/clients/useClientActions';

import { ClientDocumentList } from './ClientDocumentList';
import { DeleteClientSheet } from './DeleteClientSheet';

export function ClientDetails({ client }: { client: ClientSummary }): ReactElement {
  const { id, name, archived } = client;
  const setClientArchived = useSetClientArchived();
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | null>(null);
  const [menuDocument, setMenuDocument] = useState<DocumentSummary | null>(null);

  function toggleArchived(): void {
    setClientArchived({ id, archived: !archived });
  }

  const activeClientItems: MenuItem[] = [
    {
      label: 'New estimate',
      icon: DOCUMENT_TYPE_ICONS.estimate,
      onPress: () => openCapture('estimate', id),
    },
    { label: 'Archive', icon: 'archive-outline', onPress: toggleArchived },
  ];
  const deleteItem: MenuItem = {
    label: 'Delete',
    icon: 'trash-outline',
    destructive: true,
    onPress: () => setOpenSheet('delete'),
  };

  return (
    <Screen>
      <StackHeader
        title="Client"
        right={
          <>
            <IconButton
              icon="create-outline"
              label="Edit client"
              onPress={() => router.navigate(`/clients/${id}/edit`)}
            />
            <IconButton
              icon="ellipsis-horizontal"
              label="More"
              onPress={() => setOpenSheet('menu')}
            />
          </>
        }
      />
      <ClientDocumentList client={client} onMenuPress={setMenuDocument} />
      <BottomBar>
        {archived ? (
          <Button label="Restore client" icon="arrow-undo-outline" onPress={toggleArchived} />
        ) : (
          <Button label="New invoice" icon="mic" onPress={() => openCapture('invoice', id)} />
        )}
      </BottomBar>
      <MenuSheet
        visible={openSheet === 'menu'}
        title={name}
        items={archived ? [deleteItem] : [...activeClientItems, deleteItem]}
        onClose={() => setOpenSheet(null)}
      />
      <DeleteClientSheet
        visible={openSheet === 'delete'}
        client={client}
        onClose={() => setOpenSheet(null)}
      />
      <DocumentRowMenu document={menuDocument} onClose={() => setMenuDocument(null)} />
    </Screen>
  );
}
