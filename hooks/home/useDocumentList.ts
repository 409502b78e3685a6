import { listDocuments } from '@/db/documents/documentList';
import type { DocumentFilter, DocumentSummary } from '@/domain/documentList';
import { type PagedList, usePagedQuery } from '@/hooks/usePagedQuery';

export function useDocumentList(filter: DocumentFilter): PagedList<DocumentSummary> {
  return usePagedQuery(['documentList', filter], (session, range) =>
    listDocuments(session, filter, range),
  );
}
