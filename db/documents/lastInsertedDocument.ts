import { sql } from 'drizzle-orm';

import type { Document } from '@/domain/document';

import { documentTable } from '../schema/documents';
import type { Session } from '../session';

/** Includes soft-deleted documents, so the result changes on an insert but not on a deletion. */
export async function getLastInsertedDocument(
  session: Session,
): Promise<Pick<Document, 'id' | 'type'> | null> {
  const [document = null] = await session
    .select({ id: documentTable.id, type: documentTable.type })
    .from(documentTable)
    .orderBy(sql`rowid desc`)
    .limit(1);
  return document;
}
