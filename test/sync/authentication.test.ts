import { addMonths } from 'date-fns/addMonths';
import { milliseconds } from 'date-fns/milliseconds';

import { getCachedEntitlement } from '@/db/entitlement';
import { getSyncState } from '@/db/syncState';
import { BillingError } from '@/services/billing/BillingService';
import { buildLogoBase64, type SyncDevice } from '@/test/support/syncDevice';
import { setUpSyncFixture } from '@/test/support/syncFixture';
import { seedClient } from '@/test/support/testDatabase';

const AUTH_ROUTE = 'POST /auth/device';
const PULL_ROUTE = 'GET /sync/pull';

const fixture = setUpSyncFixture();

let device: SyncDevice;

beforeEach(async () => {
  device = await fixture.createSyncedDevice();
});

async function getUserUid() {
  return (await device.database.read(getSyncState)).userUid;
}

test('a stored token is reused', async () => {
  await device.engine.flush();

  expect(fixture.server.requests).toEqual([PULL_ROUTE]);
});

test('a renewal authenticates before any other request', async () => {
  await device.setSubscription(addMonths(new Date(), 2));

  await device.engine.flush();

  expect(fixture.server.requests).toEqual([AUTH_ROUTE, PULL_ROUTE]);
});

test('a store that is offline at renewal is retried later', async () => {
  await device.setSubscription(addMonths(new Date(), 2));
  jest.spyOn(device.billing, 'getEntitlement').mockRejectedValue(new BillingError('offline'));

  await device.engine.flush();

  expect(await device.getProgress()).toMatchObject({
    lastError: 'offline',
    nextRetryAt: expect.any(String),
  });
});

test('a changed userUid uploads every record and the logo again', async () => {
  await seedClient(device.database);
  await device.setLogo(buildLogoBase64('logo'));
  await device.engine.flush();
  await fixture.server.store.deleteAccount(await getUserUid());

  await device.engine.flush();

  await fixture.expectInSync(device);
  expect(await fixture.server.getLogoBase64(device.installId)).toBe(buildLogoBase64('logo'));
});

describe('after a 401', () => {
  beforeEach(() => device.credentials.setSessionToken('expired'));

  test('a Pro user authenticates again and continues', async () => {
    await device.engine.flush();

    expect(fixture.server.requests).toEqual([PULL_ROUTE, AUTH_ROUTE, PULL_ROUTE]);
  });

  test('the state shows the check while it is in progress', async () => {
    let progressDuringCheck;
    fixture.server.interceptOnce(AUTH_ROUTE, async () => {
      progressDuringCheck = await device.getProgress();
    });

    await device.engine.flush();

    expect(progressDuringCheck.lastError).toBe('unauthorized');
  });

  test('a refunded user loses Pro and sends nothing more', async () => {
    device.billing.expiresAt = new Date();

    await device.engine.flush();

    expect((await device.database.read(getCachedEntitlement)).isPro).toBe(false);
    expect(fixture.server.requests).toEqual([PULL_ROUTE]);
  });

  test('a refused receipt is retried later and not at once', async () => {
    fixture.server.setInterceptor(() => ({ status: 401 }));

    await device.engine.flush();

    expect(fixture.server.requests).toEqual([PULL_ROUTE, AUTH_ROUTE]);
    expect((await device.getProgress()).nextRetryAt).not.toBeNull();
  });
});

describe('after a 403', () => {
  beforeEach(async () => {
    await device.setSubscription(new Date(Date.now() + milliseconds({ hours: 1 })));
    await device.engine.flush();
    fixture.serverClockOffsetMs = milliseconds({ hours: 2 });
    await device.engine.flush();
    fixture.clearRequestLog();
  });

  test('sync is lapsed, with no retry', async () => {
    expect(await device.getProgress()).toMatchObject({ lastError: 'lapsed', nextRetryAt: null });
  });

  test('changes are recorded and not sent', async () => {
    await seedClient(device.database);

    await device.engine.flush();

    expect(await device.listOutboxRows()).toHaveLength(1);
    expect(fixture.server.requests).toEqual([]);
  });

  test('a renewal sends the recorded changes to the same account', async () => {
    const expectedUserUid = await getUserUid();
    await seedClient(device.database);
    await device.setSubscription();

    await device.engine.flush();

    await fixture.expectInSync(device);
    expect(await getUserUid()).toBe(expectedUserUid);
  });

  test('Sync now presents the receipt again', async () => {
    await device.engine.syncNow();

    expect(fixture.server.requests).toEqual([AUTH_ROUTE, PULL_ROUTE]);
  });
});

test('a 403 page from a proxy is not a lapse', async () => {
  fixture.server.setInterceptor(() => ({ status: 403, contentType: 'text/html', body: 'Blocked' }));

  await device.engine.flush();

  expect((await device.getProgress()).lastError).toBe('failed');
});
