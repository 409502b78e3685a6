import { isNumberInUse } from '@/db/documents/documentNumbers';
import type { DocumentType } from '@/domain/documentStatus';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export function useIsNumberInUse(type: DocumentType, number: string | null): boolean {
  const { data = false } = useDatabaseQuery(
    ['numberInUse', type, number],
    async (session) => number !== null && isNumberInUse(session, { type, number }),
  );
  return data;
}
