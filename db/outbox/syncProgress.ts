import { count, type SQL } from 'drizzle-orm';
import sum from 'lodash/sum';

import { getUnsentLogoUri } from '@/domain/sync/recordConversion';
import type { SyncProgress } from '@/domain/sync/syncStatus';
import type { SyncEntity } from '@/domain/syncEntity';

import { getProfile } from '../businessProfile';
import { definePreparedQuery } from '../definePreparedQuery';
import { outboxTable } from '../schema/sync';
import type { Session } from '../session';
import { getSyncState } from '../syncState';
import { isPending, isRejected, referenceColumns } from './outboxRows';

interface UnsentLogo {
  logoUri: string;
  state: 'pending' | 'rejected';
}

export async function getUnsentLogo(session: Session): Promise<UnsentLogo | null> {
  const logoUri = getUnsentLogoUri(await getProfile(session));
  if (logoUri === null) return null;
  const { userUid, rejectedLogoUri } = await getSyncState(session);
  if (userUid === null) return null;
  return { logoUri, state: logoUri === rejectedLogoUri ? 'rejected' : 'pending' };
}

const preparePendingRowQuery = definePreparedQuery((session) =>
  session.select(referenceColumns).from(outboxTable).where(isPending).limit(1),
);

export async function hasPendingMutations(session: Session): Promise<boolean> {
  return (await preparePendingRowQuery(session).get()) !== undefined;
}

async function countOutboxRows(
  session: Session,
  condition: SQL,
): Promise<Record<SyncEntity, number>> {
  const rows = await session
    .select({ entity: outboxTable.entity, rowCount: count() })
    .from(outboxTable)
    .where(condition)
    .groupBy(outboxTable.entity);
  const counts = { profile: 0, client: 0, preset: 0, document: 0 };
  for (const { entity, rowCount } of rows) counts[entity] = rowCount;
  return counts;
}

/** The profile and its logo count as one change. */
export async function countPendingChanges(session: Session): Promise<Record<SyncEntity, number>> {
  const counts = await countOutboxRows(session, isPending);
  const isLogoPending = (await getUnsentLogo(session))?.state === 'pending';
  return isLogoPending ? { ...counts, profile: 1 } : counts;
}

async function countRejectedItems(session: Session): Promise<number> {
  const recordCount = sum(Object.values(await countOutboxRows(session, isRejected)));
  const isLogoRejected = (await getUnsentLogo(session))?.state === 'rejected';
  return isLogoRejected ? recordCount + 1 : recordCount;
}

export async function getSyncProgress(session: Session): Promise<SyncProgress> {
  const state = await getSyncState(session);
  return {
    isEnabled: state.syncEnabled,
    hasServerCopy: state.userUid !== null,
    lastContactAt: state.lastContactAt,
    lastSyncedAt: state.lastPulledAt,
    nextRetryAt: state.nextRetryAt,
    lastError: state.lastError,
    pendingCount: sum(Object.values(await countPendingChanges(session))),
    rejectedCount: await countRejectedItems(session),
  };
}
