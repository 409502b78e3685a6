import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { type MenuItem, MenuSheet } from '@/components/ui/MenuSheet';
import { useRegion } from '@/context/RuntimeContext';
import type { DocumentSummary } from '@/domain/documentList';
import { isPayable } from '@/domain/documentStatus';
import { formatMoney } from '@/domain/money';
import { useDocumentActions } from '@/hooks/useDocumentActions';

import { DeleteDocumentSheet } from './DeleteDocumentSheet';

interface DocumentRowMenuProps {
  /** The menu is open while this is not null. */
  document: DocumentSummary | null;
  onClose: () => void;
}

function formatSubtitle({ clientName, total, currency }: DocumentSummary, locale: string): string {
  return [formatMoney(total, currency, locale), clientName].filter(Boolean).join(' · ');
}

export function DocumentRowMenu({ document, onClose }: DocumentRowMenuProps): ReactElement {
  const { locale } = useRegion();
  const { setStatus, duplicateDocument } = useDocumentActions();
  const [documentToDelete, setDocumentToDelete] = useState<DocumentSummary | null>(null);

  function buildMenuItems(target: DocumentSummary): MenuItem[] {
    const markPaidItem: MenuItem = {
      label: 'Mark paid',
      icon: 'checkmark-circle-outline',
      onPress: () => setStatus(target, 'paid'),
    };
    return [
      ...(isPayable(target) ? [markPaidItem] : []),
      {
        label: 'Duplicate',
        icon: 'copy-outline',
        onPress: () => duplicateDocument(target, router.push),
      },
      {
        label: 'Delete',
        icon: 'trash-outline',
        destructive: true,
        onPress: () => setDocumentToDelete(target),
      },
    ];
  }

  return (
    <>
      <MenuSheet
        visible={document !== null}
        title={document?.number ?? ''}
        subtitle={document ? formatSubtitle(document, locale) : ''}
        items={document ? buildMenuItems(document) : []}
        onClose={onClose}
      />
      <DeleteDocumentSheet document={documentToDelete} onClose={() => setDocumentToDelete(null)} />
    </>
  );
}
