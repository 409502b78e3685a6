import { addDays } from 'date-fns/addDays';

import { createSessionTokens } from '@/server/sessionTokens';
import {
  buildReceipt,
  createHttpClient,
  EXPIRED_RECEIPT,
  signInDevice,
} from '@/test/support/apiClient';
import { NOW } from '@/test/support/builders';

import type { ContractContext } from './ContractContext';

const PRO_ROUTES = [
  ['POST', '/sync/push'],
  ['GET', '/sync/pull'],
  ['PUT', '/media/logo'],
  ['GET', '/media/logo'],
];

function encodeSegment(value: object) {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

function alterClaims(token: string, changes: object) {
  const [header, claims, signature] = token.split('.');
  const originalClaims = JSON.parse(Buffer.from(claims, 'base64url').toString());
  return [header, encodeSegment({ ...originalClaims, ...changes }), signature].join('.');
}

export function defineTokenTests(context: ContractContext) {
  async function getPullStatus(token: string) {
    return (await createHttpClient(context.server.url, token).get('/sync/pull')).status;
  }

  test.each([...PRO_ROUTES, ['DELETE', '/account']])('%s %s needs a token', async (method, url) => {
    const response = await createHttpClient(context.server.url).request({ method, url });

    expect(response).toMatchObject({ status: 401, data: { error: { code: 'invalidToken' } } });
  });

  test.each(PRO_ROUTES)('%s %s answers 403 for an expired receipt', async (method, url) => {
    const { installId } = context.account;
    const { http } = await signInDevice(context.server.url, {
      installId,
      receipt: EXPIRED_RECEIPT,
    });

    expect((await http.request({ method, url })).status).toBe(403);
  });

  test('a token gets 403 once its subscription ends', async () => {
    const expiresAt = addDays(NOW, 1);
    const { token } = await signInDevice(context.server.url, { receipt: buildReceipt(expiresAt) });

    context.now = expiresAt;

    expect(await getPullStatus(token)).toBe(403);
  });

  test.each([
    [29, 200],
    [31, 401],
  ])('a token that is %i days old gets %i', async (dayCount, expectedStatus) => {
    context.now = addDays(NOW, dayCount);

    expect(await getPullStatus(context.account.token)).toBe(expectedStatus);
  });

  test('a token altered to name another account gets 401', async () => {
    const { userUid } = await signInDevice(context.server.url);

    expect(await getPullStatus(alterClaims(context.account.token, { sub: userUid }))).toBe(401);
  });

  test('an unsigned token gets 401', async () => {
    const [, claims] = context.account.token.split('.');

    expect(await getPullStatus(`${encodeSegment({ alg: 'none' })}.${claims}.`)).toBe(401);
  });

  test('a token signed with another secret gets 401', async () => {
    const session = { accountId: context.account.userUid, subscription: { expiresAt: null } };
    const token = await createSessionTokens('x'.repeat(32)).signToken(session, NOW);

    expect(await getPullStatus(token)).toBe(401);
  });

  test.each(['x', 'a.b.c', '..', '%%.%%.%%'])('the malformed token %p gets 401', async (token) => {
    expect(await getPullStatus(token)).toBe(401);
  });
}
