import cors from 'cors';
import express from 'express';

import { configSchema, loadConfig } from '@/server/config';
import { createApp } from '@/server/createApp';
import { createLogger } from '@/server/logger';
import { openPostgresStore } from '@/server/postgres/openPostgresStore';
import { runCommand } from '@/server/runCommand';
import { serveUntilSignal } from '@/server/serveUntilSignal';
import { createMemoryStore } from '@/test/server/memoryStore';

import { FakeReceiptVerifier } from './FakeReceiptVerifier';

const DEV_SESSION_SECRET = 'saybill-development-only-session-secret';

const config = loadConfig(
  configSchema.extend({
    DATABASE_URL: configSchema.shape.DATABASE_URL.optional(),
    SESSION_SECRET: configSchema.shape.SESSION_SECRET.default(DEV_SESSION_SECRET),
  }),
);
const logger = createLogger(config.LOG_LEVEL);

runCommand(logger, async () => {
  const databaseUrl = config.DATABASE_URL;
  const store = databaseUrl ? await openPostgresStore(databaseUrl, logger) : createMemoryStore();
  const storeName = databaseUrl ? 'PostgreSQL at DATABASE_URL' : 'memory (DATABASE_URL is not set)';
  console.log(`The development sync server stores its data in ${storeName}`);

  const app = createApp({ config, store, logger, receiptVerifier: new FakeReceiptVerifier() });
  // The browser preview has a different origin. A phone needs no CORS headers.
  await serveUntilSignal(express().use(cors(), app), config.PORT, logger);
  await store.close();
});
