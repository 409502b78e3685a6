import { eq, inArray } from 'drizzle-orm';
import keyBy from 'lodash/keyBy';

import { decodeDocument, decodeProfile, decodeRecord } from '@/domain/sync/recordConversion';
import type { SyncRecord, Tombstone, Upsert } from '@/domain/sync/syncRecord';

import { getProfile, putProfile } from '../businessProfile';
import { putClients } from '../clients';
import { putDocuments, selectDocuments } from '../documents/documentRows';
import { putPresets } from '../presets';
import { createSoftDeletion } from '../recordColumns';
import { documentTable } from '../schema/documents';
import type { Session } from '../session';
import { COLLECTIONS } from './collections';

async function writeDocuments(session: Session, records: Upsert<'document'>[]): Promise<void> {
  if (records.length === 0) return;
  const ids = records.map(({ id }) => id);
  const localById = keyBy(await selectDocuments(session, inArray(documentTable.id, ids)), 'id');
  const documents = records.map((record) => decodeDocument(record, localById[record.id]));
  await putDocuments(session, documents);
}

async function writeTombstone(session: Session, tombstone: Tombstone, now: Date): Promise<void> {
  const { table } = COLLECTIONS[tombstone.entity];
  await session
    .update(table)
    .set({ ...createSoftDeletion(now), ...tombstone.payload, rev: tombstone.rev })
    .where(eq(table.id, tombstone.id));
}

/** Replaces the local versions with the server's, without outbox rows. */
export async function writeSyncRecords(
  session: Session,
  records: readonly SyncRecord[],
  now: Date,
): Promise<void> {
  const upserts = records.filter((record) => record.op === 'upsert');
  const profile = upserts.find((record) => record.entity === 'profile');
  const clients = upserts.filter((record) => record.entity === 'client');
  const presets = upserts.filter((record) => record.entity === 'preset');
  const documents = upserts.filter((record) => record.entity === 'document');
  const tombstones = records.filter((record) => record.op === 'delete');

  if (profile) await putProfile(session, decodeProfile(profile, await getProfile(session)));
  await putClients(session, clients.map(decodeRecord));
  await putPresets(session, presets.map(decodeRecord));
  await writeDocuments(session, documents);
  for (const tombstone of tombstones) await writeTombstone(session, tombstone, now);
}
