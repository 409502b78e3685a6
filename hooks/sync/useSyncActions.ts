import { useToast } from '@/components/ui/useToast';
import { useRuntime } from '@/context/RuntimeContext';
import { getSyncProgress } from '@/db/outbox/syncProgress';

interface SyncActions {
  syncNow: () => void;
  enableSync: () => void;
}

export function useSyncActions(): SyncActions {
  const { database, syncEngine } = useRuntime();
  const { showToast } = useToast();

  /** A run can end in the state in which it began, so only a toast shows that it happened. */
  async function syncAndReport(): Promise<void> {
    const startedAt = new Date().toISOString();
    await syncEngine.syncNow();
    const { lastSyncedAt, lastError, rejectedCount } = await database.read(getSyncProgress);
    const isComplete = lastSyncedAt !== null && lastSyncedAt >= startedAt;
    if (lastError === 'offline') showToast('Still no connection', { tone: 'error' });
    else if (!isComplete) showToast('Could not sync', { tone: 'error' });
    else if (rejectedCount > 0) showToast('Not everything synced', { tone: 'error' });
    else showToast('Sync finished');
  }

  return {
    syncNow() {
      syncAndReport().catch(() => showToast('Could not sync', { tone: 'error' }));
    },
    enableSync() {
      syncEngine
        .enableSync()
        .catch(() => showToast('Could not turn on sync, try again', { tone: 'error' }));
    },
  };
}
