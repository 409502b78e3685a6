import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useRuntime } from '@/context/RuntimeContext';
import { useSuccessFeedback } from '@/hooks/useSuccessFeedback';
import type { SyncedCopyDeletion } from '@/sync/SyncEngine';

export function useDeleteSyncedCopy(
  onDeleted: () => void,
): UseMutationResult<SyncedCopyDeletion, Error, void> {
  const { syncEngine } = useRuntime();
  const showSuccess = useSuccessFeedback();
  return useMutation({
    mutationFn: () => syncEngine.deleteSyncedCopy(),
    onSuccess(outcome) {
      if (outcome !== 'deleted') return;
      onDeleted();
      showSuccess('deleted', 'Synced copy deleted. Sync is off');
    },
  });
}
