import { createHttpClient, signInDevice } from '@/test/support/apiClient';
import { startTestServer, TEST_SERVER_CONFIG, type TestServer } from '@/test/support/syncServer';

let server: TestServer;

beforeEach(async () => {
  server = await startTestServer({
    config: { ...TEST_SERVER_CONFIG, AUTH_REQUESTS_PER_MINUTE: 2, ACCOUNT_REQUESTS_PER_MINUTE: 1 },
  });
});

afterEach(() => server.close());

test('an address past its authentication limit gets 429 with the limit', async () => {
  await signInDevice(server.url);
  await signInDevice(server.url);

  const { status, data } = await createHttpClient(server.url).post('/auth/device', {});

  expect([status, data.error.limit]).toEqual([429, { name: 'authRequestsPerMinute', max: 2 }]);
});

test('an account past its limit gets 429 with the limit and Retry-After', async () => {
  const account = await signInDevice(server.url);
  await account.pullPage();

  const { status, data, headers } = await account.pullPage();

  expect([status, data.error.limit]).toEqual([429, { name: 'accountRequestsPerMinute', max: 1 }]);
  expect(Number(headers['retry-after'])).toBeGreaterThan(0);
});

test('one account does not use the limit of another', async () => {
  await (await signInDevice(server.url)).pullPage();

  expect((await (await signInDevice(server.url)).pullPage()).status).toBe(200);
});
