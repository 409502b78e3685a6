import { BillingError } from '@/services/billing/BillingService';
import type { SyncDevice } from '@/test/support/syncDevice';
import { setUpSyncFixture } from '@/test/support/syncFixture';
import { seedClient } from '@/test/support/testDatabase';

const DELETE_ROUTE = 'DELETE /account';

const fixture = setUpSyncFixture();

let device: SyncDevice;

beforeEach(async () => {
  device = await fixture.createSyncedDevice();
  await seedClient(device.database);
  await device.engine.flush();
  fixture.clearRequestLog();
});

async function expectDeletionToSucceed() {
  expect(await device.engine.deleteSyncedCopy()).toBe('deleted');
  expect(await fixture.server.listRecords(device.installId)).toBeNull();
}

test('deletes the account and keeps the local records', async () => {
  await expectDeletionToSucceed();

  expect(await device.listLiveRecords()).toHaveLength(2);
});

test('turns sync off', async () => {
  await device.engine.deleteSyncedCopy();

  await seedClient(device.database);
  await device.engine.syncNow();

  expect(fixture.server.requests).toEqual([DELETE_ROUTE]);
  expect(await device.listOutboxRows()).toEqual([]);
});

test('turning sync back on uploads every record', async () => {
  await device.engine.deleteSyncedCopy();
  await seedClient(device.database);

  await device.engine.enableSync();
  await device.engine.flush();

  await fixture.expectInSync(device);
});

test('works after the engine has stopped', async () => {
  await device.engine.stop();

  await expectDeletionToSucceed();
});

test('works while the store is offline', async () => {
  jest.spyOn(device.billing, 'getEntitlement').mockRejectedValue(new BillingError('offline'));

  await expectDeletionToSucceed();
});

test('works for a lapsed user whose token has expired', async () => {
  await device.setSubscription(new Date());
  await device.credentials.setSessionToken('expired');

  await expectDeletionToSucceed();
});

test('a push in progress does not bring the account back', async () => {
  let deletion;
  await seedClient(device.database);
  fixture.server.interceptOnce('POST /sync/push', async () => {
    deletion = device.engine.deleteSyncedCopy();
    await deletion;
  });

  await device.engine.flush();
  await deletion;
  await device.engine.flush();

  expect(await fixture.server.listRecords(device.installId)).toBeNull();
});

test.each(['Pro', 'lapsed'])('a %s user can retry after a lost response', async (plan) => {
  if (plan === 'lapsed') await device.setSubscription(new Date());
  fixture.server.interceptOnce(DELETE_ROUTE, () => 'loseResponse');
  await device.engine.deleteSyncedCopy();

  await expectDeletionToSucceed();
});

test.each([
  ['offline', 'dropRequest'],
  ['failed', { status: 503 }],
])('reports "%s" and leaves sync on', async (expectedOutcome, fault) => {
  fixture.server.interceptOnce(DELETE_ROUTE, () => fault);

  expect(await device.engine.deleteSyncedCopy()).toBe(expectedOutcome);
  expect(await device.getProgress()).toMatchObject({ isEnabled: true, hasServerCopy: true });
});

test('sends no request when there is no account', async () => {
  const freeDevice = await fixture.createFreeDevice();

  expect(await freeDevice.engine.deleteSyncedCopy()).toBe('deleted');
  expect(fixture.server.requests).toEqual([]);
});
