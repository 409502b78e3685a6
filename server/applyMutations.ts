import keyBy from 'lodash/keyBy';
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
  const acceptedRevs = await account.getAcceptedRevs(mutations.map(({ mutationId }) => mutationId));
  const headersByKey = keyBy(await account.getHeaders(mutations.map(getRecordKey)), 'recordKey');
  const resultsByKey = new Map<string, PushResult>();
  const staleHeaders: RecordHeader[] = [];
  const newMutations: Mutation[] = [];

  for (const mutation of mutations) {
    const recordKey = getRecordKey(mutation);
    const acceptedRev = acceptedRevs.get(mutation.mutationId);
    const header = headersByKey[recordKey];
    if (acceptedRev !== undefined) {
      resultsByKey.set(recordKey, { status: 'accepted', rev: acceptedRev });
    } else if (header && mutation.rev < header.rev) {
      staleHeaders.push(header);
    } else {
      newMutations.push(mutation);
      resultsByKey.set(recordKey, { status: 'accepted', rev: mutation.rev + 1 });
    }
  }
  for (const record of await readServerCopies(account, staleHeaders)) {
    resultsByKey.set(getRecordKey(record), { status: 'stale', record });
  }
  await writeMutations(account, newMutations, now);

  // A client that has every earlier change does not need to pull its own.
  const cursor = since === account.changeSequence ? since + newMutations.length : since;
  return { resultsByKey, cursor: String(cursor) };
}
