import { addMonths } from 'date-fns/addMonths';
import sortBy from 'lodash/sortBy';

import { getProfile, updateProfile } from '@/db/businessProfile';
import { selectClients } from '@/db/clients';
import type { Database } from '@/db/database';
import { selectDocuments } from '@/db/documents/documentRows';
import { getSyncProgress } from '@/db/outbox/syncProgress';
import { selectPresets } from '@/db/presets';
import { refreshEntitlement } from '@/db/refreshEntitlement';
import { outboxTable, syncStateTable } from '@/db/schema/sync';
import type { Session } from '@/db/session';
import { getSyncState } from '@/db/syncState';
import { createLogoFileName } from '@/domain/logo';
import { encodeDocument, encodeProfile, encodeRecord } from '@/domain/sync/recordConversion';
import { getRecordKey, type SyncRecord } from '@/domain/sync/syncRecord';
import { createSyncEngine } from '@/sync/createSyncEngine';
import type { SyncDependencies } from '@/sync/SyncContext';

import { buildReceipt } from './apiClient';
import { createEventSource } from './eventSource';
import { createMemoryCredentials } from './memoryCredentials';
import { createTestDatabase } from './testDatabase';

interface DeviceOptions {
  /** Two devices with one installId share an account, as a phone and its clone do. */
  installId?: string;
  database?: Database;
  getNow?: () => Date;
}

/** Returns a PNG signature followed by `text`, as Base64. */
export function buildLogoBase64(text: string): string {
  return Buffer.from(`\x89PNG\r\n\x1a\n\0${text}`, 'latin1').toString('base64');
}

export function selectLiveRecords(records: SyncRecord[] | null): SyncRecord[] {
  return sortBy(
    records?.filter(({ op }) => op === 'upsert'),
    getRecordKey,
  );
}

/** Unlike `FakeBilling`, it follows the clock of `getNow`. */
function createBilling(getNow: () => Date) {
  const billing = {
    expiresAt: null as Date | null,
    async getEntitlement() {
      const { expiresAt } = billing;
      const entitlement = {
        isPro: expiresAt !== null && expiresAt > getNow(),
        productId: expiresAt && 'pro_monthly',
        expiresAt: expiresAt && expiresAt.toISOString(),
        lastCheckedAt: getNow().toISOString(),
      };
      return { entitlement, receipt: expiresAt && buildReceipt(expiresAt) };
    },
  };
  return billing;
}

/** A free user's phone with the real engine and real SQLite. Its engine has not been started. */
export async function createSyncDevice(apiBaseUrl: string | null, options: DeviceOptions = {}) {
  const { getNow = () => new Date() } = options;
  const database = options.database ?? (await createTestDatabase());
  const installId = options.installId ?? (await database.read(getSyncState)).installId;
  await database.write((session) => session.update(syncStateTable).set({ installId }));

  const logoFiles = new Map<string, string>();
  const reconnections = createEventSource();
  const reportedErrors: unknown[] = [];
  const dependencies = {
    apiBaseUrl,
    database,
    getNow,
    billing: createBilling(getNow),
    credentials: createMemoryCredentials(),
    network: { onReconnect: reconnections.subscribe },
    files: {
      readLogo: async (fileName) => logoFiles.get(fileName) ?? null,
      writeLogo: async (fileName, logoBase64) => void logoFiles.set(fileName, logoBase64),
      deleteLogo: async (fileName) => void logoFiles.delete(fileName),
    },
    reportError: (error) => void reportedErrors.push(error),
  } satisfies SyncDependencies;

  /** Runs a repository's write function in one transaction, as a screen does. */
  function runMutation<Input, Result>(
    operation: (session: Session, input: Input, now: Date) => Promise<Result>,
    input: Input,
    now = getNow(),
  ): Promise<Result> {
    return database.write((session) => operation(session, input, now));
  }

  return {
    ...dependencies,
    engine: createSyncEngine(dependencies),
    installId,
    logoFiles,
    reportedErrors,
    runMutation,
    emitReconnect: reconnections.emit,
    getProgress: () => database.read(getSyncProgress),
    listOutboxRows: () => database.read((session) => session.select().from(outboxTable)),
    /** Changes the subscription in the store and caches it, as a purchase or a check does. */
    async setSubscription(expiresAt = addMonths(getNow(), 1)) {
      dependencies.billing.expiresAt = expiresAt;
      await refreshEntitlement(database, dependencies.billing.getEntitlement);
    },
    async setLogo(logoBase64: string | null) {
      const logoUri = logoBase64 && createLogoFileName();
      logoFiles.clear();
      if (logoUri) logoFiles.set(logoUri, logoBase64);
      await runMutation(updateProfile, { logoUri, logoRemoteKey: null });
    },
    async getLogoBase64() {
      return logoFiles.get((await database.read(getProfile)).logoUri ?? '') ?? null;
    },
    listLiveRecords: () =>
      database.read(async (session) =>
        selectLiveRecords([
          encodeProfile(await getProfile(session)),
          ...(await selectClients(session)).map((client) => encodeRecord('client', client)),
          ...(await selectPresets(session)).map((preset) => encodeRecord('preset', preset)),
          ...(await selectDocuments(session)).map(encodeDocument),
        ]),
      ),
  };
}

export type SyncDevice = Awaited<ReturnType<typeof createSyncDevice>>;
