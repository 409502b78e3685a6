import { useMutation } from '@tanstack/react-query';

import { showToast } from '@/components/ui/showToast';
import { useRuntime } from '@/context/RuntimeContext';
import { getSyncProgress } from '@/db/outbox/syncProgress';
import type { SyncProgress } from '@/domain/sync/syncStatus';

const FAILURE_MESSAGE = 'Could not sync';

function getFailureMessage(progress: SyncProgress, startedAt: string): string | null {
  const { lastError, lastSyncedAt, rejectedCount } = progress;
  if (lastError === 'offline') return 'No connection';
  if (lastSyncedAt === null || lastSyncedAt < startedAt) return FAILURE_MESSAGE;
  return rejectedCount > 0 ? 'Not everything synced' : null;
}

/** A run can end in the state in which it began, so a toast reports its outcome. */
export function useSyncNow(): () => void {
  const { database, syncEngine } = useRuntime();
  return useMutation({
    async mutationFn() {
      const startedAt = new Date().toISOString();
      await syncEngine.syncNow();
      return getFailureMessage(await database.read(getSyncProgress), startedAt);
    },
    onSuccess(failureMessage) {
      if (failureMessage) showToast(failureMessage, { tone: 'error' });
      else showToast('Sync finished');
    },
    onError: () => showToast(FAILURE_MESSAGE, { tone: 'error' }),
  }).mutate;
}
