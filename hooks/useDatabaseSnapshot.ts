import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import type { DatabaseOperation } from '@/db/database';

import { useDatabaseQuery } from './useDatabaseQuery';

/** Reads from the database once for each mounted caller, and not again after a commit. */
export function useDatabaseSnapshot<Result>(
  queryKey: QueryKey,
  operation: DatabaseOperation<Result>,
): UseQueryResult<Result> {
  // With a shared key, a later caller would get the outdated result of one that is still mounted.
  const callerId = useId();
  return useDatabaseQuery([...queryKey, callerId], operation, { staleTime: 'static' });
}
