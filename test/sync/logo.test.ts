import { updateProfile } from '@/db/businessProfile';
import { getSyncDetails } from '@/db/outbox/syncDetails';
import { buildLogoBase64, type SyncDevice } from '@/test/support/syncDevice';
import { setUpSyncFixture } from '@/test/support/syncFixture';

const FIRST_LOGO = buildLogoBase64('first');
const SECOND_LOGO = buildLogoBase64('second');
const UPLOAD_ROUTE = 'PUT /media/logo';
const DOWNLOAD_ROUTE = 'GET /media/logo';

const fixture = setUpSyncFixture();

let device: SyncDevice;

beforeEach(async () => {
  device = await fixture.createSyncedDevice();
  await device.setLogo(FIRST_LOGO);
});

function getServerLogo() {
  return fixture.server.getLogoBase64(device.installId);
}

test('a new logo is uploaded, and the synced profile gets its key', async () => {
  await device.engine.flush();

  const { payload } = await fixture.getServerRecord(device, 'profile');
  expect(await getServerLogo()).toBe(FIRST_LOGO);
  expect(payload.logoRemoteKey).toEqual(expect.any(String));
});

test('a logo chosen during an upload replaces the uploaded one', async () => {
  fixture.server.interceptOnce(UPLOAD_ROUTE, () => device.setLogo(SECOND_LOGO));

  await device.engine.flush();
  await device.engine.flush();

  expect(await getServerLogo()).toBe(SECOND_LOGO);
});

test('a failed upload counts as a waiting change', async () => {
  fixture.server.interceptOnce(UPLOAD_ROUTE, () => 'dropRequest');

  await device.engine.flush();

  expect((await device.getProgress()).pendingCount).toBe(1);
});

test('a file that is missing before its upload does not block sync', async () => {
  device.logoFiles.clear();

  await device.engine.flush();

  expect(await device.getProgress()).toMatchObject({ pendingCount: 0, lastError: null });
});

test('a refused file is set aside', async () => {
  await device.setLogo(btoa('GIF89a'));

  await device.engine.flush();

  const { rejectedItems } = await device.database.read(getSyncDetails);
  expect(rejectedItems).toMatchObject([{ entity: 'logo' }]);
  expect(await device.getProgress()).toMatchObject({ pendingCount: 0, rejectedCount: 1 });
});

describe('after the upload', () => {
  beforeEach(async () => {
    await device.engine.flush();
    fixture.clearRequestLog();
  });

  test('a profile edit keeps the logo without another transfer', async () => {
    await device.runMutation(updateProfile, { name: 'Harbor Plumbing' });

    await device.engine.flush();

    expect(fixture.server.requests).toEqual(['POST /sync/push', 'GET /sync/pull']);
    expect(await getServerLogo()).toBe(FIRST_LOGO);
  });

  test('removing the logo deletes it from the server', async () => {
    await device.setLogo(null);

    await device.engine.flush();

    expect(await getServerLogo()).toBeNull();
  });

  test('a missing file is downloaded', async () => {
    device.logoFiles.clear();

    await device.engine.flush();

    expect(await device.getLogoBase64()).toBe(FIRST_LOGO);
  });

  test('a file that the server also lacks falls back to no logo', async () => {
    device.logoFiles.clear();
    fixture.server.interceptOnce(DOWNLOAD_ROUTE, () => ({ status: 404 }));

    await device.engine.flush();

    expect(await device.getLogoBase64()).toBeNull();
    expect((await device.getProgress()).lastError).toBeNull();
  });

  test('a download does not replace a logo that was chosen meanwhile', async () => {
    device.logoFiles.clear();
    fixture.server.interceptOnce(DOWNLOAD_ROUTE, () => device.setLogo(SECOND_LOGO));

    await device.engine.flush();

    expect([...device.logoFiles.values()]).toEqual([SECOND_LOGO]);
  });

  test('a pulled profile keeps the local file', async () => {
    const otherDevice = await fixture.createSyncedDevice(device.installId);
    await otherDevice.setLogo(FIRST_LOGO);
    await otherDevice.engine.flush();
    fixture.clearRequestLog();

    await device.engine.flush();

    expect(fixture.server.requests).not.toContain(DOWNLOAD_ROUTE);
    expect(await device.getLogoBase64()).toBe(FIRST_LOGO);
  });

  test('a logo from another device replaces the local file', async () => {
    const otherDevice = await fixture.createSyncedDevice(device.installId);
    await otherDevice.setLogo(SECOND_LOGO);
    await otherDevice.engine.flush();

    await device.engine.flush();

    expect([...device.logoFiles.values()]).toEqual([SECOND_LOGO]);
  });
});
