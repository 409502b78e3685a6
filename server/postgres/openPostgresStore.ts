import { join } from 'node:path';

import { runner } from 'node-pg-migrate';
import type { Logger } from 'pino';

import type { SyncStore } from '../SyncStore';
import { createPostgresStore } from './postgresStore';

/** Applies pending migrations first. An advisory lock lets several processes start at once. */
export async function openPostgresStore(databaseUrl: string, logger: Logger): Promise<SyncStore> {
  await runner({
    databaseUrl,
    dir: join(__dirname, '../migrations'),
    direction: 'up',
    migrationsTable: 'pgmigrations',
    advisoryLockMode: 'wait',
    logger,
  });
  return createPostgresStore(databaseUrl, logger);
}
