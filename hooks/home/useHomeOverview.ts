import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { getHomeOverview } from '@/db/homeOverview';
import type { HomeOverview } from '@/domain/homeOverview';
import { useToday } from '@/hooks/useClock';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export function useHomeOverview(): UseQueryResult<HomeOverview> {
  const today = useToday();
  return useDatabaseQuery<HomeOverview>(
    ['homeOverview', today],
    (session) => getHomeOverview(session, today),
    { placeholderData: keepPreviousData },
  );
}
