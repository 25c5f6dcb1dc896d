import { buildDose, buildMeal, ZENPEP } from '@tests/builders';
import { createTestDatabase } from '@tests/testDatabase';

import { insertMeals } from './mealWrites';

test('a rollback keeps a concurrent write', async () => {
  const database = await createTestDatabase();
  const keptMeal = buildMeal();

  await Promise.allSettled([
    database.write(async (orm) => {
      await insertMeals(orm, [buildMeal()]);
      throw new Error('Injected failure');
    }),
    database.write((orm) => insertMeals(orm, [keptMeal])),
  ]);

  expect(await database.listMeals()).toEqual([keptMeal]);
});

test.each([
  ['fat_tenths_range', { fatG: 500.1 }],
  ['carbs_tenths_range', { carbsG: -1 }],
  ['pills_range', { doses: [buildDose(31)] }],
  ['pills_range', { doses: [buildDose(1), buildDose(1.5)] }],
  ['dose_index_range', { doses: Array(4).fill(buildDose(1)) }],
  ['name_length', { name: '' }],
  ['outcome_enum', { outcome: 'great' }],
  ['FOREIGN KEY', { doses: [buildDose(1, ZENPEP)] }],
])('the %s constraint rejects an invalid meal', async (constraint, overrides) => {
  const database = await createTestDatabase();

  await expect(
    database.write((orm) => insertMeals(orm, [buildMeal(overrides)])),
  ).rejects.toHaveProperty('cause.message', expect.stringContaining(constraint));
});
