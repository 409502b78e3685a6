import { randomUUID } from 'node:crypto';

import { saveClient } from '@/db/clients';
import { type Database, openDatabase } from '@/db/database';
import { setDocumentStatus } from '@/db/documents/documentLifecycle';
import { requireDocument } from '@/db/documents/documentRows';
import { saveDocument, type SaveResult } from '@/db/documents/saveDocument';
import { initializeInstallation } from '@/db/installation';
import type { Client } from '@/domain/client';
import type { Document, DocumentInput } from '@/domain/document';
import type { DocumentStatus } from '@/domain/documentStatus';

import { buildClient, buildDocumentInput, NOW } from './builders';
import { openNodeConnection } from './nodeSqlite';

/** Opens a first-launch USD database, in memory unless `filePath` is given. */
export async function createTestDatabase(filePath?: string): Promise<Database> {
  const database = await openDatabase(openNodeConnection(filePath));
  await database.write((session) =>
    initializeInstallation(session, { installId: randomUUID(), currency: 'USD' }, NOW),
  );
  return database;
}

export function seedClient(database: Database, overrides: Partial<Client> = {}): Promise<Client> {
  return database.write((session) => saveClient(session, buildClient(overrides), NOW));
}

export function readDocument(database: Database, id: string): Promise<Document> {
  return database.read((session) => requireDocument(session, id));
}

export function saveInput(
  database: Database,
  input: DocumentInput,
  now = NOW,
): Promise<SaveResult> {
  return database.write((session) => saveDocument(session, input, now));
}

/** Saves a document through the repository, so an invoice uses the quota of the month of `now`. */
export async function seedDocument(
  database: Database,
  { status, ...overrides }: Partial<DocumentInput> & { status?: DocumentStatus } = {},
  now = NOW,
): Promise<Document> {
  const input = buildDocumentInput(overrides);
  await database.write(async (session) => {
    const { outcome } = await saveDocument(session, input, now);
    if (outcome !== 'saved') throw new Error(`outcome must be "saved", received "${outcome}"`);
    if (status) await setDocumentStatus(session, { id: input.id, status }, now);
  });
  return readDocument(database, input.id);
}
