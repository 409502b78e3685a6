import { screen, waitFor } from '@testing-library/react-native';

import { getSyncState } from '@/db/syncState';
import { pressButton } from '@/test/support/interactions';
import { renderApp, setAppState } from '@/test/support/renderApp';
import { startTestServer, type TestServer } from '@/test/support/syncServer';
import { seedClient } from '@/test/support/testDatabase';
import { createTestServices, type TestServices } from '@/test/support/testServices';

import { confirmDeletion, toggleSwitch, waitForDeletion } from './support/privacyActions';

/** The profile and one client. */
const SYNCED_RECORD_COUNT = 2;

let server: TestServer;
let services: TestServices;
let installId: string;

function listServerRecords() {
  return server.listRecords(installId);
}

beforeEach(async () => {
  server = await startTestServer();
  services = { ...createTestServices(), apiBaseUrl: server.url };
  const { database } = await renderApp({
    services,
    isPro: true,
    route: '/privacy',
    seed: seedClient,
  });
  await waitFor(async () =>
    expect((await database.read(getSyncState)).lastPulledAt).not.toBeNull(),
  );
  ({ installId } = await database.read(getSyncState));
});

afterEach(() => server.close());

describe('sync as a channel', () => {
  it('is on, with the time of its last use', async () => {
    await pressButton(/Sent from this phone/);

    expect(await screen.findByLabelText(/^Cloud sync: On.*Last used/)).toBeOnTheScreen();
  });
});

describe('Delete my synced copy', () => {
  async function deleteSyncedCopy() {
    await pressButton('Delete my synced copy');
    await pressButton('Delete synced copy');
  }

  it('deletes the account and keeps the data on the phone', async () => {
    await deleteSyncedCopy();

    await screen.findByText('No account. Cloud sync is off.');
    expect(await listServerRecords()).toBeNull();
    expect(await screen.findByText(/0 documents · 1 client/)).toBeOnTheScreen();
  });

  it('uploads a new copy when sync is turned back on', async () => {
    await deleteSyncedCopy();

    await pressButton(/Turn sync back on/);

    await waitFor(async () => expect(await listServerRecords()).toHaveLength(SYNCED_RECORD_COUNT));
    expect(await screen.findByText('Your documents sync to our server')).toBeOnTheScreen();
  });

  it('works after Pro has ended', async () => {
    services.billing.expireSubscription();
    await setAppState('active');
    await screen.findByText(/Your synced copy is still on our server/);

    await deleteSyncedCopy();

    await screen.findByText('No account. Cloud sync is off.');
    expect(await listServerRecords()).toBeNull();
  });

  it('reports a failure while offline', async () => {
    server.setOffline(true);

    await deleteSyncedCopy();

    expect(await screen.findByText('Can’t reach our server')).toBeOnTheScreen();
    expect(await listServerRecords()).toHaveLength(SYNCED_RECORD_COUNT);
  });
});

describe('Delete all local data', () => {
  it('deletes the synced copy by default', async () => {
    await confirmDeletion();

    await waitForDeletion();
    expect(await listServerRecords()).toBeNull();
  });

  it('keeps the synced copy when the user turns that off', async () => {
    await pressButton('Delete all local data');
    await toggleSwitch('Also delete my synced copy');

    await pressButton('Delete everything');

    await waitForDeletion();
    expect(await listServerRecords()).toHaveLength(SYNCED_RECORD_COUNT);
  });

  it.each([
    ['dropRequest' as const, 'Can’t reach our server'],
    [{ status: 500 }, 'Our server had a problem'],
  ])('keeps the data and the token for a later try after %j', async (fault, expectedTitle) => {
    server.setInterceptor(() => fault);
    await confirmDeletion();
    await screen.findByRole('heading', { name: expectedTitle });

    await pressButton('Try later');

    expect(await screen.findByText(/0 documents · 1 client/)).toBeOnTheScreen();
    expect(await services.credentials.getSessionToken()).not.toBeNull();
  });

  it('deletes both copies when the user tries again online', async () => {
    server.setOffline(true);
    await confirmDeletion();
    await screen.findByRole('heading', { name: 'Can’t reach our server' });
    server.setOffline(false);

    await pressButton('Try again now');

    await waitForDeletion();
    expect(await listServerRecords()).toBeNull();
  });

  it('deletes only the local data when the user chooses that offline', async () => {
    server.setOffline(true);
    await confirmDeletion();

    await pressButton('Delete from this phone only');

    await waitForDeletion();
    expect(await services.credentials.getSessionToken()).toBeNull();
    expect(await listServerRecords()).toHaveLength(SYNCED_RECORD_COUNT);
  });
});
