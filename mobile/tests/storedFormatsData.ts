import type { UserData } from '@/domain/backup/backupFormat';

import { buildDose, buildEnzyme, buildMeal, CREON, DAY_MS, NOW } from './builders';

const CUSTOM_ENZYME = buildEnzyme({
  id: 'custom',
  name: 'Kreon',
  lipaseUnitsPerPill: 25_000,
  proteaseUnitsPerPill: 1_000,
  isCustom: true,
  archived: true,
  createdAt: 1,
});

/**
 * What every file in fixtures/ holds. It uses each field, each outcome and both estimate sources.
 */
export const FIXTURE_USER_DATA: UserData = {
  settings: {
    activeEnzymeId: CREON.id,
    onboarded: true,
    lastBackupAt: NOW,
    backupNoticeDismissedAt: NOW - DAY_MS,
  },
  enzymes: [CREON, CUSTOM_ENZYME],
  meals: [
    buildMeal({
      id: 'meal-4',
      name: 'Käse & crème 🧀',
      fatG: 12.5,
      carbsG: 0.1,
      doses: [buildDose(2), buildDose(1, CUSTOM_ENZYME), buildDose(30)],
      outcome: 'worked',
      notes: 'Two\n"lines"',
      estimateSource: 'ai_confirmed',
      updatedAt: NOW,
    }),
    buildMeal({ id: 'meal-3', outcome: 'unsure', repeatedFromId: 'meal-2' }),
    buildMeal({
      id: 'meal-2',
      outcome: 'didnt_work',
      fatG: 500,
      doses: [buildDose(1, CUSTOM_ENZYME)],
    }),
    buildMeal({ id: 'meal-1', fatG: 0, proteinG: 0, doses: [buildDose(0)] }),
  ],
};
