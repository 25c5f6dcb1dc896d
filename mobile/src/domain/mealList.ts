import { createSearchKey } from '@/utils/searchKey';

import type { Meal } from './meal';

export const MEAL_PAGE_SIZE = 30;

export interface MealPage {
  meals: Meal[];
  hasMore: boolean;
}

export interface MealChange {
  mealId: string;
  /** The meal after the write, or null if it was deleted. */
  meal: Meal | null;
}

/** Must agree with `NEWEST_FIRST` in db/mealRows.ts. */
function compareNewestFirst(first: Meal, second: Meal): number {
  return (
    second.eatenAt - first.eatenAt ||
    second.createdAt - first.createdAt ||
    Number(second.id > first.id) - Number(second.id < first.id)
  );
}

function matchesSearchTerms(meal: Meal, searchTerms: readonly string[]): boolean {
  const searchKey = createSearchKey(`${meal.name} ${meal.notes ?? ''}`);
  return searchTerms.every((term) => searchKey.includes(term));
}

export function mergeMealPages(pages: readonly MealPage[]): MealPage {
  return {
    meals: pages.flatMap((page) => page.meals),
    hasMore: pages.every((page) => page.hasMore),
  };
}

/**
 * Applies a write to the loaded start of a list. The result is again exactly the start of the
 * stored list, so its length is the offset of the next page.
 */
export function applyMealChange(
  { meals, hasMore }: MealPage,
  { mealId, meal }: MealChange,
  searchTerms: readonly string[],
): MealPage {
  const otherMeals = meals.filter((other) => other.id !== mealId);
  if (!meal || !matchesSearchTerms(meal, searchTerms)) return { meals: otherMeals, hasMore };

  const belongsToLaterPage = hasMore && meals.every((other) => compareNewestFirst(other, meal) < 0);
  return {
    meals: belongsToLaterPage ? otherMeals : [meal, ...otherMeals].sort(compareNewestFirst),
    hasMore,
  };
}
