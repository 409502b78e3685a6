import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import { createSqliteService } from '@/services/sqlite/createSqliteService';

import { getDocumentDirectoryUri, listNames, mockExcludeFromBackup } from './nativeFileSystem';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const sqlite = createSqliteService();

function mockStatement(rows: unknown[][] = []) {
  const statement = {
    executeForRawResultAsync: jest.fn(async () => ({ getAllAsync: async () => rows })),
    finalizeAsync: jest.fn(async () => {}),
  };
  jest
    .mocked(openDatabaseAsync)
    .mockResolvedValue({ prepareAsync: async () => statement } as never);
  return statement;
}

it('binds the parameters and returns positional rows', async () => {
  const statement = mockStatement([['INV-0001', 21_500]]);
  const connection = await sqlite.openConnection();
  const rows = await connection.executeStatement(
    'SELECT number, total FROM documents LIMIT ?',
    [1],
  );
  expect(statement.executeForRawResultAsync).toHaveBeenCalledWith([1]);
  expect(rows).toEqual([['INV-0001', 21_500]]);
});

it('finalizes a statement that succeeded', async () => {
  const statement = mockStatement();
  const connection = await sqlite.openConnection();
  await connection.executeStatement('SELECT 1', []);
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it('finalizes a statement that failed, and rejects with its error', async () => {
  const statement = mockStatement();
  statement.executeForRawResultAsync.mockRejectedValue(new Error('database or disk is full'));
  statement.finalizeAsync.mockRejectedValue(new Error('Error finalizing statement'));
  const connection = await sqlite.openConnection();
  await expect(connection.executeStatement('VACUUM', [])).rejects.toThrow('disk is full');
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it('excludes the database directory from backups where the manifest does not', async () => {
  await sqlite.openConnection();
  expect(mockExcludeFromBackup.mock.calls).toEqual(
    Platform.select({ ios: [[getDocumentDirectoryUri('SQLite')]], android: [] }),
  );
});

it('deletes the database with its side files', async () => {
  for (const suffix of ['', '-wal', '-shm', '-journal']) {
    new File(Paths.document, `SQLite/saybill.db${suffix}`).create({ intermediates: true });
  }
  await sqlite.deleteDatabase();
  expect(listNames(Paths.document)).toEqual([]);
});

it('succeeds in deleting a database that does not exist', async () => {
  await expect(sqlite.deleteDatabase()).resolves.toBeUndefined();
});
