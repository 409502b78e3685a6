import { desc, eq } from 'drizzle-orm';

import type { UnsavedDraft } from '@/domain/unsavedDraft';

import { unsavedDraftTable } from './schema/unsavedDrafts';
import type { Session } from './session';

export function listUnsavedDrafts(session: Session): Promise<UnsavedDraft[]> {
  return session.select().from(unsavedDraftTable).orderBy(desc(unsavedDraftTable.updatedAt));
}

export async function getUnsavedDraft(
  session: Session,
  documentId: string,
): Promise<UnsavedDraft | null> {
  const draft = await session
    .select()
    .from(unsavedDraftTable)
    .where(eq(unsavedDraftTable.documentId, documentId))
    .get();
  return draft ?? null;
}

export async function putUnsavedDraft(
  session: Session,
  { documentId, content }: Omit<UnsavedDraft, 'updatedAt'>,
  now: Date,
): Promise<void> {
  const draft = { documentId, content, updatedAt: now.toISOString() };
  await session
    .insert(unsavedDraftTable)
    .values(draft)
    .onConflictDoUpdate({ target: unsavedDraftTable.documentId, set: draft });
}

export async function deleteUnsavedDraft(session: Session, documentId: string): Promise<void> {
  await session.delete(unsavedDraftTable).where(eq(unsavedDraftTable.documentId, documentId));
}
