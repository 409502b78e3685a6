import type { RequestHandler } from 'express';
import { z } from 'zod';

import { idSchema } from '@/domain/fieldSchemas';
import { MAX_BATCH_BYTES, MAX_BATCH_ITEMS } from '@/domain/sync/limits';
import { pushRequestSchema, type PushResponse, type PushResult } from '@/domain/sync/messages';
import { getRecordKey, type Mutation, syncRecordSchema } from '@/domain/sync/syncRecord';

import { ApiError, createLimitError } from '../ApiError';
import { applyMutations } from '../applyMutations';
import { getAccountSession } from '../middleware/authorization';
import { getPushByteCount } from '../middleware/bodyParsers';
import type { ServerContext } from '../ServerContext';
import { getFieldIssue, parseRequest } from '../validation';

/** The next rev must fit a PostgreSQL integer. */
const MAX_BASE_REV = 2 ** 31 - 2;

const mutationFieldsSchema = z.object({
  mutationId: idSchema.toLowerCase(),
  rev: z.int().max(MAX_BASE_REV),
});

function checkPushSize(itemCount: number, byteCount: number): void {
  if (itemCount > MAX_BATCH_ITEMS) throw createLimitError('tooLarge', 'itemCount', MAX_BATCH_ITEMS);
  if (itemCount > 1 && byteCount > MAX_BATCH_BYTES) {
    throw createLimitError('tooLarge', 'bodyBytes', MAX_BATCH_BYTES);
  }
}

function parseMutation(item: unknown): Mutation | z.ZodError {
  const fields = mutationFieldsSchema.safeParse(item);
  if (!fields.success) return fields.error;
  const record = syncRecordSchema.safeParse(item);
  return record.success ? { ...record.data, ...fields.data } : record.error;
}

function checkUniqueValues(values: string[], name: string): void {
  if (new Set(values).size === values.length) return;
  throw new ApiError('invalidRequest', `items: each ${name} may occur once`, { field: 'items' });
}

function getResponseStatus(results: PushResult[]): number {
  if (results.some(({ status }) => status === 'stale')) return 409;
  return results.some(({ status }) => status === 'invalid') ? 422 : 200;
}

export function pushRecords({ store, getNow }: ServerContext): RequestHandler {
  return async (request, response) => {
    const { items, since } = parseRequest(pushRequestSchema, request.body);
    checkPushSize(items.length, getPushByteCount(request));

    const parsedItems = items.map(parseMutation);
    const mutations = parsedItems.filter((item) => 'mutationId' in item);
    const mutationIds = mutations.map(({ mutationId }) => mutationId);
    checkUniqueValues(mutationIds, 'mutationId');
    checkUniqueValues(mutations.map(getRecordKey), 'record');

    const { resultsByKey, cursor } = await store.runInAccount(
      getAccountSession(response).accountId,
      (account) => applyMutations(account, { mutations, since: Number(since ?? 0) }, getNow()),
    );
    const results = parsedItems.flatMap<PushResult>((item, index) =>
      'mutationId' in item
        ? (resultsByKey.get(getRecordKey(item)) ?? [])
        : { status: 'invalid', ...getFieldIssue(item, ['items', index]) },
    );
    response.status(getResponseStatus(results)).json({ results, cursor } satisfies PushResponse);
  };
}
