import { findClientsByName } from '@/db/clients';
import { deleteDocument } from '@/db/documents/documentLifecycle';
import { getNextDocumentNumber } from '@/db/documents/documentNumbers';
import { getDocument } from '@/db/documents/documentRows';
import { cacheEntitlement } from '@/db/entitlement';
import { addBonusRun, getCurrentQuota } from '@/db/quota';
import { createConversionInput, createEditInput } from '@/domain/documentInput';
import { formatQuota } from '@/domain/quota';
import { buildDocumentInput, buildProEntitlement, NOW, TODAY } from '@/test/support/builders';
import {
  createTestDatabase,
  readDocument,
  saveInput,
  seedDocument,
} from '@/test/support/testDatabase';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function exhaustQuota() {
  return Promise.all([seedDocument(database), seedDocument(database), seedDocument(database)]);
}

async function getUsedCount() {
  return (await database.read((session) => getCurrentQuota(session, NOW))).used;
}

async function saveNewInvoice(now = NOW) {
  return (await saveInput(database, buildDocumentInput(), now)).outcome;
}

test('a save past the limit writes no document, number or client', async () => {
  await exhaustQuota();
  const input = buildDocumentInput({ newClientName: 'Riverbend Gym' });

  expect(await saveInput(database, input)).toEqual({ outcome: 'quotaExceeded' });
  await database.read(async (session) => {
    expect(await getDocument(session, input.id)).toBeNull();
    expect(await getNextDocumentNumber(session, 'invoice')).toBe('INV-0004');
    expect(await findClientsByName(session, 'Riverbend Gym')).toEqual([]);
  });
});

test('a bonus run allows exactly one more invoice', async () => {
  await exhaustQuota();
  await database.write((session) => addBonusRun(session, NOW));
  expect([await saveNewInvoice(), await saveNewInvoice()]).toEqual(['saved', 'quotaExceeded']);
});

test('the quota resets at local midnight on the first of the month', async () => {
  await exhaustQuota();
  expect(await saveNewInvoice(new Date(2027, 2, 31, 23, 59, 59))).toBe('quotaExceeded');
  expect(await saveNewInvoice(new Date(2027, 3, 1))).toBe('saved');
});

test('bonus runs expire with the month', async () => {
  await database.write((session) => addBonusRun(session, NOW));
  const aprilQuota = await database.read((session) =>
    getCurrentQuota(session, new Date(2027, 3, 1)),
  );
  expect(aprilQuota.bonus).toBe(0);
});

test('an invoice counts in the month of its save, not of its issue date', async () => {
  await seedDocument(database, { issueDate: '2027-01-05' });
  expect(await getUsedCount()).toBe(1);
});

test('two concurrent saves of one invoice count once', async () => {
  const input = buildDocumentInput();
  await Promise.all([saveInput(database, input), saveInput(database, input)]);
  expect(await getUsedCount()).toBe(1);
});

test('an existing invoice can be edited at the limit', async () => {
  const [invoice] = await exhaustQuota();
  const result = await saveInput(database, { ...createEditInput(invoice), notes: 'Edited' });
  expect(result.outcome).toBe('saved');
});

test('deleting and voiding refund nothing', async () => {
  const { id } = await seedDocument(database);
  await seedDocument(database, { status: 'void' });
  await database.write((session) => deleteDocument(session, id, NOW));
  expect(await getUsedCount()).toBe(2);
});

test.each([
  ['active', '2027-04-01T00:00:00.000Z', 0],
  ['expired', '2027-03-01T00:00:00.000Z', 1],
])(
  'with an %s Pro entitlement until %s, an invoice uses %i',
  async (_state, expiresAt, expected) => {
    await database.write((session) =>
      cacheEntitlement(session, buildProEntitlement({ expiresAt })),
    );
    await seedDocument(database);
    expect(await getUsedCount()).toBe(expected);
  },
);

test('a saved estimate cannot become an invoice by changing its type', async () => {
  const estimate = await seedDocument(database, { type: 'estimate' });
  await saveInput(database, { ...createEditInput(estimate), type: 'invoice' });
  expect((await readDocument(database, estimate.id)).type).toBe('estimate');
});

test('a conversion at the limit leaves the estimate unchanged', async () => {
  await exhaustQuota();
  const estimate = await seedDocument(database, { type: 'estimate', status: 'accepted' });
  await saveInput(database, createConversionInput(estimate, TODAY));
  expect(await readDocument(database, estimate.id)).toEqual(estimate);
});

test.each([
  [1, 1, '2 of 3 left this month, +1 bonus'],
  [3, 1, '0 of 3 left this month, +1 bonus'],
  [4, 1, '0 of 3 left this month'],
])('formats %i used and %i bonus as "%s"', (used, bonus, expected) => {
  expect(formatQuota({ monthKey: '2027-03', used, bonus })).toBe(expected);
});
