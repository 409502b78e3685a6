import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

/** Exclusive use of the connection, for the duration of one `Database.read` or `Database.write`. */
export type Session = SqliteRemoteDatabase;

export interface PageRange {
  offset: number;
  limit: number;
}
