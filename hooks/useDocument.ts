import type { UseQueryResult } from '@tanstack/react-query';

import { getDocument } from '@/db/documents/documentRows';
import type { Document } from '@/domain/document';

import { useDatabaseQuery } from './useDatabaseQuery';

/** The result is null for a null `id`, and for an unknown or deleted document. */
export function useDocument(id: string | null): UseQueryResult<Document | null> {
  return useDatabaseQuery(['document', id], async (session) =>
    id === null ? null : getDocument(session, id),
  );
}
