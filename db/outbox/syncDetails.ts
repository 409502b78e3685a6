import { eq, sql } from 'drizzle-orm';

import type { RejectedItem, SyncDetails } from '@/domain/sync/syncDetails';

import { countRecords } from '../privacy/databaseUsage';
import { outboxTable } from '../schema/sync';
import type { Session } from '../session';
import { COLLECTIONS } from './collections';
import { listConflictCopies } from './conflictCopies';
import { isRejected, referenceColumns } from './outboxRows';
import { countPendingChanges, getUnsentLogo } from './syncProgress';

async function listRejectedItems(session: Session): Promise<RejectedItem[]> {
  const { client, preset, document } = COLLECTIONS;
  const labelColumns = sql`${client.labelColumn}, ${preset.labelColumn}, ${document.labelColumn}`;
  const records = await session
    .select({
      ...referenceColumns,
      label: sql<string | null>`coalesce(${labelColumns})`,
      rejection: sql<string>`${outboxTable.rejection}`,
    })
    .from(outboxTable)
    .leftJoin(client.table, eq(client.table.id, outboxTable.recordId))
    .leftJoin(preset.table, eq(preset.table.id, outboxTable.recordId))
    .leftJoin(document.table, eq(document.table.id, outboxTable.recordId))
    .where(isRejected);
  const logo = await getUnsentLogo(session);
  if (logo?.state !== 'rejected') return records;
  return [...records, { entity: 'logo', id: logo.logoUri, label: null, rejection: 'logoUri' }];
}

export async function getSyncDetails(session: Session): Promise<SyncDetails> {
  const { documentCount, clientCount, presetCount } = await countRecords(session);
  return {
    recordCounts: { document: documentCount, client: clientCount, preset: presetCount },
    pendingCounts: await countPendingChanges(session),
    rejectedItems: await listRejectedItems(session),
    conflictCopies: [
      ...(await listConflictCopies(session, 'document')),
      ...(await listConflictCopies(session, 'client')),
      ...(await listConflictCopies(session, 'preset')),
    ],
  };
}
