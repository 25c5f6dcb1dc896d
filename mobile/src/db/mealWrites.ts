import { eq } from 'drizzle-orm';

import type { Meal, MealDetails } from '@/domain/meal';
import { createSearchKey } from '@/utils/searchKey';

import type { Orm } from './database';
import { insertRows } from './insertRows';
import { findMeal } from './mealReads';
import { additionalDoses, meals } from './schema';

function convertToMealRow({ doses, ...meal }: Meal): typeof meals.$inferSelect {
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
  await insertRows(orm, additionalDoses, rows);
}

export async function insertMeals(orm: Orm, newMeals: readonly Meal[]): Promise<void> {
  await insertRows(orm, meals, newMeals.map(convertToMealRow));
  await insertAdditionalDoses(orm, newMeals);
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
