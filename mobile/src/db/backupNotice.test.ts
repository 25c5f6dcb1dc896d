import { buildMeal, DAY_MS, NOW } from '@tests/builders';
import { createTestDatabase } from '@tests/testDatabase';

import { isBackupNoticeDue } from './backupNotice';

test.each([
  [true, 'a 31-day-old meal and no backup', 31, {}],
  [false, 'a 30-day-old meal and no backup', 30, {}],
  [false, 'an old meal that a backup holds', 60, { lastBackupAt: NOW - 50 * DAY_MS }],
  [true, 'an old meal logged after the last backup', 40, { lastBackupAt: NOW - 50 * DAY_MS }],
  [false, 'a dismissal 29 days ago', 90, { backupNoticeDismissedAt: NOW - 29 * DAY_MS }],
  [true, 'a dismissal 30 days ago', 90, { backupNoticeDismissedAt: NOW - 30 * DAY_MS }],
])('isBackupNoticeDue is %s with %s', async (expected, _name, mealAgeDays, settings) => {
  const database = await createTestDatabase({
    meals: [buildMeal({ eatenAt: NOW - mealAgeDays * DAY_MS })],
    settings,
  });

  expect(await database.read((orm) => isBackupNoticeDue(orm, NOW))).toBe(expected);
});
