import { useMutation } from '@tanstack/react-query';

import { useRuntime } from '@/context/RuntimeContext';
import { refreshEntitlement } from '@/db/refreshEntitlement';
import { isProActive } from '@/domain/entitlement';
import type { RestoreResult } from '@/domain/plan';

import { getStoreFailure } from './getStoreFailure';

interface PurchaseRestoration {
  restorePurchase: () => void;
  isRestoring: boolean;
  result: RestoreResult | null;
  clearResult: () => void;
}

export function useRestorePurchase(): PurchaseRestoration {
  const { database, services } = useRuntime();
  const { mutate, isPending, data, error, reset } = useMutation({
    mutationFn: async (): Promise<RestoreResult> => {
      const { entitlement } = await refreshEntitlement(database, () => services.billing.restore());
      return isProActive(entitlement, new Date()) ? 'found' : 'none';
    },
  });
  return {
    restorePurchase: mutate,
    isRestoring: isPending,
    result: data ?? getStoreFailure(error),
    clearResult: reset,
  };
}
