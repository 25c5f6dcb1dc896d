import { reviewText } from '@/locales/en/review';
import { groupBy } from '@/utils/groupBy';
import { formatDecimal } from '@/utils/numberFormatting';

import { calculateTotalLipase } from './dose';
import type { Meal } from './meal';
import { findHighestLipaseTotal } from './mealTotals';
import { summarizeOutcomes } from './statistics';

/** The space around the plot for tick labels and axis titles, in multiples of the font size. */
const MARGINS_EM = { top: 2.6, right: 1.5, bottom: 3.6, left: 4.2 };
const TICK_STEP_MULTIPLIERS = [1, 2, 2.5, 5];
const MAX_TICK_INTERVALS = 5;
const MIN_FAT_STEP_G = 1;
const MIN_LIPASE_STEP = 1_000;

export interface Position {
  x: number;
  y: number;
}

/** The meals that are drawn at one pixel. */
export interface ChartPoint extends Position {
  meals: Meal[];
}

export interface ChartLabel extends Position {
  text: string;
  anchor: 'start' | 'middle' | 'end';
}

export interface ChartSize {
  width: number;
  height: number;
  fontSize: number;
}

export interface ChartLayout extends ChartSize {
  /** A summary for screen readers. */
  description: string;
  /** SVG path data for the horizontal grid lines. */
  gridPath: string;
  labels: ChartLabel[];
  points: ChartPoint[];
}

/** Returns evenly spaced round values from 0 to at least `maxValue`. */
export function calculateTicks(maxValue: number, minStep: number): number[] {
  const smallestStep = Math.max(minStep, maxValue / MAX_TICK_INTERVALS);
  const magnitude = 10 ** Math.floor(Math.log10(smallestStep));
  const step =
    magnitude *
    (TICK_STEP_MULTIPLIERS.find((multiplier) => multiplier * magnitude >= smallestStep) ?? 10);
  const intervalCount = Math.max(1, Math.ceil(maxValue / step));
  return Array.from({ length: intervalCount + 1 }, (_, index) => index * step);
}

function formatLipaseTick(units: number): string {
  if (units === 0) return '0';
  return units >= 1_000_000 ? `${units / 1_000_000}M` : `${units / 1_000}k`;
}

/** Lays out rated meals that had fat, with fat on the x-axis and total lipase on the y-axis. */
export function calculateChartLayout(
  meals: readonly Meal[],
  { width, height, fontSize }: ChartSize,
): ChartLayout {
  const chartedMeals = meals.filter((meal) => meal.outcome !== 'unrated' && meal.fatG > 0);
  const maxFatG = chartedMeals.reduce((max, meal) => Math.max(max, meal.fatG), 0);
  const fatTicks = calculateTicks(maxFatG, MIN_FAT_STEP_G);
  const lipaseTicks = calculateTicks(findHighestLipaseTotal(chartedMeals), MIN_LIPASE_STEP);

  const left = MARGINS_EM.left * fontSize;
  const right = width - MARGINS_EM.right * fontSize;
  const bottom = height - MARGINS_EM.bottom * fontSize;
  const pixelsPerGram = (right - left) / Math.max(...fatTicks);
  const pixelsPerUnit = (bottom - MARGINS_EM.top * fontSize) / Math.max(...lipaseTicks);
  const scaleFat = (fatG: number): number => Math.round(left + fatG * pixelsPerGram);
  const scaleLipase = (units: number): number => Math.round(bottom - units * pixelsPerUnit);

  const locateMeal = (meal: Meal): Position => ({
    x: scaleFat(meal.fatG),
    y: scaleLipase(calculateTotalLipase(meal.doses)),
  });
  const mealsByPixel = groupBy(chartedMeals, (meal) => {
    const { x, y } = locateMeal(meal);
    return y * width + x;
  });

  const labels: ChartLabel[] = [
    { text: reviewText.lipaseAxis, x: 0, y: fontSize, anchor: 'start' },
    { text: reviewText.fatAxis, x: (left + right) / 2, y: height - fontSize / 3, anchor: 'middle' },
    ...fatTicks.map((fatG): ChartLabel => ({
      text: formatDecimal(fatG),
      x: scaleFat(fatG),
      y: bottom + 1.7 * fontSize,
      anchor: 'middle',
    })),
    ...lipaseTicks.map((units): ChartLabel => ({
      text: formatLipaseTick(units),
      x: left - fontSize,
      y: scaleLipase(units) + fontSize / 3,
      anchor: 'end',
    })),
  ];

  return {
    width,
    height,
    fontSize,
    description: reviewText.describeChart(summarizeOutcomes(chartedMeals)),
    gridPath: lipaseTicks.map((units) => `M${scaleFat(0)} ${scaleLipase(units)}H${right}`).join(''),
    labels,
    points: mealsByPixel.map(([, group]) => ({ ...locateMeal(group[0]), meals: group })),
  };
}
