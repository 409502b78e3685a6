import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useToast } from '@/components/ui/useToast';
import { useRuntime } from '@/context/RuntimeContext';
import type { SyncedCopyDeletion } from '@/sync/SyncEngine';

export function useDeleteSyncedCopy(
  onDeleted: () => void,
): UseMutationResult<SyncedCopyDeletion, Error, void> {
  const { services, syncEngine } = useRuntime();
  const { showToast } = useToast();
  return useMutation({
    mutationFn: () => syncEngine.deleteSyncedCopy(),
    onSuccess(outcome) {
      if (outcome !== 'deleted') return;
      onDeleted();
      services.haptics.playFeedback('deleted');
      showToast('Synced copy deleted. Sync is off');
    },
  });
}
