import { leaveAccount } from '@/db/outbox/accountMembership';
import { getSyncState, updateSyncState } from '@/db/syncState';

import { createAccountApi, requestToken } from './api';
import { getStoreEntitlement } from './authentication';
import type { SyncContext } from './SyncContext';
import type { SyncedCopyDeletion } from './SyncEngine';
import { classifyError, hasErrorCode, SyncError } from './SyncError';

/** The server issues a token even for an expired receipt, if the account exists. */
async function deleteWithNewToken(context: SyncContext, installId: string): Promise<void> {
  const { receipt } = await getStoreEntitlement(context);
  if (receipt === null) throw new SyncError('failed', 'store returned no receipt');
  try {
    const { token } = await requestToken(context, { installId, receipt });
    await createAccountApi(context, token).deleteAccount();
  } catch (error) {
    const isAlreadyDeleted = hasErrorCode(error, 'lapsed');
    if (!isAlreadyDeleted) throw error;
  }
}

async function deleteAccount(context: SyncContext, installId: string): Promise<void> {
  const token = await context.credentials.getSessionToken();
  try {
    if (token !== null) return await createAccountApi(context, token).deleteAccount();
  } catch (error) {
    if (!hasErrorCode(error, 'unauthorized')) throw error;
  }
  await deleteWithNewToken(context, installId);
}

export async function deleteSyncedCopy(context: SyncContext): Promise<SyncedCopyDeletion> {
  const { database, credentials } = context;
  try {
    const { installId, userUid, lastContactAt } = await database.read(getSyncState);
    if (userUid !== null) await deleteAccount(context, installId);
    await credentials.deleteSessionToken();
    await database.write(async (session) => {
      await leaveAccount(session);
      await updateSyncState(session, { lastContactAt: context.lastContactAt ?? lastContactAt });
    });
    return 'deleted';
  } catch (error) {
    return classifyError(context, error) === 'offline' ? 'offline' : 'failed';
  }
}
