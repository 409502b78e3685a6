import type { UseQueryResult } from '@tanstack/react-query';

import { getSyncDetails } from '@/db/outbox/syncDetails';
import type { SyncDetails } from '@/domain/sync/syncDetails';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

export function useSyncDetails(): UseQueryResult<SyncDetails> {
  return useDatabaseQuery(['syncDetails'], getSyncDetails);
}
