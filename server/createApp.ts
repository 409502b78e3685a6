import express, { type Express } from 'express';
import type { Logger } from 'pino';

import { ApiError } from './ApiError';
import type { Config } from './config';
import { createRequestLogger } from './logger';
import { requireAccount, requireActiveSubscription } from './middleware/authorization';
import { parseAuthBody, parseLogoBody, parsePushBody } from './middleware/bodyParsers';
import { handleError } from './middleware/handleError';
import { limitRequestsByAccount, limitRequestsByAddress } from './middleware/rateLimits';
import type { ReceiptVerifier } from './ReceiptVerifier';
import { authenticateDevice, deleteAccount } from './routes/account';
import { getLogo, putLogo } from './routes/logo';
import { pullRecords } from './routes/pull';
import { pushRecords } from './routes/push';
import { createSessionTokens } from './sessionTokens';
import type { SyncStore } from './SyncStore';

interface AppOptions {
  config: Omit<Config, 'DATABASE_URL' | 'PORT' | 'LOG_LEVEL'>;
  store: SyncStore;
  receiptVerifier: ReceiptVerifier;
  logger: Logger;
  getNow?: () => Date;
}

export function createApp(options: AppOptions): Express {
  const { config, store, receiptVerifier, logger, getNow = () => new Date() } = options;
  const tokens = createSessionTokens(config.SESSION_SECRET);
  const context = { store, receiptVerifier, tokens, getNow };
  const authGuard = limitRequestsByAddress(config.AUTH_REQUESTS_PER_MINUTE);
  const accountGuards = [
    requireAccount(context),
    limitRequestsByAccount(config.ACCOUNT_REQUESTS_PER_MINUTE),
  ];
  const proGuards = [...accountGuards, requireActiveSubscription(context)];

  const app = express();
  app.set('trust proxy', config.TRUSTED_PROXY_COUNT).disable('x-powered-by').disable('etag');
  app.use(createRequestLogger(logger));
  app.use((_request, response, next) => {
    // A phone's HTTP cache would keep records after Delete all local data.
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.get('/health', async (_request, response) => {
    await store.checkHealth();
    response.json({ status: 'ok' });
  });
  app.post('/auth/device', authGuard, parseAuthBody, authenticateDevice(context));
  app.delete('/account', accountGuards, deleteAccount(context));
  app.post('/sync/push', proGuards, parsePushBody, pushRecords(context));
  app.get('/sync/pull', proGuards, pullRecords(context));
  app.put('/media/logo', proGuards, parseLogoBody, putLogo(context));
  app.get('/media/logo', proGuards, getLogo(context));

  app.use((request) => {
    throw new ApiError('notFound', `no route for ${request.method} ${request.path}`);
  });
  app.use(handleError);
  return app;
}
