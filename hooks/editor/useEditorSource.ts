import type { UseQueryResult } from '@tanstack/react-query';

import { getEditorSource } from '@/db/documents/editorSource';
import type { EditorSource } from '@/domain/unsavedDraft';
import { useDatabaseSnapshot } from '@/hooks/useDatabaseSnapshot';

/** Reads once: from then on, the open editor is the writer of the draft. */
export function useEditorSource(documentId: string): UseQueryResult<EditorSource | null> {
  return useDatabaseSnapshot(['editorSource', documentId], (session) =>
    getEditorSource(session, documentId),
  );
}
