import { keepPreviousData, type QueryKey, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useRuntime } from '@/context/RuntimeContext';
import type { PageRange, Session } from '@/db/session';
import { LIST_PAGE_SIZE } from '@/domain/limits';

export interface PagedList<Item> {
  items: Item[];
  status: 'pending' | 'error' | 'success';
  loadNextPage: () => void;
  reload: () => void;
}

/** Reads a list page by page. The previous items stay visible while a new `queryKey` loads. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  readPage: (session: Session, range: PageRange) => Promise<Item[]>,
): PagedList<Item> {
  const { database } = useRuntime();
  const { data, status, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: offset }) =>
      database.read((session) => readPage(session, { offset, limit: LIST_PAGE_SIZE })),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === LIST_PAGE_SIZE ? pages.length * LIST_PAGE_SIZE : undefined,
    placeholderData: keepPreviousData,
  });
  return {
    items: useMemo(() => data?.pages.flat() ?? [], [data]),
    status,
    loadNextPage: () => {
      if (hasNextPage) void fetchNextPage();
    },
    reload: () => void refetch(),
  };
}
