import { and, asc, between, eq, gt, gte, inArray, notInArray, type SQL, sql } from 'drizzle-orm';

import { resolveRangeStart } from '@/domain/dateRange';
import type { Meal } from '@/domain/meal';
import {
  MAX_SUGGESTIONS,
  MIN_SUGGESTION_PREFIX_LENGTH,
  rankFrequentMeals,
  RATING_AGE_RANGE_MS,
  SIMILAR_FAT_TOLERANCE_G,
  SIMILAR_MEAL_COUNT,
  type SimilarMeals,
  TYPING_CHECK,
} from '@/domain/mealHistory';
import { convertToTenths } from '@/utils/numberFormatting';
import { createSearchKey } from '@/utils/searchKey';

import type { Orm } from './database';
import { listMealsSince } from './mealReads';
import { NEWEST_FIRST, selectMeals } from './mealRows';
import { additionalDoses, meals } from './schema';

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

/** Finds the oldest unrated meal whose age is within `RATING_AGE_RANGE_MS`. */
export async function findMealToRate(orm: Orm, now: number): Promise<Meal | null> {
  const [meal] = await selectMeals(orm, {
    where: and(
      between(meals.eatenAt, now - RATING_AGE_RANGE_MS.max, now - RATING_AGE_RANGE_MS.min),
      eq(meals.outcome, 'unrated'),
    ),
    orderBy: [asc(meals.eatenAt), asc(meals.createdAt), asc(meals.id)],
    limit: 1,
  });
  return meal ?? null;
}

export async function listFrequentMeals(orm: Orm, now: number): Promise<Meal[]> {
  return rankFrequentMeals(await listMealsSince(orm, resolveRangeStart('30_days', now)));
}

/** Finds the latest meal of each of the most recent names in which a word starts with `typedName`. */
export async function findNameSuggestions(orm: Orm, typedName: string): Promise<Meal[]> {
  const prefix = createSearchKey(typedName);
  if (prefix.length < MIN_SUGGESTION_PREFIX_LENGTH) return [];

  // The first test rejects most rows without the cost of the concatenation in the second.
  const startsWord = sql`instr(${meals.nameKey}, ${prefix}) and instr(' ' || ${meals.nameKey}, ${` ${prefix}`})`;
  const suggestions: Meal[] = [];
  while (suggestions.length < MAX_SUGGESTIONS) {
    const suggestedKeys = suggestions.map((meal) => createSearchKey(meal.name));
    const [meal] = await selectMeals(orm, {
      where: and(startsWord, notInArray(meals.nameKey, suggestedKeys)),
      limit: 1,
    });
    if (!meal) break;
    suggestions.push(meal);
  }
  return suggestions;
}

const storedLipaseTotal = sql`(${meals.pills} * ${meals.lipaseUnitsPerPillSnapshot} + (
  select total(${additionalDoses.pills} * ${additionalDoses.lipaseUnitsPerPillSnapshot})
  from ${additionalDoses} where ${additionalDoses.mealId} = ${meals.id}
))`;

/** Stops at the `mealCount`th match, which for an ordinary dose is among the newest rows. */
async function hasAtLeast(orm: Orm, mealCount: number, condition: SQL): Promise<boolean> {
  const rows = await orm
    .select({ id: meals.id })
    .from(meals)
    .where(condition)
    .orderBy(...NEWEST_FIRST)
    .limit(mealCount);
  return rows.length === mealCount;
}

/** Whether `totalLipase` is so far above every stored total that it may be a typing error. */
export async function isUnusualLipaseTotal(orm: Orm, totalLipase: number): Promise<boolean> {
  const isComparable = gte(storedLipaseTotal, totalLipase / TYPING_CHECK.factor);
  if (await hasAtLeast(orm, 1, isComparable)) return false;
  return hasAtLeast(orm, TYPING_CHECK.minMealCount, gt(storedLipaseTotal, 0));
}
