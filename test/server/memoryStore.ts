import { randomUUID } from 'node:crypto';

import { Mutex } from 'async-mutex';
import sortBy from 'lodash/sortBy';

import { createDeletedAccountError } from '@/server/ApiError';
import type { AccountTransaction, Logo, RecordHeader, SyncStore } from '@/server/SyncStore';

type StoredRecord = RecordHeader & { content: string };

interface Account {
  id: string;
  installIdHash: string;
  changeSequence: number;
  lastRequestDate: string;
  records: Map<string, StoredRecord>;
  acceptedMutations: Map<string, { rev: number; acceptedDate: string }>;
  logo: Logo | null;
}

function getUtcDate(instant: Date): string {
  return instant.toISOString().slice(0, 10);
}

/** It has no rollback, because the routes write only after their last check. */
function createTransaction(account: Account): AccountTransaction {
  const { records, acceptedMutations } = account;
  const getRecords = (recordKeys: string[]): StoredRecord[] =>
    sortBy(
      recordKeys.flatMap((recordKey) => records.get(recordKey) ?? []),
      'changeSequence',
    );

  return {
    changeSequence: account.changeSequence,
    getHeaders: async (recordKeys) => getRecords(recordKeys),
    listHeadersSince: async (since, limit) =>
      getRecords([...records.keys()])
        .filter((record) => record.changeSequence > since)
        .slice(0, limit),
    getContents: async (recordKeys) => getRecords(recordKeys).map((record) => record.content),
    async getAcceptedRevs(mutationIds) {
      const revs = new Map<string, number>();
      for (const mutationId of mutationIds) {
        const mutation = acceptedMutations.get(mutationId);
        if (mutation) revs.set(mutationId, mutation.rev);
      }
      return revs;
    },
    async putRecords(writes, now) {
      for (const { mutationId, ...record } of writes) {
        records.set(record.recordKey, { ...record, byteCount: Buffer.byteLength(record.content) });
        acceptedMutations.set(mutationId, { rev: record.rev, acceptedDate: getUtcDate(now) });
        account.changeSequence = record.changeSequence;
      }
    },
    getLogoKey: async () => account.logo?.remoteKey ?? null,
    getLogo: async () => account.logo,
    async putLogo(logo) {
      account.logo = logo;
    },
    async deleteLogo() {
      account.logo = null;
    },
  };
}

export function createMemoryStore(): SyncStore {
  const accounts = new Map<string, Account>();
  const mutex = new Mutex();

  function findAccount(installIdHash: string): Account | undefined {
    return [...accounts.values()].find((account) => account.installIdHash === installIdHash);
  }

  function createAccount(installIdHash: string, now: Date): Account {
    const account: Account = {
      id: randomUUID(),
      installIdHash,
      changeSequence: 0,
      lastRequestDate: getUtcDate(now),
      records: new Map(),
      acceptedMutations: new Map(),
      logo: null,
    };
    accounts.set(account.id, account);
    return account;
  }

  return {
    checkHealth: async () => undefined,
    findAccountId: async (installIdHash) => findAccount(installIdHash)?.id ?? null,
    findOrCreateAccountId: async (installIdHash, now) =>
      (findAccount(installIdHash) ?? createAccount(installIdHash, now)).id,
    async recordRequest(accountId, now) {
      const account = accounts.get(accountId);
      if (account) account.lastRequestDate = getUtcDate(now);
      return account !== undefined;
    },
    runInAccount: (accountId, operation) =>
      mutex.runExclusive(() => {
        const account = accounts.get(accountId);
        if (!account) throw createDeletedAccountError();
        return operation(createTransaction(account));
      }),
    async deleteAccount(accountId) {
      accounts.delete(accountId);
    },
    async deleteInactiveData(cutoff) {
      const cutoffDate = getUtcDate(cutoff);
      const initialCount = accounts.size;
      for (const { id, lastRequestDate, acceptedMutations } of accounts.values()) {
        if (lastRequestDate < cutoffDate) accounts.delete(id);
        for (const [mutationId, { acceptedDate }] of acceptedMutations) {
          if (acceptedDate < cutoffDate) acceptedMutations.delete(mutationId);
        }
      }
      return initialCount - accounts.size;
    },
    close: async () => undefined,
  };
}
