import { addDays } from 'date-fns/addDays';

export const DELETED_RECORD_RETENTION_DAYS = 30;

/** `startTime` is when the record was deleted, or when the server confirmed the deletion. */
export function computePurgeTimestamp(startTime: Date): string {
  return addDays(startTime, DELETED_RECORD_RETENTION_DAYS).toISOString();
}
