import type { DateRange } from '@/domain/dateRange';
import { MIN_MEDIAN_SAMPLE_SIZE } from '@/domain/median';
import { MEAL_SIZE_MIN_FAT_G, type OutcomeSummary } from '@/domain/statistics';
import { formatInteger } from '@/utils/numberFormatting';

import { commonText } from './common';

const { medium, large } = MEAL_SIZE_MIN_FAT_G;

export const dateRangeText: Record<DateRange, string> = {
  '7_days': '7 days',
  '30_days': '30 days',
  '90_days': '90 days',
  all: 'All',
};

export const reviewText = {
  title: 'Review',
  dateRange: 'Date range',
  empty: 'Log and rate meals to see your ratios.',
  lipaseAxis: 'Lipase units',
  fatAxis: 'Fat (g)',
  chartHint: 'Tap a point to see its meals.',
  clearSelection: 'Clear the selected point',
  showMore: 'Show more',
  median: 'Median of meals that worked',
  notEnoughMeals: 'Not enough rated meals',
  medianRule: `A median needs ${MIN_MEDIAN_SAMPLE_SIZE} meals with fat that worked.`,
  lipasePerGFat: 'lipase per g fat',
  proteasePerGProtein: 'protease per g protein',
  bySize: 'By meal size',
  sizes: {
    small: `Under ${medium} g fat`,
    medium: `${medium} to under ${large} g`,
    large: `${large} g or more`,
  },
  byProduct: 'By product',
  productGroups: { mixed: 'Mixed products', no_pills: 'No pills' },
  productNote:
    "Medians count meals that worked. Protease units can't be compared between products.",
  columns: { meal: 'Meal', fat: 'Fat', lipase: 'Lipase', ratio: 'Per g' },
  rowHint: 'Opens this meal for editing',
  formatMedianLabel: (count: number): string =>
    `Median of ${commonText.formatMeals(count)} that worked`,
  formatWorkedShare: ({ outcomeCounts, ratedCount }: OutcomeSummary): string =>
    `worked ${formatInteger(outcomeCounts.worked)} of ${formatInteger(ratedCount)} rated`,
  formatMedianOf: (unit: string): string => `Median ${unit}`,
  formatSelection: (count: number): string => `${commonText.formatMeals(count)} at this point`,
  describeChart: ({ outcomeCounts, ratedCount }: OutcomeSummary): string =>
    `Scatter chart of lipase units against grams of fat for ${commonText.formatMeals(ratedCount)}: ` +
    `${outcomeCounts.worked} worked, ${outcomeCounts.unsure} unsure, ` +
    `${outcomeCounts.didnt_work} didn't work. Every meal is listed below.`,
};
