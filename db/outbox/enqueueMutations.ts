import type { SyncEntity } from '@/domain/syncEntity';

import { outboxTable } from '../schema/sync';
import type { Session } from '../session';
import { getSyncState } from '../syncState';
import { splitIntoBatches } from '../upsertRows';

/**
 * Marks records for sync, in the transaction that changed them. It does nothing while sync is off
 * or no account exists: joining an account enqueues every record.
 */
export async function enqueueMutations(
  session: Session,
  entity: SyncEntity,
  recordIds: readonly string[],
): Promise<void> {
  const { syncEnabled, userUid } = await getSyncState(session);
  if (!syncEnabled || userUid === null) return;
  for (const batch of splitIntoBatches(recordIds)) {
    await session
      .insert(outboxTable)
      .values(batch.map((recordId) => ({ entity, recordId, isDirty: true })))
      .onConflictDoUpdate({
        target: [outboxTable.entity, outboxTable.recordId],
        set: { isDirty: true, rejection: null },
      });
  }
}
