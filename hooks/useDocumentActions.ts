import type { Href } from 'expo-router';

import { showToast } from '@/components/ui/showToast';
import { deleteDocument, setDocumentStatus } from '@/db/documents/documentLifecycle';
import { createDuplicateDraft } from '@/db/documents/duplicateDraft';
import type { Document } from '@/domain/document';
import { type DocumentStatus, STATUS_LABELS } from '@/domain/documentStatus';

import { checkFulfilled } from './checkFulfilled';
import { useDatabaseMutation } from './useDatabaseMutation';
import { useSuccessFeedback } from './useSuccessFeedback';

export type DocumentReference = Pick<Document, 'id' | 'type' | 'number' | 'status'>;

/** Each action resolves to whether it committed, and reports either outcome in a toast. */
interface DocumentActions {
  setStatus: (document: DocumentReference, status: DocumentStatus) => Promise<boolean>;
  /** Stores an unsaved copy of the saved document, and passes its editor's route to `openCopy`. */
  duplicateDocument: (
    document: DocumentReference,
    openCopy: (route: Href) => void,
  ) => Promise<boolean>;
  deleteDocument: (document: DocumentReference) => Promise<boolean>;
  isPending: boolean;
}

export function useDocumentActions(): DocumentActions {
  const showSuccess = useSuccessFeedback();

  const statusChange = useDatabaseMutation<void, DocumentReference>(setDocumentStatus, {
    errorMessage: 'Could not change the status, try again',
    onSuccess: (_result, { number, status }) =>
      showSuccess('saved', `${number} marked ${STATUS_LABELS[status].toLowerCase()}`),
  });
  const duplication = useDatabaseMutation<string, DocumentReference>(createDuplicateDraft, {
    errorMessage: 'Could not make a copy, try again',
    onSuccess: (_copyId, { number }) => showToast(`Copied from ${number}`),
  });
  const deletion = useDatabaseMutation(
    (session, { id }: DocumentReference, now) => deleteDocument(session, id, now),
    {
      errorMessage: 'Could not delete, try again',
      onSuccess: (_result, { number }) => showSuccess('deleted', `${number} deleted`),
    },
  );

  return {
    setStatus: (document, status) =>
      checkFulfilled(statusChange.mutateAsync({ ...document, status })),
    duplicateDocument: (document, openCopy) =>
      checkFulfilled(
        duplication.mutateAsync(document, {
          onSuccess: (copyId) => openCopy(`/documents/${copyId}`),
        }),
      ),
    deleteDocument: (document) => checkFulfilled(deletion.mutateAsync(document)),
    isPending: statusChange.isPending || duplication.isPending || deletion.isPending,
  };
}
