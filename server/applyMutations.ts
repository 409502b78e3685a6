import keyBy from 'lodash/keyBy';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';

import { MAX_BATCH_BYTES } from '@/domain/sync/limits';
import type { PushResult } from '@/domain/sync/messages';
import { getRecordKey, type Mutation, type SyncRecord } from '@/domain/sync/syncRecord';

import { createLimitError } from './ApiError';
import { readRecords } from './readRecords';
import type { AccountTransaction, RecordHeader } from './SyncStore';

interface Push {
  /** At most one for each record. */
  mutations: Mutation[];
  since: number;
}

interface PushOutcome {
  resultsByKey: Map<string, PushResult>;
  cursor: string;
}

async function excludeRetries(
  account: AccountTransaction,
  mutations: Mutation[],
): Promise<Mutation[]> {
  if (mutations.length === 0) return [];
  const acceptedRevs = await account.getAcceptedRevs(mutations.map(({ mutationId }) => mutationId));
  return mutations.filter(({ mutationId, rev }) => acceptedRevs.get(mutationId) !== rev + 1);
}

/** A small push can name large records, so the response needs a limit of its own. */
function readServerCopies(
  account: AccountTransaction,
  headers: RecordHeader[],
): Promise<SyncRecord[]> {
  if (headers.length > 1 && sumBy(headers, 'byteCount') > MAX_BATCH_BYTES) {
    throw createLimitError('tooLarge', 'staleRecordBytes', MAX_BATCH_BYTES);
  }
  return readRecords(account, headers);
}

async function writeMutations(
  account: AccountTransaction,
  mutations: Mutation[],
  now: Date,
): Promise<void> {
  if (mutations.length === 0) return;
  const writes = mutations.map(({ mutationId, ...record }, index) => ({
    mutationId,
    recordKey: getRecordKey(record),
    rev: record.rev + 1,
    changeSequence: account.changeSequence + index + 1,
    content: JSON.stringify({ ...record, rev: record.rev + 1 }),
  }));
  await account.putRecords(writes, now);

  const profile = mutations.find((mutation) => mutation.entity === 'profile');
  if (profile?.payload.logoRemoteKey === null) await account.deleteLogo();
}

export async function applyMutations(
  account: AccountTransaction,
  { mutations, since }: Push,
  now: Date,
): Promise<PushOutcome> {
  const headersByKey = keyBy(await account.getHeaders(mutations.map(getRecordKey)), 'recordKey');
  // A mutation that is behind the stored rev is either a retry of an accepted one, or stale.
  const [outdatedMutations, newMutations] = partition(
    mutations,
    (mutation) => mutation.rev < (headersByKey[getRecordKey(mutation)]?.rev ?? 0),
  );
  const staleMutations = await excludeRetries(account, outdatedMutations);
  const staleHeaders = staleMutations.flatMap(
    (mutation) => headersByKey[getRecordKey(mutation)] ?? [],
  );

  const resultsByKey = new Map<string, PushResult>(
    mutations.map((mutation) => [
      getRecordKey(mutation),
      { status: 'accepted', rev: mutation.rev + 1 },
    ]),
  );
  for (const record of await readServerCopies(account, staleHeaders)) {
    resultsByKey.set(getRecordKey(record), { status: 'stale', record });
  }
  await writeMutations(account, newMutations, now);

  // A client that has every earlier change does not need to pull its own.
  const cursor = since === account.changeSequence ? since + newMutations.length : since;
  return { resultsByKey, cursor: String(cursor) };
}
