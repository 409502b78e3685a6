const SECOND_MS = 1_000;
const MINUTE_MS = 60 * SECOND_MS;

const RETRY_DELAYS_MS = [5 * SECOND_MS, 30 * SECOND_MS, 2 * MINUTE_MS, 10 * MINUTE_MS];
export const MAX_RETRY_DELAY_MS = 30 * MINUTE_MS;

/** `failureCount` is the number of consecutive failed runs, from 1. */
export function getRetryDelayMs(failureCount: number): number {
  return RETRY_DELAYS_MS[failureCount - 1] ?? MAX_RETRY_DELAY_MS;
}
