import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import {
  findMealToRate,
  findNameSuggestions,
  isUnusualLipaseTotal,
  listFrequentMeals,
} from '@/db/mealLookups';
import { findMeal, listMealsBetween } from '@/db/mealReads';
import { findSimilarMeals } from '@/db/similarMeals';
import type { Meal } from '@/domain/meal';
import { MAX_FREQUENT_MEALS, type SimilarMeals } from '@/domain/mealHistory';
import { calculateMealTotals, type MealTotals } from '@/domain/mealTotals';
import { useClock } from '@/providers/ClockProvider';
import { useDatabase } from '@/providers/DatabaseContext';
import { createSearchKey } from '@/utils/searchKey';

import { queryKeys } from './queryKeys';
import { useDatabaseQuery } from './useDatabaseQuery';

const RATING_POLL_INTERVAL_MS = 60_000;

export function useMeal(mealId: string): UseQueryResult<Meal | null> {
  return useDatabaseQuery([...queryKeys.meals, 'byId', mealId], (orm) => findMeal(orm, mealId));
}

export function useTodayTotals(): UseQueryResult<MealTotals> {
  const { today } = useClock();
  const tomorrow = startOfDay(addDays(today, 1)).getTime();
  return useDatabaseQuery([...queryKeys.meals, 'totals', today], async (orm) =>
    calculateMealTotals(await listMealsBetween(orm, today, tomorrow)),
  );
}

export function useSimilarMeals(
  fatG: number,
  excludedMealId: string | null,
): UseQueryResult<SimilarMeals> {
  return useDatabaseQuery(
    [...queryKeys.meals, 'similar', fatG, excludedMealId],
    (orm) => findSimilarMeals(orm, fatG, excludedMealId),
    { placeholderData: keepPreviousData },
  );
}

export function useNameSuggestions(typedName: string): UseQueryResult<Meal[]> {
  return useDatabaseQuery(
    [...queryKeys.meals, 'suggestions', typedName],
    (orm) => findNameSuggestions(orm, typedName),
    { placeholderData: keepPreviousData },
  );
}

/** Polls, because a meal becomes due as time passes and without any write. */
export function useMealToRate(): UseQueryResult<Meal | null> {
  return useDatabaseQuery(
    [...queryKeys.meals, 'toRate'],
    (orm) => findMealToRate(orm, Date.now()),
    {
      refetchInterval: RATING_POLL_INTERVAL_MS,
      refetchOnWindowFocus: 'always',
    },
  );
}

/**
 * Returns the latest meal of each frequent name. The order is a separate query that refreshes only
 * after a save or on foreground, so the chips never swap while they are visible.
 */
export function useFrequentMeals(): Meal[] {
  const options = { refetchOnWindowFocus: 'always' } as const;
  const { data: orderedMeals = [] } = useDatabaseQuery(
    queryKeys.frequentMealOrder,
    (orm) => listFrequentMeals(orm, Date.now()),
    options,
  );
  const { data: currentMeals = [] } = useDatabaseQuery(
    [...queryKeys.meals, 'frequent'],
    (orm) => listFrequentMeals(orm, Date.now()),
    options,
  );

  const currentMealsByName = new Map(
    currentMeals.map((meal) => [createSearchKey(meal.name), meal]),
  );
  return orderedMeals
    .slice(0, MAX_FREQUENT_MEALS)
    .flatMap((meal) => currentMealsByName.get(createSearchKey(meal.name)) ?? []);
}

export function useCheckLipaseTotal(): (totalLipase: number) => Promise<boolean> {
  const database = useDatabase();
  return (totalLipase) => database.read((orm) => isUnusualLipaseTotal(orm, totalLipase));
}
