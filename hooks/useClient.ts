import type { UseQueryResult } from '@tanstack/react-query';

import { getClient } from '@/db/clients';
import type { Client } from '@/domain/client';

import { useDatabaseQuery } from './useDatabaseQuery';

/** The result is null for a null `id`, and for an unknown or deleted client. */
export function useClient(id: string | null): UseQueryResult<Client | null> {
  return useDatabaseQuery(['client', id], async (session) =>
    id === null ? null : getClient(session, id),
  );
}
