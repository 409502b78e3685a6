import { randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';

import {
  buildClientMutation,
  createHttpClient,
  EXPIRED_RECEIPT,
  getStoredRecord,
  signInDevice,
} from '@/test/support/apiClient';
import { NOW } from '@/test/support/builders';

import type { ContractContext } from './ContractContext';

export function defineAccountTests(context: ContractContext) {
  const postAuth = (body: object) =>
    createHttpClient(context.server.url).post('/auth/device', body);
  const signInAgain = (receipt?: string) =>
    signInDevice(context.server.url, { installId: context.account.installId, receipt });

  test('health needs no token', async () => {
    const response = await createHttpClient(context.server.url).get('/health');

    expect(response).toMatchObject({ status: 200, data: { status: 'ok' } });
  });

  test('the same installId returns to its account', async () => {
    expect((await signInAgain()).userUid).toBe(context.account.userUid);
  });

  test('concurrent first requests create one account', async () => {
    const installId = randomUUID();

    const sessions = await Promise.all(
      [1, 2, 3].map(() => signInDevice(context.server.url, { installId })),
    );

    expect(new Set(sessions.map(({ userUid }) => userUid)).size).toBe(1);
  });

  test('another installId with the same receipt sees none of the records', async () => {
    await context.account.pushItems([buildClientMutation()]);

    const otherAccount = await signInDevice(context.server.url);

    expect(await otherAccount.pullRecords()).toEqual([]);
  });

  test('two accounts can use the same record id and mutationId independently', async () => {
    const mutation = buildClientMutation({ name: 'First account' });
    const otherMutation = {
      ...buildClientMutation({ id: mutation.id, name: 'Second account' }),
      mutationId: mutation.mutationId,
    };
    const otherAccount = await signInDevice(context.server.url);

    await context.account.pushItems([mutation]);
    await otherAccount.pushItems([otherMutation]);

    expect(await context.account.pullRecords()).toEqual([getStoredRecord(mutation)]);
    expect(await otherAccount.pullRecords()).toEqual([getStoredRecord(otherMutation)]);
  });

  test('an invalid receipt gets 401', async () => {
    const response = await postAuth({ installId: context.account.installId, receipt: 'unknown' });

    expect(response).toMatchObject({ status: 401, data: { error: { code: 'invalidReceipt' } } });
  });

  test('an expired receipt creates no account', async () => {
    const response = await postAuth({ installId: randomUUID(), receipt: EXPIRED_RECEIPT });

    expect(response.status).toBe(403);
  });

  test('an expired receipt can delete an existing account', async () => {
    const lapsedAccount = await signInAgain(EXPIRED_RECEIPT);

    expect((await lapsedAccount.http.delete('/account')).status).toBe(204);
  });

  test('the token of a deleted account gets 401', async () => {
    await context.account.http.delete('/account');

    expect((await context.account.pushItems([buildClientMutation()])).status).toBe(401);
  });

  test('signing in after deletion starts an empty account', async () => {
    await context.account.pushItems([buildClientMutation()]);
    await context.account.http.delete('/account');

    const newAccount = await signInAgain();

    expect(newAccount.userUid).not.toBe(context.account.userUid);
    expect(await newAccount.pullRecords()).toEqual([]);
  });

  test('deleting an account leaves the others', async () => {
    await context.account.pushItems([buildClientMutation()]);

    await (await signInDevice(context.server.url)).http.delete('/account');

    expect(await context.account.pullRecords()).toHaveLength(1);
  });

  test('an account with no request since the cutoff is deleted', async () => {
    await context.server.store.deleteInactiveData(addDays(NOW, 2));

    expect((await context.account.pullPage()).status).toBe(401);
  });

  test('a pull keeps an account active', async () => {
    context.now = addDays(NOW, 4);
    await context.account.pullPage();

    await context.server.store.deleteInactiveData(addDays(NOW, 2));

    expect((await context.account.pullPage()).status).toBe(200);
  });
}
