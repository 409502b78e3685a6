import { and, eq, inArray } from 'drizzle-orm';
import uniq from 'lodash/uniq';

import { computePurgeTimestamp } from '@/domain/retention';
import { getIdsOfEntity, type SyncRecord } from '@/domain/sync/syncRecord';
import { SYNC_ENTITIES } from '@/domain/syncEntity';

import { businessProfileTable } from '../schema/businessProfile';
import { outboxTable } from '../schema/sync';
import type { Session } from '../session';
import { COLLECTION_ENTITIES, COLLECTIONS } from './collections';
import { matchOutboxRows } from './outboxRows';

async function storeRev(session: Session, records: SyncRecord[], rev: number): Promise<void> {
  for (const entity of SYNC_ENTITIES) {
    const ids = getIdsOfEntity(records, entity);
    const table = entity === 'profile' ? businessProfileTable : COLLECTIONS[entity].table;
    if (ids.length > 0) await session.update(table).set({ rev }).where(inArray(table.id, ids));
  }
}

async function restartRetention(
  session: Session,
  tombstones: SyncRecord[],
  now: Date,
): Promise<void> {
  for (const entity of COLLECTION_ENTITIES) {
    const ids = getIdsOfEntity(tombstones, entity);
    if (ids.length === 0) continue;
    const { table } = COLLECTIONS[entity];
    await session
      .update(table)
      .set({ purgeAt: computePurgeTimestamp(now) })
      .where(and(inArray(table.id, ids), eq(table.deleted, true)));
  }
}

/** `records` have the revs that the server assigned. One edited since it was sent stays queued. */
export async function acknowledgeMutations(
  session: Session,
  records: readonly SyncRecord[],
  now: Date,
): Promise<void> {
  for (const rev of uniq(records.map((record) => record.rev))) {
    const recordsWithRev = records.filter((record) => record.rev === rev);
    await storeRev(session, recordsWithRev, rev);
  }
  const tombstones = records.filter((record) => record.op === 'delete');
  await restartRetention(session, tombstones, now);

  const isAcknowledged = matchOutboxRows(records);
  await session.delete(outboxTable).where(and(isAcknowledged, eq(outboxTable.isDirty, false)));
  await session.update(outboxTable).set({ mutation: null }).where(isAcknowledged);
}
