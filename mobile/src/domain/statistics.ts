import { calculateLipasePerGFat } from './dose';
import type { Meal, Outcome } from './meal';
import { calculateMedian } from './median';

const MEAL_SIZES = ['small', 'medium', 'large'] as const;
export type MealSize = (typeof MEAL_SIZES)[number];

/** The least fat of a meal of each size. */
export const MEAL_SIZE_MIN_FAT_G = { medium: 10, large: 30 };

export interface OutcomeSummary {
  outcomeCounts: Record<Outcome, number>;
  ratedCount: number;
  /** The number of meals in the median: those that worked and had fat. */
  medianSampleSize: number;
  medianLipasePerGFat: number | null;
}

export interface SizeSummary extends OutcomeSummary {
  size: MealSize;
}

export function summarizeOutcomes(meals: readonly Meal[]): OutcomeSummary {
  const outcomeCounts = { worked: 0, unsure: 0, didnt_work: 0, unrated: 0 };
  const workedRatios: number[] = [];
  for (const meal of meals) {
    outcomeCounts[meal.outcome] += 1;
    const ratio = meal.outcome === 'worked' ? calculateLipasePerGFat(meal) : null;
    if (ratio !== null) workedRatios.push(ratio);
  }
  return {
    outcomeCounts,
    ratedCount: meals.length - outcomeCounts.unrated,
    medianSampleSize: workedRatios.length,
    medianLipasePerGFat: calculateMedian(workedRatios),
  };
}

function classifyMealSize({ fatG }: Meal): MealSize {
  if (fatG >= MEAL_SIZE_MIN_FAT_G.large) return 'large';
  return fatG >= MEAL_SIZE_MIN_FAT_G.medium ? 'medium' : 'small';
}

export function summarizeBySize(meals: readonly Meal[]): SizeSummary[] {
  return MEAL_SIZES.map((size) => ({
    size,
    ...summarizeOutcomes(meals.filter((meal) => classifyMealSize(meal) === size)),
  }));
}
