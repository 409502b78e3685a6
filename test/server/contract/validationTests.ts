import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import set from 'lodash/set';
import times from 'lodash/times';

import { MAX_BATCH_BYTES, MAX_SINGLE_ITEM_BYTES } from '@/domain/sync/limits';
import {
  ACTIVE_RECEIPT,
  buildClientMutation,
  buildDocumentMutation,
  buildMutation,
  buildProfileMutation,
  getStoredRecord,
} from '@/test/support/apiClient';
import { buildLargestDocument } from '@/test/support/largestDocument';

import type { ContractContext } from './ContractContext';

function listFieldPaths(value: unknown, path: string[] = []): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [...path, key],
    ...listFieldPaths(child, [...path, key]),
  ]);
}

export function defineValidationTests(context: ContractContext) {
  function postText(text: string, headers = {}) {
    return context.account.http.post('/sync/push', Buffer.from(text), {
      headers: { 'Content-Type': 'application/json', ...headers },
    });
  }

  test.each([
    ['/auth/device', { receipt: ACTIVE_RECEIPT }, 'installId'],
    ['/auth/device', { installId: 'a\u0000', receipt: ACTIVE_RECEIPT }, 'installId'],
    ['/auth/device', { installId: randomUUID(), receipt: 7 }, 'receipt'],
    ['/sync/push', { items: 'none' }, 'items'],
    ['/sync/push', { items: [], since: 7 }, 'since'],
    ['/sync/push', [], 'body'],
  ])('case %#: a malformed body for %s gets 400 with its field', async (url, body, field) => {
    const response = await context.account.http.post(url, body);

    expect(response).toMatchObject({ status: 400, data: { error: { field } } });
  });

  test.each([
    ['truncated JSON', '{"items":[', {}],
    ['another content type', '{"items":[]}', { 'Content-Type': 'text/plain' }],
    ['an unknown charset', '{}', { 'Content-Type': 'application/json; charset=koi8-r' }],
    ['corrupt gzip', '{"items":[]}', { 'Content-Encoding': 'gzip' }],
  ])('%s gets 400', async (_name, text, headers) => {
    const response = await postText(text, headers);

    expect(response).toMatchObject({ status: 400, data: { error: { field: 'body' } } });
  });

  test.each([
    ['mutationId', 'not-a-uuid'],
    ['entity', 'quota'],
    ['op', 'merge'],
    ['id', 'profile'],
    ['rev', -1],
    ['rev', 2 ** 31],
    ['payload', null],
    ['payload.currency', 'XYZ'],
    ['payload.total', 1],
    ['payload.notes', 'x'.repeat(5_001)],
    ['payload.lines', Array(100_000).fill({})],
    ['payload.lines[0].quantity', 0],
  ])('case %#: an invalid %s gets 422 with its path', async (path, value) => {
    const mutation = set(buildDocumentMutation(), path, value);

    const { status, data } = await context.account.pushItems([mutation]);

    expect(status).toBe(422);
    expect(data.results).toMatchObject([{ status: 'invalid', field: `items[0].${path}` }]);
  });

  test('the profile cannot be deleted', async () => {
    const { data } = await context.account.pushItems([{ ...buildProfileMutation(), op: 'delete' }]);

    expect(data.results).toMatchObject([{ status: 'invalid', field: 'items[0].entity' }]);
  });

  test('an invalid item does not block the rest', async () => {
    const { data } = await context.account.pushItems([null, buildClientMutation()]);

    expect(data.results).toMatchObject([{ status: 'invalid' }, { status: 'accepted' }]);
  });

  test('no value in any field of a document causes a server error', async () => {
    const paths = listFieldPaths(buildDocumentMutation());
    const anyValue = fc.oneof(fc.jsonValue(), fc.double(), fc.maxSafeInteger());
    const changes = fc.sample(fc.tuple(fc.constantFrom(...paths), anyValue), {
      seed: 1,
      numRuns: 1_000,
    });

    for (let offset = 0; offset < changes.length; offset += 100) {
      const items = changes
        .slice(offset, offset + 100)
        .map(([path, value]) => set(buildDocumentMutation(), path, value));
      expect((await context.account.pushItems(items)).status).toBe(422);
    }
  });

  test('a record may occur once in a push', async () => {
    const mutation = buildClientMutation();

    const response = await context.account.pushItems([mutation, buildMutation(mutation)]);

    expect(response).toMatchObject({ status: 400, data: { error: { field: 'items' } } });
  });

  test('a mutationId may occur once in a push', async () => {
    const mutation = buildClientMutation();
    const mutationId = mutation.mutationId.toUpperCase();

    const response = await context.account.pushItems([
      mutation,
      { ...buildClientMutation(), mutationId },
    ]);

    expect(response).toMatchObject({ status: 400, data: { error: { field: 'items' } } });
  });

  test('the largest valid document round-trips', async () => {
    const mutation = buildDocumentMutation(buildLargestDocument('\u0000'));

    await context.account.pushItems([mutation]);

    expect(await context.account.pullRecords()).toEqual([getStoredRecord(mutation)]);
  });

  test('101 items get 413 with the limit', async () => {
    const { status, data } = await context.account.pushItems(
      times(101, () => buildClientMutation()),
    );

    expect([status, data.error.limit]).toEqual([413, { name: 'itemCount', max: 100 }]);
  });

  test('several items above 5 MB get 413 with the limit', async () => {
    const items = times(2, () => buildDocumentMutation(buildLargestDocument('管')));

    const { status, data } = await context.account.pushItems(items);

    expect([status, data.error.limit]).toEqual([413, { name: 'bodyBytes', max: MAX_BATCH_BYTES }]);
  });

  test('one item above 8 MB gets 413 with the limit', async () => {
    const { status, data } = await context.account.pushItems(['x'.repeat(MAX_SINGLE_ITEM_BYTES)]);

    expect([status, data.error.limit.max]).toEqual([413, MAX_SINGLE_ITEM_BYTES]);
  });

  test('stale items whose server copies exceed 5 MB get 413 with the limit', async () => {
    const originals = times(2, () => buildDocumentMutation(buildLargestDocument('管')));
    for (const original of originals) await context.account.pushItems([original]);

    const { status, data } = await context.account.pushItems(
      originals.map(({ id }) => buildDocumentMutation({ id })),
    );

    expect([status, data.error.limit.name]).toEqual([413, 'staleRecordBytes']);
  });
}
