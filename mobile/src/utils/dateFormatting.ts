import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

const RELATIVE_DAY_NAMES: Partial<Record<number, string>> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

export function formatTime(instant: number, uses24HourClock: boolean): string {
  return format(instant, uses24HourClock ? 'HH:mm' : 'h:mm a');
}

export function formatDateWithYear(instant: number): string {
  return format(instant, 'MMM d, yyyy');
}

export function formatDateWithWeekday(instant: number): string {
  return format(instant, 'EEEE, MMM d, yyyy');
}

export function formatUtcOffset(instant: number): string {
  return format(instant, "'UTC'xxx");
}

/** Formats the local calendar date for a file name: "2026-03-10". */
export function formatIsoDate(instant: number): string {
  return format(instant, 'yyyy-MM-dd');
}

/** Formats a date relative to `today`: "Yesterday", "Jan 7", or "Jan 7, 2025" in another year. */
export function formatRelativeDate(instant: number, today: number): string {
  const relativeDayName = RELATIVE_DAY_NAMES[differenceInCalendarDays(instant, today)];
  if (relativeDayName) return relativeDayName;
  return isSameYear(instant, today) ? format(instant, 'MMM d') : formatDateWithYear(instant);
}
