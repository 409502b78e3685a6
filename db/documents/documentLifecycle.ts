import { eq } from 'drizzle-orm';

import type { Document } from '@/domain/document';
import { isReadOnly, SELECTABLE_STATUSES } from '@/domain/documentStatus';

import { enqueueMutations } from '../outbox/enqueueMutations';
import { createSoftDeletion } from '../recordColumns';
import { documentTable } from '../schema/documents';
import type { Session } from '../session';
import { deleteUnsavedDraft } from '../unsavedDrafts';
import { getCurrentParties } from './documentParties';
import { requireDocument, putDocuments } from './documentRows';

export async function setDocumentStatus(
  session: Session,
  { id, status }: Pick<Document, 'id' | 'status'>,
  now: Date,
): Promise<void> {
  const document = await requireDocument(session, id);
  if (isReadOnly(document) || !SELECTABLE_STATUSES[document.type].includes(status)) {
    throw new RangeError(
      `status of ${document.type} "${id}" cannot change from "${document.status}" to "${status}"`,
    );
  }
  const parties = status === 'draft' ? await getCurrentParties(session, document.clientId) : {};
  await putDocuments(session, [{ ...document, ...parties, status, updatedAt: now.toISOString() }]);
  await enqueueMutations(session, 'document', [id]);
}

export async function markEstimateConverted(
  session: Session,
  { id, convertedToId }: { id: string; convertedToId: string },
  now: Date,
): Promise<void> {
  await session
    .update(documentTable)
    .set({ status: 'converted', convertedToId, updatedAt: now.toISOString() })
    .where(eq(documentTable.id, id));
  await enqueueMutations(session, 'document', [id]);
}

export async function deleteDocument(session: Session, id: string, now: Date): Promise<void> {
  await session.update(documentTable).set(createSoftDeletion(now)).where(eq(documentTable.id, id));
  await enqueueMutations(session, 'document', [id]);
  await deleteUnsavedDraft(session, id);
}
