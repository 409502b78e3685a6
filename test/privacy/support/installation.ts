import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import sortBy from 'lodash/sortBy';

import { getProfile } from '@/db/businessProfile';
import { selectClients } from '@/db/clients';
import type { Database } from '@/db/database';
import { getNextDocumentNumber } from '@/db/documents/documentNumbers';
import { selectDocuments } from '@/db/documents/documentRows';
import { selectPresets } from '@/db/presets';
import { outboxTable } from '@/db/schema/sync';
import { updateSyncState } from '@/db/syncState';
import { importPickedFile } from '@/privacy/importData';
import type { FileService } from '@/services/files/FileService';
import { NOW } from '@/test/support/builders';
import { createTestDatabase } from '@/test/support/testDatabase';
import { createTestServices } from '@/test/support/testServices';

import { createPickedFile } from './deviceFiles';

/** Users keep export files for years, so this one is never edited and must always import. */
export const VERSION_1_EXPORT = readFileSync(join(__dirname, '../fixtures/export-v1.json'), 'utf8');

interface Storage {
  database: Database;
  files: FileService;
}

/** A first-launch phone whose database is a real file, without the app's screens. */
export async function createInstallation() {
  const services = createTestServices();
  const database = await createTestDatabase(join(services.deviceDirectory, 'saybill.db'));
  return { ...services, database };
}

export function importContent(storage: Storage, content: string | Buffer) {
  return importPickedFile(storage, createPickedFile(content), NOW);
}

export function joinSyncAccount(database: Database) {
  return database.write((session) => updateSyncState(session, { userUid: 'account-uid' }));
}

export function readOutbox(database: Database) {
  return database.read((session) => session.select().from(outboxTable));
}

/** Everything that must survive a move to a new phone. The logo's file name need not. */
export async function readUserData({ database, files }: Storage) {
  const { logoUri, ...profile } = await database.read(getProfile);
  const logo = logoUri && (await files.readLogo(logoUri));
  return database.read(async (session) => ({
    profile,
    logo,
    clients: sortBy(await selectClients(session), 'id'),
    presets: sortBy(await selectPresets(session), 'id'),
    documents: sortBy(await selectDocuments(session), 'id'),
    nextInvoiceNumber: await getNextDocumentNumber(session, 'invoice'),
    nextEstimateNumber: await getNextDocumentNumber(session, 'estimate'),
  }));
}
