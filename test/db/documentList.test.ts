import { listBalances, listDocuments } from '@/db/documents/documentList';
import { putDocuments } from '@/db/documents/documentRows';
import { createClientSnapshot } from '@/domain/client';
import { buildClient, buildDocument, TODAY } from '@/test/support/builders';
import { createTestDatabase } from '@/test/support/testDatabase';

async function createDatabaseWith(documentOverrides) {
  const database = await createTestDatabase();
  await database.write((session) => putDocuments(session, documentOverrides.map(buildDocument)));
  return database;
}

async function listNumbers(database, filter = {}, range = { offset: 0, limit: 50 }) {
  const rows = await database.read((session) =>
    listDocuments(session, { today: TODAY, ...filter }, range),
  );
  return rows.map(({ number }) => number);
}

function buildSnapshot(name) {
  return createClientSnapshot(buildClient({ name }));
}

test('pages run from the newest issue date to the oldest', async () => {
  const database = await createDatabaseWith([
    { number: 'B', issueDate: '2027-02-01' },
    { number: 'A', issueDate: '2027-03-01' },
    { number: 'C', issueDate: '2027-01-01' },
  ]);
  expect(await listNumbers(database, {}, { offset: 0, limit: 2 })).toEqual(['A', 'B']);
  expect(await listNumbers(database, {}, { offset: 2, limit: 2 })).toEqual(['C']);
});

test('deleted documents are not listed', async () => {
  const database = await createDatabaseWith([{ number: 'A' }, { number: 'B', deleted: true }]);
  expect(await listNumbers(database)).toEqual(['A']);
});

test.each([
  ['CAFE', ['INV-0001']],
  ['  ole café ', ['INV-0001']],
  ["o'brien", ['INV-0002']],
  ['soren', ['INV-0002']],
  ['ИВАН', ['INV-0003']],
  ['inv-0002', ['INV-0002']],
  ['%', []],
  ['_', []],
])('the search "%s" finds %j', async (searchQuery, expectedNumbers) => {
  const database = await createDatabaseWith([
    { number: 'INV-0001', clientSnapshot: buildSnapshot('Café Olé') },
    { number: 'INV-0002', clientSnapshot: buildSnapshot('Søren O’Brien') },
    { number: 'INV-0003', clientSnapshot: buildSnapshot('Иван Петров') },
  ]);
  expect(await listNumbers(database, { searchQuery })).toEqual(expectedNumbers);
});

test('the overdue filter lists only sent invoices past their due date', async () => {
  const database = await createDatabaseWith([
    { number: 'A', status: 'sent', dueDate: '2027-03-09' },
    { number: 'B', status: 'sent', dueDate: TODAY },
    { number: 'C', status: 'paid', dueDate: '2027-03-09' },
    { number: 'D', status: 'sent', dueDate: '2027-03-09', type: 'estimate' },
  ]);
  expect(await listNumbers(database, { balance: 'overdue' })).toEqual(['A']);
});

test('balances sum what is still due on sent invoices, for each currency', async () => {
  const database = await createDatabaseWith([
    { status: 'sent', amountPaidMinor: 4_000, dueDate: '2027-03-09' },
    { status: 'sent' },
    { status: 'sent', currency: 'EUR' },
    { status: 'draft' },
    { status: 'paid' },
    { status: 'sent', deleted: true },
  ]);
  expect(await database.read((session) => listBalances(session, TODAY))).toEqual([
    { currency: 'EUR', unpaidMinor: 10_000, overdueMinor: 0 },
    { currency: 'USD', unpaidMinor: 16_000, overdueMinor: 6_000 },
  ]);
});
