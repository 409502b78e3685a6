import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { hasDocuments, listBalances } from '@/db/documents/documentList';
import { listUnsavedDrafts } from '@/db/unsavedDrafts';
import type { CurrencyBalance } from '@/domain/documentList';
import type { UnsavedDraft } from '@/domain/unsavedDraft';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export interface HomeOverview {
  hasDocuments: boolean;
  balances: CurrencyBalance[];
  drafts: UnsavedDraft[];
}

export function useHomeOverview(): UseQueryResult<HomeOverview> {
  const today = useToday();
  return useDatabaseQuery<HomeOverview>(
    ['homeOverview', today],
    async (session) => ({
      hasDocuments: await hasDocuments(session),
      balances: await listBalances(session, today),
      drafts: await listUnsavedDrafts(session),
    }),
    { placeholderData: keepPreviousData },
  );
}
