import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { hasDocuments, listBalances, listDocuments } from '@/db/documents/documentList';
import { getLastInsertedDocument } from '@/db/documents/lastInsertedDocument';
import { listUnsavedDrafts } from '@/db/unsavedDrafts';
import type { Document } from '@/domain/document';
import type { CurrencyBalance } from '@/domain/documentList';
import type { UnsavedDraft } from '@/domain/unsavedDraft';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

const FIRST_ROW = { offset: 0, limit: 1 };

export interface HomeOverview {
  hasDocuments: boolean;
  hasInvoices: boolean;
  lastInsertedDocument: Pick<Document, 'id' | 'type'> | null;
  balances: CurrencyBalance[];
  drafts: UnsavedDraft[];
}

export function useHomeOverview(): UseQueryResult<HomeOverview> {
  const today = useToday();
  return useDatabaseQuery<HomeOverview>(
    ['homeOverview', today],
    async (session) => ({
      hasDocuments: await hasDocuments(session),
      hasInvoices: (await listDocuments(session, { today, type: 'invoice' }, FIRST_ROW)).length > 0,
      lastInsertedDocument: await getLastInsertedDocument(session),
      balances: await listBalances(session, today),
      drafts: await listUnsavedDrafts(session),
    }),
    { placeholderData: keepPreviousData },
  );
}
