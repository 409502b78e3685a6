// Decides from the database alone whether and when to sync, so the decision survives a restart.
import { getCachedEntitlement } from '@/db/entitlement';
import { clearRejections } from '@/db/outbox/rejections';
import { getSyncProgress } from '@/db/outbox/syncProgress';
import type { Session } from '@/db/session';
import { getSyncState, updateSyncState } from '@/db/syncState';
import { isProActive } from '@/domain/entitlement';
import { MAX_RETRY_DELAY_MS } from '@/domain/sync/backoff';

import { hasEntitlementChanged } from './authentication';
import type { RunTrigger } from './runSync';

async function isSyncAllowed(session: Session, now: Date): Promise<boolean> {
  if (!isProActive(await getCachedEntitlement(session), now)) return false;
  const { syncEnabled, lastError } = await getSyncState(session);
  return syncEnabled && (lastError !== 'lapsed' || (await hasEntitlementChanged(session)));
}

function getRemainingDelayMs(nextRetryAt: string, now: Date): number {
  const delayMs = Date.parse(nextRetryAt) - now.getTime();
  // A delay above the maximum means that the clock was set back.
  return delayMs > MAX_RETRY_DELAY_MS ? 0 : Math.max(0, delayMs);
}

/** Returns how long to wait before the next run, or null if none is needed or allowed. */
export async function getRunDelayMs(
  session: Session,
  trigger: RunTrigger,
  now: Date,
): Promise<number | null> {
  if (!(await isSyncAllowed(session, now))) return null;
  if (trigger === 'flush') return 0;

  const { nextRetryAt, lastSyncedAt, pendingCount } = await getSyncProgress(session);
  if (nextRetryAt !== null) return getRemainingDelayMs(nextRetryAt, now);
  const isDue = lastSyncedAt === null || pendingCount > 0 || (await hasEntitlementChanged(session));
  return isDue ? 0 : null;
}

/** Makes the next run send the rejected items again, and a new receipt after a 403. */
export async function clearRefusals(session: Session): Promise<void> {
  await clearRejections(session);
  if ((await getSyncState(session)).lastError === 'lapsed') {
    await updateSyncState(session, { lastError: null, proExpiresAt: null });
  }
}
