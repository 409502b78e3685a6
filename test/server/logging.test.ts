import { createLogger } from '@/server/logger';
import { ACTIVE_RECEIPT, buildClientMutation, signInDevice } from '@/test/support/apiClient';
import { startTestServer, type TestServer } from '@/test/support/syncServer';

const CLIENT_NAME = 'Rosalind Okonkwo';

let server: TestServer;
let logLines: string[];

beforeEach(async () => {
  logLines = [];
  server = await startTestServer({
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
  });
});

afterEach(() => server.close());

function failNextTransaction() {
  const error = Object.assign(new Error('constraint failed'), { detail: `row (${CLIENT_NAME})` });
  jest.spyOn(server.store, 'runInAccount').mockRejectedValueOnce(error);
}

test('each request is one JSON line with its route and status', async () => {
  await signInDevice(server.url);

  expect(logLines.map((line) => JSON.parse(line))).toMatchObject([
    { req: { method: 'POST', path: '/auth/device' }, res: { statusCode: 200 } },
  ]);
});

test('logs hold no payload, receipt, installId or token', async () => {
  const account = await signInDevice(server.url);
  await account.pushItems([buildClientMutation({ name: CLIENT_NAME })]);
  await account.http.post('/sync/push', Buffer.from(`{${CLIENT_NAME}`), {
    headers: { 'Content-Type': 'application/json' },
  });
  failNextTransaction();
  await account.pullPage();

  expect(logLines).toHaveLength(4);
  for (const secret of [CLIENT_NAME, ACTIVE_RECEIPT, account.installId, account.token]) {
    expect(logLines.join('')).not.toContain(secret);
  }
});

test('an unexpected error is logged and not sent to the client', async () => {
  const account = await signInDevice(server.url);
  failNextTransaction();

  const { data } = await account.pullPage();

  expect(data).toEqual({ error: { code: 'internalError', message: 'unexpected error' } });
  expect(logLines.at(-1)).toContain('constraint failed');
});
