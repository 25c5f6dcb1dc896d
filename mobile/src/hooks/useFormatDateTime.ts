import { useClock } from '@/providers/ClockProvider';
import { formatRelativeDate, formatTime } from '@/utils/dateFormatting';

/** Returns a formatter that follows the phone's clock: "Today, 4:10 PM" or "Jan 7, 19:15". */
export function useFormatDateTime(): (instant: number) => string {
  const { today, uses24HourClock } = useClock();
  return (instant) =>
    `${formatRelativeDate(instant, today)}, ${formatTime(instant, uses24HourClock)}`;
}
