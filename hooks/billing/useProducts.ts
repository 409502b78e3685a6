import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/context/RuntimeContext';
import type { StoreFailure } from '@/domain/plan';
import type { Product } from '@/domain/product';

import { getStoreFailure } from './getStoreFailure';

interface ProductCatalog {
  /** Empty while loading and after a failure. */
  products: Product[];
  failure: StoreFailure | null;
  reloadProducts: () => void;
}

export function useProducts(): ProductCatalog {
  const { billing, network } = useServices();
  const { data, error, refetch } = useQuery({
    queryKey: ['products'],
    queryFn: () => billing.getProducts(),
    staleTime: 'static',
  });
  const failure = data?.length === 0 ? 'unavailable' : getStoreFailure(error);

  useEffect(() => {
    if (failure !== 'offline') return undefined;
    return network.onReconnect(() => void refetch());
  }, [failure, network, refetch]);

  return { products: data ?? [], failure, reloadProducts: () => void refetch() };
}
