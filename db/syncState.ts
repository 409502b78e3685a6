import { definePreparedQuery } from './definePreparedQuery';
import { syncStateTable } from './schema/sync';
import type { Session } from './session';

export type SyncState = typeof syncStateTable.$inferSelect;

const prepareSyncStateQuery = definePreparedQuery((session) =>
  session.select().from(syncStateTable),
);

export async function getSyncState(session: Session): Promise<SyncState> {
  const syncState = await prepareSyncStateQuery(session).get();
  if (!syncState) throw new Error('sync_state has no row; initializeInstallation has not run');
  return syncState;
}

export async function updateSyncState(
  session: Session,
  changes: Partial<Omit<SyncState, 'installId'>>,
): Promise<void> {
  await session.update(syncStateTable).set(changes);
}
