import { QueryClient, type QueryKey } from '@tanstack/react-query';

import { getProfile } from '@/db/businessProfile';
import type { Database } from '@/db/database';
import { getCachedEntitlement } from '@/db/entitlement';
import type { BusinessProfile } from '@/domain/businessProfile';
import type { Entitlement } from '@/domain/entitlement';

/** A query that is loaded at launch and never evicted, so screens need no loading state for it. */
interface PreloadedQuery<Result> {
  queryKey: QueryKey;
  queryFn: () => Promise<Result>;
  gcTime: number;
}

export function createProfileQuery(database: Database): PreloadedQuery<BusinessProfile> {
  return { queryKey: ['profile'], queryFn: () => database.read(getProfile), gcTime: Infinity };
}

export function createEntitlementQuery(database: Database): PreloadedQuery<Entitlement | null> {
  return {
    queryKey: ['entitlement'],
    queryFn: () => database.read(getCachedEntitlement),
    gcTime: Infinity,
  };
}

/**
 * Every commit refetches every query, so no screen shows stale data and no write has to name what
 * it affects. A query opts out with `staleTime: 'static'`.
 */
export async function createQueryClient(database: Database): Promise<QueryClient> {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  database.onCommit(() => void queryClient.invalidateQueries({ refetchType: 'all' }));
  await queryClient.fetchQuery(createProfileQuery(database));
  await queryClient.fetchQuery(createEntitlementQuery(database));
  return queryClient;
}
