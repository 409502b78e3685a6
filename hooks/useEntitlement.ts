import { useSuspenseQuery } from '@tanstack/react-query';

import { createEntitlementQuery } from '@/context/queryClient';
import { useRuntime } from '@/context/RuntimeContext';
import { type Entitlement, isProActive } from '@/domain/entitlement';

import { useClock } from './useClock';

export function useEntitlement(): Entitlement | null {
  return useSuspenseQuery(createEntitlementQuery(useRuntime().database)).data;
}

export function useIsPro(): boolean {
  const entitlement = useEntitlement();
  return useClock((now) => isProActive(entitlement, now));
}
