import fc from 'fast-check';

import type { Meal } from '@/domain/meal';
import { buildMeal, buildMeals, PROPERTY_OPTIONS } from '@tests/builders';
import { createTestDatabase } from '@tests/testDatabase';

import { findSimilarMeals } from './similarMeals';

async function findSimilar(meals: Meal[], fatG: number, excludedMealId: string | null = null) {
  const database = await createTestDatabase({ meals });
  return database.read((orm) => findSimilarMeals(orm, fatG, excludedMealId));
}

test('the tolerance is exactly 10.0 g, inclusive', async () => {
  const meals = [10, 10.1, 30.1, 30.2].map((fatG) => buildMeal({ fatG }));

  expect((await findSimilar(meals, 20.1)).latestMeals).toMatchObject([
    { fatG: 30.1 },
    { fatG: 10.1 },
  ]);
});

test('the meal being edited is excluded', async () => {
  const meal = buildMeal({ outcome: 'worked' });

  expect(await findSimilar([meal], 30, meal.id)).toEqual({
    latestMeals: [],
    earlierWorkedMeal: null,
  });
});

test('the latest meal that worked is added when none of the last three did', async () => {
  const meals = buildMeals(5, (index) => ({
    eatenAt: index,
    outcome: index < 2 ? 'worked' : 'unsure',
  }));

  expect((await findSimilar(meals, 30)).earlierWorkedMeal).toEqual(meals[1]);
});

test('no earlier meal is added when one of the last three worked', async () => {
  expect(
    (await findSimilar(buildMeals(5, { outcome: 'worked' }), 30)).earlierWorkedMeal,
  ).toBeNull();
});

test('the result equals a filter over the whole log', async () => {
  const mealArbitrary = fc
    .record({ fatG: fc.nat(8).map((step) => step * 5), eatenAt: fc.nat(4) })
    .map(buildMeal);

  await fc.assert(
    fc.asyncProperty(
      fc.array(mealArbitrary, { minLength: 15 }),
      fc.nat(50),
      async (meals, fatG) => {
        const database = await createTestDatabase({ meals });
        const expected = (await database.listMeals()).filter(
          (meal) => Math.abs(meal.fatG - fatG) <= 10,
        );

        const { latestMeals } = await database.read((orm) => findSimilarMeals(orm, fatG, null));

        expect(latestMeals).toEqual(expected.slice(0, 3));
      },
    ),
    PROPERTY_OPTIONS,
  );
});
