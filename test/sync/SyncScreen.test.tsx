import { act, screen } from '@testing-library/react-native';

import { putClients } from '@/db/clients';
import { putDocuments } from '@/db/documents/documentRows';
import { putPresets } from '@/db/presets';
import { buildClient, buildDocument, buildPreset } from '@/test/support/builders';
import { createDeferred } from '@/test/support/deferred';
import { pressButton } from '@/test/support/interactions';
import { renderApp, setAppState } from '@/test/support/renderApp';
import { startTestServer, type TestServer } from '@/test/support/syncServer';
import { createTestServices } from '@/test/support/testServices';

const SYNCED_STATUS = 'Everything is synced';

let server: TestServer;

beforeEach(async () => {
  server = await startTestServer();
});

afterEach(() => server.close());

function renderSyncApp(options: Parameters<typeof renderApp>[0] = {}) {
  const services = { ...createTestServices(), apiBaseUrl: server.url };
  return renderApp({ services, isPro: true, route: '/sync', ...options });
}

function findStatus(name: string | RegExp) {
  return screen.findByRole('heading', { name });
}

describe('the Settings row', () => {
  test('leads a free user to Upgrade', async () => {
    await renderSyncApp({ isPro: false, route: '/settings' });

    await pressButton(/Cloud sync/);

    expect(await screen.findByRole('button', { name: /Get Pro for/ })).toBeVisible();
  });

  test('shows a Pro user the status and opens Cloud sync', async () => {
    await renderSyncApp({ route: '/settings' });

    await pressButton(SYNCED_STATUS);

    expect(await findStatus(SYNCED_STATUS)).toBeVisible();
  });
});

test('Sync now is busy during a run', async () => {
  server.setInterceptor(() => createDeferred().promise);

  await renderSyncApp();

  await findStatus(/Syncing/);
  expect(screen.getByRole('button', { name: 'Sync now' })).toBeBusy();
});

test('Sync now recovers from a server error and confirms it', async () => {
  server.setInterceptor(() => ({ status: 500 }));
  await renderSyncApp();
  await findStatus('Couldn’t sync right now');
  server.setInterceptor(null);

  await pressButton('Sync now');

  expect(await screen.findByText('Sync finished')).toBeOnTheScreen();
});

test('Sync now reports that the phone is offline', async () => {
  server.setOffline(true);
  await renderSyncApp();

  await pressButton('Sync now');

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});

test.each([
  [401, 'Checking your Pro plan'],
  [403, 'Paused because Pro ended'],
])('a %i on returning to the foreground shows "%s"', async (status, expectedStatus) => {
  await renderSyncApp();
  await findStatus(SYNCED_STATUS);
  server.setInterceptor(() => ({ status }));

  await setAppState('active');

  expect(await findStatus(expectedStatus)).toBeVisible();
});

test('a lapsed user renews and returns to a working sync', async () => {
  const { services } = await renderSyncApp();
  await findStatus(SYNCED_STATUS);
  services.billing.expireSubscription();
  await setAppState('active');

  await pressButton('Renew Pro');
  await pressButton(/Pro for/);

  expect(await findStatus(SYNCED_STATUS)).toBeVisible();
});

test('sync can be turned on after the synced copy was deleted', async () => {
  const { runtime } = await renderSyncApp();
  await findStatus(SYNCED_STATUS);
  await act(() => runtime.syncEngine.deleteSyncedCopy());

  await pressButton('Turn on sync');

  expect(await findStatus(SYNCED_STATUS)).toBeVisible();
});

test('a rejected item says what to fix and opens its record', async () => {
  const client = buildClient({ email: 'not an email' });
  await renderSyncApp({
    seed: (database) => database.write((session) => putClients(session, [client])),
  });
  await findStatus('1 item couldn’t sync');

  await pressButton('Check the email and save again.');

  expect(await screen.findByText('not an email')).toBeVisible();
});

test.each([
  ['INV-0007', putDocuments, buildDocument({ number: 'INV-0007 (conflict)' })],
  ['Lakeview Dental', putClients, buildClient({ name: 'Lakeview Dental (conflict 2)' })],
  ['Service call', putPresets, buildPreset({ name: 'Service call (conflict)' })],
])('the conflict copy of %s is listed and says why it exists', async (label, putRecords, copy) => {
  await renderSyncApp({
    seed: (database) => database.write((session) => putRecords(session, [copy])),
  });

  await pressButton(`Older version of ${label}`);

  expect(await screen.findByText(new RegExp(`^${label} was changed in two places`))).toBeVisible();
});
