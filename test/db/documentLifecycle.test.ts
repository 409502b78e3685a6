import { execFileSync } from 'node:child_process';

import { deleteDocument, setDocumentStatus } from '@/db/documents/documentLifecycle';
import { getDocument } from '@/db/documents/documentRows';
import { listUnsavedDrafts, putUnsavedDraft } from '@/db/unsavedDrafts';
import { createConversionInput, createEditInput } from '@/domain/documentInput';
import { buildDocumentInput, buildLine, NOW, TODAY } from '@/test/support/builders';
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

function changeStatus({ id }, status) {
  return database.write((session) => setDocumentStatus(session, { id, status }, NOW));
}

async function seedConvertedEstimate(overrides = {}) {
  const estimate = await seedDocument(database, { type: 'estimate', status: 'sent', ...overrides });
  const invoice = await seedDocument(database, createConversionInput(estimate, TODAY));
  return { estimate: await readDocument(database, estimate.id), invoice };
}

describe('saving', () => {
  test('keeps the order of 500 lines', async () => {
    const lines = Array.from({ length: 500 }, (_, index) => buildLine({ description: `${index}` }));
    expect((await seedDocument(database, { lines })).lines).toMatchObject(lines);
  });

  test('without a change keeps updatedAt', async () => {
    const invoice = await seedDocument(database);
    await saveInput(database, createEditInput(invoice), new Date(2027, 5, 1));
    expect(await readDocument(database, invoice.id)).toEqual(invoice);
  });

  test('removes the unsaved draft', async () => {
    const input = buildDocumentInput();
    const draft = { documentId: input.id, content: { stage: 'editor', input } };
    await database.write((session) => putUnsavedDraft(session, draft, NOW));
    await saveInput(database, input);
    expect(await database.read(listUnsavedDrafts)).toEqual([]);
  });

  // A process reads TZ once, so each time zone needs its own process.
  test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
    'three times keeps January 15 in %s',
    (timeZone) => {
      const sqlLoaderPath = require.resolve('@/test/support/registerSqlLoader');
      const scriptPath = require.resolve('./printResavedDate.ts');
      const output = execFileSync(
        process.execPath,
        ['--import', 'tsx', '--require', sqlLoaderPath, scriptPath, '2027-01-15'],
        {
          env: { ...process.env, TZ: timeZone },
          encoding: 'utf8',
        },
      );
      expect(output.trim()).toBe('Jan 15, 2027');
    },
  );
});

describe('status', () => {
  test('can be reversed', async () => {
    const invoice = await seedDocument(database, { status: 'paid' });
    await changeStatus(invoice, 'sent');
    expect((await readDocument(database, invoice.id)).status).toBe('sent');
  });

  test.each([
    ['invoice', 'accepted'],
    ['estimate', 'paid'],
    ['estimate', 'converted'],
  ])('of an %s cannot be set to %s', async (type, status) => {
    const document = await seedDocument(database, { type });
    await expect(changeStatus(document, status)).rejects.toThrow('cannot change');
  });
});

describe('conversion', () => {
  test('of an estimate of 100.00 with 10% off gives an invoice of 90.00', async () => {
    const { invoice } = await seedConvertedEstimate({ discountType: 'percent', discountValue: 10 });
    expect(invoice).toMatchObject({ type: 'invoice', number: 'INV-0001', total: 9000 });
  });

  test('links both documents', async () => {
    const { estimate, invoice } = await seedConvertedEstimate();
    expect(estimate).toMatchObject({ status: 'converted', convertedToId: invoice.id });
    expect(invoice.convertedFromId).toBe(estimate.id);
  });

  test.each(['draft', 'declined'])('is rejected for a %s estimate', async (status) => {
    const estimate = await seedDocument(database, { type: 'estimate', status });
    expect(await saveInput(database, createConversionInput(estimate, TODAY))).toEqual({
      outcome: 'notConvertible',
    });
  });

  test('is rejected a second time', async () => {
    const { estimate } = await seedConvertedEstimate();
    expect(await saveInput(database, createConversionInput(estimate, TODAY))).toEqual({
      outcome: 'notConvertible',
    });
  });

  test('makes the estimate read-only', async () => {
    const { estimate } = await seedConvertedEstimate();
    expect(await saveInput(database, { ...createEditInput(estimate), notes: 'Edited' })).toEqual({
      outcome: 'readOnly',
    });
  });

  test('locks the estimate’s status', async () => {
    const { estimate } = await seedConvertedEstimate();
    await expect(changeStatus(estimate, 'draft')).rejects.toThrow('cannot change');
  });
});

test('a deleted document cannot be opened', async () => {
  const { id } = await seedDocument(database);
  await database.write((session) => deleteDocument(session, id, NOW));
  expect(await database.read((session) => getDocument(session, id))).toBeNull();
});
