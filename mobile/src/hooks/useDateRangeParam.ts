import { router, useLocalSearchParams } from 'expo-router';

import { DATE_RANGES, type DateRange, DEFAULT_DATE_RANGE } from '@/domain/dateRange';

/** Keeps the selected date range in the route's `range` parameter. */
export function useDateRangeParam(): [DateRange, (range: DateRange) => void] {
  const params = useLocalSearchParams<{ range?: string }>();
  return [
    DATE_RANGES.find((range) => range === params.range) ?? DEFAULT_DATE_RANGE,
    (range) => router.setParams({ range }),
  ];
}
