import { getProfile, updateProfile } from '@/db/businessProfile';
import { deleteDocument } from '@/db/documents/documentLifecycle';
import { getNextDocumentNumber } from '@/db/documents/documentNumbers';
import { buildDocumentInput, NOW } from '@/test/support/builders';
import { createTestDatabase, saveInput, seedDocument } from '@/test/support/testDatabase';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function getNextInvoiceNumber() {
  return database.read((session) => getNextDocumentNumber(session, 'invoice'));
}

test('each type has its own zero-padded sequence', async () => {
  const documents = [
    await seedDocument(database),
    await seedDocument(database, { type: 'estimate' }),
    await seedDocument(database),
  ];
  expect(documents.map(({ number }) => number)).toEqual(['INV-0001', 'EST-0001', 'INV-0002']);
});

test('allocates INV-0003 when INV-0002 exists and the sequence is 2', async () => {
  await seedDocument(database, { number: 'INV-0002' });
  await database.write((session) => updateProfile(session, { nextInvoiceSeq: 2 }, NOW));
  expect((await seedDocument(database)).number).toBe('INV-0003');
});

test('rejects a number that differs from a used one only by case and spaces', async () => {
  await seedDocument(database);
  const result = await saveInput(database, buildDocumentInput({ number: ' inv-0001 ' }));
  expect(result).toEqual({ outcome: 'duplicateNumber' });
});

test('an estimate may have the number of an invoice', async () => {
  await seedDocument(database, { number: '1001' });
  const result = await saveInput(
    database,
    buildDocumentInput({ type: 'estimate', number: '1001' }),
  );
  expect(result.outcome).toBe('saved');
});

test('a higher typed number with the current prefix advances the sequence', async () => {
  await seedDocument(database, { number: 'inv-250' });
  expect(await getNextInvoiceNumber()).toBe('INV-0251');
});

test('a typed number with another prefix leaves the sequence unchanged', async () => {
  await seedDocument(database, { number: 'JOB-250' });
  expect((await database.read(getProfile)).nextInvoiceSeq).toBe(1);
});

test('deleting a document does not lower the sequence', async () => {
  const { id } = await seedDocument(database);
  await database.write((session) => deleteDocument(session, id, NOW));
  expect(await getNextInvoiceNumber()).toBe('INV-0002');
});
