import { roundToTenths } from '@/utils/numberFormatting';

import { calculateTotalLipase, calculateTotalPills } from './dose';
import type { Meal } from './meal';

export interface MealTotals {
  lipaseUnits: number;
  pills: number;
  fatG: number;
  proteinG: number;
}

export function calculateMealTotals(meals: readonly Meal[]): MealTotals {
  const doses = meals.flatMap((meal) => meal.doses);
  return {
    lipaseUnits: calculateTotalLipase(doses),
    pills: calculateTotalPills(doses),
    fatG: roundToTenths(meals.reduce((total, meal) => total + meal.fatG, 0)),
    proteinG: roundToTenths(meals.reduce((total, meal) => total + meal.proteinG, 0)),
  };
}

export function findHighestLipaseTotal(meals: readonly Meal[]): number {
  return meals.reduce((max, meal) => Math.max(max, calculateTotalLipase(meal.doses)), 0);
}
