import { eq, isNotNull } from 'drizzle-orm';

import type { DocumentInput } from '@/domain/document';

import { documentTable, lineItemTable } from '../schema/documents';
import { unsavedDraftTable } from '../schema/unsavedDrafts';
import type { Session } from '../session';
import { listUnsavedDrafts } from '../unsavedDrafts';

function hasTranscript(input: DocumentInput): boolean {
  return [input, ...input.lines].some(({ sourceText }) => sourceText !== null);
}

function removeTranscript(input: DocumentInput): DocumentInput {
  const lines = input.lines.map((line) => ({ ...line, sourceText: null }));
  return { ...input, lines, sourceText: null };
}

/** A capture draft has no transcript: its text is the user's unfinished work. */
async function listDraftInputsWithTranscript(session: Session): Promise<DocumentInput[]> {
  const drafts = await listUnsavedDrafts(session);
  return drafts
    .flatMap(({ content }) => (content.stage === 'editor' ? content.input : []))
    .filter(hasTranscript);
}

/** Counts the saved, soft-deleted and unsaved documents that hold any `sourceText`. */
export async function countTranscripts(session: Session): Promise<number> {
  const savedDocuments = await session
    .select({ id: documentTable.id })
    .from(documentTable)
    .where(isNotNull(documentTable.sourceText))
    .union(
      session
        .select({ id: lineItemTable.documentId })
        .from(lineItemTable)
        .where(isNotNull(lineItemTable.sourceText)),
    );
  const draftInputs = await listDraftInputsWithTranscript(session);
  return new Set([...savedDocuments, ...draftInputs].map(({ id }) => id)).size;
}

/** Leaves `updatedAt` and the outbox alone, because `sourceText` is never synced. */
export async function clearTranscripts(session: Session): Promise<void> {
  for (const table of [documentTable, lineItemTable]) {
    await session.update(table).set({ sourceText: null }).where(isNotNull(table.sourceText));
  }
  for (const input of await listDraftInputsWithTranscript(session)) {
    await session
      .update(unsavedDraftTable)
      .set({ content: { stage: 'editor', input: removeTranscript(input) } })
      .where(eq(unsavedDraftTable.documentId, input.id));
  }
}
