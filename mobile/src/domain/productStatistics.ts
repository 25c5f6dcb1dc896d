import { groupBy } from '@/utils/groupBy';

import { calculateUnitsPerGram, type Dose, type EnzymeSnapshot } from './dose';
import type { Meal } from './meal';
import { calculateMedian } from './median';
import { type OutcomeSummary, summarizeOutcomes } from './statistics';

/** The one product taken with a meal, or the reason why there is not exactly one. */
export type ProductGroup = EnzymeSnapshot | 'mixed' | 'no_pills';

export interface ProductSummary extends OutcomeSummary {
  key: string;
  product: ProductGroup;
  medianProteasePerGProtein: number | null;
}

export interface ProductUse {
  product: EnzymeSnapshot;
  firstUsedAt: number;
  lastUsedAt: number;
}

export function isSingleProduct(product: ProductGroup): product is EnzymeSnapshot {
  return typeof product !== 'string';
}

/** Not the enzyme's ID, because users can edit an enzyme into another brand or strength. */
function getProductKey(product: ProductGroup): string {
  return isSingleProduct(product)
    ? `${product.enzymeNameSnapshot}:${product.lipaseUnitsPerPillSnapshot}`
    : product;
}

function listTakenDoses(meal: Meal): Dose[] {
  return meal.doses.filter((dose) => dose.pills > 0);
}

function classifyProduct(meal: Meal): ProductGroup {
  const [firstDose, ...otherDoses] = listTakenDoses(meal);
  if (!firstDose) return 'no_pills';
  return otherDoses.every((dose) => getProductKey(dose) === getProductKey(firstDose))
    ? firstDose
    : 'mixed';
}

function calculateProteasePerGProtein(meal: Meal): number | null {
  let totalProtease = 0;
  for (const { pills, proteaseUnitsPerPillSnapshot } of listTakenDoses(meal)) {
    if (proteaseUnitsPerPillSnapshot === null) return null;
    totalProtease += pills * proteaseUnitsPerPillSnapshot;
  }
  return calculateUnitsPerGram(totalProtease, meal.proteinG);
}

/** Returns null if the meals have several protease strengths, whose units may not be comparable. */
function calculateProteaseMedian(meals: readonly Meal[]): number | null {
  const workedMeals = meals.filter((meal) => meal.outcome === 'worked');
  const strengths = new Set<number | null>();
  for (const meal of workedMeals) {
    for (const dose of listTakenDoses(meal)) strengths.add(dose.proteaseUnitsPerPillSnapshot);
  }
  strengths.delete(null);
  if (strengths.size > 1) return null;

  return calculateMedian(
    workedMeals.map(calculateProteasePerGProtein).filter((ratio) => ratio !== null),
  );
}

/**
 * Lists single products in the order in which `meals` first has them, and then the other groups.
 */
export function summarizeByProduct(meals: readonly Meal[]): ProductSummary[] {
  const groups = groupBy(meals, (meal) => getProductKey(classifyProduct(meal)));
  const summaries = groups.map(([key, groupMeals]) => {
    const product = classifyProduct(groupMeals[0]);
    const medianProteasePerGProtein = isSingleProduct(product)
      ? calculateProteaseMedian(groupMeals)
      : null;
    return { key, product, medianProteasePerGProtein, ...summarizeOutcomes(groupMeals) };
  });
  return [
    ...summaries.filter(({ product }) => isSingleProduct(product)),
    ...summaries.filter(({ product }) => !isSingleProduct(product)),
  ];
}

export function listProductUses(mealsOldestFirst: readonly Meal[]): ProductUse[] {
  const uses = new Map<string, ProductUse>();
  for (const meal of mealsOldestFirst) {
    for (const product of listTakenDoses(meal)) {
      const key = getProductKey(product);
      const firstUsedAt = uses.get(key)?.firstUsedAt ?? meal.eatenAt;
      uses.set(key, { product, firstUsedAt, lastUsedAt: meal.eatenAt });
    }
  }
  return [...uses.values()];
}
