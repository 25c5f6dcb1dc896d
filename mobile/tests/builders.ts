import { createEnzymeSnapshot, type Dose } from '@/domain/dose';
import type { StoredEnzyme } from '@/domain/enzyme';
import type { Meal } from '@/domain/meal';

/** 10 March 2026, 18:30 in Los Angeles, which is the zone that jest.config.js sets. */
export const NOW = Date.parse('2026-03-10T18:30:00-07:00');
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const PROPERTY_OPTIONS = { seed: 20260310 };

let mealSequence = 0;

export function buildEnzyme(overrides: Partial<StoredEnzyme> = {}): StoredEnzyme {
  return {
    id: 'creon',
    name: 'Creon 24,000',
    lipaseUnitsPerPill: 24_000,
    proteaseUnitsPerPill: null,
    isCustom: false,
    archived: false,
    createdAt: 0,
    ...overrides,
  };
}

export const CREON = buildEnzyme();
export const ZENPEP = buildEnzyme({
  id: 'zenpep',
  name: 'Zenpep 10,000',
  lipaseUnitsPerPill: 10_000,
  createdAt: 1,
});

export function buildDose(pills: number, enzyme = CREON): Dose {
  return { ...createEnzymeSnapshot(enzyme), pills };
}

/** By default: 30 g fat and 2 pills of 24,000, eaten an hour before `NOW`, and unrated. */
export function buildMeal(overrides: Partial<Meal> = {}): Meal {
  mealSequence += 1;
  const { eatenAt = NOW - HOUR_MS } = overrides;
  return {
    id: `meal-${String(mealSequence).padStart(6, '0')}`,
    name: 'Salmon and rice',
    eatenAt,
    fatG: 30,
    proteinG: 20,
    carbsG: null,
    doses: [buildDose(2)],
    outcome: 'unrated',
    notes: null,
    estimateSource: 'manual',
    repeatedFromId: null,
    createdAt: eatenAt,
    updatedAt: eatenAt,
    ...overrides,
  };
}

export function buildMeals(
  count: number,
  overrides: Partial<Meal> | ((index: number) => Partial<Meal>) = {},
): Meal[] {
  return Array.from({ length: count }, (_, index) =>
    buildMeal(typeof overrides === 'function' ? overrides(index) : overrides),
  );
}

/** Builds a meal that worked, with one pill of `lipaseUnits`. */
export function buildWorkedMeal(fatG: number, lipaseUnits: number): Meal {
  const enzyme = buildEnzyme({ lipaseUnitsPerPill: lipaseUnits });
  return buildMeal({ fatG, doses: [buildDose(1, enzyme)], outcome: 'worked' });
}
