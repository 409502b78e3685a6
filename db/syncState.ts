import { syncStateTable } from './schema/sync';
import type { Session } from './session';

export type SyncState = typeof syncStateTable.$inferSelect;

export async function getSyncState(session: Session): Promise<SyncState> {
  const syncState = await session.select().from(syncStateTable).get();
  if (!syncState) throw new Error('sync_state has no row; initializeInstallation has not run');
  return syncState;
}

export async function updateSyncState(
  session: Session,
  changes: Partial<Omit<SyncState, 'installId'>>,
): Promise<void> {
  await session.update(syncStateTable).set(changes);
}
