import { and, eq, gte, lt, type SQL, sql } from 'drizzle-orm';

import type { Meal } from '@/domain/meal';
import { MEAL_PAGE_SIZE, type MealPage } from '@/domain/mealList';

import type { Orm } from './database';
import { selectMeals } from './mealRows';
import { meals } from './schema';

export async function findMeal(orm: Orm, mealId: string): Promise<Meal | null> {
  const [meal] = await selectMeals(orm, { where: eq(meals.id, mealId) });
  return meal ?? null;
}

/** Lists one page of the meals that have every one of `searchTerms` in their name or notes. */
export async function listMealPage(
  orm: Orm,
  offset: number,
  searchTerms: readonly string[],
): Promise<MealPage> {
  // Unlike LIKE, instr() has no wildcard characters.
  const termConditions = searchTerms.map(
    (term) => sql`(instr(${meals.nameKey}, ${term}) or instr(${meals.notesKey}, ${term}))`,
  );
  const rows = await selectMeals(orm, {
    where: and(...termConditions),
    limit: MEAL_PAGE_SIZE + 1,
    offset,
  });
  return { meals: rows.slice(0, MEAL_PAGE_SIZE), hasMore: rows.length > MEAL_PAGE_SIZE };
}

/** Lists meals with `start <= eatenAt < end`. */
export function listMealsBetween(orm: Orm, start: number, end: number): Promise<Meal[]> {
  return selectMeals(orm, { where: and(gte(meals.eatenAt, start), lt(meals.eatenAt, end)) });
}

function buildStartCondition(start: number | null): SQL | undefined {
  return start === null ? undefined : gte(meals.eatenAt, start);
}

/** Lists meals with `eatenAt >= start`, or every meal when `start` is null. */
export function listMealsSince(orm: Orm, start: number | null): Promise<Meal[]> {
  return selectMeals(orm, { where: buildStartCondition(start) });
}

/** Counts the meals that `listMealsSince` returns. */
export async function countMealsSince(orm: Orm, start: number | null): Promise<number> {
  return await orm.$count(meals, buildStartCondition(start));
}
