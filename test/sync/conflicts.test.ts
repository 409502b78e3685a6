import { addMinutes } from 'date-fns/addMinutes';

import { getProfile, updateProfile } from '@/db/businessProfile';
import { saveClient } from '@/db/clients';
import { deleteDocument } from '@/db/documents/documentLifecycle';
import { isLiveDocument, putDocuments, selectDocuments } from '@/db/documents/documentRows';
import { saveDocument } from '@/db/documents/saveDocument';
import { enqueueMutations } from '@/db/outbox/enqueueMutations';
import { getSyncDetails } from '@/db/outbox/syncDetails';
import { savePreset } from '@/db/presets';
import { documentTable } from '@/db/schema/documents';
import type { Document } from '@/domain/document';
import { createEditInput } from '@/domain/documentInput';
import { MAX_SHORT_TEXT_LENGTH } from '@/domain/limits';
import { buildClient, buildPreset, NOW } from '@/test/support/builders';
import type { SyncDevice } from '@/test/support/syncDevice';
import { setUpSyncFixture } from '@/test/support/syncFixture';
import { seedDocument } from '@/test/support/testDatabase';

const EARLIER = addMinutes(NOW, 1);
const LATER = addMinutes(NOW, 2);

const fixture = setUpSyncFixture();

let device: SyncDevice;
let otherDevice: SyncDevice;
let invoice: Document;

beforeEach(async () => {
  device = await fixture.createSyncedDevice();
  otherDevice = await fixture.createSyncedDevice(device.installId);
  invoice = await seedDocument(device.database, { status: 'sent', sourceText: 'fix faucet' });
  await device.engine.flush();
  await otherDevice.engine.flush();
});

function editNotes(editingDevice: SyncDevice, notes: string, now: Date) {
  return editingDevice.runMutation(saveDocument, { ...createEditInput(invoice), notes }, now);
}

/** The other device reaches the server first, so the push of `device` is stale. */
async function syncBothDevices() {
  await otherDevice.engine.flush();
  await device.engine.flush();
  await fixture.expectInSync(device);
}

function listDocuments() {
  return device.database.read((session) => selectDocuments(session, isLiveDocument));
}

async function getNotesByNumber() {
  return Object.fromEntries((await listDocuments()).map(({ number, notes }) => [number, notes]));
}

test.each([
  ['a newer local edit wins', LATER, EARLIER, 'local', 'server'],
  ['a newer server edit wins', EARLIER, LATER, 'server', 'local'],
  ['a tie goes to the server', LATER, LATER, 'server', 'local'],
])('%s, and the loser becomes a copy', async (_name, localTime, serverTime, winner, loser) => {
  await editNotes(device, 'local', localTime);
  await editNotes(otherDevice, 'server', serverTime);

  await syncBothDevices();

  expect(await getNotesByNumber()).toEqual({ 'INV-0001': winner, 'INV-0001 (conflict)': loser });
});

describe('the copy of a document', () => {
  let copy: Document;

  beforeEach(async () => {
    await editNotes(device, 'local', EARLIER);
    await editNotes(otherDevice, 'server', LATER);
    await syncBothDevices();
    copy = (await listDocuments()).find(({ id }) => id !== invoice.id);
  });

  test('is a draft that uses no quota', () => {
    expect(copy).toMatchObject({ status: 'draft', countedAgainstQuota: false });
  });

  test('has new line ids', () => {
    expect(copy.lines[0].id).not.toBe(invoice.lines[0].id);
  });

  test('keeps the local transcript', () => {
    expect(copy.sourceText).toBe('fix faucet');
  });

  test('uses no number from the sequence', async () => {
    expect((await device.database.read(getProfile)).nextInvoiceSeq).toBe(2);
  });

  test('is numbered from the second conflict on', async () => {
    await editNotes(device, 'second local', EARLIER);
    await editNotes(otherDevice, 'second server', LATER);

    await syncBothDevices();

    expect(await getNotesByNumber()).toMatchObject({ 'INV-0001 (conflict 2)': 'second local' });
  });
});

test('identical edits make no copy', async () => {
  await editNotes(device, 'same', LATER);
  await editNotes(otherDevice, 'same', EARLIER);

  await syncBothDevices();

  expect(await getNotesByNumber()).toEqual({ 'INV-0001': 'same' });
});

test('an edit during the stale push takes part in the conflict', async () => {
  await editNotes(otherDevice, 'server', EARLIER);
  await otherDevice.engine.flush();
  await editNotes(device, 'local', NOW);
  fixture.server.interceptOnce('POST /sync/push', async () => {
    await editNotes(device, 'local again', LATER);
  });

  await syncBothDevices();

  expect(await getNotesByNumber()).toEqual({
    'INV-0001': 'local again',
    'INV-0001 (conflict)': 'server',
  });
});

describe.each(['local', 'server'])('a %s edit against a deletion', (editSide) => {
  async function editAndDelete(editTime: Date, deletionTime: Date) {
    const [editor, deleter] = editSide === 'local' ? [device, otherDevice] : [otherDevice, device];
    await editNotes(editor, 'edit', editTime);
    await deleter.runMutation(deleteDocument, invoice.id, deletionTime);
    await syncBothDevices();
  }

  test('becomes a copy when it is older', async () => {
    await editAndDelete(EARLIER, LATER);

    expect(await getNotesByNumber()).toEqual({ 'INV-0001 (conflict)': 'edit' });
  });

  test('restores the document when it is newer', async () => {
    await editAndDelete(LATER, EARLIER);

    expect(await getNotesByNumber()).toEqual({ 'INV-0001': 'edit' });
  });
});

test('two deletions make no copy', async () => {
  await device.runMutation(deleteDocument, invoice.id, LATER);
  await otherDevice.runMutation(deleteDocument, invoice.id, EARLIER);

  await syncBothDevices();

  expect(await getNotesByNumber()).toEqual({});
});

test('importing a document that was deleted and purged restores it without a copy', async () => {
  await device.runMutation(deleteDocument, invoice.id, LATER);
  await device.engine.flush();
  await device.database.write(async (session) => {
    await session.delete(documentTable);
    await putDocuments(session, [{ ...invoice, rev: 0 }]);
    await enqueueMutations(session, 'document', [invoice.id]);
  });

  await syncBothDevices();

  expect(await listDocuments()).toMatchObject([{ number: 'INV-0001', status: 'sent' }]);
});

test.each([
  ['client', saveClient, buildClient],
  ['preset', savePreset, buildPreset],
])('the copy of a %s takes the suffix, even at the name limit', async (entity, save, build) => {
  const record = build({ name: 'n'.repeat(MAX_SHORT_TEXT_LENGTH) });
  await device.runMutation(save, { ...record, notes: 'local' }, EARLIER);
  await otherDevice.runMutation(save, { ...record, notes: 'server' }, LATER);

  await syncBothDevices();

  const { conflictCopies } = await device.database.read(getSyncDetails);
  expect(conflictCopies).toMatchObject([{ entity, label: `${record.name} (conflict)` }]);
});

test.each([
  ['local', LATER, EARLIER],
  ['server', EARLIER, LATER],
])('a newer %s profile wins, with the higher sequences', async (winner, localTime, serverTime) => {
  await device.runMutation(updateProfile, { name: 'local', nextInvoiceSeq: 40 }, localTime);
  await otherDevice.runMutation(updateProfile, { name: 'server', nextEstimateSeq: 9 }, serverTime);

  await syncBothDevices();

  expect(await device.database.read(getProfile)).toMatchObject({
    name: winner,
    nextInvoiceSeq: 40,
    nextEstimateSeq: 9,
  });
});
