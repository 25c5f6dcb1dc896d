import type { Meal } from '@/domain/meal';
import { buildDose, buildMeal, buildMeals, DAY_MS, HOUR_MS, NOW } from '@tests/builders';
import { createTestDatabase } from '@tests/testDatabase';

import type { Orm } from './database';
import {
  findMealToRate,
  findNameSuggestions,
  isUnusualLipaseTotal,
  listFrequentMeals,
} from './mealLookups';

async function runQuery<Result>(meals: Meal[], query: (orm: Orm) => Promise<Result>) {
  return (await createTestDatabase({ meals })).read(query);
}

describe('findMealToRate', () => {
  test.each([
    ['just under 2 hours', 2 * HOUR_MS - 1, false],
    ['2 hours', 2 * HOUR_MS, true],
    ['48 hours', 48 * HOUR_MS, true],
    ['just over 48 hours', 48 * HOUR_MS + 1, false],
  ])('decides for a meal eaten %s ago', async (_name, ageMs, isDue) => {
    const meal = buildMeal({ eatenAt: NOW - ageMs });

    expect(await runQuery([meal], (orm) => findMealToRate(orm, NOW))).toEqual(isDue ? meal : null);
  });

  test('returns the oldest unrated meal', async () => {
    const meals = buildMeals(3, (index) => ({
      eatenAt: NOW - (3 + index) * HOUR_MS,
      outcome: index === 2 ? 'worked' : 'unrated',
    }));

    expect(await runQuery(meals, (orm) => findMealToRate(orm, NOW))).toEqual(meals[1]);
  });
});

describe('listFrequentMeals', () => {
  const listFrequent = (meals: Meal[]) => runQuery(meals, (orm) => listFrequentMeals(orm, NOW));

  test('lists repeated names, most frequent first', async () => {
    const meals = [
      ...buildMeals(3, { name: 'Latte' }),
      ...buildMeals(2, { name: 'Toast' }),
      buildMeal(),
    ];

    expect(await listFrequent(meals)).toMatchObject([{ name: 'Latte' }, { name: 'Toast' }]);
  });

  test('returns the latest meal among the spellings of a name', async () => {
    const latestMeal = buildMeal({ name: 'Crème' });

    expect(
      await listFrequent([latestMeal, buildMeal({ name: 'creme', eatenAt: NOW - DAY_MS })]),
    ).toEqual([latestMeal]);
  });

  test('ignores meals from before the last 30 days', async () => {
    expect(await listFrequent([buildMeal(), buildMeal({ eatenAt: NOW - 30 * DAY_MS })])).toEqual(
      [],
    );
  });
});

describe('findNameSuggestions', () => {
  test.each([
    ['las', ['Veggie lasagne', 'Lasagne']],
    ['CREME', ['Crème brûlée']],
    ['cheese', ['Mac-and-cheese']],
    ['l', []],
    ['%%', []],
  ])('suggests for %j the names %j', async (typedName, expectedNames) => {
    const meals = [
      'lasagne',
      'Lasagne',
      'Veggie lasagne',
      'Glass of milk',
      'Mac-and-cheese',
      'Crème brûlée',
    ].map((name) => buildMeal({ name }));

    const suggestions = await runQuery(meals, (orm) => findNameSuggestions(orm, typedName));

    expect(suggestions.map(({ name }) => name)).toEqual(expectedNames);
  });
});

describe('isUnusualLipaseTotal', () => {
  test.each([
    [144_000, false],
    [144_001, true],
  ])('compares %d with three times the highest total', async (total, expected) => {
    expect(await runQuery(buildMeals(5), (orm) => isUnusualLipaseTotal(orm, total))).toBe(expected);
  });

  test('requires five meals with pills', async () => {
    const meals = [...buildMeals(4), buildMeal({ doses: [buildDose(0)] })];

    expect(await runQuery(meals, (orm) => isUnusualLipaseTotal(orm, 528_000))).toBe(false);
  });

  test('counts additional doses in the highest total', async () => {
    const meals = [buildMeal({ doses: [buildDose(2), buildDose(2)] }), ...buildMeals(5)];

    expect(await runQuery(meals, (orm) => isUnusualLipaseTotal(orm, 288_000))).toBe(false);
  });
});
