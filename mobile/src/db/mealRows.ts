import { desc, type SQL, sql } from 'drizzle-orm';

import type { Dose } from '@/domain/dose';
import type { EstimateSource, Meal, Outcome } from '@/domain/meal';

import type { Orm } from './database';
import { meals } from './schema';

export const NEWEST_FIRST = [desc(meals.eatenAt), desc(meals.createdAt), desc(meals.id)];

/** A meal's additional doses as a JSON array of `Dose`, or null for the many meals without any. */
const additionalDosesJson = sql`
  case when exists (select 1 from additional_doses where meal_id = meals.id) then (
    select json_group_array(json_object(
      'enzymeId', enzyme_id,
      'pills', pills,
      'enzymeNameSnapshot', enzyme_name_snapshot,
      'lipaseUnitsPerPillSnapshot', lipase_units_per_pill_snapshot,
      'proteaseUnitsPerPillSnapshot', protease_units_per_pill_snapshot
    ) order by dose_index)
    from additional_doses where meal_id = meals.id
  ) end`;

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
  additionalDoses: additionalDosesJson,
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
  additionalDoses: string | null,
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
  additionalDoses,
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
    doses: additionalDoses ? [firstDose, ...(JSON.parse(additionalDoses) as Dose[])] : [firstDose],
    outcome,
    notes,
    estimateSource,
    repeatedFromId,
    createdAt,
    updatedAt,
  };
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
  return (rows as MealValues[]).map(convertToMeal);
}
