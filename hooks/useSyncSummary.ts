import { useStore } from 'zustand';

import { useRuntime } from '@/context/RuntimeContext';
import { getSyncProgress } from '@/db/outbox/syncProgress';
import { getSyncStatus, type SyncSummary } from '@/domain/sync/syncStatus';

import { usePlanStatus } from './billing/usePlanStatus';
import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns undefined until the first read finishes. */
export function useSyncSummary(): SyncSummary | undefined {
  const { services, syncEngine } = useRuntime();
  const progress = useDatabaseQuery(['syncProgress'], getSyncProgress).data;
  const conditions = {
    plan: usePlanStatus(),
    isServerConfigured: services.apiBaseUrl !== null,
    isRunning: useStore(syncEngine.activity, (activity) => activity.isRunning),
  };
  return progress && { ...progress, status: getSyncStatus(progress, conditions) };
}
