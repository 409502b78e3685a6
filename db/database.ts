import { Mutex } from 'async-mutex';
import { drizzle } from 'drizzle-orm/sqlite-proxy';

import { migrateDatabase } from './migrateDatabase';
import type { Session } from './session';
import type { SqliteConnection, SqlValue } from './sqliteConnection';
import { runTransaction } from './transaction';

export type DatabaseOperation<Result> = (session: Session) => Promise<Result>;

/** Operations run one at a time, so calling `read` or `write` inside an operation deadlocks. */
export interface Database {
  /** Runs `operation` outside a transaction. */
  read<Result>(operation: DatabaseOperation<Result>): Promise<Result>;
  /** Runs `operation` in one transaction, which rolls back if it throws. */
  write<Result>(operation: DatabaseOperation<Result>): Promise<Result>;
  /** Calls `listener` after each committed `write`. Returns the unsubscribe function. */
  onCommit(listener: () => void): () => void;
  /** Waits for the queued operations. Later ones reject; a second `close` does nothing. */
  close(): Promise<void>;
}

/** Configures and migrates `connection`. On failure it is closed with its data unchanged. */
export async function openDatabase(connection: SqliteConnection): Promise<Database> {
  try {
    await connection.executeScript('PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON');
    // With foreign keys on, a migration that rebuilds a table would cascade its DROP TABLE.
    await connection.executeScript('PRAGMA foreign_keys = OFF');
    await migrateDatabase(connection);
    await connection.executeScript('PRAGMA foreign_keys = ON');
  } catch (error) {
    await connection.close();
    throw error;
  }
  return createDatabase(connection);
}

function createSession(connection: SqliteConnection): Session {
  const queryBuilder = drizzle(
    async (sql, parameters, method) => {
      const rows = await connection.executeStatement(sql, parameters);
      // For `get`, Drizzle expects the first row itself, or undefined.
      return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
    },
    // Drizzle reads `casing` only from the third argument; the second is the batch callback.
    undefined,
    { casing: 'snake_case' },
  );
  return Object.assign(queryBuilder, { connection });
}

function createDatabase(connection: SqliteConnection): Database {
  const session = createSession(connection);
  const mutex = new Mutex();
  const commitListeners = new Set<() => void>();
  let isOpen = true;

  function runExclusive<Result>(operation: DatabaseOperation<Result>): Promise<Result> {
    return mutex.runExclusive(() => {
      if (!isOpen) throw new Error('database is closed');
      return operation(session);
    });
  }

  return {
    read: runExclusive,
    async write(operation) {
      const result = await runExclusive(() => runTransaction(connection, () => operation(session)));
      commitListeners.forEach((listener) => listener());
      return result;
    },
    onCommit(listener) {
      commitListeners.add(listener);
      return () => commitListeners.delete(listener);
    },
    close: () =>
      mutex.runExclusive(async () => {
        if (isOpen) await connection.close();
        isOpen = false;
      }),
  };
}
