import type { PlanStatus } from '@/domain/plan';
import { useEntitlement, useIsPro } from '@/hooks/useEntitlement';

export function usePlanStatus(): PlanStatus {
  const isPro = useIsPro();
  const entitlement = useEntitlement();
  if (isPro) return 'pro';
  return entitlement?.productId ? 'lapsed' : 'free';
}
