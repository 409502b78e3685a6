import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { updateProfile } from '@/db/businessProfile';
import { deleteDocument } from '@/db/documents/documentLifecycle';
import { cacheEntitlement } from '@/db/entitlement';
import { addBonusRun } from '@/db/quota';
import { putUnsavedDraft } from '@/db/unsavedDrafts';
import { writeCsvExport, writeJsonExport } from '@/privacy/exportData';
import { buildDocumentInput, buildProEntitlement, NOW } from '@/test/support/builders';
import { seedClient, seedDocument } from '@/test/support/testDatabase';

import {
  createInstallation,
  importContent,
  joinSyncAccount,
  readUserData,
  VERSION_1_EXPORT,
} from './support/installation';

const EXPORT_TIME = new Date(JSON.parse(VERSION_1_EXPORT).exportedAt);

let phone: Awaited<ReturnType<typeof createInstallation>>;

beforeEach(async () => {
  phone = await createInstallation();
  await importContent(phone, VERSION_1_EXPORT);
});

async function exportJson() {
  return readFileSync((await writeJsonExport(phone, EXPORT_TIME)).uri, 'utf8');
}

describe('writeJsonExport', () => {
  it('writes the profile, logo, clients, presets, documents and transcripts', async () => {
    expect(JSON.parse(await exportJson())).toEqual(JSON.parse(VERSION_1_EXPORT));
  });

  it('holds no credential, sync state, entitlement, quota or unsaved draft', async () => {
    const expectedText = await exportJson();
    const input = buildDocumentInput();
    await phone.credentials.setSessionToken('session-token');
    await joinSyncAccount(phone.database);
    await phone.database.write(async (session) => {
      await updateProfile(
        session,
        { logoRemoteKey: 'remote-key' },
        new Date(JSON.parse(expectedText).profile.updatedAt),
      );
      await cacheEntitlement(session, buildProEntitlement());
      await addBonusRun(session, NOW);
      await putUnsavedDraft(
        session,
        { documentId: input.id, content: { stage: 'editor', input } },
        NOW,
      );
    });

    expect(await exportJson()).toBe(expectedText);
  });

  it('leaves out deleted records', async () => {
    const { id } = await seedDocument(phone.database);
    await phone.database.write((session) => deleteDocument(session, id, NOW));

    expect(await exportJson()).not.toContain(id);
  });

  it('exports no logo when its file is missing', async () => {
    await phone.files.deleteAllLogos();

    expect(JSON.parse(await exportJson()).logo).toBeNull();
  });

  it.each(['Вупе 狂金 👩‍🔧', 'a "quote" \\ </script>\r\n\u2028line', 'pasted \uFFFD character'])(
    'moves the text %j to a new phone unchanged',
    async (notes) => {
      await seedClient(phone.database, { notes });
      const newPhone = await createInstallation();

      await importContent(newPhone, await exportJson());

      expect(await readUserData(newPhone)).toEqual(await readUserData(phone));
    },
  );

  it('names the file after the local date', async () => {
    const { uri } = await writeJsonExport(phone, NOW);

    expect(basename(uri)).toBe('Saybill-export-2027-03-10.json');
  });
});

describe('writeCsvExport', () => {
  it('writes a row for each invoice and estimate that is not deleted', async () => {
    const { id } = await seedDocument(phone.database);
    await phone.database.write((session) => deleteDocument(session, id, NOW));

    const { uri } = await writeCsvExport(phone, 'en-US', NOW);

    const numbers = readFileSync(uri, 'utf8').match(/(INV|EST)-\d+/g);
    expect(numbers?.sort()).toEqual(['EST-0001', 'INV-0041', 'INV-0042']);
  });
});
