import type { UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import { getUnsavedDraft } from '@/db/unsavedDrafts';
import type { CaptureDraft } from '@/domain/unsavedDraft';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

/** Reads the draft once. The result is null if it is gone, or has moved on to the editor. */
export function useStoredCapture(documentId: string): UseQueryResult<CaptureDraft | null> {
  return useDatabaseQuery(
    ['storedCapture', documentId, useId()],
    async (session) => {
      const draft = await getUnsavedDraft(session, documentId);
      return draft?.content.stage === 'capture' ? draft.content : null;
    },
    { staleTime: 'static' },
  );
}
