import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { FakeReceiptVerifier } from '@/dev/FakeReceiptVerifier';
import type { SyncRecord } from '@/domain/sync/syncRecord';
import { createApp } from '@/server/createApp';
import { createLogger } from '@/server/logger';
import { readRecords } from '@/server/readRecords';
import { computeSha256 } from '@/server/sha256';
import type { AccountTransaction } from '@/server/SyncStore';
import { createMemoryStore } from '@/test/server/memoryStore';

export const TEST_SERVER_CONFIG = {
  SESSION_SECRET: 'test-session-secret-of-at-least-32-characters',
  TRUSTED_PROXY_COUNT: 0,
  AUTH_REQUESTS_PER_MINUTE: 1_000_000,
  ACCOUNT_REQUESTS_PER_MINUTE: 1_000_000,
};

/** What the network does in place of a normal exchange. An object is a response from a proxy. */
type Fault =
  'dropRequest' | 'loseResponse' | { status: number; contentType?: string; body?: string };

/** Runs before the server sees a request. `route` is, for example, `POST /sync/push`. */
export type Interceptor = (route: string) => Fault | void | Promise<Fault | void>;

/** Serves the real routes on loopback, over the in-memory store unless `options` has another. */
export async function startTestServer(options: Partial<Parameters<typeof createApp>[0]> = {}) {
  const { store = createMemoryStore() } = options;
  const app = createApp({
    config: TEST_SERVER_CONFIG,
    receiptVerifier: new FakeReceiptVerifier(),
    logger: createLogger('silent', { write() {} }),
    ...options,
    store,
  });
  const requests: string[] = [];
  const pushBodies: { items: Record<string, unknown>[] }[] = [];
  let interceptor: Interceptor | null = null;

  async function handleRequest(request: IncomingMessage, response: ServerResponse) {
    const route = `${request.method} ${request.url?.split('?')[0]}`;
    requests.push(route);
    const fault = await interceptor?.(route);
    if (fault === 'dropRequest') return response.destroy();
    if (typeof fault === 'object') {
      const { status, contentType = 'application/json', body = '{}' } = fault;
      await once(request.resume(), 'close');
      return response.writeHead(status, { 'Content-Type': contentType }).end(body);
    }

    const sendResponse = response.end.bind(response);
    response.end = (body) => {
      if (route === 'POST /sync/push' && 'body' in request) pushBodies.push(Object(request.body));
      return fault === 'loseResponse' ? response.destroy() : sendResponse(body);
    };
    return app(request, response);
  }

  async function readAccount<Result>(
    installId: string,
    read: (account: AccountTransaction) => Promise<Result>,
  ): Promise<Result | null> {
    const accountId = await store.findAccountId(computeSha256(installId));
    return accountId === null ? null : store.runInAccount(accountId, read);
  }

  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    store,
    requests,
    /** The body of each push that reached its route, before validation. */
    pushBodies,
    setInterceptor(nextInterceptor: Interceptor | null) {
      interceptor = nextInterceptor;
    },
    /** Applies `handleRoute` to the next request for `route` only. */
    interceptOnce(route: string, handleRoute: Interceptor) {
      interceptor = (currentRoute) => {
        if (currentRoute !== route) return;
        interceptor = null;
        return handleRoute(route);
      };
    },
    setOffline(isOffline: boolean) {
      interceptor = isOffline ? () => 'dropRequest' : null;
    },
    /** Returns null if `installId` has no account. */
    listRecords: (installId: string): Promise<SyncRecord[] | null> =>
      readAccount(installId, async (account) =>
        readRecords(account, await account.listHeadersSince(0, Number.MAX_SAFE_INTEGER)),
      ),
    async getLogoBase64(installId: string) {
      const logo = await readAccount(installId, (account) => account.getLogo());
      return logo?.content.toString('base64') ?? null;
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
      await store.close();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
