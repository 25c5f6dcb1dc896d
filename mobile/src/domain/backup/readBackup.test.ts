import set from 'lodash/set';

import { describeBackupProblem } from '@/locales/en/backupProblems';
import { buildMeal, NOW } from '@tests/builders';
import { buildUserData, readBackupText } from '@tests/testDatabase';

import { serializeBackup } from './backupFormat';
import { readBackup } from './readBackup';

const MEALS = [buildMeal({ id: 'first', notes: 'Two\nlines' }), buildMeal({ id: 'second' })];
const BACKUP_TEXT = serializeBackup({ ...buildUserData({ meals: MEALS }), createdAt: NOW });

function editBackup(path: string, value: unknown) {
  return JSON.stringify(set(JSON.parse(BACKUP_TEXT), path, value));
}

function reverseKeys(_key: string, value: unknown) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test.each([
  ['a byte-order mark', `\ufeff${BACKUP_TEXT}`],
  [
    'tabs and CRLF line ends',
    JSON.stringify(JSON.parse(BACKUP_TEXT), null, '\t').replace(/\n/g, '\r\n'),
  ],
  ['another key order', JSON.stringify(JSON.parse(BACKUP_TEXT), reverseKeys)],
])('readBackup reads the same meals with %s', async (_name, text) => {
  expect((await readBackupText(text)).backup?.meals).toEqual(MEALS);
});

test('readBackup reports every truncation as damage', async () => {
  for (let length = 1; length < BACKUP_TEXT.length; length += 1) {
    expect(await readBackupText(BACKUP_TEXT.slice(0, length))).toEqual({
      problem: { kind: 'damaged' },
    });
  }
});

test.each([
  ['', 'empty'],
  ['<!doctype html>', 'not_a_backup'],
  ['null', 'not_a_backup'],
  ['{"meals":[]}', 'not_a_backup'],
])('readBackup rejects %j as %s', async (text, kind) => {
  expect(await readBackupText(text)).toEqual({ problem: { kind } });
});

test.each([
  ['version', 2, 'is from a newer version of WithMeals'],
  ['createdAt', NOW / 1_000, 'out of range (time created)'],
  ['meals', undefined, 'is missing a value (meals)'],
  ['meals[1].fatG', 500.1, 'out of range (meal 2, fat)'],
  ['meals[1].fatG', 12.55, "isn't valid (meal 2, fat)"],
  ['meals[1].fatG', '12', "isn't valid (meal 2, fat)"],
  ['meals[0].eatenAt', 9e15, 'out of range (meal 1, time eaten)'],
  ['meals[0].outcome', 'great', "isn't valid (meal 1, outcome)"],
  ['meals[0].doses', [], 'out of range (meal 1, doses)'],
  ['meals[0].doses[0].pills', 31, 'out of range (meal 1, dose 1, pills)'],
  ['enzymes[0].lipaseUnitsPerPill', 999, 'out of range (enzyme 1, lipase per pill)'],
  ['meals[1].id', 'first', 'two entries with the same ID (meal 2)'],
  ['meals[0].doses[0].enzymeId', 'absent', "doesn't contain (meal 1, dose 1, enzyme)"],
  ['meals[0].repeatedFromId', 'absent', "doesn't contain (meal 1, repeated meal)"],
  ['settings.activeEnzymeId', 'absent', "doesn't contain (settings, active enzyme)"],
  ['enzymes[0].archived', true, "isn't valid (settings, active enzyme)"],
])(
  'a backup with %s = %j gets a message that names the cause',
  async (path, value, expectedMessage) => {
    const { problem } = await readBackupText(editBackup(path, value));

    expect(describeBackupProblem(problem!)).toContain(expectedMessage);
  },
);

test('readBackup refuses a file over 100 MB without reading it', async () => {
  const readText = jest.fn();

  expect(await readBackup({ sizeBytes: 100_000_001, readText })).toEqual({
    problem: { kind: 'too_large' },
  });
  expect(readText).not.toHaveBeenCalled();
});
