import type { UseQueryResult } from '@tanstack/react-query';

import { getUnsavedDraft } from '@/db/unsavedDrafts';
import type { CaptureDraft } from '@/domain/unsavedDraft';
import { useDatabaseSnapshot } from '@/hooks/useDatabaseSnapshot';

/** Reads the draft once. The result is null if it was deleted, or if its `stage` is `editor`. */
export function useStoredCapture(documentId: string): UseQueryResult<CaptureDraft | null> {
  return useDatabaseSnapshot(['storedCapture', documentId], async (session) => {
    const draft = await getUnsavedDraft(session, documentId);
    return draft?.content.stage === 'capture' ? draft.content : null;
  });
}
