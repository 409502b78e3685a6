import { acknowledgeMutations } from '@/db/outbox/acknowledgeMutations';
import { prepareBatch } from '@/db/outbox/prepareBatch';
import { rejectMutation } from '@/db/outbox/rejections';
import { hasPendingMutations } from '@/db/outbox/syncProgress';
import type { Session } from '@/db/session';
import { getSyncState } from '@/db/syncState';
import { MAX_BATCH_ITEMS } from '@/domain/sync/limits';
import type { PushResult } from '@/domain/sync/messages';
import { SIZE_REJECTION } from '@/domain/sync/syncDetails';
import type { Mutation, SyncRecord } from '@/domain/sync/syncRecord';

import type { AccountApi } from './api';
import { commitResponse } from './commitResponse';
import { resolveConflict } from './resolveConflict';
import type { SyncContext } from './SyncContext';
import { SyncError } from './SyncError';

/** Returns `lines` for `items[0].payload.lines[2].quantity`. */
function getPayloadField(fieldPath: string): string {
  return /\.payload\.(\w+)/.exec(fieldPath)?.[1] ?? fieldPath;
}

async function applyResults(
  session: Session,
  { mutations, results }: { mutations: Mutation[]; results: PushResult[] },
  now: Date,
): Promise<void> {
  const acceptedRecords: SyncRecord[] = [];
  for (const [index, mutation] of mutations.entries()) {
    const result = results[index];
    if (!result) throw new SyncError('failed', `push response has no result at index ${index}`);
    if (result.status === 'accepted') acceptedRecords.push({ ...mutation, rev: result.rev });
    else if (result.status === 'stale') await resolveConflict(session, result.record, now);
    else await rejectMutation(session, mutation, getPayloadField(result.field));
  }
  await acknowledgeMutations(session, acceptedRecords, now);
}

async function pushBatch(
  context: SyncContext,
  api: AccountApi,
  mutations: Mutation[],
): Promise<void> {
  const [firstMutation] = mutations;
  if (!firstMutation) return;
  const { pullCursor } = await context.database.read(getSyncState);
  const response = await api.pushMutations(mutations, pullCursor);

  if (response) {
    await commitResponse(context, response.cursor, (session, now) =>
      applyResults(session, { mutations, results: response.results }, now),
    );
  } else if (mutations.length === 1) {
    await context.database.write((session) =>
      rejectMutation(session, firstMutation, SIZE_REJECTION),
    );
  } else {
    // The server copies would not fit in one response, or a proxy has a lower limit.
    const middleIndex = Math.ceil(mutations.length / 2);
    await pushBatch(context, api, mutations.slice(0, middleIndex));
    await pushBatch(context, api, mutations.slice(middleIndex));
  }
}

/** Sends batches until only rejected rows are left in the outbox. */
export async function pushChanges(context: SyncContext, api: AccountApi): Promise<void> {
  const { database } = context;
  while (await database.read(hasPendingMutations)) {
    const mutations = await database.write((session) => prepareBatch(session, MAX_BATCH_ITEMS));
    await pushBatch(context, api, mutations);
  }
}
