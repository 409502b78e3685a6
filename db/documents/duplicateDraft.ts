import { getCalendarDate } from '@/domain/calendarDate';
import type { Document } from '@/domain/document';
import { createDuplicateInput } from '@/domain/documentInput';

import type { Session } from '../session';
import { putUnsavedDraft } from '../unsavedDrafts';
import { requireDocument } from './documentRows';

/** Stores a copy of a saved document as an unsaved draft, and returns the id of the copy. */
export async function createDuplicateDraft(
  session: Session,
  { id }: Pick<Document, 'id'>,
  now: Date,
): Promise<string> {
  const source = await requireDocument(session, id);
  const input = createDuplicateInput(source, getCalendarDate(now));
  await putUnsavedDraft(
    session,
    { documentId: input.id, content: { stage: 'editor', input } },
    now,
  );
  return input.id;
}
