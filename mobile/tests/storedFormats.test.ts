import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createDatabase } from '@/db/database';
import { listMealPage } from '@/db/mealReads';
import { readUserData, replaceUserData } from '@/db/userData';
import { splitSearchTerms } from '@/utils/searchKey';

import { openSqlJsConnection } from './sqlJsConnection';
import { FIXTURE_USER_DATA } from './storedFormatsData';
import { createTestDatabase, readBackupText } from './testDatabase';

// Never regenerate a fixture: users have files in these formats. Add one for each new format.
const readFixture = (fileName: string) => readFileSync(join(__dirname, 'fixtures', fileName));

describe.each(['database-v1.sqlite'])('%s', (fileName) => {
  const openFixture = async () => createDatabase(await openSqlJsConnection(readFixture(fileName)));

  test('opens whole', async () => {
    expect(await (await openFixture()).read(readUserData)).toEqual(FIXTURE_USER_DATA);
  });

  test('has search keys that still match', async () => {
    const page = await (
      await openFixture()
    ).read((orm) => listMealPage(orm, 0, splitSearchTerms('Käse')));

    expect(page.meals).toHaveLength(1);
  });
});

test.each(['backup-v1.json'])('%s restores whole', async (fileName) => {
  const database = await createTestDatabase();

  const { backup } = await readBackupText(readFixture(fileName).toString());
  await database.write((orm) => replaceUserData(orm, backup!));

  expect(await database.readAll()).toEqual(FIXTURE_USER_DATA);
});
