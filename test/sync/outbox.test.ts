import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';
import times from 'lodash/times';

import { deleteClient, putClients, saveClient } from '@/db/clients';
import { putDocuments } from '@/db/documents/documentRows';
import { enqueueMutations } from '@/db/outbox/enqueueMutations';
import { getSyncDetails } from '@/db/outbox/syncDetails';
import { savePreset } from '@/db/presets';
import { clientTable } from '@/db/schema/clients';
import { buildClient, buildPreset } from '@/test/support/builders';
import { buildLargestDocument } from '@/test/support/largestDocument';
import type { SyncDevice } from '@/test/support/syncDevice';
import { setUpSyncFixture } from '@/test/support/syncFixture';
import { seedClient, seedDocument } from '@/test/support/testDatabase';

const PUSH_ROUTE = 'POST /sync/push';

const fixture = setUpSyncFixture();

function getBatchSizes() {
  return fixture.server.pushBodies.map(({ items }) => items.length);
}

describe('the first upgrade', () => {
  let device: SyncDevice;

  async function upgradeAndSync() {
    await device.setSubscription();
    await device.engine.flush();
  }

  beforeEach(async () => {
    device = await fixture.createFreeDevice();
  });

  test('uploads the records saved on the free tier', async () => {
    const client = await seedClient(device.database);
    await seedDocument(device.database, { clientId: client.id });
    await device.runMutation(savePreset, buildPreset());

    await upgradeAndSync();

    await fixture.expectInSync(device);
  });

  test('does not upload a deleted record', async () => {
    const { id } = await seedClient(device.database);
    await device.runMutation(deleteClient, id);

    await upgradeAndSync();

    expect(await fixture.server.listRecords(device.installId)).toMatchObject([{ id: 'profile' }]);
  });

  test('splits the upload into batches of 100 items', async () => {
    await device.runMutation(
      putClients,
      times(150, () => buildClient()),
    );

    await upgradeAndSync();

    expect(getBatchSizes()).toEqual([100, 51]);
  });

  test('splits the upload into batches of 5 MB', async () => {
    await device.runMutation(
      putDocuments,
      times(2, () => buildLargestDocument('管')),
    );

    await upgradeAndSync();

    expect(getBatchSizes()).toEqual([2, 1]);
  });

  test('uploads the largest valid document', async () => {
    await device.runMutation(putDocuments, [buildLargestDocument('\u0001')]);

    await upgradeAndSync();

    await fixture.expectInSync(device);
  });

  test('uploads text with NUL and a lone surrogate', async () => {
    await seedDocument(device.database, { notes: 'a\u0000b', newClientName: 'Cafe \ud83d' });

    await upgradeAndSync();

    await fixture.expectInSync(device);
  });
});

describe('with an account', () => {
  let device: SyncDevice;

  beforeEach(async () => {
    device = await fixture.createSyncedDevice();
  });

  test('a change that rolls back leaves no outbox row', async () => {
    const save = device.database.write(async (session) => {
      await saveClient(session, buildClient(), new Date());
      throw new Error('disk full');
    });

    await expect(save).rejects.toThrow('disk full');
    expect(await device.listOutboxRows()).toEqual([]);
  });

  test('offline edits to one record are sent as one item', async () => {
    const client = await seedClient(device.database);
    await device.runMutation(saveClient, { ...client, name: 'Renamed' });

    await device.engine.flush();

    expect(fixture.server.pushBodies).toMatchObject([
      { items: [{ payload: { name: 'Renamed' } }] },
    ]);
  });

  describe('after a lost acknowledgement and another edit', () => {
    beforeEach(async () => {
      const client = await seedClient(device.database);
      fixture.server.interceptOnce(PUSH_ROUTE, () => 'loseResponse');
      await device.engine.flush();
      await device.runMutation(saveClient, { ...client, name: 'Renamed' });
      await device.engine.flush();
    });

    test('the retry is identical to the first attempt', () => {
      const [firstAttempt, retry] = fixture.server.pushBodies;

      expect(retry.items).toEqual(firstAttempt.items);
    });

    test('the server has the edit and no conflict copy', async () => {
      expect(await fixture.server.listRecords(device.installId)).toMatchObject([
        { id: 'profile' },
        { rev: 2, payload: { name: 'Renamed' } },
      ]);
    });
  });

  test('an edit during a push is sent after it', async () => {
    const client = await seedClient(device.database);
    fixture.server.interceptOnce(PUSH_ROUTE, async () => {
      await device.runMutation(saveClient, { ...client, name: 'Renamed' });
    });

    await device.engine.flush();

    expect((await fixture.getServerRecord(device, client.id)).payload.name).toBe('Renamed');
  });

  test('overlapping flushes send a change once', async () => {
    await seedClient(device.database);

    await Promise.all([device.engine.flush(), device.engine.syncNow(), device.engine.flush()]);

    expect(getBatchSizes()).toEqual([1]);
  });

  test('a batch that gets 413 is sent in halves', async () => {
    for (const name of ['A', 'B', 'C']) await seedClient(device.database, { name });
    fixture.server.interceptOnce(PUSH_ROUTE, () => ({ status: 413 }));

    await device.engine.flush();

    expect(getBatchSizes()).toEqual([2, 1]);
  });

  test('a single item that gets 413 is set aside', async () => {
    await seedClient(device.database);
    fixture.server.interceptOnce(PUSH_ROUTE, () => ({ status: 413 }));

    await device.engine.flush();

    expect(await device.listOutboxRows()).toMatchObject([{ rejection: 'size' }]);
  });

  test('a confirmed deletion is kept for 30 days from the confirmation', async () => {
    const { id } = await seedClient(device.database);
    await device.engine.flush();
    await device.runMutation(deleteClient, id, subDays(new Date(), 40));
    const earliestPurgeTime = addDays(new Date(), 30).getTime();

    await device.engine.flush();

    const [row] = await device.database.read((session) => session.select().from(clientTable));
    expect(Date.parse(row.purgeAt)).toBeGreaterThanOrEqual(earliestPurgeTime);
  });

  describe('an invalid item', () => {
    const invalidClient = buildClient({ name: 'Invalid', email: 'not an email' });

    beforeEach(() =>
      device.database.write(async (session) => {
        await putClients(session, [invalidClient]);
        await enqueueMutations(session, 'client', [invalidClient.id]);
      }),
    );

    test('does not block the rest', async () => {
      const { id } = await seedClient(device.database);

      await device.engine.flush();

      expect(await fixture.getServerRecord(device, id)).toMatchObject({ rev: 1 });
    });

    test('is listed with its name and field', async () => {
      await device.engine.flush();

      expect((await device.database.read(getSyncDetails)).rejectedItems).toEqual([
        { entity: 'client', id: invalidClient.id, label: 'Invalid', rejection: 'email' },
      ]);
    });

    test.each([
      ['flush', [1]],
      ['syncNow', [1, 1]],
    ])('followed by %s makes the batches %j', async (method, expectedSizes) => {
      await device.engine.flush();

      await device.engine[method]();

      expect(getBatchSizes()).toEqual(expectedSizes);
    });

    test('is sent again after an edit', async () => {
      await device.engine.flush();
      await device.runMutation(saveClient, { ...invalidClient, email: '' });

      await device.engine.flush();

      await fixture.expectInSync(device);
    });

    test('is not set aside if it was edited during the push', async () => {
      fixture.server.interceptOnce(PUSH_ROUTE, async () => {
        await device.runMutation(saveClient, { ...invalidClient, email: '' });
      });

      await device.engine.flush();

      await fixture.expectInSync(device);
    });
  });
});
