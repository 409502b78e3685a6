import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { render, screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { AppRoot } from '@/AppRoot';
import { deleteClient } from '@/db/clients';
import { getSyncState } from '@/db/syncState';
import { putUnsavedDraft } from '@/db/unsavedDrafts';
import { formatByteCount } from '@/domain/formatByteCount';
import { markDeletionPending } from '@/privacy/deleteAllData';
import { pressButton } from '@/test/support/interactions';
import { navigateTo, relaunchApp, renderApp } from '@/test/support/renderApp';
import { seedClient } from '@/test/support/testDatabase';
import { createTestServices, type TestServices } from '@/test/support/testServices';

import { createPickedFile, findFilesContaining } from './support/deviceFiles';
import { importContent, readUserData, VERSION_1_EXPORT } from './support/installation';
import {
  confirmDeletion,
  DELETION_CONFIRMATION,
  toggleSwitch,
  waitForDeletion,
} from './support/privacyActions';

let services: TestServices;

beforeEach(() => {
  services = createTestServices();
});

/** Opens Privacy on a phone with 3 documents, 2 clients, 1 preset and a logo. */
function renderWithRecords({ isPro = false } = {}) {
  return renderApp({
    services,
    isPro,
    route: '/privacy',
    seed: (database) => importContent({ ...services, database }, VERSION_1_EXPORT),
  });
}

async function readSharedFile() {
  await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled());
  return readFileSync(services.sharing.shareFile.mock.lastCall?.[0].uri ?? '', 'utf8');
}

async function importFile(content: string) {
  services.files.pickFile.mockResolvedValueOnce(createPickedFile(content));
  await navigateTo('/privacy/export');
  await pressButton('Choose a file');
}

describe('Stored on this phone', () => {
  it('counts every kind of record', async () => {
    const { database } = await renderWithRecords();
    const { id } = await seedClient(database);
    const content = { stage: 'capture', type: 'invoice', clientId: null, text: 'Gate' } as const;
    await database.write(async (session) => {
      await deleteClient(session, id, new Date());
      await putUnsavedDraft(session, { documentId: 'draft-id', content }, new Date());
    });

    await pressButton(/3 documents · 2 clients/);

    for (const label of [
      'Documents, 3',
      'Clients, 2',
      'Presets, 1',
      'Unsaved drafts, 1',
      'Transcripts, 1',
      /^Deleted items, 1,/,
    ]) {
      expect(await screen.findByLabelText(label)).toBeOnTheScreen();
    }
  });

  it('shows the real size of the database, the logo and the cache', async () => {
    await renderWithRecords();
    await services.files.writeCacheFile('invoice.pdf', 'x'.repeat(1_500_000));
    const databaseBytes = statSync(join(services.deviceDirectory, 'saybill.db')).size;

    await pressButton(/3 documents · 2 clients/);

    for (const size of [formatByteCount(databaseBytes), '1 KB', '1.5 MB']) {
      expect(await screen.findByText(size)).toBeOnTheScreen();
    }
  });
});

describe('a launch', () => {
  it('removes a shared export from the cache', async () => {
    const app = await renderApp({ services, route: '/privacy/export' });
    await pressButton('Export spreadsheet');
    expect(await readSharedFile()).toContain('Still owed');

    await relaunchApp(app);

    expect(findFilesContaining(services, 'Still owed')).toEqual([]);
  });

  it('purges a record that was deleted 30 days ago', async () => {
    const app = await renderApp({ services });
    const { id } = await seedClient(app.database, { name: 'purgemarker' });
    await app.database.write((session) => deleteClient(session, id, subDays(new Date(), 30)));

    await relaunchApp(app);

    await waitFor(() => expect(findFilesContaining(services, 'purgemarker')).toEqual([]));
  });
});

describe('export and import', () => {
  it('give back equal records and the same next numbers after a deletion', async () => {
    const app = await renderWithRecords();
    const expectedData = await readUserData({ ...services, database: app.database });
    await pressButton('Delete all local data');
    await pressButton('Export my data first');
    await pressButton('Export everything');
    const exportedText = await readSharedFile();
    await pressButton('Back');
    await pressButton('Delete everything');
    const { database } = await waitForDeletion();

    await importFile(exportedText);
    await pressButton('See my documents');

    await screen.findByRole('button', { name: 'Actions for INV-0042' });
    expect(await readUserData({ ...services, database })).toEqual(expectedData);
  });

  it('name the cause of a rejected file', async () => {
    await renderApp({ services });

    await importFile('%PDF-1.7');

    expect(await screen.findByText('This isn’t a Saybill export')).toBeOnTheScreen();
  });

  it('offer no import into an app that has records', async () => {
    await renderWithRecords();

    await pressButton(/Export or import my data/);

    await screen.findByText('Works only while Saybill has no documents, clients or presets.');
    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeDisabled();
  });

  it('say when the export cannot be written', async () => {
    await renderApp({ services, route: '/privacy/export' });
    jest.spyOn(services.files, 'writeCacheFile').mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Export everything');

    expect(await screen.findByText(/Could not export/)).toBeOnTheScreen();
  });
});

describe('Delete all local data', () => {
  it('shows the counts, and deletes nothing when canceled', async () => {
    const app = await renderWithRecords();
    await pressButton('Delete all local data');
    await screen.findByText(/^3 documents, 2 clients, 1 preset, your business profile/);

    await pressButton('Cancel');

    await relaunchApp(app);
    expect(await screen.findByRole('button', { name: 'Actions for INV-0042' })).toBeOnTheScreen();
  });

  it('ends on a first-launch Home with a new installId', async () => {
    const app = await renderWithRecords();
    const { installId } = await app.database.read(getSyncState);

    await confirmDeletion();

    const { database } = await waitForDeletion();
    expect(await screen.findByRole('heading', { name: 'No documents yet' })).toBeOnTheScreen();
    expect((await database.read(getSyncState)).installId).not.toBe(installId);
  });

  it('removes the logo, the token and the preferences', async () => {
    await renderWithRecords();
    await services.credentials.setSessionToken('session-token');
    await toggleSwitch('Crash reports');

    await confirmDeletion();

    await waitForDeletion();
    expect(await services.files.getUsage()).toMatchObject({ logoBytes: 0 });
    expect(await services.credentials.getSessionToken()).toBeNull();
    expect(await services.preferences.getAllKeys()).toEqual([]);
    expect(services.crashReporter.isEnabled).toBe(false);
  });

  it('does not affect a Pro purchase', async () => {
    await renderWithRecords({ isPro: true });

    await confirmDeletion();

    await waitForDeletion();
    await navigateTo('/settings');
    expect(await screen.findByRole('button', { name: /Saybill Pro/ })).toBeOnTheScreen();
  });

  it('finishes at the next launch after an interruption', async () => {
    const app = await renderWithRecords();
    await markDeletionPending(services.preferences);

    await relaunchApp(app);

    await waitForDeletion();
    expect(findFilesContaining(services, 'Harbor Plumbing')).toEqual([]);
  });

  it('keeps everything and says so when it cannot start', async () => {
    await renderWithRecords();
    jest.spyOn(services.preferences, 'setItem').mockRejectedValue(new Error('ENOSPC'));

    await confirmDeletion();

    expect(await screen.findByText('Could not start deleting')).toBeOnTheScreen();
    expect(findFilesContaining(services, 'Harbor Plumbing')).not.toEqual([]);
  });

  it('reports a failure, and no success, when a step fails', async () => {
    await renderApp({ services, route: '/privacy' });
    jest.spyOn(services.files, 'deleteAllLogos').mockRejectedValue(new Error('EBUSY'));

    await confirmDeletion();

    expect(await screen.findByText('Could not finish deleting')).toBeOnTheScreen();
    expect(screen.queryByText(DELETION_CONFIRMATION)).not.toBeOnTheScreen();
  });

  it('reports a failure at launch when the database survives its deletion', async () => {
    await renderWithRecords();
    await screen.unmountAsync();
    await markDeletionPending(services.preferences);
    jest.spyOn(services.sqlite, 'deleteDatabase').mockResolvedValue();

    render(<AppRoot services={services} />);

    expect(await screen.findByText('Could not finish deleting')).toBeOnTheScreen();
  });

  it('finishes when the user tries again after a failure', async () => {
    await renderWithRecords();
    jest.spyOn(services.sqlite, 'deleteDatabase').mockRejectedValueOnce(new Error('EBUSY'));
    await confirmDeletion();

    await pressButton('Try again');

    await waitForDeletion();
    expect(findFilesContaining(services, 'Harbor Plumbing')).toEqual([]);
  });
});
