import { buildDose, buildMeal, CREON, ZENPEP } from '@tests/builders';
import { createTestDatabase } from '@tests/testDatabase';

import { addEnzyme, archiveEnzyme, deleteEnzyme, isEnzymeUsed } from './enzymes';

const MIXED_MEAL_DATA = {
  enzymes: [CREON, ZENPEP],
  meals: [buildMeal({ doses: [buildDose(1), buildDose(1, ZENPEP)] })],
};

test('archiveEnzyme rejects the active enzyme', async () => {
  const database = await createTestDatabase();

  await expect(database.write((orm) => archiveEnzyme(orm, CREON.id))).rejects.toThrow(
    'Enzyme is active: id=creon',
  );
});

test('deleteEnzyme rejects the active enzyme', async () => {
  const database = await createTestDatabase();

  await expect(database.write((orm) => deleteEnzyme(orm, CREON.id))).rejects.toThrow(
    'delete from "enzymes"',
  );
});

test('deleteEnzyme rejects an enzyme that a meal uses', async () => {
  const database = await createTestDatabase(MIXED_MEAL_DATA);

  await expect(database.write((orm) => deleteEnzyme(orm, ZENPEP.id))).rejects.toThrow(
    'delete from "enzymes"',
  );
});

test('isEnzymeUsed sees an additional dose', async () => {
  const database = await createTestDatabase(MIXED_MEAL_DATA);

  expect(await database.read((orm) => isEnzymeUsed(orm, ZENPEP.id))).toBe(true);
});

test('addEnzyme unarchives an identical enzyme in place of adding a duplicate', async () => {
  const database = await createTestDatabase({ enzymes: [CREON, { ...ZENPEP, archived: true }] });

  await database.write((orm) => addEnzyme(orm, { ...ZENPEP, id: 'duplicate' }));

  expect((await database.readAll()).enzymes).toEqual([CREON, ZENPEP]);
});
