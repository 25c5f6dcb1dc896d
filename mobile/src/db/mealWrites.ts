import { eq } from 'drizzle-orm';
import chunk from 'lodash/chunk';

import type { Meal, MealDetails } from '@/domain/meal';
import { createSearchKey } from '@/utils/searchKey';

import type { Orm } from './database';
import { findMeal } from './mealReads';
import { additionalDoses, meals } from './schema';

/** Keeps an INSERT far below SQLite's limit of 32,766 bound parameters. */
const MEALS_PER_INSERT = 200;

function convertToMealRow({ doses, ...meal }: Meal): typeof meals.$inferInsert {
  const [firstDose] = doses;
  if (!firstDose) throw new Error(`Meal has no dose: id=${meal.id}`);
  return {
    ...meal,
    ...firstDose,
    nameKey: createSearchKey(meal.name),
    notesKey: meal.notes === null ? null : createSearchKey(meal.notes),
  };
}

async function insertAdditionalDoses(orm: Orm, parentMeals: readonly Meal[]): Promise<void> {
  const rows = parentMeals.flatMap((meal) =>
    meal.doses.map((dose, doseIndex) => ({ ...dose, mealId: meal.id, doseIndex })).slice(1),
  );
  if (rows.length > 0) await orm.insert(additionalDoses).values(rows);
}

export async function insertMeals(orm: Orm, newMeals: readonly Meal[]): Promise<void> {
  for (const batch of chunk(newMeals, MEALS_PER_INSERT)) {
    await orm.insert(meals).values(batch.map(convertToMealRow));
    await insertAdditionalDoses(orm, batch);
  }
}

/** Applies `changes` to the stored meal and returns the result. */
export async function updateMeal(
  orm: Orm,
  mealId: string,
  changes: Partial<MealDetails> & { updatedAt: number },
): Promise<Meal> {
  const storedMeal = await findMeal(orm, mealId);
  if (!storedMeal) throw new Error(`Meal not found: id=${mealId}`);

  const meal = { ...storedMeal, ...changes };
  const { id, ...row } = convertToMealRow(meal);
  await orm.update(meals).set(row).where(eq(meals.id, id));
  await orm.delete(additionalDoses).where(eq(additionalDoses.mealId, id));
  await insertAdditionalDoses(orm, [meal]);
  return meal;
}

export async function deleteMeal(orm: Orm, mealId: string): Promise<void> {
  await orm.delete(meals).where(eq(meals.id, mealId));
}
