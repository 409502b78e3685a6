import { createLogger } from '@/server/logger';
import { createPostgresStore } from '@/server/postgres/postgresStore';
import { signInDevice } from '@/test/support/apiClient';
import { NOW } from '@/test/support/builders';
import { createPostgresDatabase, type PostgresDatabase } from '@/test/support/postgres';
import { runMaintenanceCommand } from '@/test/support/serverProcess';
import { startTestServer } from '@/test/support/syncServer';

import { defineAccountTests } from './contract/accountTests';
import type { ContractContext } from './contract/ContractContext';
import { defineLogoTests } from './contract/logoTests';
import { definePullTests } from './contract/pullTests';
import { definePushTests } from './contract/pushTests';
import { defineTokenTests } from './contract/tokenTests';
import { defineValidationTests } from './contract/validationTests';
import { createMemoryStore } from './memoryStore';

let postgres: PostgresDatabase;

beforeAll(async () => {
  postgres = await createPostgresDatabase();
  await runMaintenanceCommand(postgres.url);
});

afterAll(() => postgres.drop());

describe.each([
  ['in-memory', createMemoryStore],
  ['PostgreSQL', () => createPostgresStore(postgres.url, createLogger('silent'))],
])('API over the %s store', (_storeName, createStore) => {
  const context = {} as ContractContext;

  beforeAll(async () => {
    context.server = await startTestServer({ store: createStore(), getNow: () => context.now });
  });

  beforeEach(async () => {
    context.now = NOW;
    context.account = await signInDevice(context.server.url);
  });

  afterAll(() => context.server.close());

  describe('accounts', () => defineAccountTests(context));
  describe('tokens', () => defineTokenTests(context));
  describe('push', () => definePushTests(context));
  describe('pull', () => definePullTests(context));
  describe('validation', () => defineValidationTests(context));
  describe('logo', () => defineLogoTests(context));
});
