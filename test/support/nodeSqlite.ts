import { rmSync } from 'node:fs';

import BetterSqlite from 'better-sqlite3';

import type { SqliteConnection, SqlValue } from '@/db/sqliteConnection';
import type { SqliteService } from '@/services/sqlite/SqliteService';

/** better-sqlite3 creates its errors outside Jest's sandbox, where they are not `instanceof Error`. */
function rethrowInCurrentRealm<Result>(operation: () => Result): Result {
  try {
    return operation();
  } catch (error) {
    throw new Error((error as Error).message);
  }
}

export function openNodeConnection(filePath = ':memory:'): SqliteConnection {
  const sqlite = new BetterSqlite(filePath);
  return {
    executeStatement: async (sql, parameters) =>
      rethrowInCurrentRealm(() => {
        const statement = sqlite.prepare<SqlValue[], SqlValue[]>(sql);
        if (statement.reader) return statement.raw().all(...parameters);
        statement.run(...parameters);
        return [];
      }),
    async executeScript(sql) {
      rethrowInCurrentRealm(() => sqlite.exec(sql));
    },
    async close() {
      sqlite.close();
    },
  };
}

export function createNodeSqliteService(filePath: string): SqliteService {
  return {
    openConnection: async () => openNodeConnection(filePath),
    async deleteDatabase() {
      for (const suffix of ['', '-wal', '-shm', '-journal']) {
        rmSync(filePath + suffix, { force: true });
      }
    },
  };
}
