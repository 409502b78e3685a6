import { addDays } from 'date-fns/addDays';

import { deleteClient } from '@/db/clients';
import { deleteDocument } from '@/db/documents/documentLifecycle';
import { putDocuments, selectDocuments } from '@/db/documents/documentRows';
import { deletePreset, savePreset } from '@/db/presets';
import { PURGE_DELAY_MS, purgeExpiredRecords, startLaunchCleanup } from '@/privacy/launchCleanup';
import { buildDocument, buildLine, buildPreset, NOW } from '@/test/support/builders';
import { seedClient, seedDocument } from '@/test/support/testDatabase';

import { findFilesContaining } from './support/deviceFiles';
import { createInstallation, joinSyncAccount, readOutbox } from './support/installation';

const MARKER = 'purgemarker';
const PURGE_TIME = addDays(NOW, 30);

let phone: Awaited<ReturnType<typeof createInstallation>>;

beforeEach(async () => {
  phone = await createInstallation();
});

function seedDeletedDocument({ rev } = { rev: 0 }) {
  const document = buildDocument({
    rev,
    notes: MARKER,
    lines: [buildLine({ description: MARKER })],
  });
  return phone.database.write(async (session) => {
    await putDocuments(session, [document]);
    await deleteDocument(session, document.id, NOW);
  });
}

function readAllDocuments() {
  return phone.database.read(selectDocuments);
}

describe('purgeExpiredRecords', () => {
  it('leaves no byte of a document, client or preset 30 days after its deletion', async () => {
    await seedDeletedDocument();
    const client = await seedClient(phone.database, { name: MARKER });
    await phone.database.write(async (session) => {
      const preset = await savePreset(session, buildPreset({ name: MARKER }), NOW);
      await deletePreset(session, preset.id, NOW);
      await deleteClient(session, client.id, NOW);
    });
    expect(findFilesContaining(phone, MARKER)).not.toEqual([]);

    await purgeExpiredRecords(phone.database, PURGE_TIME);

    expect(findFilesContaining(phone, MARKER)).toEqual([]);
  });

  it('keeps a record that was deleted less than 30 days ago', async () => {
    await seedDeletedDocument();

    await purgeExpiredRecords(phone.database, new Date(PURGE_TIME.getTime() - 1));

    expect(await readAllDocuments()).toHaveLength(1);
  });

  it('keeps live records unchanged', async () => {
    await seedDeletedDocument();
    const liveDocument = await seedDocument(phone.database);

    await purgeExpiredRecords(phone.database, PURGE_TIME);

    expect(await readAllDocuments()).toEqual([liveDocument]);
  });

  it('keeps a deletion that the server has yet to receive', async () => {
    await joinSyncAccount(phone.database);
    await seedDeletedDocument({ rev: 3 });
    await seedDeletedDocument({ rev: 0 });

    await purgeExpiredRecords(phone.database, PURGE_TIME);

    const documents = await readAllDocuments();
    expect(documents).toMatchObject([{ rev: 3 }]);
    expect(await readOutbox(phone.database)).toMatchObject([{ recordId: documents[0]?.id }]);
  });

  it('keeps the deletion of a record whose first push was never acknowledged', async () => {
    await joinSyncAccount(phone.database);
    await seedDeletedDocument({ rev: 0 });
    await phone.database.write((session) => session.run(`UPDATE outbox SET mutation = '{}'`));

    await purgeExpiredRecords(phone.database, PURGE_TIME);

    expect(await readAllDocuments()).toHaveLength(1);
  });

  it('purges a synced record whose deletion has left the outbox', async () => {
    await seedDeletedDocument({ rev: 3 });

    await purgeExpiredRecords(phone.database, PURGE_TIME);

    expect(await readAllDocuments()).toEqual([]);
  });

  it('commits nothing when no record has expired', async () => {
    const handleCommit = jest.fn();
    phone.database.onCommit(handleCommit);

    await purgeExpiredRecords(phone.database, PURGE_TIME);

    expect(handleCommit).not.toHaveBeenCalled();
  });
});

describe('startLaunchCleanup', () => {
  beforeEach(async () => {
    await seedDeletedDocument();
    jest.useFakeTimers({ now: PURGE_TIME });
  });

  afterEach(() => {
    jest.useRealTimers();
  });

  it('leaves the database to the first screen until the delay has passed', async () => {
    const readSpy = jest.spyOn(phone.database, 'read');

    startLaunchCleanup(phone.database, phone.files);
    await jest.advanceTimersByTimeAsync(PURGE_DELAY_MS - 1);

    expect(readSpy).not.toHaveBeenCalled();
  });

  it('purges even when the cache cannot be cleared', async () => {
    jest.spyOn(phone.files, 'clearCache').mockRejectedValue(new Error('EBUSY'));

    startLaunchCleanup(phone.database, phone.files);
    await jest.advanceTimersByTimeAsync(PURGE_DELAY_MS);

    expect(await readAllDocuments()).toEqual([]);
  });

  it('does not purge after it is canceled', async () => {
    const cancelCleanup = startLaunchCleanup(phone.database, phone.files);

    cancelCleanup();
    await jest.advanceTimersByTimeAsync(PURGE_DELAY_MS);

    expect(await readAllDocuments()).toHaveLength(1);
  });
});
