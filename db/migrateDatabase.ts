import migrationBundle from '@/drizzle/migrations';

import type { SqliteConnection } from './sqliteConnection';
import { runTransaction } from './transaction';

const MIGRATIONS: readonly string[] = Object.values(migrationBundle.migrations);

/** `PRAGMA user_version` counts the applied migrations; each commits together with its count. */
export async function migrateDatabase(
  connection: SqliteConnection,
  migrations = MIGRATIONS,
): Promise<void> {
  const [versionRow] = await connection.executeStatement('PRAGMA user_version', []);
  const appliedCount = Number(versionRow?.[0]);
  if (appliedCount > migrations.length) {
    throw new RangeError(
      `user_version must be at most ${migrations.length}, received ${appliedCount}`,
    );
  }
  for (const [index, migration] of migrations.entries()) {
    if (index < appliedCount) continue;
    await runTransaction(connection, async () => {
      await connection.executeScript(migration);
      await connection.executeScript(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
