import { and, asc, between, eq, gt, gte, notInArray, type SQL, sql } from 'drizzle-orm';

import { resolveRangeStart } from '@/domain/dateRange';
import type { Meal } from '@/domain/meal';
import {
  MAX_SUGGESTIONS,
  MIN_SUGGESTION_PREFIX_LENGTH,
  rankFrequentMeals,
  RATING_AGE_RANGE_MS,
  TYPING_CHECK,
} from '@/domain/mealHistory';
import { createSearchKey } from '@/utils/searchKey';

import type { Orm } from './database';
import { listMealsSince } from './mealReads';
import { NEWEST_FIRST, selectMeals } from './mealRows';
import { additionalDoses, meals } from './schema';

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

/**
 * Finds the latest meal of each of the most recent names in which a word starts with `typedName`.
 */
export async function findNameSuggestions(orm: Orm, typedName: string): Promise<Meal[]> {
  const prefix = createSearchKey(typedName);
  if (prefix.length < MIN_SUGGESTION_PREFIX_LENGTH) return [];

  const matchIndex = sql`instr(${meals.nameKey}, ${prefix})`;
  const precedingCharacter = sql`substr(' ' || ${meals.nameKey}, ${matchIndex}, 1)`;
  const startsWord = sql`${matchIndex} > 0 and ${precedingCharacter} not glob '[a-z]'`;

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
async function hasMatchingMeals(orm: Orm, mealCount: number, condition: SQL): Promise<boolean> {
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
  if (await hasMatchingMeals(orm, 1, isComparable)) return false;
  return hasMatchingMeals(orm, TYPING_CHECK.minMealCount, gt(storedLipaseTotal, 0));
}
