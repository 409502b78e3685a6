import type { PlanStatus } from '@/domain/plan';

/** Why the last sync run ended early. */
export type SyncErrorCode = 'offline' | 'failed' | 'unauthorized' | 'lapsed';

export type SyncStatus =
  /** The user never had Pro. */
  | 'locked'
  /** The build has no server address. */
  | 'unavailable'
  | 'off'
  | 'lapsed'
  | 'rechecking'
  | 'syncing'
  | 'offline'
  | 'retrying'
  | 'rejected'
  | 'synced';

/** What the database knows about sync. */
export interface SyncProgress {
  isEnabled: boolean;
  hasServerCopy: boolean;
  lastContactAt: string | null;
  lastSyncedAt: string | null;
  nextRetryAt: string | null;
  lastError: SyncErrorCode | null;
  pendingCount: number;
  rejectedCount: number;
}

export interface SyncSummary extends SyncProgress {
  status: SyncStatus;
}

interface SyncConditions {
  plan: PlanStatus;
  isServerConfigured: boolean;
  isRunning: boolean;
}

export function getSyncStatus(progress: SyncProgress, conditions: SyncConditions): SyncStatus {
  const { plan, isServerConfigured, isRunning } = conditions;
  if (plan === 'free' && !progress.hasServerCopy) return 'locked';
  if (!isServerConfigured) return 'unavailable';
  if (!progress.isEnabled) return 'off';
  if (plan !== 'pro' || progress.lastError === 'lapsed') return 'lapsed';
  if (progress.lastError === 'unauthorized') return 'rechecking';
  if (isRunning) return 'syncing';
  if (progress.lastError === 'offline') return 'offline';
  if (progress.lastError === 'failed') return 'retrying';
  if (progress.pendingCount > 0 || progress.lastSyncedAt === null) return 'syncing';
  return progress.rejectedCount > 0 ? 'rejected' : 'synced';
}

const INACTIVE_STATUSES: readonly SyncStatus[] = ['locked', 'unavailable', 'off', 'lapsed'];

/** Whether changes are sent to the server, now or once it can be reached. */
export function isSyncActive(status: SyncStatus): boolean {
  return !INACTIVE_STATUSES.includes(status);
}
