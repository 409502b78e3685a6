// "Delete all local data" has two steps. The running app only writes a marker and restarts; the
// launch that finds the marker deletes everything before it opens the database. An ordinary
// deletion and an interrupted one therefore run the same code, with no writer active.
import without from 'lodash/without';

import { openDatabase } from '@/db/database';
import { isInstallationInitialized } from '@/db/installation';
import type { PreferenceStore } from '@/services/preferences/PreferenceStore';
import type { Services } from '@/services/Services';

const DELETION_MARKER_KEY = 'privacy.deletionPending';

export class IncompleteDeletionError extends Error {
  override readonly name = 'IncompleteDeletionError';

  constructor(cause: unknown) {
    super(`a deletion step failed, so "${DELETION_MARKER_KEY}" remains set`, { cause });
  }
}

export function markDeletionPending(preferences: PreferenceStore): Promise<void> {
  return preferences.setItem(DELETION_MARKER_KEY, 'true');
}

/** Runs every step to its end even when another fails, so that as little as possible remains. */
async function deleteLocalData(
  { sqlite, files, credentials, preferences }: Services,
  preferenceKeys: readonly string[],
): Promise<void> {
  const results = await Promise.allSettled([
    sqlite.deleteDatabase(),
    files.deleteAllLogos(),
    files.clearCache(),
    credentials.deleteSessionToken(),
    ...preferenceKeys.map((key) => preferences.removeItem(key)),
  ]);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}

/** Confirms that the app can start again, and that it starts without the previous data. */
async function verifyDatabaseIsNew({ sqlite }: Services): Promise<void> {
  const database = await openDatabase(await sqlite.openConnection());
  const isInitialized = await database.read(isInstallationInitialized).finally(database.close);
  if (isInitialized) throw new Error('sync_state still has a row after deleteDatabase');
}

/** Returns whether a deletion was pending. Rejects with `IncompleteDeletionError` if it still is. */
export async function finishPendingDeletion(services: Services): Promise<boolean> {
  const preferenceKeys = await services.preferences.getAllKeys();
  if (!preferenceKeys.includes(DELETION_MARKER_KEY)) return false;
  try {
    await deleteLocalData(services, without(preferenceKeys, DELETION_MARKER_KEY));
    await verifyDatabaseIsNew(services);
    await services.preferences.removeItem(DELETION_MARKER_KEY);
    return true;
  } catch (error) {
    throw new IncompleteDeletionError(error);
  }
}
