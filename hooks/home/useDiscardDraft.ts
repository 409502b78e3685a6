import type { UseMutationResult } from '@tanstack/react-query';

import { useToast } from '@/components/ui/useToast';
import { useServices } from '@/context/RuntimeContext';
import { deleteUnsavedDraft } from '@/db/unsavedDrafts';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';

/** The mutation takes the `documentId` of the draft. */
export function useDiscardDraft(): UseMutationResult<void, Error, string> {
  const { haptics } = useServices();
  const { showToast } = useToast();
  return useDatabaseMutation(deleteUnsavedDraft, {
    errorMessage: 'Could not discard the draft, try again',
    onSuccess: () => {
      haptics.playFeedback('deleted');
      showToast('Draft discarded');
    },
  });
}
