import { insertMeals, updateMeal } from '@/db/mealWrites';
import { deleteUserData, replaceUserData } from '@/db/userData';

import { buildDose, buildMeal, CREON, NOW, ZENPEP } from './builders';
import { buildUserData, createTestDatabase, type TestDatabase } from './testDatabase';

const STORED_MEAL = buildMeal({ doses: [buildDose(1), buildDose(2, ZENPEP)] });
const NEW_MEAL = buildMeal({ doses: [buildDose(3, ZENPEP), buildDose(4)] });
const SEED_DATA = { enzymes: [CREON, ZENPEP], meals: [STORED_MEAL] };

const OPERATIONS: Record<string, (database: TestDatabase) => Promise<unknown>> = {
  'a new meal': ({ write }) => write((orm) => insertMeals(orm, [NEW_MEAL])),
  'an edit': ({ write }) =>
    write((orm) => updateMeal(orm, STORED_MEAL.id, { doses: NEW_MEAL.doses, updatedAt: NOW })),
  'a restore': ({ write }) =>
    write((orm) =>
      replaceUserData(orm, buildUserData({ enzymes: [ZENPEP, CREON], meals: [NEW_MEAL] })),
    ),
  'delete all': deleteUserData,
};

test.each(Object.entries(OPERATIONS))(
  'a failure at any statement of %s leaves the old or the new state',
  async (_name, operation) => {
    const reference = await createTestDatabase(SEED_DATA);
    const oldState = await reference.readAll();
    reference.onStatement.mockClear();
    await operation(reference);
    const statementCount = reference.onStatement.mock.calls.length;
    const newState = await reference.readAll();
    expect(newState).not.toEqual(oldState);

    for (let failingCall = 1; failingCall <= statementCount; failingCall += 1) {
      const database = await createTestDatabase(SEED_DATA);
      database.onStatement.mockImplementation(() => {
        if (database.onStatement.mock.calls.length === failingCall) {
          throw new Error(`Injected failure: call=${failingCall}`);
        }
      });

      await expect(operation(database)).rejects.toThrow();

      expect([oldState, newState]).toContainEqual(await database.readAll());
    }
  },
);
