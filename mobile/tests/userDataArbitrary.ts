import fc from 'fast-check';

import type { UserData } from '@/domain/backup/backupFormat';
import { ESTIMATE_SOURCES, OUTCOMES } from '@/domain/meal';

const ENZYME_IDS = ['active', 'other'];

function createTextArbitrary(maxLength: number) {
  return fc
    .string({ unit: 'grapheme-composite', maxLength })
    .map((text) => text.trim())
    .filter((text) => text !== '');
}

const name = createTextArbitrary(80);
const instant = fc.integer({ min: -1e12, max: 4e12 });
const grams = fc.nat(5_000).map((tenths) => tenths / 10);
const lipase = fc.integer({ min: 1_000, max: 100_000 });
const protease = fc.option(fc.integer({ min: 1, max: 1_000_000 }));

const enzymes = ENZYME_IDS.map((id) =>
  fc.record({
    id: fc.constant(id),
    name,
    lipaseUnitsPerPill: lipase,
    proteaseUnitsPerPill: protease,
    isCustom: fc.boolean(),
    archived: id === 'active' ? fc.constant(false) : fc.boolean(),
    createdAt: instant,
  }),
);

const dose = fc.record({
  enzymeId: fc.constantFrom(...ENZYME_IDS),
  pills: fc.nat(30),
  enzymeNameSnapshot: name,
  lipaseUnitsPerPillSnapshot: lipase,
  proteaseUnitsPerPillSnapshot: protease,
});

function createMealArbitrary(id: string, mealIds: string[]) {
  return fc.record({
    id: fc.constant(id),
    name,
    eatenAt: instant,
    fatG: grams,
    proteinG: grams,
    carbsG: fc.option(grams),
    doses: fc.array(dose, { minLength: 1, maxLength: 3 }),
    outcome: fc.constantFrom(...OUTCOMES),
    notes: fc.option(createTextArbitrary(2_000)),
    estimateSource: fc.constantFrom(...ESTIMATE_SOURCES),
    repeatedFromId: fc.option(fc.constantFrom(...mealIds)),
    createdAt: instant,
    updatedAt: instant,
  });
}

export const userDataArbitrary: fc.Arbitrary<UserData> = fc.record({
  settings: fc.record({
    activeEnzymeId: fc.constant('active'),
    onboarded: fc.constant(true),
    lastBackupAt: fc.integer({ min: 1e12, max: 4e12 }),
    backupNoticeDismissedAt: fc.option(instant),
  }),
  enzymes: fc.tuple(...enzymes),
  meals: fc
    .uniqueArray(fc.uuid())
    .chain((ids) => fc.tuple(...ids.map((id) => createMealArbitrary(id, ids)))),
});
