import { fireEvent, screen } from '@testing-library/react-native';

import { listUnsavedDrafts } from '@/db/unsavedDrafts';
import { getCalendarDate } from '@/domain/calendarDate';
import { lineContentSchema } from '@/domain/lineItem';
import { buildLine } from '@/test/support/builders';
import {
  exhaustQuota,
  openDraft,
  readAllDocuments,
  renderDraftEditor,
  renderSavedEditor,
} from '@/test/support/editor';
import { fillField, pressButton } from '@/test/support/interactions';
import { renderApp } from '@/test/support/renderApp';
import { readDocument } from '@/test/support/testDatabase';

const JOB_LINES = [
  buildLine({ kind: 'labor', quantity: 2, unit: 'hr', rateMinor: 8_500 }),
  buildLine({ kind: 'material', description: 'Parts', rateMinor: 4_500 }),
];
const EXPECTED_LINES = JOB_LINES.map((line) => lineContentSchema.parse(line));
const ACCEPTED_ESTIMATE = { type: 'estimate', status: 'accepted', lines: JOB_LINES } as const;

describe('quota', () => {
  test('acceptance check 3: a fourth free invoice opens Upgrade and is not saved', async () => {
    const { database } = await renderDraftEditor({}, { seed: exhaustQuota });

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /^Get Pro/ })).toBeOnTheScreen();
    expect(await readAllDocuments(database)).toHaveLength(3);
  });

  test('acceptance check 4: a completed ad shows +1 and the next invoice saves', async () => {
    const app = await renderApp({ seed: exhaustQuota });
    await pressButton('Go Pro');

    await pressButton('Watch ad for +1 invoice');
    await pressButton('Close');

    expect(await screen.findByText('0 of 3 left this month, +1 bonus')).toBeOnTheScreen();
    await openDraft(app);
    await pressButton('Save');
    expect(await screen.findByRole('heading', { name: 'INV-0004' })).toBeOnTheScreen();
  });

  test('acceptance check 5: five saved estimates leave all 3 invoices', async () => {
    const app = await renderApp();

    for (const sequence of [1, 2, 3, 4, 5]) {
      await openDraft(app, { type: 'estimate' });
      await pressButton('Save');
      await screen.findByRole('heading', { name: `EST-000${sequence}` });
      await pressButton('Back');
    }

    expect(await screen.findByText('3 of 3 left this month')).toBeOnTheScreen();
  });

  test('a completed ad resumes the pending save', async () => {
    await renderDraftEditor({}, { seed: exhaustQuota });
    await pressButton('Save');

    await pressButton('Watch ad for +1 invoice');

    expect(await screen.findByRole('heading', { name: 'INV-0004' })).toBeOnTheScreen();
  });

  test('a purchase resumes the pending preview', async () => {
    await renderDraftEditor({}, { seed: exhaustQuota });
    await pressButton('Preview PDF');

    await pressButton(/^Get Pro/);

    expect(await screen.findByRole('heading', { name: 'Preview' })).toBeOnTheScreen();
  });

  test('closing Upgrade returns to the unsaved draft', async () => {
    await renderDraftEditor({}, { seed: exhaustQuota });
    await pressButton('Save');

    await pressButton('Close');

    expect(await screen.findByText(/^Not saved yet/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'New invoice' })).toBeOnTheScreen();
  });

  test('a double tap on Save uses one invoice', async () => {
    await renderDraftEditor();

    await pressButton('Save', { pressCount: 2 });
    await screen.findByRole('heading', { name: 'INV-0001' });
    await pressButton('Back');

    expect(await screen.findByText('2 of 3 left this month')).toBeOnTheScreen();
  });
});

describe('conversion', () => {
  test('acceptance check 6: an accepted estimate becomes an invoice and is locked', async () => {
    const { database, document } = await renderSavedEditor(ACCEPTED_ESTIMATE);

    await pressButton('Convert to invoice');

    expect(await screen.findByRole('heading', { name: 'INV-0001' })).toBeOnTheScreen();
    const { convertedToId } = await readDocument(database, document.id);
    expect(await readDocument(database, convertedToId!)).toMatchObject({
      type: 'invoice',
      lines: EXPECTED_LINES,
    });

    await pressButton('From estimate EST-0001');
    expect(await screen.findByRole('button', { name: 'Status: Converted' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Number: EST-0001' })).toBeDisabled();
    expect(screen.queryByRole('button', { name: /Parts|Add line|Save/ })).toBeNull();
  });

  test('a double tap on Convert creates one invoice and leaves no draft', async () => {
    const { database } = await renderSavedEditor(ACCEPTED_ESTIMATE);

    await pressButton('Convert to invoice', { pressCount: 2 });
    await screen.findByRole('heading', { name: 'INV-0001' });

    expect(await readAllDocuments(database)).toHaveLength(2);
    expect(await database.read(listUnsavedDrafts)).toEqual([]);
  });

  test('at the limit, the estimate is converted only once its invoice saves', async () => {
    const { database, document } = await renderSavedEditor(ACCEPTED_ESTIMATE, {
      seed: exhaustQuota,
    });

    await pressButton('Convert to invoice');
    await screen.findByRole('button', { name: /^Get Pro/ });
    expect((await readDocument(database, document.id)).status).toBe('accepted');

    await pressButton('Watch ad for +1 invoice');
    await screen.findByRole('heading', { name: 'INV-0004' });
    expect((await readDocument(database, document.id)).status).toBe('converted');
  });
});

test('acceptance check 7: a discount is split across taxable and untaxed lines', async () => {
  const { database, input } = await renderDraftEditor({
    lines: [buildLine({ rateMinor: 10_000 })],
  });

  await pressButton('Add line');
  await fillField('Description', 'Permit');
  await fillField('Rate', '50.00');
  fireEvent.press(screen.getByRole('switch', { name: 'Taxable' }));
  await pressButton('Done');
  await pressButton('Discount: None');
  await fillField('Percent off', '10');
  await pressButton('Done');
  await pressButton('Tax: None');
  await fillField('Tax rate', '8');
  await pressButton('Done');
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'INV-0001' });

  expect(screen.getByLabelText('Discount (10%): −$15.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tax (8%): $7.20')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total: $142.20')).toBeOnTheScreen();
  expect(await readDocument(database, input.id)).toMatchObject({
    discountTotal: 1_500,
    taxTotal: 720,
    total: 14_220,
  });
});

test('acceptance check 8: a duplicate of a paid invoice is a new draft dated today', async () => {
  const { database, document } = await renderSavedEditor({
    status: 'paid',
    newClientName: 'Maple Street Cafe',
    issueDate: '2020-01-06',
    dueDate: '2020-01-20',
    lines: JOB_LINES,
  });

  await pressButton('More');
  await pressButton('Duplicate');
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'INV-0002' });

  const duplicate = (await readAllDocuments(database)).find(({ id }) => id !== document.id);
  expect(duplicate).toMatchObject({
    status: 'draft',
    number: 'INV-0002',
    clientId: document.clientId,
    issueDate: getCalendarDate(new Date()),
    lines: EXPECTED_LINES,
  });
});
