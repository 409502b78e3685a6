import { useMutation } from '@tanstack/react-query';

import { useRuntime } from '@/context/RuntimeContext';
import { refreshEntitlement } from '@/db/refreshEntitlement';
import type { StoreFailure } from '@/domain/plan';
import { checkFulfilled } from '@/hooks/checkFulfilled';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';

import { getStoreFailure } from './getStoreFailure';

export interface Purchase {
  purchaseProduct: (productId: string) => void;
  isPurchasing: boolean;
  /** The store accepted the order but has not granted Pro yet, as when a bank must approve it. */
  isAwaitingPayment: boolean;
  failure: StoreFailure | null;
}

export function usePurchase(): Purchase {
  const { database, services } = useRuntime();
  const runExclusive = useExclusiveAction();
  const { mutateAsync, isPending, data, error } = useMutation({
    mutationFn: (productId: string) =>
      refreshEntitlement(database, () => services.billing.purchase(productId)),
  });
  return {
    purchaseProduct: (productId) => void runExclusive(() => checkFulfilled(mutateAsync(productId))),
    isPurchasing: isPending,
    isAwaitingPayment: data?.entitlement.isPro === false,
    failure: getStoreFailure(error),
  };
}
