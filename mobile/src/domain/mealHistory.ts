import { millisecondsInHour } from 'date-fns/constants';

import { groupBy } from '@/utils/groupBy';
import { createSearchKey } from '@/utils/searchKey';

import type { Meal } from './meal';

export const SIMILAR_FAT_TOLERANCE_G = 10;
export const SIMILAR_MEAL_COUNT = 3;

/** How long after a meal Home asks for its outcome. */
export const RATING_AGE_RANGE_MS = { min: 2 * millisecondsInHour, max: 48 * millisecondsInHour };

export const MAX_FREQUENT_MEALS = 6;
const MIN_FREQUENT_MEAL_COUNT = 2;

export const MAX_SUGGESTIONS = 3;
export const MIN_SUGGESTION_PREFIX_LENGTH = 2;

/**
 * The typing check needs this many meals with pills, and asks above this multiple of the highest.
 */
export const TYPING_CHECK = { minMealCount: 5, factor: 3 };

export interface SimilarMeals {
  latestMeals: Meal[];
  /** The latest similar meal that worked, when none of `latestMeals` did. */
  earlierWorkedMeal: Meal | null;
}

/** Returns the latest meal of each repeated name, most frequent first and then most recent. */
export function rankFrequentMeals(mealsNewestFirst: readonly Meal[]): Meal[] {
  return groupBy(mealsNewestFirst, (meal) => createSearchKey(meal.name))
    .map(([, sameNameMeals]) => sameNameMeals)
    .filter((sameNameMeals) => sameNameMeals.length >= MIN_FREQUENT_MEAL_COUNT)
    .sort((first, second) => second.length - first.length)
    .map(([latestMeal]) => latestMeal);
}
