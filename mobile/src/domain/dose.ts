import { convertToTenths } from '@/utils/numberFormatting';

import type { StoredEnzyme } from './enzyme';

export const PILLS_RANGE = { min: 0, max: 30 } as const;
export const MAX_DOSES_PER_MEAL = 3;

/** An enzyme as it was when the meal was logged. Later edits to the enzyme do not change it. */
export interface EnzymeSnapshot {
  enzymeId: string;
  enzymeNameSnapshot: string;
  lipaseUnitsPerPillSnapshot: number;
  proteaseUnitsPerPillSnapshot: number | null;
}

export interface Dose extends EnzymeSnapshot {
  pills: number;
}

export function createEnzymeSnapshot(enzyme: StoredEnzyme): EnzymeSnapshot {
  return {
    enzymeId: enzyme.id,
    enzymeNameSnapshot: enzyme.name,
    lipaseUnitsPerPillSnapshot: enzyme.lipaseUnitsPerPill,
    proteaseUnitsPerPillSnapshot: enzyme.proteaseUnitsPerPill,
  };
}

export function calculateTotalLipase(doses: readonly Dose[]): number {
  return doses.reduce((total, dose) => total + dose.pills * dose.lipaseUnitsPerPillSnapshot, 0);
}

export function calculateTotalPills(doses: readonly Dose[]): number {
  return doses.reduce((total, dose) => total + dose.pills, 0);
}

/** Returns null when `grams` is 0. Divides integers, so that an exact half rounds up on display. */
export function calculateUnitsPerGram(units: number, grams: number): number | null {
  return grams > 0 ? (units * 10) / convertToTenths(grams) : null;
}

/** Returns the meal's lipase per gram of fat, or null when it has no fat. */
export function calculateLipasePerGFat(meal: {
  doses: readonly Dose[];
  fatG: number;
}): number | null {
  return calculateUnitsPerGram(calculateTotalLipase(meal.doses), meal.fatG);
}
