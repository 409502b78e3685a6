import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';
import times from 'lodash/times';

import { getClient, saveClient, selectClients } from '@/db/clients';
import { deleteDocument } from '@/db/documents/documentLifecycle';
import { saveDocument } from '@/db/documents/saveDocument';
import { savePreset } from '@/db/presets';
import { documentTable } from '@/db/schema/documents';
import { getUnsavedDraft, putUnsavedDraft } from '@/db/unsavedDrafts';
import { createEditInput } from '@/domain/documentInput';
import { buildLine, buildPreset } from '@/test/support/builders';
import type { SyncDevice } from '@/test/support/syncDevice';
import { setUpSyncFixture } from '@/test/support/syncFixture';
import { readDocument, seedClient, seedDocument } from '@/test/support/testDatabase';

const fixture = setUpSyncFixture();

let device: SyncDevice;
let otherDevice: SyncDevice;

beforeEach(async () => {
  device = await fixture.createSyncedDevice();
  otherDevice = await fixture.createSyncedDevice(device.installId);
});

async function transferChanges(source: SyncDevice, target: SyncDevice) {
  await source.engine.flush();
  await target.engine.flush();
}

test('stores every entity that another device pushed', async () => {
  await seedDocument(otherDevice.database, { newClientName: 'Lakeview Dental' });
  await otherDevice.runMutation(savePreset, buildPreset());

  await transferChanges(otherDevice, device);

  expect(await device.listLiveRecords()).toEqual(await otherDevice.listLiveRecords());
});

test('keeps the local transcripts of a document and its lines', async () => {
  const lines = [buildLine({ sourceText: 'parts 45' })];
  const { id } = await seedDocument(device.database, { sourceText: 'faucet, parts 45', lines });
  await transferChanges(device, otherDevice);
  const input = createEditInput(await readDocument(otherDevice.database, id));
  await otherDevice.runMutation(saveDocument, { ...input, lines: [buildLine(), ...input.lines] });

  await transferChanges(otherDevice, device);

  expect(await readDocument(device.database, id)).toMatchObject({
    sourceText: 'faucet, parts 45',
    lines: [{ sourceText: null }, { sourceText: 'parts 45' }],
  });
});

test('does not overwrite a record that was edited during the pull', async () => {
  const client = await seedClient(device.database);
  await transferChanges(device, otherDevice);
  await otherDevice.runMutation(saveClient, { ...client, name: 'Older' }, subDays(new Date(), 1));
  await otherDevice.engine.flush();
  fixture.server.interceptOnce('GET /sync/pull', async () => {
    await device.runMutation(saveClient, { ...client, name: 'Newer' });
  });

  await device.engine.flush();

  const savedClient = await device.database.read((session) => getClient(session, client.id));
  expect(savedClient.name).toBe('Newer');
});

test('an interrupted pull resumes after its last committed page', async () => {
  await Promise.all(times(150, () => seedClient(otherDevice.database)));
  await otherDevice.engine.flush();
  fixture.server.interceptOnce('GET /sync/pull', () => fixture.server.setOffline(true));
  await device.engine.flush();
  fixture.server.setOffline(false);
  fixture.clearRequestLog();

  await device.engine.flush();

  expect(fixture.server.requests).toEqual(['GET /sync/pull']);
  expect(await device.database.read(selectClients)).toHaveLength(150);
});

describe('a pulled deletion', () => {
  let document;

  beforeEach(async () => {
    document = await seedDocument(device.database);
    await transferChanges(device, otherDevice);
    await otherDevice.runMutation(deleteDocument, document.id, subDays(new Date(), 40));
  });

  test('is kept for 30 days from the pull', async () => {
    const earliestPurgeTime = addDays(new Date(), 30).getTime();

    await transferChanges(otherDevice, device);

    const [row] = await device.database.read((session) => session.select().from(documentTable));
    expect(row.deleted).toBe(true);
    expect(Date.parse(row.purgeAt)).toBeGreaterThanOrEqual(earliestPurgeTime);
  });

  test('keeps the unsaved draft of the document', async () => {
    const content = { stage: 'editor', input: createEditInput(document) };
    await device.runMutation(putUnsavedDraft, { documentId: document.id, content });

    await transferChanges(otherDevice, device);

    const draft = await device.database.read((session) => getUnsavedDraft(session, document.id));
    expect(draft.content).toEqual(content);
  });
});
