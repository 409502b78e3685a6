import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import chunk from 'lodash/chunk';

import type { Session } from './session';
import type { SqlValue } from './sqliteConnection';

/** Keeps a statement on the widest table under SQLite's limit of 32,766 parameters. */
const MAX_ROWS_PER_STATEMENT = 500;

export function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  return chunk(items, MAX_ROWS_PER_STATEMENT);
}

function buildUpsertSql(table: SQLiteTable, rowCount: number): string {
  const columnNames = Object.keys(getTableColumns(table)).map((key) => `"${toSnakeCase(key)}"`);
  const rowPlaceholders = `(${columnNames.map(() => '?').join()})`;
  return `INSERT INTO "${getTableName(table)}" (${columnNames.join()})
    VALUES ${Array(rowCount).fill(rowPlaceholders).join()}
    ON CONFLICT DO UPDATE SET ${columnNames.map((name) => `${name} = excluded.${name}`).join()}`;
}

function listParameters(table: SQLiteTable, rows: readonly Record<string, unknown>[]): SqlValue[] {
  const columns = Object.entries(getTableColumns(table));
  return rows.flatMap((row) =>
    columns.map(([key, column]) => {
      const value = row[key] ?? null;
      return value === null ? null : (column.mapToDriverValue(value) as SqlValue);
    }),
  );
}

/**
 * Inserts `rows`, or overwrites the rows that have the same primary key. An omitted column becomes
 * NULL. It does not use Drizzle's insert builder, which takes most of the time of a large import.
 */
export async function upsertRows<Table extends SQLiteTable>(
  session: Session,
  table: Table,
  rows: readonly Table['$inferInsert'][],
): Promise<void> {
  for (const batch of splitIntoBatches(rows)) {
    await session.connection.executeStatement(
      buildUpsertSql(table, batch.length),
      listParameters(table, batch),
    );
  }
}
