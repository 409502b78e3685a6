import { and, eq, inArray, isNotNull, isNull, or, type SQL, sql } from 'drizzle-orm';

import { getIdsOfEntity, getRecordKey, type RecordReference } from '@/domain/sync/syncRecord';
import { SYNC_ENTITIES } from '@/domain/syncEntity';

import { outboxTable } from '../schema/sync';
import type { Session } from '../session';

export const isPending = isNull(outboxTable.rejection);
export const isRejected = isNotNull(outboxTable.rejection);

export const referenceColumns = { entity: outboxTable.entity, id: outboxTable.recordId };

/** Matches the outbox rows of `references`, and no row if there are none. */
export function matchOutboxRows(references: readonly RecordReference[]): SQL {
  const conditions = SYNC_ENTITIES.map((entity) => {
    const ids = getIdsOfEntity(references, entity);
    if (ids.length === 0) return undefined;
    return and(eq(outboxTable.entity, entity), inArray(outboxTable.recordId, ids));
  });
  return or(...conditions) ?? sql`false`;
}

/** Returns the record keys of those `references` that have unacknowledged changes. */
export async function getOutboxKeys(
  session: Session,
  references: readonly RecordReference[],
): Promise<Set<string>> {
  const rows = await session
    .select(referenceColumns)
    .from(outboxTable)
    .where(matchOutboxRows(references));
  return new Set(rows.map(getRecordKey));
}

export async function deleteOutboxRows(
  session: Session,
  references: readonly RecordReference[],
): Promise<void> {
  await session.delete(outboxTable).where(matchOutboxRows(references));
}
