import { sql } from 'drizzle-orm';
import chunk from 'lodash/chunk';

import type { ProgressCallback, UserData } from '@/domain/backup/backupFormat';
import type { Meal } from '@/domain/meal';

import type { Database, Orm } from './database';
import { listStoredEnzymes } from './enzymes';
import { insertRows } from './insertRows';
import { countMealsSince } from './mealReads';
import { selectMeals } from './mealRows';
import { insertMeals } from './mealWrites';
import { enzymes, meals } from './schema';
import { getSettings, updateSettings } from './settings';

const MEALS_PER_BATCH = 1_000;

/** Reads everything that a backup holds, with the meals newest first. */
export async function readUserData(orm: Orm, onProgress?: ProgressCallback): Promise<UserData> {
  const mealCount = await countMealsSince(orm, null);
  const allMeals: Meal[] = [];
  while (allMeals.length < mealCount) {
    await onProgress?.(allMeals.length / mealCount);
    // Continues after the last row, because OFFSET would make the whole read quadratic.
    const last = allMeals.at(-1);
    const where =
      last &&
      sql`(${meals.eatenAt}, ${meals.createdAt}, ${meals.id}) < (${last.eatenAt}, ${last.createdAt}, ${last.id})`;
    allMeals.push(...(await selectMeals(orm, { where, limit: MEALS_PER_BATCH })));
  }

  return {
    settings: await getSettings(orm),
    enzymes: await listStoredEnzymes(orm),
    meals: allMeals,
  };
}

/**
 * Drops each table and creates it again from its stored definition. The migration journal holds no
 * user data and stays, which keeps this inside one transaction: the migrator would open its own.
 */
async function recreateTables(orm: Orm): Promise<void> {
  // Lasts until the transaction ends, so that tables and rows can be written in any order.
  await orm.run('pragma defer_foreign_keys = on');
  const definitions = await orm.values<[type: string, name: string, statement: string]>(sql`
    select type, name, sql from sqlite_master
    where sql is not null and tbl_name != '__drizzle_migrations' and name not like 'sqlite%'
    order by type != 'table'
  `);

  for (const [type, name] of definitions) {
    if (type === 'table') await orm.run(sql`drop table ${sql.identifier(name)}`);
  }
  for (const [, , statement] of definitions) await orm.run(statement);
}

export async function replaceUserData(
  orm: Orm,
  userData: UserData,
  onProgress?: ProgressCallback,
): Promise<void> {
  await recreateTables(orm);
  await insertRows(orm, enzymes, userData.enzymes);
  await updateSettings(orm, userData.settings);

  const batches = chunk(userData.meals, MEALS_PER_BATCH);
  for (const [index, batch] of batches.entries()) {
    await onProgress?.(index / batches.length);
    await insertMeals(orm, batch);
  }
}

export async function deleteUserData(database: Database): Promise<void> {
  await database.write(recreateTables);
  // VACUUM rewrites the file without the freed pages. It cannot run inside a transaction.
  await database.read((orm) => orm.run('vacuum'));
}
