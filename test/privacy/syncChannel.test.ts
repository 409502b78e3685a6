import { sql } from 'drizzle-orm';

import { deleteDocument } from '@/db/documents/documentLifecycle';
import { putUnsavedDraft } from '@/db/unsavedDrafts';
import { buildLine } from '@/test/support/builders';
import { buildLogoBase64, type SyncDevice } from '@/test/support/syncDevice';
import { setUpSyncFixture } from '@/test/support/syncFixture';
import { seedDocument } from '@/test/support/testDatabase';

const TRANSCRIPT = 'the gate code is 4417';
const NOTES = 'Replaced the shutoff valve';

const fixture = setUpSyncFixture();

function seedDictatedInvoice({ database }: SyncDevice) {
  const lines = [buildLine({ sourceText: TRANSCRIPT })];
  return seedDocument(database, { sourceText: TRANSCRIPT, notes: NOTES, lines });
}

async function leaveMutationInOutbox(device: SyncDevice) {
  await seedDictatedInvoice(device);
  fixture.server.interceptOnce('POST /sync/push', () => 'dropRequest');
  await device.engine.flush();
  expect(JSON.stringify(await device.listOutboxRows())).toContain(NOTES);
}

function dumpDatabase({ database }: SyncDevice) {
  return database.read(async (session) => {
    const tables = await session.values(sql`SELECT name FROM sqlite_schema WHERE type = 'table'`);
    const rows = tables.map(([name]) => session.values(sql`SELECT * FROM ${sql.identifier(name)}`));
    return JSON.stringify(await Promise.all(rows));
  });
}

test('a free user causes no request, outbox row or token', async () => {
  const device = await fixture.createFreeDevice();
  device.engine.start();

  await seedDictatedInvoice(device);
  device.emitReconnect();
  await device.engine.syncNow();

  expect(fixture.server.requests).toEqual([]);
  expect(await device.listOutboxRows()).toEqual([]);
  expect(await device.credentials.getSessionToken()).toBeNull();
});

test('the last contact is stored before the first sync ends', async () => {
  const device = await fixture.createFreeDevice();
  await device.setSubscription();
  fixture.server.interceptOnce('POST /sync/push', () => device.engine.stop());

  await device.engine.flush();

  expect((await device.getProgress()).lastContactAt).not.toBeNull();
});

describe('for a Pro user', () => {
  let device: SyncDevice;

  beforeEach(async () => {
    device = await fixture.createSyncedDevice();
  });

  test('no transcript or unsaved draft is sent', async () => {
    const { id } = await seedDictatedInvoice(device);
    const content = { stage: 'capture', type: 'invoice', clientId: null, text: TRANSCRIPT };
    await device.runMutation(putUnsavedDraft, { documentId: id, content });

    await device.engine.flush();

    const sentText = JSON.stringify(fixture.server.pushBodies);
    expect(sentText).toContain(NOTES);
    expect(sentText).not.toContain(TRANSCRIPT);
  });

  test('the file name of the logo is not sent', async () => {
    await device.setLogo(buildLogoBase64('logo'));

    await device.engine.flush();

    const sentText = JSON.stringify(fixture.server.pushBodies);
    expect(sentText).toContain('logoRemoteKey');
    expect(sentText).not.toContain('logoUri');
  });

  test('the outbox holds no transcript', async () => {
    await leaveMutationInOutbox(device);

    expect(JSON.stringify(await device.listOutboxRows())).not.toContain(TRANSCRIPT);
  });

  test('the server keeps no content of a deleted document', async () => {
    const { id } = await seedDictatedInvoice(device);
    await device.engine.flush();
    await device.runMutation(deleteDocument, id);

    await device.engine.flush();

    const { payload } = await fixture.getServerRecord(device, id);
    expect(Object.keys(payload)).toEqual(['updatedAt']);
  });

  test('the database holds neither the token nor the receipt', async () => {
    const databaseText = await dumpDatabase(device);

    expect(databaseText).toContain(device.installId);
    expect(databaseText).not.toContain(await device.credentials.getSessionToken());
    expect(databaseText).not.toContain((await device.billing.getEntitlement()).receipt);
  });

  test('deleting the synced copy discards the token and the outbox', async () => {
    await leaveMutationInOutbox(device);

    await device.engine.deleteSyncedCopy();

    expect(await device.credentials.getSessionToken()).toBeNull();
    expect(await device.listOutboxRows()).toEqual([]);
  });
});
