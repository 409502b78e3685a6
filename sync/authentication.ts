import { getCachedEntitlement } from '@/db/entitlement';
import { joinAccount } from '@/db/outbox/accountMembership';
import { refreshEntitlement } from '@/db/refreshEntitlement';
import type { Session } from '@/db/session';
import { getSyncState, updateSyncState } from '@/db/syncState';
import { isProActive } from '@/domain/entitlement';
import type { StoreEntitlement } from '@/services/billing/BillingService';

import { type AccountApi, createAccountApi, requestToken } from './api';
import type { SyncContext } from './SyncContext';
import { hasErrorCode, SyncError } from './SyncError';

export async function hasEntitlementChanged(session: Session): Promise<boolean> {
  const { proExpiresAt } = await getSyncState(session);
  return proExpiresAt !== (await getCachedEntitlement(session))?.expiresAt;
}

/** A store request cannot be canceled, so an abort only stops the wait for it. */
export function getStoreEntitlement({ billing, signal }: SyncContext): Promise<StoreEntitlement> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(new SyncError('offline', 'store request was aborted'));
    if (signal.aborted) return handleAbort();
    signal.addEventListener('abort', handleAbort);
    void billing
      .getEntitlement()
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', handleAbort));
  });
}

/**
 * Returns a new token. The old one is deleted first and the new one is stored last, so after a crash
 * a stored token always matches the stored `userUid` and `proExpiresAt`.
 */
async function authenticateDevice(context: SyncContext): Promise<string> {
  const { database, credentials } = context;
  const { entitlement, receipt } = await refreshEntitlement(database, () =>
    getStoreEntitlement(context),
  );
  if (!isProActive(entitlement, context.getNow())) {
    throw new SyncError('lapsed', 'store reports no active subscription');
  }
  if (receipt === null) throw new SyncError('unauthorized', 'store returned no receipt');

  await credentials.deleteSessionToken();
  const state = await database.read(getSyncState);
  await database.write((session) =>
    updateSyncState(session, {
      proExpiresAt: entitlement.expiresAt,
      // A lapse applied to the previous `proExpiresAt`.
      lastError: state.lastError === 'lapsed' ? null : state.lastError,
    }),
  );

  const { token, userUid } = await requestToken(context, { installId: state.installId, receipt });
  await database.write(async (session) => {
    if (userUid !== state.userUid) await joinAccount(session, userUid);
    await updateSyncState(session, { lastError: null, lastContactAt: context.lastContactAt });
  });
  await credentials.setSessionToken(token);
  return token;
}

async function getCurrentToken({ database, credentials }: SyncContext): Promise<string | null> {
  const { userUid } = await database.read(getSyncState);
  if (userUid === null || (await database.read(hasEntitlementChanged))) return null;
  return credentials.getSessionToken();
}

/** Runs `operation` with the stored token. Without one, or after a 401, it authenticates once. */
export async function runAuthenticated(
  context: SyncContext,
  operation: (api: AccountApi) => Promise<void>,
): Promise<void> {
  const token = await getCurrentToken(context);
  if (token !== null) {
    try {
      return await operation(createAccountApi(context, token));
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) throw error;
    }
    await context.credentials.deleteSessionToken();
    await context.database.write((session) =>
      updateSyncState(session, { lastError: 'unauthorized' }),
    );
  }
  await operation(createAccountApi(context, await authenticateDevice(context)));
}
