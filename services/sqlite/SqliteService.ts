import type { SqliteConnection } from '@/db/sqliteConnection';

export interface SqliteService {
  /** Opens the app's database file, creating it if needed, in a location excluded from backups. */
  openConnection(): Promise<SqliteConnection>;
  /** Deletes the closed database with its `-wal`, `-shm` and `-journal` files, if they exist. */
  deleteDatabase(): Promise<void>;
}
