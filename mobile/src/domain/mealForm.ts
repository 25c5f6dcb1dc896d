import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';

import { mealEntryText } from '@/locales/en/mealEntry';

import { calculateTotalLipase, calculateUnitsPerGram } from './dose';
import {
  createBlankDoseFields,
  createEditedDoseFields,
  createRepeatedDoseFields,
  doseFieldsSchema,
} from './doseForm';
import type { Enzyme } from './enzyme';
import {
  BLANK_NUTRIENT_FIELDS,
  convertToNutrientFields,
  createNameFieldSchema,
  createTextFieldSchema,
  nutrientFieldsSchema,
} from './fieldSchemas';
import {
  ESTIMATE_SOURCES,
  type Meal,
  MEAL_NAME_MAX_LENGTH,
  MEAL_NOTES_MAX_LENGTH,
  type MealDetails,
  OUTCOMES,
} from './meal';

const MAX_FUTURE_OFFSET_MS = millisecondsInHour;

export type MealFormSource = { mode: 'new' } | { mode: 'edit' | 'repeat'; meal: Meal };

const mealFieldsSchema = nutrientFieldsSchema.extend({
  name: createNameFieldSchema(MEAL_NAME_MAX_LENGTH),
  eatenAt: z.number(),
  doses: z.array(doseFieldsSchema),
  outcome: z.enum(OUTCOMES),
  notes: createTextFieldSchema(MEAL_NOTES_MAX_LENGTH).transform((notes) => notes || null),
  estimateSource: z.enum(ESTIMATE_SOURCES),
});

export type MealFormValues = z.input<typeof mealFieldsSchema>;

export function createMealFormSchema(
  source: MealFormSource,
): z.ZodType<MealDetails, MealFormValues> {
  // A stored time stays valid even if the phone's clock has since moved back.
  const storedEatenAt = source.mode === 'edit' ? source.meal.eatenAt : null;
  return mealFieldsSchema.extend({
    eatenAt: z
      .number()
      .refine(
        (eatenAt) => eatenAt === storedEatenAt || eatenAt <= Date.now() + MAX_FUTURE_OFFSET_MS,
        mealEntryText.futureTimeError,
      ),
  });
}

export function createMealFormValues(
  source: MealFormSource,
  enzymes: readonly Enzyme[],
  now: number,
): MealFormValues {
  const activeEnzyme = enzymes.find((enzyme) => enzyme.isActive);
  if (!activeEnzyme) throw new Error(`No active enzyme: enzymeCount=${enzymes.length}`);

  if (source.mode === 'new') {
    return {
      name: '',
      eatenAt: now,
      ...BLANK_NUTRIENT_FIELDS,
      doses: [createBlankDoseFields(activeEnzyme)],
      outcome: 'unrated',
      notes: '',
      estimateSource: 'manual',
    };
  }

  const { meal } = source;
  const storedValues: MealFormValues = {
    name: meal.name,
    eatenAt: meal.eatenAt,
    ...convertToNutrientFields(meal),
    doses: meal.doses.map(createEditedDoseFields),
    outcome: meal.outcome,
    notes: meal.notes ?? '',
    estimateSource: meal.estimateSource,
  };
  if (source.mode === 'edit') return storedValues;

  return {
    ...storedValues,
    eatenAt: now,
    doses: createRepeatedDoseFields(meal.doses, enzymes, activeEnzyme),
    outcome: 'unrated',
  };
}

/** Returns null while the fat field is blank or invalid. */
export function parseFatField(fatText: string): number | null {
  return mealFieldsSchema.shape.fatG.safeParse(fatText).data ?? null;
}

/** A figure is null while a field that it depends on is blank or invalid. */
export function calculateLiveTotals(
  doseFields: MealFormValues['doses'],
  fatText: string,
): { totalLipase: number | null; lipasePerGFat: number | null } {
  const doses = mealFieldsSchema.shape.doses.safeParse(doseFields).data;
  if (!doses) return { totalLipase: null, lipasePerGFat: null };

  const totalLipase = calculateTotalLipase(doses);
  const fatG = parseFatField(fatText);
  return {
    totalLipase,
    lipasePerGFat: fatG === null ? null : calculateUnitsPerGram(totalLipase, fatG),
  };
}
