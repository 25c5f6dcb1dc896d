import { desc, inArray, type SQL, sql } from 'drizzle-orm';

import type { Dose } from '@/domain/dose';
import type { EstimateSource, Meal, Outcome } from '@/domain/meal';

import type { Orm } from './database';
import { additionalDoses, meals } from './schema';

export const NEWEST_FIRST = [desc(meals.eatenAt), desc(meals.createdAt), desc(meals.id)];

/** The selected columns, in the order of `MealValues`. */
const MEAL_COLUMNS = {
  id: meals.id,
  name: meals.name,
  eatenAt: meals.eatenAt,
  fatTenths: meals.fatG,
  proteinTenths: meals.proteinG,
  carbsTenths: meals.carbsG,
  enzymeId: meals.enzymeId,
  pills: meals.pills,
  enzymeName: meals.enzymeNameSnapshot,
  lipaseUnitsPerPill: meals.lipaseUnitsPerPillSnapshot,
  proteaseUnitsPerPill: meals.proteaseUnitsPerPillSnapshot,
  outcome: meals.outcome,
  notes: meals.notes,
  estimateSource: meals.estimateSource,
  repeatedFromId: meals.repeatedFromId,
  createdAt: meals.createdAt,
  updatedAt: meals.updatedAt,
};

type MealValues = [
  id: string,
  name: string,
  eatenAt: number,
  fatTenths: number,
  proteinTenths: number,
  carbsTenths: number | null,
  enzymeId: string,
  pills: number,
  enzymeName: string,
  lipaseUnitsPerPill: number,
  proteaseUnitsPerPill: number | null,
  outcome: Outcome,
  notes: string | null,
  estimateSource: EstimateSource,
  repeatedFromId: string | null,
  createdAt: number,
  updatedAt: number,
];

function convertToMeal([
  id,
  name,
  eatenAt,
  fatTenths,
  proteinTenths,
  carbsTenths,
  enzymeId,
  pills,
  enzymeNameSnapshot,
  lipaseUnitsPerPillSnapshot,
  proteaseUnitsPerPillSnapshot,
  outcome,
  notes,
  estimateSource,
  repeatedFromId,
  createdAt,
  updatedAt,
]: MealValues): Meal {
  const firstDose: Dose = {
    enzymeId,
    pills,
    enzymeNameSnapshot,
    lipaseUnitsPerPillSnapshot,
    proteaseUnitsPerPillSnapshot,
  };
  return {
    id,
    name,
    eatenAt,
    fatG: fatTenths / 10,
    proteinG: proteinTenths / 10,
    carbsG: carbsTenths === null ? null : carbsTenths / 10,
    doses: [firstDose],
    outcome,
    notes,
    estimateSource,
    repeatedFromId,
    createdAt,
    updatedAt,
  };
}

async function appendAdditionalDoses(orm: Orm, selectedMeals: Meal[]): Promise<void> {
  const mealsById = new Map(selectedMeals.map((meal) => [meal.id, meal]));
  // One JSON parameter holds any number of IDs; SQLite limits the number of bound parameters.
  const mealIds = sql`(select value from json_each(${JSON.stringify([...mealsById.keys()])}))`;
  const rows = await orm
    .select()
    .from(additionalDoses)
    .where(inArray(additionalDoses.mealId, mealIds))
    .orderBy(additionalDoses.mealId, additionalDoses.doseIndex);

  for (const { mealId, doseIndex, ...dose } of rows) {
    mealsById.get(mealId)?.doses.push(dose);
  }
}

interface MealSelection {
  where?: SQL;
  orderBy?: SQL[];
  limit?: number;
  offset?: number;
}

/** Reads whole meals with all of their doses, newest first by default. */
export async function selectMeals(
  orm: Orm,
  { where, orderBy = NEWEST_FIRST, limit = -1, offset = 0 }: MealSelection,
): Promise<Meal[]> {
  // `values()` skips Drizzle's generic row mapper, which costs more than the query itself.
  const rows = await orm
    .select(MEAL_COLUMNS)
    .from(meals)
    .where(where)
    .orderBy(...orderBy)
    .limit(limit)
    .offset(offset)
    .values();
  const selectedMeals = (rows as MealValues[]).map(convertToMeal);
  if (selectedMeals.length > 0) await appendAdditionalDoses(orm, selectedMeals);
  return selectedMeals;
}
