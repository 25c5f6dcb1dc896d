import { subDays } from 'date-fns/subDays';

import type { UserData } from '@/domain/backup/backupFormat';
import { calculateLipasePerGFat, createEnzymeSnapshot, type Dose } from '@/domain/dose';
import type { StoredEnzyme } from '@/domain/enzyme';
import type { Meal, Outcome } from '@/domain/meal';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { roundToTenths } from '@/utils/numberFormatting';

import { createRandom, type Random } from './random';
import { SAMPLE_MEAL_TIMES, SAMPLE_NOTES, type SampleFood } from './sampleFoods';

function buildEnzyme(id: string, name: string, lipase: number, protease: number): StoredEnzyme {
  return {
    id,
    name,
    lipaseUnitsPerPill: lipase,
    proteaseUnitsPerPill: protease,
    isCustom: false,
    archived: false,
    createdAt: 0,
  };
}

const MAIN_ENZYME = buildEnzyme('creon-24000', 'Creon 24,000', 24_000, 76_000);
const SNACK_ENZYME = buildEnzyme('creon-12000', 'Creon 12,000', 12_000, 38_000);
const SHORTAGE_ENZYME = buildEnzyme('zenpep-25000', 'Zenpep 25,000', 25_000, 79_000);

function buildDose(enzyme: StoredEnzyme, pills: number): Dose {
  return { ...createEnzymeSnapshot(enzyme), pills };
}

/** The sample patient uses two strengths, and another brand for two weeks of each quarter. */
function chooseDoses(fatG: number, daysAgo: number, random: Random): Dose[] {
  if (fatG === 0 || random.isTrueWithPercent(2)) return [buildDose(MAIN_ENZYME, 0)];

  const pills = Math.max(1, Math.round(fatG / random.pickInteger(12, 22)));
  if (daysAgo % 90 >= 40 && daysAgo % 90 < 54) return [buildDose(SHORTAGE_ENZYME, pills)];
  if (fatG < 7) return [buildDose(SNACK_ENZYME, 1)];
  if (fatG > 20 && random.isTrueWithPercent(15)) {
    return [buildDose(MAIN_ENZYME, pills), buildDose(SNACK_ENZYME, 1)];
  }
  return [buildDose(MAIN_ENZYME, pills)];
}

function chooseOutcome(ratio: number | null, daysAgo: number, random: Random): Outcome {
  if (daysAgo === 0 || random.isTrueWithPercent(daysAgo === 1 ? 40 : 4)) return 'unrated';
  const requiredRatio = random.pickInteger(1_100, 1_600);
  if (ratio === null || ratio >= requiredRatio) return 'worked';
  return ratio >= requiredRatio - 150 ? 'unsure' : 'didnt_work';
}

function buildMeal(food: SampleFood, eatenAt: number, daysAgo: number, random: Random): Meal {
  const [name, typicalFatG, proteinG, carbsG] = food;
  const portion = random.pickInteger(80, 125) / 100;
  const fatG = (random.isTrueWithPercent(20) ? roundToTenths : Math.round)(typicalFatG * portion);
  const doses = chooseDoses(fatG, daysAgo, random);
  const outcome = chooseOutcome(calculateLipasePerGFat({ doses, fatG }), daysAgo, random);

  return {
    id: random.createUuid(),
    name,
    eatenAt,
    fatG,
    proteinG: Math.round(proteinG * portion),
    carbsG: random.isTrueWithPercent(60) ? Math.round(carbsG * portion) : null,
    doses,
    outcome,
    notes:
      outcome === 'didnt_work' && random.isTrueWithPercent(50)
        ? random.pickItem(SAMPLE_NOTES)
        : null,
    estimateSource: random.isTrueWithPercent(6) ? 'ai_confirmed' : 'manual',
    repeatedFromId: null,
    createdAt: eatenAt,
    updatedAt: eatenAt,
  };
}

/**
 * Generates a synthetic log of six meals a day that ends at `now`. Equal arguments give equal data.
 */
export function createSampleUserData(mealCount: number, now: number, seed = 1): UserData {
  const random = createRandom(seed);
  const meals: Meal[] = [];
  for (let daysAgo = 0; meals.length < mealCount; daysAgo += 1) {
    for (const { hour, foods } of [...SAMPLE_MEAL_TIMES].reverse()) {
      const eatenAt = subDays(now, daysAgo).setHours(hour, 5 * random.pickInteger(0, 11), 0, 0);
      if (eatenAt <= now) meals.push(buildMeal(random.pickItem(foods), eatenAt, daysAgo, random));
    }
  }

  return {
    settings: { ...DEFAULT_SETTINGS, activeEnzymeId: MAIN_ENZYME.id, onboarded: true },
    enzymes: [MAIN_ENZYME, SNACK_ENZYME, { ...SHORTAGE_ENZYME, archived: true }],
    meals: meals.slice(0, mealCount),
  };
}
