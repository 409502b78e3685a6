import { fireEvent, screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { LineRow } from '@/components/lines/LineRow';
import type { Database } from '@/db/database';
import { MAX_LINE_COUNT } from '@/domain/limits';
import { buildLine } from '@/test/support/builders';
import { emitSpeech } from '@/test/support/dictation';
import { readAllDocuments, renderDraftEditor, renderSavedEditor } from '@/test/support/editor';
import { fillField, pressButton } from '@/test/support/interactions';
import { navigateTo } from '@/test/support/renderApp';
import { selectOption } from '@/test/support/selectOption';
import { seedClient } from '@/test/support/testDatabase';

// The spy counts row renders.
jest.mock('@/components/lines/LineRow', () => ({
  LineRow: jest.fn(jest.requireActual('@/components/lines/LineRow').LineRow),
}));

const FLAGGED_LINE = buildLine({
  description: 'Haul away old sink',
  rateMinor: 0,
  needsReview: true,
  reviewReason: 'missingPrice',
  sourceText: 'haul away old sink',
});

function buildNumberedLines(lineCount: number) {
  return times(lineCount, (index) => buildLine({ description: `Item ${index + 1}` }));
}

/** The list recycles its rows, so their order in the tree is not their order on the screen. */
async function saveAndReadLineTitles(database: Database) {
  await pressButton('Save');
  const [document] = await readAllDocuments(database);
  return document?.lines.map(({ description }) => description);
}

describe('lines', () => {
  test('the total follows a rate as it is typed', async () => {
    await renderDraftEditor({ taxRate: 8 });
    await pressButton(/^Fix kitchen faucet/);

    await fillField('Rate', '1,250.50');

    expect(screen.getByLabelText('Amount: $1,250.50')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total: $1,350.54')).toBeOnTheScreen();
  });

  test('typing in a 200-line document renders one row', async () => {
    await renderSavedEditor({ lines: buildNumberedLines(200) });
    await pressButton(/^Item 2,/);
    jest.mocked(LineRow).mockClear();

    await fillField('Description', 'Copper pipe');

    const renderedLines = jest.mocked(LineRow).mock.calls.map(([{ line }]) => line.description);
    expect(renderedLines).toEqual(['Copper pipe']);
  });

  test('a new labor line is billed by the hour', async () => {
    await renderDraftEditor({ lines: [] });

    await pressButton('Add line');
    await selectOption('Kind', 'Labor');
    await fillField('Qty', '1.5');
    await fillField('Rate', '80');
    await pressButton('Done');

    expect(screen.getByLabelText('Labor, 1.5 hr × $80.00, $120.00')).toBeOnTheScreen();
  });

  test('a Check line shows its words, and Done clears the flag', async () => {
    await renderDraftEditor({ lines: [FLAGGED_LINE] });

    await pressButton('Haul away old sink, Check, No price heard');
    expect(screen.getByText('“haul away old sink”')).toBeOnTheScreen();
    await fillField('Rate', '65');
    await pressButton('Done');

    expect(screen.getByLabelText('Haul away old sink, 1 × $65.00, $65.00')).toBeOnTheScreen();
  });

  test('fix=lines opens the first Check line each time it is passed', async () => {
    const { document } = await renderSavedEditor({ lines: [buildLine(), FLAGGED_LINE] });
    await navigateTo(`/documents/${document.id}?fix=lines`);
    await pressButton('Close sheet');

    await navigateTo(`/documents/${document.id}?fix=lines`);

    expect(await screen.findByRole('heading', { name: 'Check this line' })).toBeOnTheScreen();
  });

  test('invalid text stays in its field with a message', async () => {
    await renderDraftEditor();
    await pressButton(/^Fix kitchen faucet/);

    await fillField('Qty', '0');
    await pressButton('Done');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a quantity above 0');
    expect(screen.getByLabelText('Qty')).toHaveDisplayValue('0');
  });

  test('dismissing invalid text asks, and Discard restores the line', async () => {
    await renderDraftEditor();
    await pressButton(/^Fix kitchen faucet/);
    await fillField('Rate', '8');
    await fillField('Rate', '8o');

    await pressButton('Close sheet');
    await pressButton('Discard');

    expect(screen.getByLabelText('Total: $100.00')).toBeOnTheScreen();
  });

  test('Undo restores a deleted line at its index', async () => {
    const { database } = await renderDraftEditor({ lines: buildNumberedLines(3) });
    await pressButton(/^Item 2,/);
    await pressButton('Delete line');
    expect(screen.queryByText('Item 2')).toBeNull();

    await pressButton('Undo');

    expect(await saveAndReadLineTitles(database)).toEqual(['Item 1', 'Item 2', 'Item 3']);
  });

  test('reordered lines are saved in their new order', async () => {
    const { database } = await renderDraftEditor({ lines: buildNumberedLines(3) });

    await pressButton('Reorder');
    await pressButton('Move Item 1 to the top or bottom');
    await pressButton('Move to the bottom');
    await pressButton('Move Item 3 up');

    expect(await saveAndReadLineTitles(database)).toEqual(['Item 3', 'Item 2', 'Item 1']);
  });

  test('Add line names the limit in a full document', async () => {
    await renderDraftEditor({ lines: buildNumberedLines(MAX_LINE_COUNT) });

    await pressButton('Add line');

    expect(screen.getByText('Keep this to 500 lines or fewer')).toBeOnTheScreen();
  });

  test('Dictate appends lines', async () => {
    const app = await renderDraftEditor();

    await pressButton('Dictate');
    await emitSpeech(app, 'parts $45');
    await pressButton('Add to invoice');

    expect(await screen.findByLabelText('Total: $145.00')).toBeOnTheScreen();
  });
});

describe('fields', () => {
  test('a heard name is a new client until the document is saved', async () => {
    await renderDraftEditor({ newClientName: 'Dana Ruiz' });
    expect(screen.getByLabelText('New client: Dana Ruiz')).toBeOnTheScreen();

    await pressButton('Save');

    expect(await screen.findByLabelText('Client: Dana Ruiz')).toBeOnTheScreen();
  });

  test('a saved client can be picked', async () => {
    await renderDraftEditor({}, { seed: seedClient });

    await pressButton(/^Choose a client/);
    await pressButton(/Maple Street Cafe/);

    expect(await screen.findByLabelText('Client: Maple Street Cafe')).toBeOnTheScreen();
  });

  test('changing the type shows the next number of that type', async () => {
    await renderDraftEditor();

    await pressButton('Type: Invoice');
    await selectOption('Type', 'Estimate');

    expect(await screen.findByLabelText('Number: EST-0001')).toBeOnTheScreen();
  });

  test('the type is locked after the first save', async () => {
    await renderSavedEditor();

    await pressButton('Type: Invoice');

    expect(screen.getByLabelText('Type')).toBeDisabled();
  });

  test('a due date from the calendar rewrites the terms', async () => {
    await renderDraftEditor({ issueDate: '2027-03-10' });
    await pressButton(/^Due: /);
    await pressButton(/Pick from the calendar/);

    fireEvent(screen.getByLabelText('Due date calendar'), 'change', '2027-03-31');

    expect(screen.getByLabelText('Terms: Net 21')).toBeOnTheScreen();
  });

  test('typed terms move the due date', async () => {
    await renderDraftEditor({ issueDate: '2027-03-10' });
    await pressButton('Terms: Net 14');

    await fillField('Terms', 'Net 30, 2% late fee');

    expect(screen.getByLabelText(/^Due: Apr 9/)).toBeOnTheScreen();
  });

  test('a deposit lowers the balance and not the total', async () => {
    await renderDraftEditor({ taxRate: 8 });

    await pressButton('Already paid: None');
    await fillField('Amount received', '$50');
    await pressButton('Done');

    expect(screen.getByLabelText('Balance due: $58.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total: $108.00')).toBeOnTheScreen();
  });
});
