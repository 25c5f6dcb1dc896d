import { z } from 'zod';

import { validationText } from '@/locales/en/validation';
import { type NumberParseError, type NumberParseResult, parseGrams } from '@/utils/numberParsing';

import { GRAMS_RANGE, type Nutrients } from './meal';

export interface NumberFieldRules {
  parse: (text: string) => NumberParseResult;
  range: { min: number; max: number };
  /** Replaces the default message for an error. */
  messages?: Partial<Record<NumberParseError | 'out_of_range', string>>;
}

function parseNumberField(text: string, rules: NumberFieldRules, context: z.RefinementCtx): number {
  const { parse, range } = rules;
  const result = parse(text);
  if ('value' in result && result.value >= range.min && result.value <= range.max) {
    return result.value;
  }

  const messages = { ...validationText.describeNumberErrors(range), ...rules.messages };
  context.addIssue(messages['error' in result ? result.error : 'out_of_range']);
  return z.NEVER;
}

/** Creates the schema of a text field that holds a required number. */
export function createNumberFieldSchema(rules: NumberFieldRules): z.ZodType<number, string> {
  return z.string().transform((text, context) => parseNumberField(text, rules, context));
}

/** Creates the schema of a text field that holds a number, or null when it is blank. */
export function createOptionalNumberFieldSchema(
  rules: NumberFieldRules,
): z.ZodType<number | null, string> {
  return z
    .string()
    .trim()
    .transform((text, context) => (text === '' ? null : parseNumberField(text, rules, context)));
}

export function createTextFieldSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, validationText.describeTooLong(maxLength));
}

export function createNameFieldSchema(maxLength: number): z.ZodString {
  return createTextFieldSchema(maxLength).min(1, validationText.nameRequired);
}

const GRAMS_FIELD_RULES: NumberFieldRules = { parse: parseGrams, range: GRAMS_RANGE };

export const nutrientFieldsSchema = z.object({
  fatG: createNumberFieldSchema(GRAMS_FIELD_RULES),
  proteinG: createNumberFieldSchema(GRAMS_FIELD_RULES),
  carbsG: createOptionalNumberFieldSchema(GRAMS_FIELD_RULES),
});

export type NutrientFieldValues = z.input<typeof nutrientFieldsSchema>;

export const BLANK_NUTRIENT_FIELDS: NutrientFieldValues = { fatG: '', proteinG: '', carbsG: '' };

export function convertToNutrientFields({
  fatG,
  proteinG,
  carbsG,
}: Nutrients): NutrientFieldValues {
  return { fatG: String(fatG), proteinG: String(proteinG), carbsG: String(carbsG ?? '') };
}
