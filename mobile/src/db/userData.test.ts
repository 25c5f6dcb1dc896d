import fc from 'fast-check';
import keyBy from 'lodash/keyBy';

import { serializeBackup, type UserData } from '@/domain/backup/backupFormat';
import { buildMeals, PROPERTY_OPTIONS } from '@tests/builders';
import { openSqlJsConnection } from '@tests/sqlJsConnection';
import { createTestDatabase, readBackupText } from '@tests/testDatabase';
import { userDataArbitrary } from '@tests/userDataArbitrary';

import { createDatabase } from './database';
import { deleteUserData, replaceUserData } from './userData';

function indexById({ settings, enzymes, meals }: UserData) {
  return { settings, enzymes: keyBy(enzymes, 'id'), meals: keyBy(meals, 'id') };
}

test('backup, delete all and restore returns identical data', async () => {
  await fc.assert(
    fc.asyncProperty(userDataArbitrary, async (userData) => {
      const database = await createTestDatabase(userData);
      const text = serializeBackup({
        ...(await database.readAll()),
        createdAt: userData.settings.lastBackupAt!,
      });

      await deleteUserData(database);
      const { backup } = await readBackupText(text);
      await database.write((orm) => replaceUserData(orm, backup!));

      expect(indexById(await database.readAll())).toEqual(indexById(userData));
    }),
    PROPERTY_OPTIONS,
  );
});

test('readUserData returns each meal once when equal times span its batches', async () => {
  const meals = buildMeals(2_100);
  const database = await createTestDatabase({ meals });

  expect(await database.listMeals()).toEqual(meals.reverse());
});

describe('deleteUserData', () => {
  test('leaves no meal name in the bytes of the database', async () => {
    const database = await createTestDatabase({ meals: buildMeals(300, { name: 'Moussaka' }) });

    await deleteUserData(database);

    expect(Buffer.from(database.sqlite.export()).toString('latin1')).not.toMatch(/moussaka/i);
  });

  test('leaves the schema of a new database', async () => {
    const connection = await openSqlJsConnection();
    const database = await createDatabase(connection);
    const readSchema = () =>
      connection.execute('select name, sql from sqlite_master order by name', []);
    const expectedSchema = await readSchema();

    await deleteUserData(database);

    expect(await readSchema()).toEqual(expectedSchema);
  });
});
