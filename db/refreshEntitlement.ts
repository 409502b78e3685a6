import isEqual from 'lodash/isEqual';

import type { Entitlement } from '@/domain/entitlement';

import type { Database } from './database';
import { cacheEntitlement, getCachedEntitlement } from './entitlement';

function getProEndTime(entitlement: Entitlement | null): number {
  if (!entitlement?.isPro) return -Infinity;
  return entitlement.expiresAt === null ? Infinity : Date.parse(entitlement.expiresAt);
}

/**
 * Sends a store request and caches the entitlement in its response. Overlapping requests can
 * resolve in any order, so between them the entitlement that lasts longer wins: a slow check never
 * undoes a purchase. A request that overlaps no other always replaces the cache.
 */
export async function refreshEntitlement<Response extends { entitlement: Entitlement }>(
  database: Database,
  sendStoreRequest: () => Promise<Response>,
): Promise<Response> {
  const initialEntitlement = await database.read(getCachedEntitlement);
  const response = await sendStoreRequest();
  await database.write(async (session) => {
    const currentEntitlement = await getCachedEntitlement(session);
    const isSuperseded =
      !isEqual(currentEntitlement, initialEntitlement) &&
      getProEndTime(currentEntitlement) > getProEndTime(response.entitlement);
    if (!isSuperseded) await cacheEntitlement(session, response.entitlement);
  });
  return response;
}
