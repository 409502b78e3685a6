import { addMilliseconds } from 'date-fns/addMilliseconds';

import { getCachedEntitlement } from '@/db/entitlement';
import type { Session } from '@/db/session';
import { getSyncState, type SyncState, updateSyncState } from '@/db/syncState';
import { isProActive } from '@/domain/entitlement';
import { getRetryDelayMs } from '@/domain/sync/backoff';
import type { SyncErrorCode } from '@/domain/sync/syncStatus';

import type { AccountApi } from './api';
import { runAuthenticated } from './authentication';
import { reconcileLogo, uploadPendingLogo } from './logoTransfer';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import type { SyncContext } from './SyncContext';
import { classifyError } from './SyncError';

/** A flush restarts the backoff schedule; a timer continues it. */
export type RunTrigger = 'flush' | 'timer';

const NO_FAILURE = { lastError: null, failureCount: 0, nextRetryAt: null };

async function exchangeChanges(context: SyncContext, api: AccountApi): Promise<void> {
  // A profile with no key deletes the server's logo, so the outbox is emptied before the upload.
  await pushChanges(context, api);
  await uploadPendingLogo(context, api);
  await pushChanges(context, api);
  // The pull skips records in the outbox and a replayed success returns no server copy, so no sent
  // mutation may be unacknowledged at this point.
  const lastPage = await pullChanges(context, api);
  await reconcileLogo(context, api, lastPage.logoRemoteKey);
}

async function getFailureState(
  session: Session,
  { code, trigger }: { code: SyncErrorCode; trigger: RunTrigger },
  now: Date,
): Promise<Partial<SyncState>> {
  // The cached entitlement already stops sync, and a restored one must not find an error.
  if (!isProActive(await getCachedEntitlement(session), now)) return NO_FAILURE;
  if (code === 'lapsed') return { ...NO_FAILURE, lastError: code };

  const failureCount = trigger === 'timer' ? (await getSyncState(session)).failureCount + 1 : 1;
  const nextRetryAt = addMilliseconds(now, getRetryDelayMs(failureCount)).toISOString();
  return { lastError: code, failureCount, nextRetryAt };
}

/** Runs one sync and stores its outcome, unless it is aborted. */
export async function runSync(context: SyncContext, trigger: RunTrigger): Promise<void> {
  const code = await runAuthenticated(context, (api) => exchangeChanges(context, api)).then(
    () => null,
    (error: unknown) => classifyError(context, error),
  );
  if (context.signal.aborted) return;

  const now = context.getNow();
  await context.database.write(async (session) => {
    const outcome = code
      ? await getFailureState(session, { code, trigger }, now)
      : { ...NO_FAILURE, lastPulledAt: now.toISOString() };
    await updateSyncState(session, { ...outcome, lastContactAt: context.lastContactAt });
  });
}
