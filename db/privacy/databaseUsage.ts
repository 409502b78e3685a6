import { eq, sql } from 'drizzle-orm';
import sum from 'lodash/sum';

import type { DatabaseUsage, RecordCounts } from '@/domain/privacy/storedData';

import { clientTable } from '../schema/clients';
import { documentTable } from '../schema/documents';
import { presetTable } from '../schema/presets';
import { unsavedDraftTable } from '../schema/unsavedDrafts';
import type { Session } from '../session';

export async function countRecords(
  session: Session,
  { deleted } = { deleted: false },
): Promise<RecordCounts> {
  return {
    documentCount: await session.$count(documentTable, eq(documentTable.deleted, deleted)),
    clientCount: await session.$count(clientTable, eq(clientTable.deleted, deleted)),
    presetCount: await session.$count(presetTable, eq(presetTable.deleted, deleted)),
  };
}

export async function getDatabaseUsage(session: Session): Promise<DatabaseUsage> {
  const [databaseBytes] = await session.get<[number]>(
    sql`SELECT page_count * page_size FROM pragma_page_count(), pragma_page_size()`,
  );
  return {
    ...(await countRecords(session)),
    unsavedDraftCount: await session.$count(unsavedDraftTable),
    deletedRecordCount: sum(Object.values(await countRecords(session, { deleted: true }))),
    databaseBytes,
  };
}
