import { sql } from 'drizzle-orm';

import type { Session } from '../session';

/**
 * Removes every trace of deleted text from the database files. `secure_delete` alone is not
 * enough: it misses the copies that page splits leave in unused space, and those in the
 * write-ahead log. Call it through `Database.read`, because VACUUM cannot run in a transaction.
 */
export async function compactDatabase(session: Session): Promise<void> {
  // VACUUM would otherwise write its working copy of the user's data to a temporary file.
  await session.run(sql`PRAGMA temp_store = MEMORY`);
  await session.run(sql`VACUUM`);
  await session.run(sql`PRAGMA wal_checkpoint(TRUNCATE)`);
}
