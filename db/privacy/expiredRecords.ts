import { and, eq, gt, inArray, isNotNull, lte, notExists, or, type SQL } from 'drizzle-orm';

import { clientTable } from '../schema/clients';
import { documentTable } from '../schema/documents';
import { presetTable } from '../schema/presets';
import { outboxTable } from '../schema/sync';
import type { Session } from '../session';

const RECORD_TABLES = [
  { entity: 'document', table: documentTable },
  { entity: 'client', table: clientTable },
  { entity: 'preset', table: presetTable },
] as const;

type RecordTable = (typeof RECORD_TABLES)[number];

function createExpiryCondition(
  session: Session,
  { entity, table }: RecordTable,
  now: Date,
): SQL | undefined {
  // A mutation that was sent may have reached the server even though `rev` is still 0.
  const mayExistOnServer = or(gt(table.rev, 0), isNotNull(outboxTable.mutation));
  const unconfirmedDeletion = session
    .select({ recordId: outboxTable.recordId })
    .from(outboxTable)
    .where(
      and(eq(outboxTable.entity, entity), eq(outboxTable.recordId, table.id), mayExistOnServer),
    );
  return and(
    eq(table.deleted, true),
    lte(table.purgeAt, now.toISOString()),
    notExists(unconfirmedDeletion),
  );
}

export async function hasExpiredRecords(session: Session, now: Date): Promise<boolean> {
  for (const recordTable of RECORD_TABLES) {
    const { table } = recordTable;
    const isExpired = createExpiryCondition(session, recordTable, now);
    const row = await session.select({ id: table.id }).from(table).where(isExpired).limit(1).get();
    if (row) return true;
  }
  return false;
}

/** Removes the soft-deleted records whose retention has ended, with their lines and outbox rows. */
export async function deleteExpiredRecords(session: Session, now: Date): Promise<void> {
  for (const recordTable of RECORD_TABLES) {
    const { entity, table } = recordTable;
    const isExpired = createExpiryCondition(session, recordTable, now);
    const expiredIds = session.select({ id: table.id }).from(table).where(isExpired);
    await session
      .delete(outboxTable)
      .where(and(eq(outboxTable.entity, entity), inArray(outboxTable.recordId, expiredIds)));
    await session.delete(table).where(isExpired);
  }
}
