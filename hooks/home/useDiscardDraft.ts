import type { UseMutationResult } from '@tanstack/react-query';

import { deleteUnsavedDraft } from '@/db/unsavedDrafts';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useSuccessFeedback } from '@/hooks/useSuccessFeedback';

/** The mutation takes the `documentId` of the draft. */
export function useDiscardDraft(): UseMutationResult<void, Error, string> {
  const showSuccess = useSuccessFeedback();
  return useDatabaseMutation(deleteUnsavedDraft, {
    errorMessage: 'Could not discard the draft, try again',
    onSuccess: () => showSuccess('deleted', 'Draft discarded'),
  });
}
