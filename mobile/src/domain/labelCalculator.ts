import { z } from 'zod';

import { labelText } from '@/locales/en/label';
import { parseGrams } from '@/utils/numberParsing';

import {
  createNumberFieldSchema,
  createOptionalNumberFieldSchema,
  type NumberFieldRules,
} from './fieldSchemas';
import { GRAMS_RANGE, NUTRIENT_NAMES, type NutrientName } from './meal';

/** Labels and servings use two decimal places, as in 0.25. */
const DECIMAL_PLACES = 2;

const gramsRules: NumberFieldRules = {
  parse: (text) => parseGrams(text, DECIMAL_PLACES),
  range: GRAMS_RANGE,
  messages: { too_many_decimals: labelText.decimalsError },
};

const labelItemSchema = z.object({
  basis: z.enum(['per_100_g', 'per_serving']),
  fatG: createNumberFieldSchema(gramsRules),
  proteinG: createOptionalNumberFieldSchema(gramsRules),
  carbsG: createOptionalNumberFieldSchema(gramsRules),
  /** Grams eaten for `per_100_g`, and the number of servings for `per_serving`. */
  amount: createNumberFieldSchema({ ...gramsRules, range: { min: 0.01, max: 5_000 } }),
});

export type LabelItem = z.output<typeof labelItemSchema>;

export const labelFormSchema = z.object({
  items: z.array(labelItemSchema).superRefine((items, context) => {
    items.forEach((item, index) => {
      for (const nutrient of NUTRIENT_NAMES) {
        const message = findNutrientError(item, items, nutrient);
        if (message) context.addIssue({ code: 'custom', message, path: [index, nutrient] });
      }
    });
  }),
});

export type LabelFormValues = z.input<typeof labelFormSchema>;
export type LabelTotals = Partial<Record<NutrientName, number>>;

function findNutrientError(
  item: LabelItem,
  items: readonly LabelItem[],
  nutrient: NutrientName,
): string | null {
  const grams = item[nutrient];
  if (grams === null) {
    // Counting a blank as 0 would understate the total.
    return items.some((other) => other[nutrient] !== null) ? labelText.incompleteError : null;
  }
  return item.basis === 'per_100_g' && grams > 100 ? labelText.over100Error : null;
}

export function createBlankLabelItem(basis: LabelItem['basis']): LabelFormValues['items'][number] {
  return { basis, fatG: '', proteinG: '', carbsG: '', amount: '' };
}

/** Integer micrograms hold the product of two values with two decimal places exactly. */
function calculateMicrograms(item: LabelItem, grams: number): number {
  const product = Math.round(grams * 100) * Math.round(item.amount * 100);
  return item.basis === 'per_100_g' ? product : product * 100;
}

/** Sums each nutrient that the items state, and rounds once, to one decimal place. */
export function calculateLabelTotals(items: readonly LabelItem[]): LabelTotals {
  const totals: LabelTotals = {};
  for (const nutrient of NUTRIENT_NAMES) {
    if (items.every((item) => item[nutrient] === null)) continue;
    const micrograms = items.reduce(
      (sum, item) => sum + calculateMicrograms(item, item[nutrient] ?? 0),
      0,
    );
    totals[nutrient] = Math.round(micrograms / 100_000) / 10;
  }
  return totals;
}

export function exceedsMealLimit(totals: LabelTotals): boolean {
  return Object.values(totals).some((grams) => grams > GRAMS_RANGE.max);
}
