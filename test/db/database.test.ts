import { join } from 'node:path';

import { getProfile, updateProfile } from '@/db/businessProfile';
import { openDatabase } from '@/db/database';
import { migrateDatabase } from '@/db/migrateDatabase';
import { NOW } from '@/test/support/builders';
import { openNodeConnection } from '@/test/support/nodeSqlite';
import { createTemporaryDirectory } from '@/test/support/temporaryDirectory';
import { createTestDatabase, readDocument, seedDocument } from '@/test/support/testDatabase';

async function renameAndThrow(session) {
  await updateProfile(session, { name: 'Uncommitted' }, NOW);
  throw new Error('operation failed');
}

describe('Database', () => {
  test('a document is unchanged after the file is reopened', async () => {
    const filePath = join(createTemporaryDirectory(), 'saybill.db');
    const database = await createTestDatabase(filePath);
    const document = await seedDocument(database);
    await database.close();

    const reopenedDatabase = await openDatabase(openNodeConnection(filePath));

    expect(await readDocument(reopenedDatabase, document.id)).toEqual(document);
  });

  test('a write that throws is rolled back', async () => {
    const database = await createTestDatabase();
    await expect(database.write(renameAndThrow)).rejects.toThrow('operation failed');
    expect((await database.read(getProfile)).name).toBe('');
  });

  test('a concurrent read never sees an uncommitted write', async () => {
    const database = await createTestDatabase();
    const [, readResult] = await Promise.allSettled([
      database.write(renameAndThrow),
      database.read(getProfile),
    ]);
    expect(readResult).toMatchObject({ value: { name: '' } });
  });

  test('listeners are notified of committed writes only', async () => {
    const database = await createTestDatabase();
    const listener = jest.fn();
    database.onCommit(listener);
    await Promise.allSettled([database.write(renameAndThrow), seedDocument(database)]);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('an operation after close rejects', async () => {
    const database = await createTestDatabase();
    await database.close();
    await expect(database.read(getProfile)).rejects.toThrow('database is closed');
  });
});

describe('migrateDatabase', () => {
  const CREATE_TABLE = "CREATE TABLE items (name); INSERT INTO items VALUES ('first')";
  const ADD_ROW = "INSERT INTO items VALUES ('second')";

  function listItems(connection) {
    return connection.executeStatement('SELECT name FROM items', []);
  }

  test('applies only the pending migrations', async () => {
    const connection = openNodeConnection();
    await migrateDatabase(connection, [CREATE_TABLE]);
    await migrateDatabase(connection, [CREATE_TABLE, ADD_ROW]);
    expect(await listItems(connection)).toEqual([['first'], ['second']]);
  });

  test('a failed migration leaves the data unchanged', async () => {
    const connection = openNodeConnection();
    const migrations = [CREATE_TABLE, 'DELETE FROM items; INVALID SQL'];
    await expect(migrateDatabase(connection, migrations)).rejects.toThrow('syntax error');
    expect(await listItems(connection)).toEqual([['first']]);
  });

  test('rejects a database written by a newer version', async () => {
    const connection = openNodeConnection();
    await migrateDatabase(connection, [CREATE_TABLE, ADD_ROW]);
    await expect(migrateDatabase(connection, [CREATE_TABLE])).rejects.toThrow(
      'user_version must be at most 1, received 2',
    );
  });
});
