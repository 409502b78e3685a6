import {
  finishPendingDeletion,
  IncompleteDeletionError,
  markDeletionPending,
} from '@/privacy/deleteAllData';

import { findFilesContaining } from './support/deviceFiles';
import { createInstallation, importContent, VERSION_1_EXPORT } from './support/installation';

let phone: Awaited<ReturnType<typeof createInstallation>>;

beforeEach(async () => {
  phone = await createInstallation();
  await importContent(phone, VERSION_1_EXPORT);
  await phone.database.close();
});

describe('finishPendingDeletion', () => {
  it('deletes nothing without the marker', async () => {
    expect(await finishPendingDeletion(phone)).toBe(false);
    expect(findFilesContaining(phone, 'Harbor Plumbing')).not.toEqual([]);
  });

  it('does not repeat a finished deletion', async () => {
    await markDeletionPending(phone.preferences);
    await finishPendingDeletion(phone);

    expect(await finishPendingDeletion(phone)).toBe(false);
  });

  it.each([
    ['the database', () => jest.spyOn(phone.sqlite, 'deleteDatabase')],
    ['the logo', () => jest.spyOn(phone.files, 'deleteAllLogos')],
    ['the cache', () => jest.spyOn(phone.files, 'clearCache')],
    ['the token', () => jest.spyOn(phone.credentials, 'deleteSessionToken')],
    ['the marker', () => jest.spyOn(phone.preferences, 'removeItem')],
  ])('rejects and stays pending when %s cannot be deleted', async (_target, createSpy) => {
    await markDeletionPending(phone.preferences);
    createSpy().mockRejectedValueOnce(new Error('EBUSY'));

    await expect(finishPendingDeletion(phone)).rejects.toThrow(IncompleteDeletionError);
    expect(await finishPendingDeletion(phone)).toBe(true);
  });

  it('deletes everything else when the first step fails', async () => {
    await markDeletionPending(phone.preferences);
    await phone.files.writeCacheFile('INV-0042.pdf', 'Harbor Plumbing');
    jest.spyOn(phone.sqlite, 'deleteDatabase').mockRejectedValue(new Error('EBUSY'));

    await expect(finishPendingDeletion(phone)).rejects.toThrow(IncompleteDeletionError);

    expect(await phone.files.getUsage()).toEqual({ logoBytes: 0, cacheBytes: 0 });
  });
});
