import { inArray, type SQL, sql } from 'drizzle-orm';

import type { Meal } from '@/domain/meal';
import {
  SIMILAR_FAT_TOLERANCE_G,
  SIMILAR_MEAL_COUNT,
  type SimilarMeals,
} from '@/domain/mealHistory';
import { convertToTenths } from '@/utils/numberFormatting';

import type { Orm } from './database';
import { selectMeals } from './mealRows';
import { meals } from './schema';

/**
 * Selects the newest `limit` meals that are near `fatG` and meet `condition`.
 *
 * A range scan on fat would sort every similar meal, and a scan by date would read the whole log
 * when few meals are similar. This query instead seeks the newest rows of each of the 201 possible
 * fat values in an index, so its cost does not depend on the size of the log.
 */
function selectNewestNearFat(
  orm: Orm,
  fatG: number,
  condition: SQL,
  limit: number,
): Promise<Meal[]> {
  const newestFirst = sql`order by eaten_at desc, created_at desc, id desc limit ${limit}`;
  const mealIds = sql`(
    with recursive fat(tenths) as (
      select ${convertToTenths(fatG - SIMILAR_FAT_TOLERANCE_G)}
      union all
      select tenths + 1 from fat where tenths < ${convertToTenths(fatG + SIMILAR_FAT_TOLERANCE_G)}
    ),
    -- The newest meals can only have the fat values whose own newest meals rank highest.
    newest_fat(tenths) as (
      select tenths from fat join meals on meals.rowid = (
        select rowid from meals where fat_tenths = fat.tenths and ${condition} ${newestFirst}
      ) ${newestFirst}
    )
    select id from newest_fat join meals on meals.rowid in (
      select rowid from meals where fat_tenths = newest_fat.tenths and ${condition} ${newestFirst}
    )
  )`;
  return selectMeals(orm, { where: inArray(meals.id, mealIds), limit });
}

export async function findSimilarMeals(
  orm: Orm,
  fatG: number,
  excludedMealId: string | null,
): Promise<SimilarMeals> {
  const isOtherMeal = sql`id is not ${excludedMealId}`;
  const latestMeals = await selectNewestNearFat(orm, fatG, isOtherMeal, SIMILAR_MEAL_COUNT);
  if (latestMeals.some((meal) => meal.outcome === 'worked')) {
    return { latestMeals, earlierWorkedMeal: null };
  }

  // The literal, unlike a bound parameter, always matches the partial index meals_worked_fat.
  const [workedMeal] = await selectNewestNearFat(
    orm,
    fatG,
    sql`outcome = 'worked' and ${isOtherMeal}`,
    1,
  );
  return { latestMeals, earlierWorkedMeal: workedMeal ?? null };
}
