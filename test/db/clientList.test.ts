import { listClients } from '@/db/clientList';
import { deleteClient, setClientArchived } from '@/db/clients';
import type { Database } from '@/db/database';
import { putDocuments } from '@/db/documents/documentRows';
import { saveUniqueClient } from '@/db/saveUniqueClient';
import type { Client } from '@/domain/client';
import type { ClientFilter } from '@/domain/clientList';
import { buildClient, buildDocument, NOW, TODAY } from '@/test/support/builders';
import { createTestDatabase, seedClient } from '@/test/support/testDatabase';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});
afterEach(() => database.close());

function readClients(filter: Partial<ClientFilter> = {}, range = { offset: 0, limit: 50 }) {
  return database.read((session) =>
    listClients(session, { archived: false, today: TODAY, ...filter }, range),
  );
}

async function readNames(...parameters: Parameters<typeof readClients>) {
  return (await readClients(...parameters)).map(({ name }) => name);
}

function seedClients(...names: string[]) {
  return Promise.all(names.map((name) => seedClient(database, { name })));
}

function archiveClient({ id }: Client) {
  return database.write((session) => setClientArchived(session, { id, archived: true }, NOW));
}

async function summarizeDocuments(...documents: Parameters<typeof buildDocument>[0][]) {
  const { id: clientId } = await seedClient(database);
  const rows = documents.map((overrides) => buildDocument({ clientId, ...overrides }));
  await database.write((session) => putDocuments(session, rows));
  return (await readClients())[0];
}

describe('listClients', () => {
  it('sorts by name, ignoring case and accents', async () => {
    await seedClients('Zoe', 'Émile', 'ana');

    expect(await readNames()).toEqual(['ana', 'Émile', 'Zoe']);
  });

  it('returns the requested page', async () => {
    await seedClients('A', 'B', 'C', 'D');

    expect(await readNames({}, { offset: 1, limit: 2 })).toEqual(['B', 'C']);
  });

  it('matches search terms in any order, ignoring case and accents', async () => {
    await seedClients('Maple Street Café', 'Maple Dental');

    expect(await readNames({ searchQuery: ' CAFE maple' })).toEqual(['Maple Street Café']);
  });

  it('lists archived clients separately', async () => {
    await seedClient(database, { name: 'Active' });
    await archiveClient(await seedClient(database, { name: 'Archived' }));

    expect(await readNames({ archived: false })).toEqual(['Active']);
    expect(await readNames({ archived: true })).toEqual(['Archived']);
  });

  it('omits deleted clients', async () => {
    const { id } = await seedClient(database);
    await database.write((session) => deleteClient(session, id, NOW));

    expect(await readNames()).toEqual([]);
  });

  it('counts live documents of every type and currency', async () => {
    const summary = await summarizeDocuments(
      { type: 'estimate' },
      { currency: 'EUR' },
      { deleted: true },
    );

    expect(summary?.documentCount).toBe(2);
  });

  it('sums the balance due for each currency separately', async () => {
    const summary = await summarizeDocuments(
      { status: 'sent', dueDate: TODAY, amountPaidMinor: 2_500 },
      { status: 'sent', dueDate: '2027-03-09' },
      { status: 'sent', currency: 'EUR' },
    );

    expect(summary?.balances).toEqual([
      { currency: 'EUR', unpaidMinor: 10_000, overdueMinor: 0 },
      { currency: 'USD', unpaidMinor: 17_500, overdueMinor: 10_000 },
    ]);
  });

  it('has no balance without a sent invoice', async () => {
    const summary = await summarizeDocuments(
      { status: 'draft' },
      { status: 'paid' },
      { status: 'void' },
      { status: 'sent', type: 'estimate' },
    );

    expect(summary?.balances).toEqual([]);
  });
});

describe('saveUniqueClient', () => {
  const saveInput = (input: Client) =>
    database.write((session) => saveUniqueClient(session, input, NOW));

  it('writes nothing when the name differs from another only in case and accents', async () => {
    const client = await seedClient(database, { name: 'Maple Café' });

    const result = await saveInput(buildClient({ name: ' maple cafe ' }));

    expect(result).toEqual({ outcome: 'duplicateName', client });
    expect(await readNames()).toEqual(['Maple Café']);
  });

  it('detects the name of an archived client', async () => {
    await archiveClient(await seedClient(database));

    expect((await saveInput(buildClient())).outcome).toBe('duplicateName');
  });

  it('saves an edit of a client that already shares its name', async () => {
    await seedClient(database);
    const client = await seedClient(database);

    expect((await saveInput({ ...client, phone: '555-0142' })).outcome).toBe('saved');
  });
});
