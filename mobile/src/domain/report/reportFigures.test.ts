/** @jest-environment ./mobile/tests/timeZoneEnvironment.js */
import { buildDose, buildMeal, DAY_MS, NOW } from '@tests/builders';

import { calculateIntakeFigures, groupMealsByDay } from './reportFigures';

test.each([
  ['America/Los_Angeles', 1],
  ['Asia/Tokyo', 2],
])('groupMealsByDay splits at midnight in %s', (timeZone, dayCount) => {
  setTimeZone(timeZone);
  const meals = ['2026-03-10T14:59Z', '2026-03-10T15:00Z'].map((time) =>
    buildMeal({ eatenAt: Date.parse(time) }),
  );

  expect(groupMealsByDay(meals)).toHaveLength(dayCount);
});

test('groupMealsByDay sums tenths of a gram exactly', () => {
  const [day] = groupMealsByDay([buildMeal({ fatG: 0.1 }), buildMeal({ fatG: 0.2 })]);

  expect(day.totals.fatG).toBe(0.3);
});

describe('calculateIntakeFigures', () => {
  const figures = calculateIntakeFigures(
    groupMealsByDay([
      buildMeal({
        eatenAt: NOW - 5 * DAY_MS,
        doses: [buildDose(3)],
        estimateSource: 'ai_confirmed',
      }),
      buildMeal({ doses: [buildDose(2)] }),
      buildMeal({ doses: [buildDose(2)] }),
      buildMeal({ doses: [buildDose(0)] }),
      buildMeal({ doses: [buildDose(0)], fatG: 0 }),
    ]),
  );

  test('averages over logged days only', () => {
    expect(figures).toMatchObject({ averageDailyPills: 3.5, averageDailyLipase: 84_000 });
  });

  test('finds the highest day and the highest meal separately', () => {
    expect(figures).toMatchObject({ highestDailyLipase: 96_000, highestMealLipase: 72_000 });
  });

  test('counts meals with fat but no pills', () => {
    expect(figures.fatWithoutPillsCount).toBe(1);
  });

  test('counts AI-estimated meals', () => {
    expect(figures.aiEstimatedCount).toBe(1);
  });
});
