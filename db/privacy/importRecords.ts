import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { and, between, eq } from 'drizzle-orm';

import { PROFILE_ID } from '@/domain/businessProfile';
import type { ExportFile } from '@/domain/export/exportFile';
import { hasRecords, type RecordCounts } from '@/domain/privacy/storedData';

import { getProfile, putProfile } from '../businessProfile';
import { putClients } from '../clients';
import { putDocuments } from '../documents/documentRows';
import { enqueueMutations } from '../outbox/enqueueMutations';
import { putPresets } from '../presets';
import { getCurrentQuota, putQuota } from '../quota';
import { clientTable } from '../schema/clients';
import { documentTable } from '../schema/documents';
import { presetTable } from '../schema/presets';
import type { Session } from '../session';
import { countRecords } from './databaseUsage';

/** A record that replaces a soft-deleted row keeps its `rev`, or the server would see a conflict. */
async function addSyncFields<Item extends { id: string }>(
  session: Session,
  table: typeof clientTable | typeof presetTable | typeof documentTable,
  records: readonly Item[],
): Promise<(Item & { deleted: boolean; rev: number })[]> {
  const existingRows = await session.select({ id: table.id, rev: table.rev }).from(table);
  const revById = new Map(existingRows.map(({ id, rev }) => [id, rev]));
  return records.map((record) => ({ ...record, deleted: false, rev: revById.get(record.id) ?? 0 }));
}

function listIds(records: readonly { id: string }[]): string[] {
  return records.map(({ id }) => id);
}

/** Never lowers `used`: an invoice that was deleted and purged has still been counted. */
async function recomputeQuota(session: Session, now: Date): Promise<void> {
  const quota = await getCurrentQuota(session, now);
  const isFromCurrentMonth = between(
    documentTable.createdAt,
    startOfMonth(now).toISOString(),
    endOfMonth(now).toISOString(),
  );
  const invoiceCount = await session.$count(
    documentTable,
    and(eq(documentTable.countedAgainstQuota, true), isFromCurrentMonth),
  );
  await putQuota(session, { ...quota, used: Math.max(quota.used, invoiceCount) });
}

/**
 * Stores the content of `file`, whose logo is saved as `logoUri`, and enqueues it for sync.
 * Returns null, and writes nothing, if the database already has records.
 */
export async function importRecords(
  session: Session,
  { file, logoUri }: { file: ExportFile; logoUri: string | null },
  now: Date,
): Promise<RecordCounts | null> {
  if (hasRecords(await countRecords(session))) return null;

  const { rev } = await getProfile(session);
  await putProfile(session, { ...file.profile, id: PROFILE_ID, rev, logoUri, logoRemoteKey: null });
  await putClients(session, await addSyncFields(session, clientTable, file.clients));
  await putPresets(session, await addSyncFields(session, presetTable, file.presets));
  await putDocuments(session, await addSyncFields(session, documentTable, file.documents));

  await enqueueMutations(session, 'profile', [PROFILE_ID]);
  await enqueueMutations(session, 'client', listIds(file.clients));
  await enqueueMutations(session, 'preset', listIds(file.presets));
  await enqueueMutations(session, 'document', listIds(file.documents));
  await recomputeQuota(session, now);
  return countRecords(session);
}
