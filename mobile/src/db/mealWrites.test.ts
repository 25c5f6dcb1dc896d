import { buildDose, buildMeal, CREON, NOW, ZENPEP } from '@tests/builders';
import { createTestDatabase } from '@tests/testDatabase';

import { deleteMeal, updateMeal } from './mealWrites';

const MIXED_MEAL = buildMeal({ doses: [buildDose(2), buildDose(1, ZENPEP), buildDose(3)] });
const SEED_DATA = { enzymes: [CREON, ZENPEP], meals: [MIXED_MEAL] };

test('updateMeal changes only the given fields', async () => {
  const database = await createTestDatabase(SEED_DATA);

  await database.write((orm) =>
    updateMeal(orm, MIXED_MEAL.id, { outcome: 'worked', updatedAt: NOW }),
  );

  expect(await database.listMeals()).toEqual([
    { ...MIXED_MEAL, outcome: 'worked', updatedAt: NOW },
  ]);
});

test('updateMeal removes the doses that the meal no longer has', async () => {
  const database = await createTestDatabase(SEED_DATA);
  const doses = [buildDose(4, ZENPEP)];

  await database.write((orm) => updateMeal(orm, MIXED_MEAL.id, { doses, updatedAt: NOW }));

  expect((await database.listMeals())[0].doses).toEqual(doses);
});

test('updateMeal rejects an unknown ID', async () => {
  const database = await createTestDatabase();

  await expect(
    database.write((orm) => updateMeal(orm, 'absent', { updatedAt: NOW })),
  ).rejects.toThrow('Meal not found: id=absent');
});

test('deleteMeal clears repeatedFromId on the repeats of the meal', async () => {
  const source = buildMeal();
  const repeat = buildMeal({ repeatedFromId: source.id });
  const database = await createTestDatabase({ meals: [source, repeat] });

  await database.write((orm) => deleteMeal(orm, source.id));

  expect(await database.listMeals()).toEqual([{ ...repeat, repeatedFromId: null }]);
});
