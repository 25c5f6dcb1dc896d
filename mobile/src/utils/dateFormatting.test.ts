import { NOW } from '@tests/builders';

import { formatRelativeDate, formatTime } from './dateFormatting';

test.each([
  ['2026-03-10T00:00', 'Today'],
  ['2026-03-09T23:59', 'Yesterday'],
  ['2026-03-11T00:10', 'Tomorrow'],
  ['2026-01-07T19:15', 'Jan 7'],
  ['2025-12-31T23:00', 'Dec 31, 2025'],
])('formatRelativeDate formats %s as %j', (localTime, expected) => {
  expect(formatRelativeDate(Date.parse(localTime), NOW)).toBe(expected);
});

test.each([
  [false, '6:30 PM'],
  [true, '18:30'],
])('formatTime with uses24HourClock=%s gives %j', (uses24HourClock, expected) => {
  expect(formatTime(NOW, uses24HourClock)).toBe(expected);
});
