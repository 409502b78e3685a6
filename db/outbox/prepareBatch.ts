import { sql } from 'drizzle-orm';

import { createRecordId } from '@/domain/record';
import { countJsonBytes, takeWithinBatchBytes } from '@/domain/sync/batchSize';
import { getRecordKey, type Mutation } from '@/domain/sync/syncRecord';

import { outboxTable } from '../schema/sync';
import type { Session } from '../session';
import { deleteOutboxRows, isPending, referenceColumns } from './outboxRows';
import { readSyncRecords } from './readSyncRecords';

async function storeMutations(session: Session, mutations: Mutation[]): Promise<void> {
  if (mutations.length === 0) return;
  const rows = mutations.map((mutation) => ({
    entity: mutation.entity,
    recordId: mutation.id,
    isDirty: false,
    mutation,
  }));
  await session
    .insert(outboxTable)
    .values(rows)
    .onConflictDoUpdate({
      target: [outboxTable.entity, outboxTable.recordId],
      set: { isDirty: false, mutation: sql`excluded.mutation` },
    });
}

/**
 * Returns the oldest mutations that fit in one push. A stored mutation is returned unchanged,
 * because the server may have accepted it already; a new one is stored before it is returned.
 */
export async function prepareBatch(session: Session, maxItemCount: number): Promise<Mutation[]> {
  const rows = await session
    .select({ ...referenceColumns, mutation: outboxTable.mutation })
    .from(outboxTable)
    .where(isPending)
    .orderBy(sql`rowid`)
    .limit(maxItemCount);
  const unsentRows = rows.filter((row) => row.mutation === null);
  const unsentRecords = await readSyncRecords(session, unsentRows);

  const purgedRows = unsentRows.filter((row) => !unsentRecords.has(getRecordKey(row)));
  if (purgedRows.length > 0) await deleteOutboxRows(session, purgedRows);

  const candidates = rows.flatMap((row) => {
    const record = unsentRecords.get(getRecordKey(row));
    return record ? { ...record, mutationId: createRecordId() } : (row.mutation ?? []);
  });
  const batch = takeWithinBatchBytes(candidates, countJsonBytes);
  const newMutations = batch.filter((mutation) => unsentRecords.has(getRecordKey(mutation)));
  await storeMutations(session, newMutations);
  return batch;
}
