import type { Entitlement } from '@/domain/entitlement';

import { definePreparedQuery } from './definePreparedQuery';
import { entitlementTable } from './schema/entitlement';
import type { Session } from './session';

const prepareEntitlementQuery = definePreparedQuery((session) =>
  session.select().from(entitlementTable),
);

export async function getCachedEntitlement(session: Session): Promise<Entitlement | null> {
  return (await prepareEntitlementQuery(session).get()) ?? null;
}

export async function cacheEntitlement(session: Session, entitlement: Entitlement): Promise<void> {
  await session.delete(entitlementTable);
  await session.insert(entitlementTable).values(entitlement);
}
