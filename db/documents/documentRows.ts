// Maps between a document and its rows in `documents` and `line_items`.
import { and, eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';
import groupBy from 'lodash/groupBy';

import type { Document } from '@/domain/document';
import { getNumberKey } from '@/domain/documentNumber';
import { normalizeSearchText } from '@/domain/searchText';

import { documentTable, lineItemTable } from '../schema/documents';
import type { Session } from '../session';
import { splitIntoBatches, upsertRows } from '../upsertRows';

export const isLiveDocument = eq(documentTable.deleted, false);

/** Reads the matching documents with their lines, in two queries however many match. */
export async function selectDocuments(session: Session, condition?: SQL): Promise<Document[]> {
  const documentRows = await session.select().from(documentTable).where(condition);
  const lineRows = await session
    .select(getTableColumns(lineItemTable))
    .from(documentTable)
    .innerJoin(lineItemTable, eq(lineItemTable.documentId, documentTable.id))
    .where(condition)
    .orderBy(lineItemTable.position);
  const lineRowsByDocumentId = groupBy(lineRows, (row) => row.documentId);
  return documentRows.map(({ numberKey, searchText, purgeAt, ...fields }) => ({
    ...fields,
    lines: (lineRowsByDocumentId[fields.id] ?? []).map(({ documentId, position, ...line }) => line),
  }));
}

/** Returns null for an unknown or deleted document. */
export async function getDocument(session: Session, id: string): Promise<Document | null> {
  const [document] = await selectDocuments(session, and(eq(documentTable.id, id), isLiveDocument));
  return document ?? null;
}

/** Throws for an unknown or deleted document. */
export async function requireDocument(session: Session, id: string): Promise<Document> {
  const document = await getDocument(session, id);
  if (!document) throw new RangeError(`id must identify a saved document, received "${id}"`);
  return document;
}

/** Stores `documents` as they are, without validation, numbering, quota or outbox rows. */
export async function putDocuments(
  session: Session,
  documents: readonly Document[],
): Promise<void> {
  const documentRows = documents.map(({ lines, ...fields }) => ({
    ...fields,
    numberKey: getNumberKey(fields.number),
    searchText: normalizeSearchText(`${fields.number} ${fields.clientSnapshot?.name ?? ''}`),
  }));
  const lineRows = documents.flatMap(({ id: documentId, lines }) =>
    lines.map((line, position) => ({ ...line, documentId, position })),
  );

  await upsertRows(session, documentTable, documentRows);
  for (const documentIds of splitIntoBatches(documents.map(({ id }) => id))) {
    await session.delete(lineItemTable).where(inArray(lineItemTable.documentId, documentIds));
  }
  await upsertRows(session, lineItemTable, lineRows);
}

export function listDocumentsWithoutLines(session: Session): Promise<Omit<Document, 'lines'>[]> {
  return session.select().from(documentTable).where(isLiveDocument);
}
