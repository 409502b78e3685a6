import {
  type QueryKey,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useRuntime } from '@/context/RuntimeContext';
import type { DatabaseOperation } from '@/db/database';

/** Reads from the database, again after each commit. `queryKey` lists every input of `operation`. */
export function useDatabaseQuery<Result>(
  queryKey: QueryKey,
  operation: DatabaseOperation<Result>,
  options: Pick<UseQueryOptions<Result>, 'enabled' | 'placeholderData' | 'staleTime'> = {},
): UseQueryResult<Result> {
  const { database } = useRuntime();
  return useQuery({ queryKey, queryFn: () => database.read(operation), ...options });
}
