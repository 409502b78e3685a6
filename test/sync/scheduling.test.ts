import { addMonths } from 'date-fns/addMonths';
import { milliseconds } from 'date-fns/milliseconds';
import { subDays } from 'date-fns/subDays';

import { createSyncEngine } from '@/sync/createSyncEngine';
import { createDeferred } from '@/test/support/deferred';
import { createSyncDevice, type SyncDevice } from '@/test/support/syncDevice';
import { setUpSyncFixture } from '@/test/support/syncFixture';
import { seedClient } from '@/test/support/testDatabase';

const SECOND_MS = 1_000;

const fixture = setUpSyncFixture();

let device: SyncDevice;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  device = await fixture.createSyncedDevice();
  device.engine.start();
  await advanceTime(0);
  fixture.clearRequestLog();
});

afterEach(() => jest.useRealTimers());

/** Also waits for a run that starts in that time, because its requests use real sockets. */
async function advanceTime(durationMs: number) {
  await jest.advanceTimersByTimeAsync(durationMs);
  while (device.engine.activity.getState().isRunning) await new Promise(setImmediate);
}

async function failOnePush() {
  fixture.server.setOffline(true);
  await seedClient(device.database);
  await device.engine.flush();
  fixture.clearRequestLog();
}

/** Resolves once a push is in progress. Its response waits for `releaseResponse`. */
async function startBlockedPush() {
  const arrival = createDeferred();
  const release = createDeferred();
  fixture.server.interceptOnce('POST /sync/push', () => {
    arrival.resolve();
    return release.promise;
  });
  await seedClient(device.database);
  void device.engine.flush();
  await arrival.promise;
  return { releaseResponse: release.resolve };
}

async function getRetryDelayMs() {
  return Date.parse((await device.getProgress()).nextRetryAt) - Date.now();
}

test('a saved change syncs within a second', async () => {
  await seedClient(device.database);

  await advanceTime(SECOND_MS);

  await fixture.expectInSync(device);
});

test('a cached renewal authenticates within a second', async () => {
  await device.setSubscription(addMonths(new Date(), 2));

  await advanceTime(SECOND_MS);

  expect(fixture.server.requests).toContain('POST /auth/device');
});

test('an idle device sends nothing', async () => {
  await advanceTime(milliseconds({ days: 1 }));

  expect(fixture.server.requests).toEqual([]);
});

test('retries after 5 s, 30 s, 2 min and 10 min, then every 30 min', async () => {
  await failOnePush();

  for (const [retryCount, delaySeconds] of [5, 30, 120, 600, 1_800, 1_800].entries()) {
    await advanceTime(delaySeconds * SECOND_MS - 1);
    expect(fixture.server.requests).toHaveLength(retryCount);
    await advanceTime(1);
    expect(fixture.server.requests).toHaveLength(retryCount + 1);
  }
});

test.each([
  ['a server error', { status: 500 }],
  ['a rate limit', { status: 429 }],
  ['a Wi-Fi sign-in page', { status: 200, contentType: 'text/html', body: '<html></html>' }],
  ['a response with a missing result', { status: 200, body: '{"results":[],"cursor":"9"}' }],
])('%s keeps the change for the retry', async (_name, response) => {
  fixture.server.interceptOnce('POST /sync/push', () => response);
  await seedClient(device.database);

  await device.engine.flush();

  expect(await device.getProgress()).toMatchObject({ lastError: 'failed', pendingCount: 1 });
  expect(await getRetryDelayMs()).toBe(5 * SECOND_MS);
});

test('an edit does not shorten the retry delay', async () => {
  await failOnePush();

  await seedClient(device.database);
  await advanceTime(4 * SECOND_MS);

  expect(fixture.server.requests).toEqual([]);
});

test('setting the clock back does not postpone the retry', async () => {
  await failOnePush();
  fixture.server.setOffline(false);

  jest.setSystemTime(subDays(new Date(), 1));
  await advanceTime(5 * SECOND_MS);

  await fixture.expectInSync(device);
});

test('a reconnection syncs at once', async () => {
  await failOnePush();
  fixture.server.setOffline(false);

  device.emitReconnect();
  await advanceTime(0);

  await fixture.expectInSync(device);
});

test('a reconnection restarts the backoff schedule', async () => {
  await failOnePush();
  await advanceTime(5 * SECOND_MS);

  device.emitReconnect();
  await advanceTime(0);

  expect(await getRetryDelayMs()).toBe(5 * SECOND_MS);
});

test('a reconnection does not wait for a request on the previous connection', async () => {
  await startBlockedPush();

  device.emitReconnect();
  await advanceTime(0);

  await fixture.expectInSync(device);
});

test('a launch sends the changes that the previous one left', async () => {
  await failOnePush();
  await device.engine.stop();
  fixture.server.setOffline(false);

  device.engine = createSyncEngine(device);
  device.engine.start();
  await advanceTime(0);

  await fixture.expectInSync(device);
});

test('an unexpected error is reported and retried', async () => {
  const error = new Error('keychain is locked');
  jest.spyOn(device.credentials, 'getSessionToken').mockRejectedValueOnce(error);

  await device.engine.flush();

  expect(device.reportedErrors.splice(0)).toEqual([error]);
  expect(await getRetryDelayMs()).toBe(5 * SECOND_MS);
});

test('a build with no server address records no failure', async () => {
  const serverlessDevice = await createSyncDevice(null);
  await serverlessDevice.setSubscription();

  await serverlessDevice.engine.flush();

  expect((await serverlessDevice.getProgress()).lastError).toBeNull();
});

describe('stop', () => {
  test('ignores a late response', async () => {
    const { releaseResponse } = await startBlockedPush();
    const handleCommit = jest.fn();
    device.database.onCommit(handleCommit);

    await device.engine.stop();
    releaseResponse();
    await advanceTime(milliseconds({ hours: 1 }));

    expect(handleCommit).not.toHaveBeenCalled();
  });

  test('does not wait for the store', async () => {
    await device.credentials.deleteSessionToken();
    jest.spyOn(device.billing, 'getEntitlement').mockReturnValue(createDeferred().promise);
    void device.engine.flush();
    await jest.advanceTimersByTimeAsync(0);
    expect(device.billing.getEntitlement).toHaveBeenCalled();

    await expect(device.engine.stop()).resolves.toBeUndefined();
  });

  test('ignores every later trigger', async () => {
    await device.engine.stop();

    await seedClient(device.database);
    device.emitReconnect();
    await device.engine.flush();
    await advanceTime(milliseconds({ hours: 1 }));

    expect(fixture.server.requests).toEqual([]);
  });
});
