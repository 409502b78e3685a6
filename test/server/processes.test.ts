// Runs the real entry points as processes, on one PostgreSQL database.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';

import times from 'lodash/times';

import {
  ACTIVE_RECEIPT,
  buildClientMutation,
  createAccountClient,
  createHttpClient,
  signInDevice,
} from '@/test/support/apiClient';
import { createPostgresDatabase, type PostgresDatabase } from '@/test/support/postgres';
import {
  runMaintenanceCommand,
  type ServerProcess,
  spawnEntryPoint,
  startServerProcess,
} from '@/test/support/serverProcess';
import { TEST_SERVER_CONFIG } from '@/test/support/syncServer';

let postgres: PostgresDatabase;
let servers: ServerProcess[];

function startProcess(entryPoint: string) {
  const { SESSION_SECRET } = TEST_SERVER_CONFIG;
  return startServerProcess(entryPoint, { DATABASE_URL: postgres.url, SESSION_SECRET });
}

/** Returns one client for each process, all for the same new account. */
async function connectToEachServer() {
  const { token } = await signInDevice(servers[0].url);
  return servers.map(({ url }) => createAccountClient(url, token));
}

beforeAll(async () => {
  postgres = await createPostgresDatabase();
  // Both start on the empty database, so they also compete to migrate it.
  servers = await Promise.all(times(2, () => startProcess('dev/server.ts')));
});

afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await postgres.drop();
});

describe('two processes', () => {
  test('accept exactly one of the concurrent writes to a rev', async () => {
    const clients = await connectToEachServer();
    const id = randomUUID();

    const responses = await Promise.all(
      times(20, (index) => clients[index % 2].pushItems([buildClientMutation({ id })])),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, ...Array(19).fill(409)]);
  });

  test('apply concurrent retries of a mutation once', async () => {
    const clients = await connectToEachServer();
    const mutation = buildClientMutation();

    const responses = await Promise.all(
      times(20, (index) => clients[index % 2].pushItems([mutation])),
    );

    const results = responses.flatMap(({ data }) => data.results);
    expect(results).toEqual(Array(20).fill({ status: 'accepted', rev: 1 }));
  });

  test('give a reader each concurrent write exactly once', async () => {
    const clients = await connectToEachServer();
    const mutations = times(80, () => buildClientMutation());
    let isWriting = true;
    const writes = Promise.all(
      mutations.map((mutation, index) => clients[index % 2].pushItems([mutation])),
    ).finally(() => (isWriting = false));

    const pulledIds: string[] = [];
    let cursor;
    for (let isLastPull = false; !isLastPull;) {
      isLastPull = !isWriting;
      const { data } = await clients[0].pullPage(cursor);
      pulledIds.push(...data.records.map(({ id }) => id));
      cursor = data.cursor;
    }
    await writes;

    expect(pulledIds.sort()).toEqual(mutations.map(({ id }) => id).sort());
  });
});

describe('a database restart', () => {
  afterEach(() => postgres.setAvailable(true));

  test('gives 503 while the database is down', async () => {
    const account = await signInDevice(servers[0].url);

    await postgres.setAvailable(false);

    expect((await account.http.get('/health')).status).toBe(503);
    expect((await account.pushItems([buildClientMutation()])).status).toBe(503);
  });

  test('loses and duplicates nothing when it interrupts pushes', async () => {
    const account = await signInDevice(servers[0].url);
    const mutations = times(100, () => buildClientMutation());
    const pushes = mutations.map((mutation) => account.pushItems([mutation]));
    await Promise.race(pushes);
    await Promise.all([postgres.setAvailable(false), ...pushes]);
    await postgres.setAvailable(true);

    const { data } = await account.pushItems(mutations);

    expect(data.results).toEqual(Array(100).fill({ status: 'accepted', rev: 1 }));
    expect(await account.pullRecords()).toHaveLength(100);
  });
});

describe('the database', () => {
  test('does not hold the installId', async () => {
    const { installId, userUid } = await signInDevice(servers[0].url);

    const accounts = JSON.stringify(await postgres.runSql('SELECT * FROM accounts'));

    expect(accounts).toContain(userUid);
    expect(accounts).not.toContain(installId);
  });

  test('holds no row of a deleted account', async () => {
    const account = await signInDevice(servers[0].url);
    await account.pushItems([buildClientMutation()]);
    await account.http.put('/media/logo', Buffer.from('ffd8ffe0', 'hex'));
    const selectRows = ['records', 'accepted_mutations', 'logos']
      .map((table) => `SELECT 1 FROM ${table} WHERE account_id = '${account.userUid}'`)
      .join(' UNION ALL ');
    expect(await postgres.runSql(selectRows)).toHaveLength(3);

    await account.http.delete('/account');

    expect(await postgres.runSql(selectRows)).toEqual([]);
  });
});

test('the maintenance command deletes only accounts with no request for 12 months', async () => {
  async function createIdleAccount(monthCount: number) {
    const account = await signInDevice(servers[0].url);
    await postgres.runSql(
      `UPDATE accounts SET last_request_date = now() - interval '${monthCount} months'
       WHERE id = '${account.userUid}'`,
    );
    return account;
  }
  const recentAccount = await createIdleAccount(11);
  const abandonedAccount = await createIdleAccount(13);

  await runMaintenanceCommand(postgres.url);

  expect((await recentAccount.pullPage()).status).toBe(200);
  expect((await abandonedAccount.pullPage()).status).toBe(401);
});

describe('the production entry point', () => {
  test('exits and names each missing variable', async () => {
    const { exitCode, output } = await spawnEntryPoint('server/index.ts', {}).exit;

    expect(exitCode).toBe(1);
    expect(output).toMatch(/DATABASE_URL: must be.*\n.*SESSION_SECRET: must be/);
  });

  test('accepts no receipt', async () => {
    const server = await startProcess('server/index.ts');

    const response = await createHttpClient(server.url)
      .post('/auth/device', { installId: randomUUID(), receipt: ACTIVE_RECEIPT })
      .finally(server.stop);

    expect(response.status).toBe(503);
  });

  test('finishes a request in progress before it exits on SIGTERM', async () => {
    const { token } = await signInDevice(servers[0].url);
    const server = await startProcess('server/index.ts');
    const push = request(`${server.url}/sync/push`, {
      method: 'POST',
      headers: {
        Authorization: `Bearer ${token}`,
        'Content-Type': 'application/json',
        Expect: '100-continue',
      },
    });
    await once(push, 'continue');

    const exit = server.stop();
    push.end(JSON.stringify({ items: [buildClientMutation()] }));
    const [response] = await once(push, 'response');

    expect(response.resume().statusCode).toBe(200);
    expect((await exit).exitCode).toBe(0);
  });
});
