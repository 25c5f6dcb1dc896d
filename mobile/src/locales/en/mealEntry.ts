import { type EnzymeSnapshot, PILLS_RANGE } from '@/domain/dose';
import { formatInteger } from '@/utils/numberFormatting';

import { commonText } from './common';

function formatStrength(snapshot: EnzymeSnapshot): string {
  const lipase = `${formatInteger(snapshot.lipaseUnitsPerPillSnapshot)} lipase`;
  const protease = snapshot.proteaseUnitsPerPillSnapshot;
  return protease === null ? lipase : `${lipase} and ${formatInteger(protease)} protease`;
}

export const mealEntryText = {
  titles: { new: 'Log meal', edit: 'Edit meal', repeat: 'Repeat meal' },
  notFound: 'This meal is no longer in your log.',
  name: 'Meal',
  suggestionHint: 'Fills in the name and grams',
  eatenAt: 'Eaten at',
  pickerLabels: { date: 'Date', time: 'Time' },
  yesterday: 'Yesterday',
  futureTimeError: "The time can't be more than 1 hour in the future",
  checkTime: 'Check "Eaten at" above',
  enzyme: 'Enzyme',
  addEnzyme: 'Add another enzyme',
  pillsRequiredError: 'Enter the number of pills, or 0 if you took none',
  wholePillsError: `Enter a whole number of pills, from ${PILLS_RANGE.min} to ${PILLS_RANGE.max}`,
  useNewStrength: 'Use the new strength',
  similarMeals: 'Your last meals with similar fat',
  earlierWorkedMeal: 'Latest similar meal that worked',
  noSimilarMeals: 'No meals with similar fat yet.',
  outcome: 'Outcome',
  notes: 'Notes (optional)',
  totalLipase: 'total lipase',
  perGFat: 'per g fat',
  typingCheckDialog: {
    confirmLabel: commonText.save,
    cancelLabel: 'Go back',
  },
  formatTypingCheckTitle: (pills: number): string => `Save ${commonText.formatPills(pills)}?`,
  describeTypingCheck: (totalLipase: number): string =>
    `That makes ${commonText.formatLipase(totalLipase)}, far more than you've logged for one ` +
    'meal before. Is it typed correctly?',
  formatPillUnit: (pillsText: string): string => (pillsText === '1' ? 'pill' : 'pills'),
  formatStepperLabels: (enzyme: string): Record<'value' | 'decrease' | 'increase', string> => ({
    value: `Pills of ${enzyme}`,
    decrease: `One pill fewer of ${enzyme}`,
    increase: `One pill more of ${enzyme}`,
  }),
  formatRemoveDose: (enzyme: string): string => `Remove ${enzyme}`,
  formatUseEnzyme: (enzyme: string): string => `Use ${enzyme}`,
  describeEditedStrength: (logged: EnzymeSnapshot, current: EnzymeSnapshot): string =>
    `This meal was logged at ${formatStrength(logged)} units per pill. ` +
    `The enzyme has since been changed to ${formatStrength(current)}.`,
  describeInactiveEnzyme: (enzyme: string): string => `${enzyme} is not your active enzyme.`,
  describeEarlierDose: (dose: string): string => `Last time you took ${dose}.`,
};
