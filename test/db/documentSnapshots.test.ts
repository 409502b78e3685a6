import { updateProfile } from '@/db/businessProfile';
import { findClientsByName } from '@/db/clients';
import { addBusinessName } from '@/db/documents/addBusinessName';
import { setDocumentStatus } from '@/db/documents/documentLifecycle';
import { createEditInput } from '@/domain/documentInput';
import { formatMoney } from '@/domain/money';
import { buildDocumentInput, NOW } from '@/test/support/builders';
import {
  createTestDatabase,
  readDocument,
  saveInput,
  seedClient,
  seedDocument,
} from '@/test/support/testDatabase';

let database;
let client;

beforeEach(async () => {
  database = await createTestDatabase();
  client = await seedClient(database, { name: 'Café Olé', address: 'Old Street' });
});

async function seedInvoiceThenChangeAddress(status) {
  const invoice = await seedDocument(database, { clientId: client.id, status });
  await seedClient(database, { ...client, address: 'New Street' });
  return invoice;
}

async function getPrintedAddress({ id }) {
  return (await readDocument(database, id)).clientSnapshot.address;
}

function changeProfile(changes) {
  return database.write((session) => updateProfile(session, changes, NOW));
}

test('a draft follows a change of the client’s address', async () => {
  const invoice = await seedInvoiceThenChangeAddress('draft');
  expect(await getPrintedAddress(invoice)).toBe('New Street');
});

test('a sent invoice keeps the old address, even when it is edited', async () => {
  const invoice = await seedInvoiceThenChangeAddress('sent');
  await saveInput(database, { ...createEditInput(invoice), notes: 'Edited' });
  expect(await getPrintedAddress(invoice)).toBe('Old Street');
});

test('picking the client again refreshes a sent invoice', async () => {
  const invoice = await seedInvoiceThenChangeAddress('sent');
  await saveInput(database, { ...createEditInput(invoice), isClientReselected: true });
  expect(await getPrintedAddress(invoice)).toBe('New Street');
});

test('returning to draft refreshes a sent invoice', async () => {
  const { id } = await seedInvoiceThenChangeAddress('sent');
  await database.write((session) => setDocumentStatus(session, { id, status: 'draft' }, NOW));
  expect(await getPrintedAddress({ id })).toBe('New Street');
});

test.each([
  ['draft', 'New Name'],
  ['sent', 'Old Name'],
])('after the business is renamed, a %s invoice prints "%s"', async (status, expectedName) => {
  await changeProfile({ name: 'Old Name' });
  const { id } = await seedDocument(database, { status });
  await changeProfile({ name: 'New Name' });
  expect((await readDocument(database, id)).businessSnapshot.name).toBe(expectedName);
});

test('a business name added from the preview reaches a sent invoice', async () => {
  const { id } = await seedDocument(database, { status: 'sent' });
  await database.write((session) =>
    addBusinessName(session, { documentId: id, name: 'Harbor' }, NOW),
  );
  expect((await readDocument(database, id)).businessSnapshot.name).toBe('Harbor');
});

test('a business name added from the preview leaves a sent invoice’s client unchanged', async () => {
  const { id } = await seedInvoiceThenChangeAddress('sent');
  await database.write((session) =>
    addBusinessName(session, { documentId: id, name: 'Harbor' }, NOW),
  );
  expect(await getPrintedAddress({ id })).toBe('Old Street');
});

test('an invoice of $100.00 is unchanged when the default currency becomes JPY', async () => {
  const { id } = await seedDocument(database);
  await changeProfile({ currency: 'JPY' });
  const { total, currency } = await readDocument(database, id);
  expect(formatMoney(total, currency, 'en-US')).toBe('$100.00');
});

test('saving a new client’s name twice creates one client', async () => {
  const input = buildDocumentInput({ newClientName: 'Riverbend Gym' });
  await saveInput(database, input);
  await saveInput(database, input);
  expect(
    await database.read((session) => findClientsByName(session, 'Riverbend Gym')),
  ).toHaveLength(1);
});

test('a new client’s name that matches a saved client selects that client', async () => {
  const invoice = await seedDocument(database, { newClientName: 'cafe ole' });
  expect(invoice.clientId).toBe(client.id);
});
