import { Mutex } from 'async-mutex';

import type { SqliteService } from '@/services/sqlite/SqliteService';

/** Makes each call wait until the open connection closes, so seeding never overlaps the app. */
export function createExclusiveSqlite(sqlite: SqliteService): SqliteService {
  const mutex = new Mutex();
  return {
    async openConnection() {
      const releaseLock = await mutex.acquire();
      try {
        const connection = await sqlite.openConnection();
        return { ...connection, close: () => connection.close().finally(releaseLock) };
      } catch (error) {
        releaseLock();
        throw error;
      }
    },
    deleteDatabase: () => mutex.runExclusive(() => sqlite.deleteDatabase()),
  };
}
