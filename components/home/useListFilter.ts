import { useState } from 'react';

import type { HomeOverview } from '@/domain/homeOverview';

import { DEFAULT_LIST_FILTER, type ListFilter } from './listFilter';

/** Resets to the segment of each newly saved document, so that the filter never hides it. */
export function useListFilter({
  hasInvoices,
  lastInsertedDocument,
}: HomeOverview): [ListFilter, (filter: ListFilter) => void] {
  const [filter, setFilter] = useState<ListFilter>({
    ...DEFAULT_LIST_FILTER,
    type: hasInvoices ? 'invoice' : 'estimate',
  });
  const [lastSeenId, setLastSeenId] = useState(lastInsertedDocument?.id);

  if (lastInsertedDocument && lastInsertedDocument.id !== lastSeenId) {
    setLastSeenId(lastInsertedDocument.id);
    setFilter({ ...DEFAULT_LIST_FILTER, type: lastInsertedDocument.type });
  }

  return [filter, setFilter];
}
