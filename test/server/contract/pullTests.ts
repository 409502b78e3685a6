import times from 'lodash/times';

import {
  buildClientMutation,
  buildDocumentMutation,
  getStoredRecord,
} from '@/test/support/apiClient';
import { buildLargestDocument } from '@/test/support/largestDocument';

import type { ContractContext } from './ContractContext';

export function definePullTests(context: ContractContext) {
  test('returns only the changes after the cursor', async () => {
    await context.account.pushItems([buildClientMutation()]);
    const { cursor } = (await context.account.pullPage()).data;
    const laterMutation = buildClientMutation();
    await context.account.pushItems([laterMutation]);

    const { data } = await context.account.pullPage(cursor);

    expect(data.records).toEqual([getStoredRecord(laterMutation)]);
  });

  test('an empty since starts from the beginning', async () => {
    await context.account.pushItems([buildClientMutation()]);

    expect((await context.account.pullPage('')).data.records).toHaveLength(1);
  });

  test('a page has at most 100 records', async () => {
    await context.account.pushItems(times(100, () => buildClientMutation()));
    await context.account.pushItems([buildClientMutation()]);

    const firstPage = (await context.account.pullPage()).data;
    const secondPage = (await context.account.pullPage(firstPage.cursor)).data;

    expect([firstPage.records.length, firstPage.hasMore]).toEqual([100, true]);
    expect([secondPage.records.length, secondPage.hasMore]).toEqual([1, false]);
  });

  test('a page ends before it exceeds 5 MB', async () => {
    await context.account.pushItems([buildDocumentMutation(buildLargestDocument('管'))]);
    await context.account.pushItems([buildDocumentMutation(buildLargestDocument('管'))]);

    const { records, hasMore } = (await context.account.pullPage()).data;

    expect([records.length, hasMore]).toEqual([1, true]);
  });

  test('a response may not be cached', async () => {
    expect((await context.account.pullPage()).headers['cache-control']).toBe('no-store');
  });

  test.each(['-1', '1.5', '2027-03-10', '9'.repeat(30)])('since=%s gets 400', async (since) => {
    const response = await context.account.pullPage(since);

    expect(response).toMatchObject({ status: 400, data: { error: { field: 'since' } } });
  });
}
