import type { UseQueryResult } from '@tanstack/react-query';

import { getEditorSource } from '@/db/documents/editorSource';
import type { EditorSource } from '@/domain/unsavedDraft';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

/** Reads once: from then on, the open editor is the writer of the draft. */
export function useEditorSource(documentId: string): UseQueryResult<EditorSource | null> {
  return useDatabaseQuery(
    ['editorSource', documentId],
    (session) => getEditorSource(session, documentId),
    { staleTime: 'static' },
  );
}
