import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

export const DATE_RANGES = ['7_days', '30_days', '90_days', 'all'] as const;
export type DateRange = (typeof DATE_RANGES)[number];

export const DEFAULT_DATE_RANGE: DateRange = '30_days';

const DAY_COUNTS = { '7_days': 7, '30_days': 30, '90_days': 90 };

/**
 * Returns the local midnight at which `range` starts, counting today as a day, or null for `all`.
 * A range has no end, because a meal may be logged up to an hour ahead.
 */
export function resolveRangeStart(range: DateRange, now: number): number | null {
  return range === 'all' ? null : startOfDay(subDays(now, DAY_COUNTS[range] - 1)).getTime();
}
