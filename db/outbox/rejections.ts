import { and, eq } from 'drizzle-orm';

import type { RecordReference } from '@/domain/sync/syncRecord';

import { outboxTable } from '../schema/sync';
import type { Session } from '../session';
import { updateSyncState } from '../syncState';
import { isRejected, matchOutboxRows } from './outboxRows';

/** Sets a record aside, unless an edit since it was sent may have fixed it. */
export async function rejectMutation(
  session: Session,
  reference: RecordReference,
  rejection: string,
): Promise<void> {
  const isRow = matchOutboxRows([reference]);
  await session
    .update(outboxTable)
    .set({ rejection })
    .where(and(isRow, eq(outboxTable.isDirty, false)));
  await session.update(outboxTable).set({ mutation: null, isDirty: true }).where(isRow);
}

export async function clearRejections(session: Session): Promise<void> {
  await session.update(outboxTable).set({ rejection: null }).where(isRejected);
  await updateSyncState(session, { rejectedLogoUri: null });
}
