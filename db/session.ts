import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqliteConnection } from './sqliteConnection';

/** Exclusive use of the connection, for the duration of one `Database.read` or `Database.write`. */
export type Session = SqliteRemoteDatabase & {
  connection: Pick<SqliteConnection, 'executeStatement'>;
};

export interface PageRange {
  offset: number;
  limit: number;
}
