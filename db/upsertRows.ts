import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import chunk from 'lodash/chunk';
import mapValues from 'lodash/mapValues';

import type { Session } from './session';

/** Keeps a statement on the widest table under SQLite's limit of 32,766 parameters. */
const MAX_ROWS_PER_STATEMENT = 500;

export function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  return chunk(items, MAX_ROWS_PER_STATEMENT);
}

/** Inserts `rows`, or overwrites every column of the rows that have the same `id`. */
export async function upsertRows<Table extends SQLiteTable & { id: SQLiteColumn }>(
  session: Session,
  table: Table,
  rows: readonly Table['$inferInsert'][],
): Promise<void> {
  const set: Record<string, SQL> = mapValues(getTableColumns<SQLiteTable>(table), (_column, key) =>
    sql.raw(`excluded."${toSnakeCase(key)}"`),
  );
  for (const batch of splitIntoBatches(rows)) {
    await session
      .insert<SQLiteTable>(table)
      .values(batch)
      .onConflictDoUpdate({ target: table.id, set });
  }
}
