import type { SqliteConnection } from './sqliteConnection';

export async function runTransaction<Result>(
  connection: SqliteConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk. ROLLBACK then fails, and must not hide `error`.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
