import { act, screen } from '@testing-library/react-native';

import { getSyncProgress } from '@/db/outbox/syncProgress';
import { getSyncState } from '@/db/syncState';
import { createRecordId } from '@/domain/record';
import { fillField, pressButton } from '@/test/support/interactions';
import { navigateTo, renderApp, type RenderedApp } from '@/test/support/renderApp';
import { startTestServer, type TestServer } from '@/test/support/syncServer';
import { seedDocument } from '@/test/support/testDatabase';
import { createTestServices } from '@/test/support/testServices';

const INVOICE_ID = createRecordId();

let server: TestServer;
let app: RenderedApp;

function findStatus(name: string) {
  return screen.findByRole('heading', { name });
}

async function listServerRecords({ database }: RenderedApp) {
  return server.listRecords((await database.read(getSyncState)).installId);
}

beforeEach(async () => {
  server = await startTestServer();
  app = await renderApp({
    services: { ...createTestServices(), apiBaseUrl: server.url },
    isPro: true,
    seed: (database) => seedDocument(database, { id: INVOICE_ID }),
    route: '/sync',
  });
  await findStatus('Everything is synced');
});

afterEach(() => server.close());

test('acceptance check 10: an invoice edited in airplane mode syncs on reconnection', async () => {
  server.setOffline(true);
  await navigateTo(`/documents/${INVOICE_ID}`);
  await pressButton(/^Notes: /);
  await fillField('Notes for the client', 'Edited in the basement');
  await pressButton('Done');
  await pressButton('Save');
  await navigateTo('/sync');
  await findStatus('1 change waiting to sync');

  server.setOffline(false);
  await act(async () => app.services.network.emitReconnect());

  expect(await findStatus('Everything is synced')).toBeVisible();
  expect((await app.database.read(getSyncProgress)).pendingCount).toBe(0);
  const invoice = (await listServerRecords(app)).find(({ id }) => id === INVOICE_ID);
  expect(invoice.payload.notes).toBe('Edited in the basement');
});

test('acceptance check 11: a restore after a reinstall cannot reach the old account', async () => {
  const oldAccount = await app.database.read(getSyncState);
  await screen.unmountAsync();
  // The store account and the iOS keychain outlive an uninstall.
  const { billing, credentials } = app.services;
  const oldToken = await credentials.getSessionToken();
  const services = { ...createTestServices(), billing, credentials, apiBaseUrl: server.url };
  billing.outcome = 'offline';
  const reinstalledApp = await renderApp({ services, route: '/settings' });
  billing.outcome = 'succeeded';

  await pressButton(/Restore purchase/);
  await pressButton('OK');
  await screen.findByRole('button', { name: /Everything is synced/ });

  expect(await listServerRecords(reinstalledApp)).toMatchObject([{ entity: 'profile' }]);
  expect(await credentials.getSessionToken()).not.toBe(oldToken);
  expect(await server.listRecords(oldAccount.installId)).toHaveLength(2);
  await navigateTo('/');
  expect(await screen.findByText('No documents yet')).toBeVisible();
});
