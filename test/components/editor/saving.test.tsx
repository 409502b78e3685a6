import { screen } from '@testing-library/react-native';

import { deleteDocument } from '@/db/documents/documentLifecycle';
import { listUnsavedDrafts } from '@/db/unsavedDrafts';
import { createEditInput } from '@/domain/documentInput';
import { createRecordId } from '@/domain/record';
import { NOW } from '@/test/support/builders';
import { emitSpeech } from '@/test/support/dictation';
import {
  exhaustQuota,
  openDraft,
  openEditor,
  readAllDocuments,
  renderDraftEditor,
  renderSavedEditor,
} from '@/test/support/editor';
import { fillField, pressButton } from '@/test/support/interactions';
import { relaunchApp, renderApp, setAppState } from '@/test/support/renderApp';
import { readDocument, seedDocument } from '@/test/support/testDatabase';

async function typeNotes(notes: string) {
  await pressButton(/^Notes: /);
  await fillField('Notes for the client', notes);
  await pressButton('Done');
}

async function renderConvertedEstimate() {
  const app = await renderApp();
  const estimate = await seedDocument(app.database, { type: 'estimate', status: 'sent' });
  const invoice = await seedDocument(app.database, { convertedFromId: estimate.id });
  return { ...app, estimate, invoice };
}

describe('unsaved work', () => {
  test('text in an open sheet survives a relaunch', async () => {
    const app = await renderSavedEditor();
    await pressButton(/^Notes: /);
    await fillField('Notes for the client', 'Gate code 4411');
    await setAppState('background');

    await relaunchApp(app);
    await pressButton(/^Resume: /);

    expect(await screen.findByLabelText('Notes: Gate code 4411')).toBeOnTheScreen();
  });

  test('words in the Dictate sheet survive a relaunch', async () => {
    const app = await renderSavedEditor();
    await pressButton('Dictate');
    await emitSpeech(app, 'parts $45');
    await setAppState('background');

    await relaunchApp(app);
    await pressButton(/^Resume: /);

    expect(await screen.findByLabelText('Subtotal: $145.00')).toBeOnTheScreen();
  });

  test('discarded words in the Dictate sheet leave no draft', async () => {
    const app = await renderSavedEditor();
    await pressButton('Dictate');
    await emitSpeech(app, 'parts $45');
    await setAppState('background');

    await pressButton('Close sheet');
    await pressButton('Discard');

    expect(await app.database.read(listUnsavedDrafts)).toEqual([]);
  });

  test('an invoice that the quota blocks can be kept for later', async () => {
    await renderDraftEditor({}, { seed: exhaustQuota });

    await pressButton('Back');
    await pressButton('Keep for later');

    expect(await screen.findByRole('button', { name: /^Resume: / })).toBeOnTheScreen();
  });

  test('leaving a duplicate skips the editor of its original', async () => {
    await renderSavedEditor();
    await pressButton('More');
    await pressButton('Duplicate');
    await screen.findByRole('heading', { name: 'New invoice' });

    await pressButton('Back');
    await pressButton('Save invoice');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  test('leaving asks, and Save changes stores the edits', async () => {
    const { database, document } = await renderSavedEditor();
    await typeNotes('Thank you');

    await pressButton('Back');
    await pressButton('Save changes');

    await screen.findByRole('tab', { name: 'Home' });
    expect((await readDocument(database, document.id)).notes).toBe('Thank you');
  });

  test('leaving asks, and Discard deletes the draft', async () => {
    const { database } = await renderDraftEditor();
    await typeNotes('Thank you');

    await pressButton('Back');
    await pressButton('Discard');

    await screen.findByRole('tab', { name: 'Home' });
    expect(await database.read(listUnsavedDrafts)).toEqual([]);
  });

  test('following a conversion link asks first', async () => {
    const { invoice } = await renderConvertedEstimate();
    await openEditor(invoice.id);
    await typeNotes('Thank you');

    await pressButton('From estimate EST-0001');

    expect(await screen.findByRole('heading', { name: 'Save your changes?' })).toBeOnTheScreen();
  });

  test('an untouched blank document is dropped without a question', async () => {
    const { database } = await renderDraftEditor({ lines: [] });

    await pressButton('Back');

    await screen.findByRole('tab', { name: 'Home' });
    expect(await database.read(listUnsavedDrafts)).toEqual([]);
  });
});

describe('saving', () => {
  test('a double tap on Preview PDF opens one preview', async () => {
    await renderSavedEditor();

    await pressButton('Preview PDF', { pressCount: 2 });
    await screen.findByRole('heading', { name: 'Preview' });

    expect(screen.getAllByText('Preview', { includeHiddenElements: true })).toHaveLength(1);
  });

  test('a deposit above the total opens its field with the message', async () => {
    await renderDraftEditor({ amountPaidMinor: 15_000 });

    await pressButton('Save');

    expect(await screen.findByLabelText('Amount received')).toHaveDisplayValue('150.00');
    expect(screen.getByText('Enter an amount no higher than the total')).toBeOnTheScreen();
  });

  test('a number that is in use opens its field with the message', async () => {
    await renderDraftEditor({ number: 'inv-0001' }, { seed: seedDocument });

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^Another invoice has this number/);
  });

  test('a failed transaction is reported and keeps the edits', async () => {
    const { database } = await renderDraftEditor({ notes: 'Thank you' });
    jest.spyOn(database, 'write').mockRejectedValueOnce(new Error('disk is full'));

    await pressButton('Save');

    expect(await screen.findByText('Could not save, try again')).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes: Thank you')).toBeOnTheScreen();
  });

  test('a second conversion of an estimate can be saved as a separate invoice', async () => {
    const app = await renderConvertedEstimate();
    await openDraft(app, { convertedFromId: app.estimate.id });

    await pressButton('Save');
    await pressButton('Save as a separate invoice');

    expect(await screen.findByRole('heading', { name: 'INV-0002' })).toBeOnTheScreen();
    expect(await app.database.read(listUnsavedDrafts)).toEqual([]);
  });

  test('edits that predate a conversion can be saved as a new estimate', async () => {
    const app = await renderConvertedEstimate();
    await openDraft(app, { ...createEditInput(app.estimate), notes: 'Second coat included' });

    await pressButton('Save');
    await pressButton('Save as a new estimate');

    expect(await screen.findByRole('heading', { name: 'EST-0002' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes: Second coat included')).toBeOnTheScreen();
  });
});

describe('status and links', () => {
  test('a sent invoice offers Mark paid', async () => {
    await renderSavedEditor({ status: 'sent' });

    await pressButton('Mark paid');

    expect(await screen.findByLabelText('Status: Paid')).toBeOnTheScreen();
  });

  test('the status chip reverses a status', async () => {
    await renderSavedEditor({ status: 'void' });

    await pressButton('Status: Void');
    await pressButton(/^Draft/);

    expect(await screen.findByLabelText('Status: Draft')).toBeOnTheScreen();
  });

  test('Convert on a draft estimate leads to the status choices', async () => {
    await renderSavedEditor({ type: 'estimate' });

    await pressButton('More');
    await pressButton(/^Convert to invoice/);

    expect(screen.getByRole('heading', { name: 'Status' })).toBeOnTheScreen();
  });

  test('a converted estimate links to its invoice', async () => {
    const { estimate } = await renderConvertedEstimate();
    await openEditor(estimate.id);

    await pressButton(/^Converted to INV-0001/);

    expect(await screen.findByRole('heading', { name: 'INV-0001' })).toBeOnTheScreen();
  });

  test('a converted estimate says when its invoice was deleted', async () => {
    const { database, estimate, invoice } = await renderConvertedEstimate();
    await database.write((session) => deleteDocument(session, invoice.id, NOW));

    await openEditor(estimate.id);

    expect(await screen.findByText('Its invoice was deleted')).toBeOnTheScreen();
  });

  test('Delete removes the document and its unsaved edits', async () => {
    const { database } = await renderSavedEditor();
    await typeNotes('Thank you');

    await pressButton('More');
    await pressButton('Delete');
    await pressButton('Delete invoice');

    await screen.findByRole('tab', { name: 'Home' });
    expect(await readAllDocuments(database)).toEqual([]);
    expect(await database.read(listUnsavedDrafts)).toEqual([]);
  });

  test('an unknown id shows Document not found', async () => {
    await renderApp({ route: `/documents/${createRecordId()}` });

    expect(await screen.findByRole('heading', { name: 'Document not found' })).toBeOnTheScreen();
  });
});
