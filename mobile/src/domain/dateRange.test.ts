/** @jest-environment ./mobile/tests/timeZoneEnvironment.js */
import { resolveRangeStart } from './dateRange';

test.each([
  ['west of UTC', 'America/Los_Angeles', '2026-01-20T23:30-08:00', '2026-01-14T00:00-08:00'],
  ['east of UTC', 'Pacific/Auckland', '2026-01-20T00:30+13:00', '2026-01-14T00:00+13:00'],
  ['at a half-hour offset', 'Asia/Kolkata', '2026-01-20T00:10+05:30', '2026-01-14T00:00+05:30'],
  [
    'after clocks go forward',
    'America/Los_Angeles',
    '2026-03-10T00:30-07:00',
    '2026-03-04T00:00-08:00',
  ],
  ['after clocks go back', 'Europe/Berlin', '2026-10-27T23:30+01:00', '2026-10-21T00:00+02:00'],
  [
    'on a day without a midnight',
    'America/Santiago',
    '2022-09-11T01:00-03:00',
    '2022-09-05T00:00-04:00',
  ],
])('7 days starts at local midnight six days earlier %s', (_name, timeZone, now, expected) => {
  setTimeZone(timeZone);

  expect(resolveRangeStart('7_days', Date.parse(now))).toBe(Date.parse(expected));
});

test.each([
  ['30_days', '2026-02-09T00:00'],
  ['90_days', '2025-12-11T00:00'],
] as const)('%s counts today as one of its days', (range, expected) => {
  expect(resolveRangeStart(range, Date.parse('2026-03-10T18:30'))).toBe(Date.parse(expected));
});

test('all has no start', () => {
  expect(resolveRangeStart('all', 0)).toBeNull();
});
