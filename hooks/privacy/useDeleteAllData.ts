import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useRuntime } from '@/context/RuntimeContext';
import { markDeletionPending } from '@/privacy/deleteAllData';

/** Why a deletion did not start. The local data is intact in every case. */
type DeletionFailure = 'serverOffline' | 'serverFailed' | 'markerFailed';

interface DeletionOptions {
  includesSyncedCopy: boolean;
}

/** Restarts the app, whose launch deletes the data and reports the outcome. */
export function useDeleteAllData(): UseMutationResult<
  DeletionFailure | null,
  Error,
  DeletionOptions
> {
  const { services, syncEngine, restart } = useRuntime();
  return useMutation({
    async mutationFn({ includesSyncedCopy }) {
      // The server copy goes first: without the token and the installId it is unreachable.
      const serverOutcome = includesSyncedCopy ? await syncEngine.deleteSyncedCopy() : null;
      if (serverOutcome === 'offline') return 'serverOffline';
      if (serverOutcome === 'failed') return 'serverFailed';
      try {
        await markDeletionPending(services.preferences);
      } catch {
        return 'markerFailed';
      }
      restart();
      return null;
    },
  });
}
