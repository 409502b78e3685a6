import { openDatabaseAsync } from 'expo-sqlite';

import type { SqliteConnection, SqlValue } from '@/db/sqliteConnection';

export const DATABASE_NAME = 'saybill.db';

export async function openSqliteConnection(): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
  return {
    async executeStatement(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        // Finalizing fails only after the statement has failed, and must not hide that error.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
    executeScript: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
  };
}
