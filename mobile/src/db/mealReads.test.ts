import fc from 'fast-check';

import { applyMealChange, mergeMealPages } from '@/domain/mealList';
import { splitSearchTerms } from '@/utils/searchKey';
import { buildMeal, buildMeals, PROPERTY_OPTIONS } from '@tests/builders';
import { createTestDatabase } from '@tests/testDatabase';

import { listMealPage, listMealsBetween } from './mealReads';
import { deleteMeal, insertMeals } from './mealWrites';

test('listMealPage orders by eatenAt, then createdAt, then id, all descending', async () => {
  const meals = [
    buildMeal({ id: 'a', eatenAt: 2, createdAt: 1 }),
    buildMeal({ id: 'b', eatenAt: 1, createdAt: 2 }),
    buildMeal({ id: 'd', eatenAt: 1, createdAt: 1 }),
    buildMeal({ id: 'c', eatenAt: 1, createdAt: 1 }),
  ];
  const database = await createTestDatabase({ meals: [...meals].reverse() });

  expect(await database.read((orm) => listMealPage(orm, 0, []))).toEqual({ meals, hasMore: false });
});

test.each([
  ['CREME', ['Crème brûlée']],
  ['bloat', ['Toast']],
  ['brulee creme', ['Crème brûlée']],
  ['%', ['2% milk']],
  ['_', ['a_b']],
  ["'", ['Shepherd’s pie']],
  ['"; drop table meals', []],
])('a search for %j finds %j', async (searchText, expectedNames) => {
  const meals = ['Crème brûlée', '2% milk', 'a_b', 'Shepherd’s pie'].map((name) =>
    buildMeal({ name }),
  );
  const database = await createTestDatabase({
    meals: [...meals, buildMeal({ name: 'Toast', notes: 'Bloated' })],
  });

  const page = await database.read((orm) => listMealPage(orm, 0, splitSearchTerms(searchText)));

  expect(page.meals.map(({ name }) => name)).toEqual(expectedNames);
});

test('paging on after applyMealChange yields each stored meal once, for any write', async () => {
  const meals = buildMeals(45, (index) => ({ id: `id-${index}`, eatenAt: index % 5 }));
  const writeArbitrary = fc.record({ index: fc.nat(55), eatenAt: fc.option(fc.nat(5)) });

  await fc.assert(
    fc.asyncProperty(writeArbitrary, async ({ index, eatenAt }) => {
      const database = await createTestDatabase({ meals });
      const firstPage = await database.read((orm) => listMealPage(orm, 0, []));
      const mealId = `id-${index}`;
      const meal = eatenAt === null ? null : buildMeal({ id: mealId, eatenAt });

      await database.write((orm) => deleteMeal(orm, mealId));
      if (meal) await database.write((orm) => insertMeals(orm, [meal]));
      const editedPage = applyMealChange(firstPage, { mealId, meal }, []);
      const nextPage = await database.read((orm) => listMealPage(orm, editedPage.meals.length, []));

      expect(mergeMealPages([editedPage, nextPage]).meals).toEqual(await database.listMeals());
    }),
    PROPERTY_OPTIONS,
  );
});

test('listMealsBetween includes the start and excludes the end', async () => {
  const database = await createTestDatabase({ meals: buildMeals(4, (eatenAt) => ({ eatenAt })) });

  expect(await database.read((orm) => listMealsBetween(orm, 1, 3))).toMatchObject([
    { eatenAt: 2 },
    { eatenAt: 1 },
  ]);
});
