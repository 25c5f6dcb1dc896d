import { createDatabase, type Database } from '@/db/database';
import { getSettings } from '@/db/settings';
import { openSqliteConnection } from '@/db/sqliteConnection';
import { replaceUserData } from '@/db/userData';

import { SAMPLE_MEAL_TIMES } from './sampleFoods';
import { createSampleUserData } from './sampleUserData';

const DEMO_MEAL_COUNT = 90 * SAMPLE_MEAL_TIMES.length;

/**
 * Opens a database that is separate from the user's, and fills it with sample meals if it is empty.
 */
export async function openDemoDatabase(): Promise<Database> {
  const database = await createDatabase(await openSqliteConnection('withmeals-demo.db'));
  await database.write(async (orm) => {
    const { onboarded } = await getSettings(orm);
    if (!onboarded) await replaceUserData(orm, createSampleUserData(DEMO_MEAL_COUNT, Date.now()));
  });
  return database;
}
