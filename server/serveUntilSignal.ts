import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Logger } from 'pino';

const SHUTDOWN_TIMEOUT_MS = 10_000;
/** Above a proxy's usual 60 s, so that it never reuses a connection that the server is closing. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

/** Resolves after SIGTERM or SIGINT, once the requests in progress have finished. */
export async function serveUntilSignal(
  app: RequestListener,
  port: number,
  logger: Logger,
): Promise<void> {
  const shutdownSignal = new Promise((resolve) => {
    // npm forwards the signal that the terminal also sends, so the listeners stay registered.
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app).listen(port);
  await once(server, 'listening');
  logger.info({ port: (server.address() as AddressInfo).port }, 'listening');

  logger.info({ signal: await shutdownSignal }, 'shutting down');
  setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  // `close` ends only the connections that are idle now. This ends the rest as they become idle.
  server.keepAliveTimeout = 1;
  await once(server.close(), 'close');
}
