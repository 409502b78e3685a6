import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { type DocumentReference, useDocumentActions } from '@/hooks/useDocumentActions';
import { useIsPro } from '@/hooks/useEntitlement';

const MESSAGE = 'This can’t be undone. A PDF you already sent is not affected.';
const QUOTA_MESSAGE = 'Deleting doesn’t give back a free invoice.';

interface DeleteDocumentSheetProps {
  /** The sheet is open while this is not null. */
  document: DocumentReference | null;
  onClose: () => void;
  /** Called after `onClose`, once the deletion has committed. */
  onDeleted?: () => void;
}

export function DeleteDocumentSheet({
  document,
  onClose,
  onDeleted,
}: DeleteDocumentSheetProps): ReactElement {
  const { deleteDocument, isPending } = useDocumentActions();
  const isQuotaRelevant = !useIsPro() && document?.type === 'invoice';

  async function handleConfirm(): Promise<void> {
    if (!document || !(await deleteDocument(document))) return;
    onClose();
    onDeleted?.();
  }

  return (
    <ConfirmSheet
      visible={document !== null}
      title={`Delete ${document?.number}?`}
      message={isQuotaRelevant ? `${MESSAGE} ${QUOTA_MESSAGE}` : MESSAGE}
      confirmLabel={`Delete ${document?.type}`}
      destructive
      loading={isPending}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
