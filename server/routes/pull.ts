import type { RequestHandler } from 'express';

import { takeWithinBatchBytes } from '@/domain/sync/batchSize';
import { MAX_BATCH_ITEMS } from '@/domain/sync/limits';
import { pullQuerySchema, type PullResponse } from '@/domain/sync/messages';

import { getAccountSession } from '../middleware/authorization';
import { readRecords } from '../readRecords';
import type { ServerContext } from '../ServerContext';
import type { AccountTransaction } from '../SyncStore';
import { parseRequest } from '../validation';

async function readPage(account: AccountTransaction, since: number): Promise<PullResponse> {
  const candidates = await account.listHeadersSince(since, MAX_BATCH_ITEMS);
  const headers = takeWithinBatchBytes(candidates, (header) => header.byteCount);
  const lastSequence = headers.at(-1)?.changeSequence ?? account.changeSequence;
  return {
    records: await readRecords(account, headers),
    cursor: String(lastSequence),
    hasMore: lastSequence < account.changeSequence,
    logoRemoteKey: await account.getLogoKey(),
  };
}

export function pullRecords({ store }: ServerContext): RequestHandler {
  return async (request, response) => {
    const since = Number(parseRequest(pullQuerySchema, request.query).since ?? 0);
    const { accountId } = getAccountSession(response);
    response.json(await store.runInAccount(accountId, (account) => readPage(account, since)));
  };
}
