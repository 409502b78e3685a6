import { Directory, Paths } from 'expo-file-system';

import { createDirectoryWithoutBackup, deleteIfExists } from '@/services/files/fileEntries';

import { openSqliteConnection } from './openSqliteConnection';
import type { SqliteService } from './SqliteService';

export function createSqliteService(): SqliteService {
  // expo-sqlite's default directory on both platforms.
  const databaseDirectory = new Directory(Paths.document, 'SQLite');

  return {
    async openConnection() {
      createDirectoryWithoutBackup(databaseDirectory);
      return openSqliteConnection();
    },
    // `deleteDatabaseAsync` would leave the `-wal`, `-shm` and `-journal` files behind.
    deleteDatabase: async () => deleteIfExists(databaseDirectory),
  };
}
