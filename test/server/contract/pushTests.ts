import { encodeRecord } from '@/domain/sync/recordConversion';
import {
  buildClientMutation,
  buildDocumentMutation,
  buildMutation,
  buildProfileMutation,
  getStoredRecord,
} from '@/test/support/apiClient';
import { buildPreset, NOW } from '@/test/support/builders';

import type { ContractContext } from './ContractContext';

export function definePushTests(context: ContractContext) {
  test('stores every entity at rev 1', async () => {
    const mutations = [
      buildProfileMutation(),
      buildClientMutation(),
      buildMutation(encodeRecord('preset', buildPreset())),
      buildDocumentMutation(),
    ];

    const { data } = await context.account.pushItems(mutations);

    expect(data.results).toEqual(Array(4).fill({ status: 'accepted', rev: 1 }));
    expect(await context.account.pullRecords()).toEqual(mutations.map(getStoredRecord));
  });

  test('an edit of the current rev replaces the record', async () => {
    const original = buildClientMutation();
    const edit = buildClientMutation({ id: original.id, rev: 1, name: 'Edited' });

    await context.account.pushItems([original]);
    await context.account.pushItems([edit]);

    expect(await context.account.pullRecords()).toEqual([getStoredRecord(edit)]);
  });

  test('a retry gets the earlier result and writes nothing', async () => {
    const mutation = buildClientMutation();
    const { cursor } = (await context.account.pushItems([mutation])).data;

    const retry = await context.account.pushItems([mutation]);

    expect(retry.data.results).toEqual([{ status: 'accepted', rev: 1 }]);
    expect((await context.account.pullPage(cursor)).data.records).toEqual([]);
  });

  test('a retry gets the earlier result after another write to the record', async () => {
    const mutation = buildClientMutation();
    await context.account.pushItems([mutation]);
    await context.account.pushItems([buildClientMutation({ id: mutation.id, rev: 1 })]);

    const retry = await context.account.pushItems([mutation]);

    expect(retry.data.results).toEqual([{ status: 'accepted', rev: 1 }]);
  });

  test('a reused mutationId does not hide a write to another record', async () => {
    const firstMutation = buildClientMutation();
    await context.account.pushItems([firstMutation]);

    await context.account.pushItems([
      { ...buildClientMutation(), mutationId: firstMutation.mutationId },
    ]);

    expect(await context.account.pullRecords()).toHaveLength(2);
  });

  test('a stale item gets 409 with the server copy, and the rest are accepted', async () => {
    const original = buildClientMutation();
    await context.account.pushItems([original]);
    const staleEdit = buildClientMutation({ id: original.id, rev: 0, name: 'Stale' });

    const { status, data } = await context.account.pushItems([staleEdit, buildClientMutation()]);

    expect(status).toBe(409);
    expect(data.results).toEqual([
      { status: 'stale', record: getStoredRecord(original) },
      { status: 'accepted', rev: 1 },
    ]);
  });

  test('a tombstone holds no content, even if the client sends some', async () => {
    const original = buildClientMutation();
    await context.account.pushItems([original]);

    await context.account.pushItems([{ ...buildMutation(original), rev: 1, op: 'delete' }]);

    expect(await context.account.pullRecords()).toEqual([
      {
        entity: 'client',
        id: original.id,
        rev: 2,
        op: 'delete',
        payload: { updatedAt: NOW.toISOString() },
      },
    ]);
  });

  test('discards fields outside the wire format', async () => {
    const mutation = buildDocumentMutation();

    await context.account.pushItems([
      { ...mutation, payload: { ...mutation.payload, sourceText: 'gate code 4417' } },
    ]);

    expect(await context.account.pullRecords()).toEqual([getStoredRecord(mutation)]);
  });

  test.each([
    ['NUL', 'a\u0000b'],
    ['lone surrogates', 'a\ud83d b\udc00'],
    ['an escape sequence as text', String.raw`\u0000 \ud83d \\ \"`],
    ['SQL and array syntax', `O'Brien "x" {a,b} $1 --`],
    ['emoji and right-to-left text', '👩‍🔧 سباكة 配管'],
  ])('text with %s round-trips', async (_name, notes) => {
    const mutation = buildClientMutation({ notes });

    await context.account.pushItems([mutation]);

    expect(await context.account.pullRecords()).toEqual([getStoredRecord(mutation)]);
  });

  test('the returned cursor skips the pushed records', async () => {
    const { cursor } = (await context.account.pushItems([buildClientMutation()])).data;

    expect((await context.account.pullPage(cursor)).data.records).toEqual([]);
  });

  test('the returned cursor does not skip a change that the client has not pulled', async () => {
    const since = (await context.account.pullPage()).data.cursor;
    const unseenMutation = buildClientMutation();
    await context.account.pushItems([unseenMutation]);

    const { cursor } = (await context.account.pushItems([buildClientMutation()], since)).data;

    const { records } = (await context.account.pullPage(cursor)).data;
    expect(records).toContainEqual(getStoredRecord(unseenMutation));
  });
}
