import { inArray } from 'drizzle-orm';

import { encodeDocument, encodeProfile, encodeRecord } from '@/domain/sync/recordConversion';
import {
  getIdsOfEntity,
  getRecordKey,
  type RecordReference,
  type SyncRecord,
} from '@/domain/sync/syncRecord';
import { SYNC_ENTITIES, type SyncEntity } from '@/domain/syncEntity';

import { getProfile } from '../businessProfile';
import { selectClients } from '../clients';
import { selectDocuments } from '../documents/documentRows';
import { selectPresets } from '../presets';
import { clientTable } from '../schema/clients';
import { documentTable } from '../schema/documents';
import { presetTable } from '../schema/presets';
import type { Session } from '../session';

async function readEntityRecords(
  session: Session,
  entity: SyncEntity,
  ids: string[],
): Promise<SyncRecord[]> {
  if (ids.length === 0) return [];
  switch (entity) {
    case 'profile':
      return [encodeProfile(await getProfile(session))];
    case 'client': {
      const clients = await selectClients(session, inArray(clientTable.id, ids));
      return clients.map((client) => encodeRecord(entity, client));
    }
    case 'preset': {
      const presets = await selectPresets(session, inArray(presetTable.id, ids));
      return presets.map((preset) => encodeRecord(entity, preset));
    }
    case 'document':
      return (await selectDocuments(session, inArray(documentTable.id, ids))).map(encodeDocument);
  }
}

/** Returns the local version of each of `references` that exists, by record key. */
export async function readSyncRecords(
  session: Session,
  references: readonly RecordReference[],
): Promise<Map<string, SyncRecord>> {
  const records: SyncRecord[] = [];
  for (const entity of SYNC_ENTITIES) {
    records.push(...(await readEntityRecords(session, entity, getIdsOfEntity(references, entity))));
  }
  return new Map(records.map((record) => [getRecordKey(record), record]));
}
