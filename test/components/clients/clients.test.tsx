import { screen, waitFor } from '@testing-library/react-native';

import { getClient, putClients, selectClients } from '@/db/clients';
import type { Database } from '@/db/database';
import type { Client } from '@/domain/client';
import { buildClient } from '@/test/support/builders';
import { fillField, pressButton } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';
import { seedDocument } from '@/test/support/testDatabase';

const CAFE = buildClient({ name: 'Maple Street Café', phone: '555-0117' });
const DINER = buildClient({ name: 'Old Mill Diner', archived: true });
const CAFE_INVOICE = { id: '3b1f7c52-6a0e-4d8b-9c41-52e7a0d9f316', clientId: CAFE.id };
const CAFE_ROUTE = `/clients/${CAFE.id}`;

function renderWithClients(route: string, documents: Parameters<typeof seedDocument>[1][] = []) {
  return renderApp({
    route,
    async seed(database) {
      await database.write((session) => putClients(session, [CAFE, DINER]));
      for (const document of documents) await seedDocument(database, document);
    },
  });
}

function readClient(database: Database, { id }: Client) {
  return database.read((session) => getClient(session, id));
}

describe('the list', () => {
  it('shows a client’s document count and a balance for each currency', async () => {
    await renderWithClients('/clients', [
      { clientId: CAFE.id, status: 'sent', issueDate: '2020-01-01', dueDate: '2020-01-15' },
      { clientId: CAFE.id, status: 'sent', dueDate: null, currency: 'EUR' },
    ]);

    expect(
      await screen.findByText('2 documents · €100.00 unpaid · $100.00 overdue'),
    ).toBeOnTheScreen();
  });

  it('says when a search matches nobody', async () => {
    await renderWithClients('/clients');

    await fillField('Search clients', 'dental');

    expect(await screen.findByText('No matching clients')).toBeOnTheScreen();
  });

  it('restores an archived client', async () => {
    await renderWithClients('/clients');

    await pressButton(/Archived/);
    await pressButton('Restore Old Mill Diner');
    await screen.findByText('No archived clients');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Old Mill Diner' })).toBeOnTheScreen();
  });
});

describe('the form', () => {
  it('adds the first client to the list', async () => {
    await renderApp({ route: '/clients' });

    await pressButton('Add a client');
    await fillField('Name', ' Ana Ruiz ');
    await pressButton('Save client');

    expect(await screen.findByRole('button', { name: 'Ana Ruiz' })).toBeOnTheScreen();
  });

  it('shows each error and keeps the input', async () => {
    await renderApp({ route: '/clients/new' });

    await fillField('Email', 'ana@');
    await pressButton('Save client');

    expect(await screen.findByText('Enter the client’s name')).toBeOnTheScreen();
    expect(screen.getByText('Enter an email like name@example.com')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('ana@');
  });

  it('saves a second client with the same name only after a confirmation', async () => {
    const { database } = await renderWithClients('/clients/new');
    await fillField('Name', 'maple street cafe');

    await pressButton('Save client');
    await screen.findByText('You already have a client with this name');
    expect(await database.read(selectClients)).toHaveLength(2);

    await pressButton('Save anyway');
    await screen.findByText('Client saved');
    expect(await database.read(selectClients)).toHaveLength(3);
  });

  it('shows an edit on the client page', async () => {
    await renderWithClients(CAFE_ROUTE);

    await pressButton('Edit client');
    await fillField('Phone', '555-0199');
    await pressButton('Save client');

    expect(await screen.findByRole('button', { name: 'Call 555-0199' })).toBeOnTheScreen();
  });

  it('asks before it discards typed text', async () => {
    await renderApp({ route: '/clients/new' });
    await fillField('Name', 'Ana');

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });
});

describe('the client page', () => {
  it('lists only that client’s documents', async () => {
    await renderWithClients(CAFE_ROUTE, [CAFE_INVOICE, { clientId: DINER.id }]);

    expect(await screen.findByText('INV-0001')).toBeOnTheScreen();
    expect(screen.queryByText('INV-0002')).not.toBeOnTheScreen();
  });

  it('starts an invoice for that client', async () => {
    await renderWithClients(CAFE_ROUTE);

    await pressButton('New invoice');
    await fillField('Job description', 'parts $45');
    await pressButton('Make draft');

    expect(await screen.findByLabelText('Client: Maple Street Café')).toBeOnTheScreen();
  });

  it('deletes a client without documents', async () => {
    const { database } = await renderWithClients(CAFE_ROUTE);

    await pressButton('More');
    await pressButton('Delete');
    await pressButton('Delete client');
    await screen.findByText('Client deleted');

    expect(await readClient(database, CAFE)).toBeNull();
  });

  it('offers Archive in place of Delete for a client with documents', async () => {
    const { database } = await renderWithClients(CAFE_ROUTE, [CAFE_INVOICE]);

    await pressButton('More');
    await pressButton('Delete');
    await pressButton('Archive instead');
    await screen.findByRole('button', { name: 'Restore client' });

    expect(await readClient(database, CAFE)).toMatchObject({ archived: true });
  });

  it('says when the client does not exist', async () => {
    await renderApp({ route: '/clients/unknown' });

    expect(await screen.findByText('Client not found')).toBeOnTheScreen();
  });
});

describe('the picker', () => {
  async function openPicker() {
    const app = await renderWithClients(`/documents/${CAFE_INVOICE.id}`, [CAFE_INVOICE]);
    await pressButton('Client: Maple Street Café');
    await screen.findByRole('button', { name: 'Maple Street Café', selected: true });
    return app;
  }

  async function addClientByName(name: string) {
    await fillField('Search or add a client', name);
    await pressButton(`Add “${name}”`);
    await pressButton('Add client');
  }

  it('omits archived clients', async () => {
    await openPicker();

    expect(screen.queryByText('Old Mill Diner')).not.toBeOnTheScreen();
  });

  it('adds and selects a client in place', async () => {
    await openPicker();

    await addClientByName('Ana Ruiz');

    expect(await screen.findByLabelText('Client: Ana Ruiz')).toBeOnTheScreen();
  });

  it('restores an archived client in place of adding one with the same name', async () => {
    const { database } = await openPicker();

    await addClientByName('old mill diner');
    await pressButton('Restore and use this client');

    expect(await screen.findByLabelText('Client: Old Mill Diner')).toBeOnTheScreen();
    expect(await readClient(database, DINER)).toMatchObject({ archived: false });
  });

  it('clears the client', async () => {
    await openPicker();

    await pressButton('No client');

    await waitFor(() => expect(screen.queryByText('Maple Street Café')).not.toBeOnTheScreen());
  });
});
