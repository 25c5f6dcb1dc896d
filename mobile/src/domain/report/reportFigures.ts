import { startOfDay } from 'date-fns/startOfDay';

import { groupBy } from '@/utils/groupBy';

import { calculateTotalPills } from '../dose';
import type { Meal } from '../meal';
import { calculateMealTotals, findHighestLipaseTotal, type MealTotals } from '../mealTotals';

const KILOGRAMS_PER_POUND = 0.45359237;

/** A local calendar day that has at least one meal. */
export interface LoggedDay {
  date: number;
  meals: Meal[];
  totals: MealTotals;
}

export interface IntakeFigures {
  loggedDayCount: number;
  averageDailyPills: number;
  averageDailyLipase: number;
  highestDailyLipase: number;
  highestMealLipase: number;
  fatWithoutPillsCount: number;
  aiEstimatedCount: number;
}

/** Groups meals by local day, keeping their order. */
export function groupMealsByDay(meals: readonly Meal[]): LoggedDay[] {
  return groupBy(meals, (meal) => startOfDay(meal.eatenAt).getTime()).map(([date, dayMeals]) => ({
    date,
    meals: dayMeals,
    totals: calculateMealTotals(dayMeals),
  }));
}

/** Expects at least one day. */
export function calculateIntakeFigures(days: readonly LoggedDay[]): IntakeFigures {
  const meals = days.flatMap((day) => day.meals);
  const { pills, lipaseUnits } = calculateMealTotals(meals);
  return {
    loggedDayCount: days.length,
    averageDailyPills: pills / days.length,
    averageDailyLipase: lipaseUnits / days.length,
    highestDailyLipase: days.reduce((max, day) => Math.max(max, day.totals.lipaseUnits), 0),
    highestMealLipase: findHighestLipaseTotal(meals),
    fatWithoutPillsCount: meals.filter(
      (meal) => meal.fatG > 0 && calculateTotalPills(meal.doses) === 0,
    ).length,
    aiEstimatedCount: meals.filter((meal) => meal.estimateSource === 'ai_confirmed').length,
  };
}

export function convertToKilograms(weight: number, unit: 'kg' | 'lb'): number {
  return unit === 'lb' ? weight * KILOGRAMS_PER_POUND : weight;
}
