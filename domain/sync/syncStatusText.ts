import { formatCount } from '@/domain/formatCount';

import type { SyncSummary } from './syncStatus';

/** One line for a settings row or a heading. */
export function formatSyncStatus({ status, pendingCount, rejectedCount }: SyncSummary): string {
  const changes = formatCount(pendingCount, 'change');
  switch (status) {
    case 'locked':
      return 'Comes with Pro';
    case 'unavailable':
      return 'Not available in this version';
    case 'off':
      return 'Sync is off';
    case 'lapsed':
      return 'Paused because Pro ended';
    case 'rechecking':
      return 'Checking your Pro plan';
    case 'syncing':
      return pendingCount > 0 ? `Syncing ${changes}…` : 'Syncing…';
    case 'offline':
      return pendingCount > 0 ? `${changes} waiting to sync` : 'Waiting for a connection';
    case 'retrying':
      return 'Couldn’t sync right now';
    case 'rejected':
      return `${formatCount(rejectedCount, 'item')} couldn’t sync`;
    case 'synced':
      return 'Everything is synced';
  }
}
