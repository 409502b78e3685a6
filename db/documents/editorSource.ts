import type { EditorSource } from '@/domain/unsavedDraft';

import type { Session } from '../session';
import { getUnsavedDraft } from '../unsavedDrafts';
import { getDocument } from './documentRows';

export async function getEditorSource(session: Session, id: string): Promise<EditorSource | null> {
  const content = (await getUnsavedDraft(session, id))?.content;
  const draftInput = content?.stage === 'editor' ? content.input : null;
  const savedDocument = await getDocument(session, id);
  if (savedDocument) return { draftInput, savedDocument };
  return draftInput && { draftInput, savedDocument };
}
