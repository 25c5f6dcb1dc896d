import type { Outcome } from '@/domain/meal';
import { formatDecimal, formatInteger } from '@/utils/numberFormatting';

export const outcomeText: Record<Outcome, string> = {
  worked: 'Worked',
  unsure: 'Unsure',
  didnt_work: "Didn't work",
  unrated: 'Not yet rated',
};

export const commonText = {
  appName: 'WithMeals',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  save: 'Save',
  retry: 'Try again',
  loading: 'Loading',
  noValue: '—',
  gramUnit: 'g',
  nutrientNames: { fatG: 'Fat', proteinG: 'Protein', carbsG: 'Carbs' },
  optionalCarbs: 'Carbs (optional)',
  useValues: 'Use these values',
  loadFailed: "Couldn't read your log. Nothing has been changed.",
  saveFailed: "Couldn't save. What you entered is still here.",
  changeFailed: "Couldn't make that change. Your log is as it was.",
  linkFailed: "Couldn't open the link.",
  disclaimer: 'Not medical advice; discuss dose changes with your clinician',
  discardDialog: {
    title: 'Discard changes?',
    message: "What you entered hasn't been saved.",
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  },
  formatPills: (count: number): string =>
    `${formatInteger(count)} ${count === 1 ? 'pill' : 'pills'}`,
  formatMeals: (count: number): string =>
    `${formatInteger(count)} ${count === 1 ? 'meal' : 'meals'}`,
  formatLipase: (units: number): string => `${formatInteger(units)} lipase units`,
  formatRatio: (ratio: string): string => `${ratio} per g`,
  formatDeleteTitle: (name: string): string => `Delete ${name}?`,
  formatFat: (grams: number): string => `${formatDecimal(grams)} g fat`,
  formatCarbs: (grams: number): string => `${formatDecimal(grams)} g carbs`,
  formatProtein: (grams: number): string => `${formatDecimal(grams)} g protein`,
};
