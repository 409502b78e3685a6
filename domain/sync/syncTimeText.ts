import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

const MINUTE_MS = 60_000;

export function formatLastSyncTime(lastSyncedAt: string | null, now: Date): string {
  if (lastSyncedAt === null) return 'Not yet';
  if (now.getTime() - Date.parse(lastSyncedAt) < MINUTE_MS) return 'Just now';
  return `${formatDistanceStrict(lastSyncedAt, now)} ago`;
}

export function formatRetryTime(nextRetryAt: string, now: Date): string {
  if (Date.parse(nextRetryAt) - now.getTime() < MINUTE_MS) return 'In a moment';
  return `In ${formatDistanceStrict(nextRetryAt, now)}`;
}
