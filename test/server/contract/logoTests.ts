import { MAX_LOGO_BYTES } from '@/domain/limits';
import { buildProfileMutation, signInDevice } from '@/test/support/apiClient';

import type { ContractContext } from './ContractContext';

const PNG_CONTENT = Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex');
const JPEG_CONTENT = Buffer.from('ffd8ffe000104a464946', 'hex');

export function defineLogoTests(context: ContractContext) {
  const putLogo = (content: Buffer) =>
    context.account.http.put('/media/logo', content, { headers: { 'Content-Type': 'image/png' } });
  const getLogo = ({ http } = context.account) =>
    http.get('/media/logo', { responseType: 'arraybuffer' });

  test.each([
    ['image/png', PNG_CONTENT],
    ['image/jpeg', JPEG_CONTENT],
  ])('returns the uploaded bytes as %s', async (expectedType, content) => {
    await putLogo(content);

    const { headers, data } = await getLogo();

    expect([headers['content-type'], data]).toEqual([expectedType, content]);
  });

  test('a new logo replaces the old one under a new key', async () => {
    const firstKey = (await putLogo(PNG_CONTENT)).data.logoRemoteKey;
    const secondKey = (await putLogo(JPEG_CONTENT)).data.logoRemoteKey;

    expect(secondKey).not.toBe(firstKey);
    expect((await getLogo()).data).toEqual(JPEG_CONTENT);
  });

  test('another account gets 404', async () => {
    await putLogo(PNG_CONTENT);

    expect((await getLogo(await signInDevice(context.server.url))).status).toBe(404);
  });

  test.each(['<svg></svg>', ''])('the content %p gets 415', async (text) => {
    expect((await putLogo(Buffer.from(text))).status).toBe(415);
  });

  test.each([
    [MAX_LOGO_BYTES, 200],
    [MAX_LOGO_BYTES + 1, 413],
  ])('%i bytes get %i', async (byteCount, expectedStatus) => {
    expect((await putLogo(Buffer.concat([PNG_CONTENT], byteCount))).status).toBe(expectedStatus);
  });

  test('a profile with the key keeps the logo', async () => {
    const { logoRemoteKey } = (await putLogo(PNG_CONTENT)).data;

    await context.account.pushItems([buildProfileMutation({ logoRemoteKey })]);

    expect((await getLogo()).status).toBe(200);
  });

  test('a profile with no key deletes the logo', async () => {
    await putLogo(PNG_CONTENT);

    await context.account.pushItems([buildProfileMutation({ logoRemoteKey: null })]);

    expect((await getLogo()).status).toBe(404);
  });

  test('a retry of a profile with no key does not delete a later logo', async () => {
    const mutation = buildProfileMutation({ logoRemoteKey: null });
    await context.account.pushItems([mutation]);
    await putLogo(PNG_CONTENT);

    await context.account.pushItems([mutation]);

    expect((await getLogo()).status).toBe(200);
  });
}
