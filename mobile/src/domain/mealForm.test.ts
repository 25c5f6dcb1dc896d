import { buildMeal, CREON, DAY_MS, HOUR_MS, NOW } from '@tests/builders';

import { createMealFormSchema, createMealFormValues, type MealFormValues } from './mealForm';

function parseEditedMeal(changes: Partial<MealFormValues>, meal = buildMeal()) {
  const source = { mode: 'edit', meal } as const;
  const values = createMealFormValues(source, [{ ...CREON, isActive: true }], NOW);
  return createMealFormSchema(source).safeParse({ ...values, ...changes });
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));

test.each([
  ['trims the name', { name: '  Toast ' }, { name: 'Toast' }],
  ['counts an emoji as one character', { name: '🧀'.repeat(80) }, { name: '🧀'.repeat(80) }],
  ['accepts 500 g', { fatG: '500' }, { fatG: 500 }],
  ['stores blank carbs as null', { carbsG: ' ' }, { carbsG: null }],
  ['keeps 0 g of carbs', { carbsG: '0' }, { carbsG: 0 }],
  ['stores blank notes as null', { notes: ' \n' }, { notes: null }],
  ['accepts a time one hour ahead', { eatenAt: NOW + HOUR_MS }, { eatenAt: NOW + HOUR_MS }],
])('the meal schema %s', (_name, changes, expected) => {
  expect(parseEditedMeal(changes).data).toMatchObject(expected);
});

test.each([
  ['a blank name', { name: '  ' }, 'A name is required'],
  ['an 81-character name', { name: 'x'.repeat(81) }, 'Too long: use 80 characters or fewer'],
  ['500.1 g', { proteinG: '500.1' }, 'Enter a number from 0 to 500'],
  [
    '2,001 characters of notes',
    { notes: 'x'.repeat(2_001) },
    'Too long: use 2,000 characters or fewer',
  ],
  [
    'a time over one hour ahead',
    { eatenAt: NOW + HOUR_MS + 1 },
    "The time can't be more than 1 hour in the future",
  ],
])('the meal schema rejects %s', (_name, changes, message) => {
  expect(parseEditedMeal(changes).error?.issues).toMatchObject([{ message }]);
});

test('a stored time stays valid after the clock has moved back', () => {
  expect(parseEditedMeal({}, buildMeal({ eatenAt: NOW + DAY_MS })).success).toBe(true);
});
