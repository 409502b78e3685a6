import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useRuntime } from '@/context/RuntimeContext';
import { getDatabaseUsage } from '@/db/privacy/databaseUsage';
import type { StoredData } from '@/domain/privacy/storedData';

export function useStoredData(): UseQueryResult<StoredData> {
  const { database, services } = useRuntime();
  return useQuery({
    queryKey: ['storedData'],
    queryFn: async () => ({
      ...(await database.read(getDatabaseUsage)),
      ...(await services.files.getUsage()),
    }),
    // Files change without a commit, so each screen that mounts measures them again.
    staleTime: 0,
  });
}
