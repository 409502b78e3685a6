import noop from 'lodash/noop';

import type { Database } from '@/db/database';
import { compactDatabase } from '@/db/privacy/compactDatabase';
import { deleteExpiredRecords, hasExpiredRecords } from '@/db/privacy/expiredRecords';
import type { FileService } from '@/services/files/FileService';

/** Database operations run one at a time, so the purge waits until the first screen has loaded. */
export const PURGE_DELAY_MS = 1_500;

export async function purgeExpiredRecords(database: Database, now: Date): Promise<void> {
  // Most launches have nothing to purge, and even an empty commit refetches every query.
  if (!(await database.read((session) => hasExpiredRecords(session, now)))) return;
  await database.write((session) => deleteExpiredRecords(session, now));
  await database.read(compactDatabase);
}

/**
 * Clears the cache and purges expired records in the background. Whatever fails is repeated at the
 * next launch. Returns a function that cancels a purge that has not started.
 */
export function startLaunchCleanup(database: Database, files: FileService): () => void {
  // A delay here could delete a PDF that the user is already sharing.
  files.clearCache().catch(noop);
  const timeoutId = setTimeout(() => {
    purgeExpiredRecords(database, new Date()).catch(noop);
  }, PURGE_DELAY_MS);
  return () => clearTimeout(timeoutId);
}
