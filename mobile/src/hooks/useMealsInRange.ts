import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { countMealsSince, listMealsSince } from '@/db/mealReads';
import { type DateRange, resolveRangeStart } from '@/domain/dateRange';
import type { Meal } from '@/domain/meal';
import { useClock } from '@/providers/ClockProvider';

import { queryKeys } from './queryKeys';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useMealsInRange(range: DateRange): UseQueryResult<Meal[]> {
  const start = resolveRangeStart(range, useClock().today);
  return useDatabaseQuery(
    [...queryKeys.meals, 'since', start],
    (orm) => listMealsSince(orm, start),
    {
      // A deep comparison of years of meals costs more than the renders that it would save.
      structuralSharing: false,
    },
  );
}

export function useMealCount(range: DateRange): UseQueryResult<number> {
  const start = resolveRangeStart(range, useClock().today);
  return useDatabaseQuery(
    [...queryKeys.meals, 'count', start],
    (orm) => countMealsSince(orm, start),
    {
      placeholderData: keepPreviousData,
    },
  );
}
