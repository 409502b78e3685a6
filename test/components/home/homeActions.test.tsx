import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Database } from '@/db/database';
import { getDocument } from '@/db/documents/documentRows';
import { listUnsavedDrafts, putUnsavedDraft } from '@/db/unsavedDrafts';
import { createRecordId } from '@/domain/record';
import type { DraftContent } from '@/domain/unsavedDraft';
import { buildDocumentInput, NOW } from '@/test/support/builders';
import { pressButton } from '@/test/support/interactions';
import { relaunchApp, renderApp } from '@/test/support/renderApp';
import { readDocument, seedClient } from '@/test/support/testDatabase';

import { getListedNumbers, mockClockAndRouter, OVERDUE, renderHome } from './homeFixtures';

function seedDraft(database: Database, content: DraftContent, documentId = createRecordId()) {
  return database.write((session) => putUnsavedDraft(session, { documentId, content }, NOW));
}

function buildCaptureDraft(text: string): DraftContent {
  return { stage: 'capture', type: 'invoice', clientId: null, text };
}

mockClockAndRouter();

describe('row menu', () => {
  test('Mark paid stores the status', async () => {
    const { database } = await renderHome();
    await pressButton('Actions for INV-0002');

    await pressButton('Mark paid');

    await screen.findByText('INV-0002 marked paid');
    expect(await readDocument(database, OVERDUE.id)).toMatchObject({ status: 'paid' });
  });

  test('a paid invoice has no Mark paid', async () => {
    await renderHome();

    await pressButton('Actions for INV-0001');

    expect(screen.getByRole('button', { name: 'Duplicate' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Mark paid' })).not.toBeOnTheScreen();
  });

  test('a failed write shows an error', async () => {
    const { database } = await renderHome();
    await pressButton('Actions for INV-0002');
    jest.spyOn(database, 'write').mockRejectedValueOnce(new Error('disk is full'));

    await pressButton('Mark paid');

    expect(await screen.findByText('Could not change the status, try again')).toBeOnTheScreen();
  });

  test('Duplicate opens an unsaved copy', async () => {
    const { database } = await renderHome();
    await pressButton('Actions for INV-0001');

    await pressButton('Duplicate');

    await screen.findByText('Copied from INV-0001');
    const [draft] = await database.read(listUnsavedDrafts);
    expect(draft?.content).toMatchObject({ input: { number: null, issueDate: '2027-03-10' } });
    expect(router.push).toHaveBeenCalledWith(`/documents/${draft?.documentId}`);
  });

  test('Delete removes the document after a confirmation', async () => {
    await renderHome();
    await pressButton('Actions for INV-0002');
    await pressButton('Delete');

    await pressButton('Delete invoice');

    await waitFor(() => expect(getListedNumbers()).toEqual(['INV-0001', 'INV-0003']));
  });

  test('cancelling Delete keeps the document', async () => {
    const { database } = await renderHome();
    await pressButton('Actions for INV-0002');
    await pressButton('Delete');

    await pressButton('Cancel');

    expect(await database.read((session) => getDocument(session, OVERDUE.id))).not.toBeNull();
  });
});

describe('unsaved drafts', () => {
  test('a capture draft resumes in Capture', async () => {
    const draftId = createRecordId();
    await renderApp({
      seed: (database) => seedDraft(database, buildCaptureDraft('Paint fence'), draftId),
    });

    await pressButton('Resume: Unsaved invoice, Paint fence');

    expect(router.navigate).toHaveBeenCalledWith({ pathname: '/capture', params: { draftId } });
  });

  test('an editor draft resumes in the editor', async () => {
    const input = buildDocumentInput();
    await renderApp({
      seed: (database) => seedDraft(database, { stage: 'editor', input }, input.id),
    });

    await pressButton(/^Resume/);

    expect(router.navigate).toHaveBeenCalledWith(`/documents/${input.id}`);
  });

  test('a draft names its client', async () => {
    await renderApp({
      async seed(database) {
        const client = await seedClient(database, { name: 'Riverbend Gym' });
        const input = buildDocumentInput({ clientId: client.id });
        await seedDraft(database, { stage: 'editor', input }, input.id);
      },
    });

    expect(await screen.findByText('Riverbend Gym · Fix kitchen faucet')).toBeOnTheScreen();
  });

  test('discarding one draft keeps the others', async () => {
    const { database } = await renderApp({
      seed: (database) =>
        Promise.all(
          ['Paint fence', 'Fix gate'].map((text) => seedDraft(database, buildCaptureDraft(text))),
        ),
    });
    await pressButton('Discard: Unsaved invoice, Paint fence');

    await pressButton('Discard draft');

    await screen.findByText('Draft discarded');
    expect(await database.read(listUnsavedDrafts)).toMatchObject([
      { content: { text: 'Fix gate' } },
    ]);
  });

  test('Show all lists the drafts past the first three', async () => {
    await renderApp({
      seed: (database) =>
        Promise.all(
          ['A', 'B', 'C', 'D'].map((text) => seedDraft(database, buildCaptureDraft(text))),
        ),
    });

    await pressButton('Show all 4');

    expect(screen.getAllByLabelText(/^Resume/)).toHaveLength(4);
  });
});

describe('backup notice', () => {
  test('leads to the export', async () => {
    await renderHome();

    await pressButton('Export a copy');

    expect(router.navigate).toHaveBeenCalledWith('/privacy/export');
  });

  test('does not return at the next launch once dismissed', async () => {
    const app = await renderHome();
    await pressButton('Dismiss');
    await waitFor(() => expect(screen.queryByText('Keep your own copy')).not.toBeOnTheScreen());

    await relaunchApp(app);

    await screen.findByRole('heading', { name: 'March 2027' });
    expect(screen.queryByText('Keep your own copy')).not.toBeOnTheScreen();
  });
});
