import { isNumberInUse } from '@/db/documents/documentNumbers';
import type { DocumentType } from '@/domain/documentStatus';

import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns false for a null `number`, and until the query has loaded. */
export function useIsNumberInUse(
  type: DocumentType,
  number: string | null,
  excludedDocumentId?: string,
): boolean {
  const { data = false } = useDatabaseQuery(
    ['isNumberInUse', type, number, excludedDocumentId],
    async (session) =>
      number !== null && isNumberInUse(session, { type, number }, excludedDocumentId),
  );
  return data;
}
