import { getProfile, putProfile } from '@/db/businessProfile';
import { saveConflictCopy } from '@/db/outbox/conflictCopies';
import { enqueueMutations } from '@/db/outbox/enqueueMutations';
import { deleteOutboxRows } from '@/db/outbox/outboxRows';
import { readSyncRecords } from '@/db/outbox/readSyncRecords';
import { writeSyncRecords } from '@/db/outbox/writeSyncRecords';
import type { Session } from '@/db/session';
import { hasSameContent, isLocalWinner, mergeProfiles } from '@/domain/sync/conflictRules';
import { encodeProfile } from '@/domain/sync/recordConversion';
import { getRecordKey, type SyncRecord, type Upsert } from '@/domain/sync/syncRecord';

async function resolveProfileConflict(session: Session, server: Upsert<'profile'>): Promise<void> {
  const profile = mergeProfiles(await getProfile(session), server);
  await putProfile(session, profile);
  const isUnchanged =
    profile.updatedAt === server.payload.updatedAt &&
    hasSameContent(encodeProfile(profile), server);
  if (!isUnchanged) await enqueueMutations(session, 'profile', [profile.id]);
}

async function preserveLoser(session: Session, loser: SyncRecord, now: Date): Promise<void> {
  if (loser.op === 'delete' || loser.entity === 'profile') return;
  await saveConflictCopy(session, loser, now);
}

/** Compares `server` with the current local version, which includes edits made during the push. */
export async function resolveConflict(
  session: Session,
  server: SyncRecord,
  now: Date,
): Promise<void> {
  await deleteOutboxRows(session, [server]);
  if (server.entity === 'profile') return resolveProfileConflict(session, server);

  const local = (await readSyncRecords(session, [server])).get(getRecordKey(server));
  if (!local || hasSameContent(local, server)) {
    await writeSyncRecords(session, [server], now);
  } else if (isLocalWinner(local, server)) {
    // The copy is enqueued first, so the server stores it before it overwrites the loser.
    await preserveLoser(session, server, now);
    await writeSyncRecords(session, [{ ...local, rev: server.rev }], now);
    await enqueueMutations(session, local.entity, [local.id]);
  } else {
    await preserveLoser(session, local, now);
    await writeSyncRecords(session, [server], now);
  }
}
