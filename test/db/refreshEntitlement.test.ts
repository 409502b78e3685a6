import type { Database } from '@/db/database';
import { getCachedEntitlement } from '@/db/entitlement';
import { refreshEntitlement } from '@/db/refreshEntitlement';
import type { Entitlement } from '@/domain/entitlement';
import { buildProEntitlement } from '@/test/support/builders';
import { createDeferred } from '@/test/support/deferred';
import { createTestDatabase } from '@/test/support/testDatabase';

const FREE = buildProEntitlement({ isPro: false, productId: null });
const PRO_UNTIL_APRIL = buildProEntitlement({ expiresAt: '2027-04-10T12:00:00.000Z' });
const PRO_UNTIL_MAY = buildProEntitlement({ expiresAt: '2027-05-10T12:00:00.000Z' });

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});
afterEach(() => database.close());

function refreshWith(entitlement: Entitlement | Promise<Entitlement>) {
  return refreshEntitlement(database, async () => ({ entitlement: await entitlement }));
}

/** Resolves a second request while the first one is in flight. */
async function refreshConcurrently({ slow, fast }: Record<'slow' | 'fast', Entitlement>) {
  const slowResponse = createDeferred<Entitlement>();
  const slowRefresh = refreshWith(slowResponse.promise);
  await refreshWith(fast);
  slowResponse.resolve(slow);
  await slowRefresh;
}

test('caches the entitlement in the response', async () => {
  await refreshWith(PRO_UNTIL_APRIL);

  expect(await database.read(getCachedEntitlement)).toEqual(PRO_UNTIL_APRIL);
});

test('a refund ends Pro before expiresAt', async () => {
  await refreshWith(PRO_UNTIL_APRIL);

  await refreshWith(FREE);

  expect(await database.read(getCachedEntitlement)).toEqual(FREE);
});

test('a failed request leaves the cache unchanged', async () => {
  await refreshWith(PRO_UNTIL_APRIL);

  const refresh = refreshEntitlement(database, () => Promise.reject(new Error('offline')));

  await expect(refresh).rejects.toThrow('offline');
  expect(await database.read(getCachedEntitlement)).toEqual(PRO_UNTIL_APRIL);
});

test('a late check does not overwrite a purchase', async () => {
  await refreshConcurrently({ slow: FREE, fast: PRO_UNTIL_APRIL });

  expect(await database.read(getCachedEntitlement)).toEqual(PRO_UNTIL_APRIL);
});

test('a late check does not shorten a renewal', async () => {
  await refreshConcurrently({ slow: PRO_UNTIL_APRIL, fast: PRO_UNTIL_MAY });

  expect(await database.read(getCachedEntitlement)).toEqual(PRO_UNTIL_MAY);
});

test('a slow purchase overwrites a check that ran during it', async () => {
  await refreshConcurrently({ slow: PRO_UNTIL_APRIL, fast: FREE });

  expect(await database.read(getCachedEntitlement)).toEqual(PRO_UNTIL_APRIL);
});
