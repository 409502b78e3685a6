import { createSyncDevice, selectLiveRecords, type SyncDevice } from './syncDevice';
import { startTestServer, type TestServer } from './syncServer';

/** Gives each test of the file a new server, and fails a test whose engine reports an error. */
export function setUpSyncFixture() {
  let devices: SyncDevice[] = [];

  const fixture = {
    server: undefined as TestServer,
    /** Added to the server's clock. */
    serverClockOffsetMs: 0,

    async createFreeDevice(installId?: string) {
      const device = await createSyncDevice(fixture.server.url, { installId });
      devices.push(device);
      return device;
    },

    /** A Pro device that has finished its first sync. The request log starts after that. */
    async createSyncedDevice(installId?: string) {
      const device = await fixture.createFreeDevice(installId);
      await device.setSubscription();
      await device.engine.flush();
      fixture.clearRequestLog();
      return device;
    },

    clearRequestLog() {
      fixture.server.requests.length = 0;
      fixture.server.pushBodies.length = 0;
    },

    async getServerRecord({ installId }: SyncDevice, id: string) {
      return (await fixture.server.listRecords(installId))?.find((record) => record.id === id);
    },

    async expectInSync(device: SyncDevice) {
      const serverRecords = selectLiveRecords(await fixture.server.listRecords(device.installId));
      expect(await device.listOutboxRows()).toEqual([]);
      expect(await device.listLiveRecords()).toEqual(serverRecords);
    },
  };

  beforeEach(async () => {
    devices = [];
    fixture.serverClockOffsetMs = 0;
    fixture.server = await startTestServer({
      getNow: () => new Date(Date.now() + fixture.serverClockOffsetMs),
    });
  });

  afterEach(async () => {
    for (const { engine, database } of devices) {
      await engine.stop();
      await database.close();
    }
    await fixture.server.close();
    expect(devices.flatMap((device) => device.reportedErrors)).toEqual([]);
  });

  return fixture;
}
