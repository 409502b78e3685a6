import { eq, gt } from 'drizzle-orm';

import { PROFILE_ID } from '@/domain/businessProfile';

import { businessProfileTable } from '../schema/businessProfile';
import { outboxTable } from '../schema/sync';
import type { Session } from '../session';
import { updateSyncState } from '../syncState';
import { COLLECTION_ENTITIES, COLLECTIONS } from './collections';
import { enqueueMutations } from './enqueueMutations';

/** Revs, mutations, the cursor and the logo key have meaning only in the account that issued them. */
async function switchAccount(session: Session, userUid: string | null): Promise<void> {
  await session.delete(outboxTable);
  await session.update(businessProfileTable).set({ rev: 0, logoRemoteKey: null });
  for (const { table } of Object.values(COLLECTIONS)) {
    await session.update(table).set({ rev: 0 }).where(gt(table.rev, 0));
  }
  await updateSyncState(session, {
    userUid,
    pullCursor: null,
    lastPulledAt: null,
    rejectedLogoUri: null,
  });
}

/** Enqueues every live record. */
export async function joinAccount(session: Session, userUid: string): Promise<void> {
  await switchAccount(session, userUid);
  await enqueueMutations(session, 'profile', [PROFILE_ID]);
  for (const entity of COLLECTION_ENTITIES) {
    const { table } = COLLECTIONS[entity];
    const rows = await session.select({ id: table.id }).from(table).where(eq(table.deleted, false));
    const ids = rows.map(({ id }) => id);
    await enqueueMutations(session, entity, ids);
  }
}

/** Also turns sync off, so that no new account is created. */
export async function leaveAccount(session: Session): Promise<void> {
  await switchAccount(session, null);
  await updateSyncState(session, {
    syncEnabled: false,
    proExpiresAt: null,
    lastError: null,
    failureCount: 0,
    nextRetryAt: null,
  });
}
