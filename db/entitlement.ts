import type { Entitlement } from '@/domain/entitlement';

import { entitlementTable } from './schema/entitlement';
import type { Session } from './session';

export async function getCachedEntitlement(session: Session): Promise<Entitlement | null> {
  return (await session.select().from(entitlementTable).get()) ?? null;
}

export async function cacheEntitlement(session: Session, entitlement: Entitlement): Promise<void> {
  await session.delete(entitlementTable);
  await session.insert(entitlementTable).values(entitlement);
}
