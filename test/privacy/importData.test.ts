import set from 'lodash/set';

import { getProfile, putProfile, updateProfile } from '@/db/businessProfile';
import { getClient, putClients } from '@/db/clients';
import { getCurrentQuota, putQuota } from '@/db/quota';
import { MAX_IMPORT_BYTES } from '@/domain/export/exportFile';
import { describeImportRejection, type ImportResult } from '@/domain/export/importResult';
import { MAX_LOGO_BYTES } from '@/domain/limits';
import { importPickedFile } from '@/privacy/importData';
import { buildClient, NOW } from '@/test/support/builders';
import { seedClient } from '@/test/support/testDatabase';

import { createPickedFile } from './support/deviceFiles';
import {
  createInstallation,
  importContent,
  joinSyncAccount,
  readOutbox,
  readUserData,
  VERSION_1_EXPORT,
} from './support/installation';

const EXPORTED = JSON.parse(VERSION_1_EXPORT);
const SUCCESS = { counts: { documentCount: 3, clientCount: 2, presetCount: 1 } };

let phone: Awaited<ReturnType<typeof createInstallation>>;

beforeEach(async () => {
  phone = await createInstallation();
});

function editExport(fieldPath: string, value: unknown) {
  return JSON.stringify(set(JSON.parse(VERSION_1_EXPORT), fieldPath, value));
}

function createLogoBase64(byteCount: number) {
  return Buffer.concat([Buffer.from(EXPORTED.logo, 'base64')], byteCount).toString('base64');
}

function formatRejection(result: ImportResult) {
  if ('counts' in result) return null;
  const { title, message } = describeImportRejection(result.rejection);
  return `${title}. ${message}`;
}

describe('an accepted file', () => {
  it('imports the version 1 fixture', async () => {
    expect(await importContent(phone, VERSION_1_EXPORT)).toEqual(SUCCESS);
    expect(await readUserData(phone)).toMatchObject({
      profile: { name: 'Harbor Plumbing' },
      logo: EXPORTED.logo,
      nextInvoiceNumber: 'INV-0043',
      nextEstimateNumber: 'EST-0002',
    });
  });

  it.each([
    ['a byte order mark', `\uFEFF${VERSION_1_EXPORT}`],
    ['Windows line endings', VERSION_1_EXPORT.replaceAll('\n', '\r\n')],
    ['reordered keys', JSON.stringify(Object.fromEntries(Object.entries(EXPORTED).reverse()))],
    ['escaped accents', VERSION_1_EXPORT.replaceAll('é', '\\u00e9')],
    ['local timestamps', VERSION_1_EXPORT.replaceAll('T12:00:00.000Z', ' 17:30:00+05:30')],
    ['an unknown key', editExport('remarks', 'checked')],
    ['a revision', editExport('documents[0].rev', 7)],
    ['a deleted flag', editExport('clients[0].deleted', true)],
    ['a logo path', editExport('profile.logoUri', '../saybill.db')],
    ['a remote logo key', editExport('profile.logoRemoteKey', 'remote-key')],
  ])('gives the same records with %s', async (_change, content) => {
    const referencePhone = await createInstallation();
    await importContent(referencePhone, VERSION_1_EXPORT);

    await importContent(phone, content);

    expect(await readUserData(phone)).toEqual(await readUserData(referencePhone));
  });

  it('accepts a logo of the maximum size', async () => {
    const content = editExport('logo', createLogoBase64(MAX_LOGO_BYTES));

    expect(await importContent(phone, content)).toEqual(SUCCESS);
  });

  it('accepts an invoice and an estimate with the same number', async () => {
    expect(await importContent(phone, VERSION_1_EXPORT.replace('EST-0001', 'INV-0041'))).toEqual(
      SUCCESS,
    );
  });

  it('deletes the logo that it replaces', async () => {
    await phone.files.writeLogo('previous-logo', EXPORTED.logo);
    await phone.database.write((session) =>
      updateProfile(session, { logoUri: 'previous-logo' }, NOW),
    );

    await importContent(phone, VERSION_1_EXPORT);

    expect(await phone.files.readLogo('previous-logo')).toBeNull();
  });
});

describe('the quota', () => {
  const readQuota = () => phone.database.read((session) => getCurrentQuota(session, NOW));

  it('counts only the invoices of the current month', async () => {
    await importContent(phone, VERSION_1_EXPORT);

    expect(await readQuota()).toMatchObject({ used: 1 });
  });

  it('does not count invoices that were saved under Pro', async () => {
    await importContent(phone, VERSION_1_EXPORT.replaceAll('Quota": true', 'Quota": false'));

    expect(await readQuota()).toMatchObject({ used: 0 });
  });

  it('refunds nothing that this phone has already used', async () => {
    const expectedQuota = { monthKey: '2027-03', used: 3, bonus: 1 };
    await phone.database.write((session) => putQuota(session, expectedQuota));

    await importContent(phone, VERSION_1_EXPORT);

    expect(await readQuota()).toEqual(expectedQuota);
  });
});

describe('sync state', () => {
  it('enqueues nothing for a user without an account', async () => {
    await importContent(phone, VERSION_1_EXPORT);

    expect(await readOutbox(phone.database)).toEqual([]);
  });

  it('enqueues the profile and every record for a user with an account', async () => {
    await joinSyncAccount(phone.database);

    await importContent(phone, VERSION_1_EXPORT);

    const records = [...EXPORTED.clients, ...EXPORTED.presets, ...EXPORTED.documents];
    const enqueuedIds = (await readOutbox(phone.database)).map(({ recordId }) => recordId);
    expect(enqueuedIds.sort()).toEqual(['profile', ...records.map(({ id }) => id)].sort());
  });

  it('keeps the rev of a deleted row that it restores', async () => {
    const deletedClient = buildClient({ id: EXPORTED.clients[0].id, deleted: true, rev: 4 });
    await phone.database.write((session) => putClients(session, [deletedClient]));

    await importContent(phone, VERSION_1_EXPORT);

    const client = await phone.database.read((session) => getClient(session, deletedClient.id));
    expect(client).toMatchObject({ deleted: false, rev: 4 });
  });

  it('keeps the rev of the profile and clears its logoRemoteKey', async () => {
    const profile = { ...(await phone.database.read(getProfile)), rev: 2, logoRemoteKey: 'key' };
    await phone.database.write((session) => putProfile(session, profile));

    await importContent(phone, VERSION_1_EXPORT);

    expect(await phone.database.read(getProfile)).toMatchObject({ rev: 2, logoRemoteKey: null });
  });
});

describe('a rejected file', () => {
  it.each([
    ['an empty file', ' \n', /damaged\. It’s empty/],
    ['a truncated file', VERSION_1_EXPORT.slice(0, 900), /damaged\. It was cut short/],
    ['a spreadsheet', '"Type","Number"\r\n', /isn’t a Saybill export/],
    ['a photo', Buffer.from(EXPORTED.logo, 'base64'), /isn’t a Saybill export/],
    ['another app’s JSON', '{"file":"saybill-export"}', /isn’t a Saybill export/],
    ['a newer version', '{"format":"saybill-export","version":2}', /from a newer Saybill/],
    ['a missing version', editExport('version', undefined), /wrong value at version/],
    ['UTF-16', Buffer.from(`\uFEFF${VERSION_1_EXPORT}`, 'utf16le'), /save it as UTF-8/],
    ['Windows-1252', Buffer.from(VERSION_1_EXPORT, 'latin1'), /save it as UTF-8/],
    ['a missing list', editExport('clients', undefined), /It has .* value at clients\./],
    [
      'an invalid email',
      editExport('clients[0].email', 'n/a'),
      /Café Müller .* clients\[0]\.email/,
    ],
    [
      'an invalid quantity',
      editExport('documents[0].lines[0].quantity', 0),
      /INV-0041 .* at documents\[0]\.lines\[0]\.quantity/,
    ],
    ['an altered total', editExport('documents[0].total', 1), /INV-0041 .* documents\[0]\.total/],
    ['a logo that is not an image', editExport('logo', 'PHN2Zz4='), /wrong value at logo/],
    ['an oversized logo', editExport('logo', createLogoBase64(MAX_LOGO_BYTES + 3)), /at logo/],
    [
      'a duplicate id',
      editExport('clients[1].id', EXPORTED.clients[0].id),
      /Lakeview Dental has the same ID/,
    ],
    [
      'a duplicate number',
      VERSION_1_EXPORT.replace('INV-0042', ' inv-0041'),
      /Two invoices are numbered inv-0041/,
    ],
  ])('names the cause for %s and changes nothing', async (_kind, content, expectedMessage) => {
    const expectedData = await readUserData(phone);

    const result = await importContent(phone, content);

    expect(formatRejection(result)).toMatch(expectedMessage);
    expect(await readUserData(phone)).toEqual(expectedData);
  });

  it('names the size limit without reading an oversized file', async () => {
    const pickedFile = { name: 'video.mp4', byteCount: MAX_IMPORT_BYTES + 1, readText: jest.fn() };

    const result = await importPickedFile(phone, pickedFile, NOW);

    expect(formatRejection(result)).toMatch('It’s 100.1 MB, and Saybill can import up to 100 MB');
    expect(pickedFile.readText).not.toHaveBeenCalled();
  });

  it('says when the file cannot be read', async () => {
    const pickedFile = {
      ...createPickedFile(''),
      readText: () => Promise.reject(new Error('EIO')),
    };

    const result = await importPickedFile(phone, pickedFile, NOW);

    expect(formatRejection(result)).toMatch('Could not read this file');
  });

  it('leaves an app that has records unchanged', async () => {
    await seedClient(phone.database);
    const expectedData = await readUserData(phone);

    const result = await importContent(phone, VERSION_1_EXPORT);

    expect(formatRejection(result)).toMatch('no documents, clients or presets');
    expect(await readUserData(phone)).toEqual(expectedData);
  });
});

describe('a failed write', () => {
  it('keeps neither records nor the logo when the last statement fails', async () => {
    const expectedData = await readUserData(phone);
    await phone.database.write((session) => session.run('DROP TABLE quota_counters'));

    const result = await importContent(phone, VERSION_1_EXPORT);

    expect(formatRejection(result)).toMatch('Nothing on this phone was changed');
    expect(await readUserData(phone)).toEqual(expectedData);
    expect(await phone.files.getUsage()).toMatchObject({ logoBytes: 0 });
  });

  it('imports no record when the logo cannot be written', async () => {
    const expectedData = await readUserData(phone);
    jest.spyOn(phone.files, 'writeLogo').mockRejectedValue(new Error('ENOSPC'));

    const result = await importContent(phone, VERSION_1_EXPORT);

    expect(formatRejection(result)).toMatch('Nothing on this phone was changed');
    expect(await readUserData(phone)).toEqual(expectedData);
  });
});
