import { commonText } from '@/locales/en/common';

import { calculateLipasePerGFat, calculateTotalPills } from './dose';
import { formatDoseStrengths, formatUnits } from './doseFormatting';
import type { Meal } from './meal';

/** Lists what was eaten and taken: "30 g fat", "34 g protein", "2 pills". */
export function listMealAmounts(meal: Meal): string[] {
  return [
    commonText.formatFat(meal.fatG),
    commonText.formatProtein(meal.proteinG),
    commonText.formatPills(calculateTotalPills(meal.doses)),
  ];
}

/** Lists the ratio with its terms: "30 g fat", "2 × 24,000", "1,600 per g". */
export function listRatioTerms(meal: Meal): string[] {
  return [
    commonText.formatFat(meal.fatG),
    formatDoseStrengths(meal.doses),
    commonText.formatRatio(formatUnits(calculateLipasePerGFat(meal))),
  ];
}
