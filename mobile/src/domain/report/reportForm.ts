import { z } from 'zod';

import { parseDecimal } from '@/utils/numberParsing';

import { createOptionalNumberFieldSchema, createTextFieldSchema } from '../fieldSchemas';

const PATIENT_NAME_MAX_LENGTH = 80;

function createWeightSchema(min: number, max: number): z.ZodType<number | null, string> {
  return createOptionalNumberFieldSchema({
    parse: (text) => parseDecimal(text, 1),
    range: { min, max },
  });
}

const patientName = createTextFieldSchema(PATIENT_NAME_MAX_LENGTH);

export const reportFormSchema = z.discriminatedUnion('weightUnit', [
  z.object({ patientName, weightUnit: z.literal('kg'), weight: createWeightSchema(1, 400) }),
  z.object({ patientName, weightUnit: z.literal('lb'), weight: createWeightSchema(2, 900) }),
]);

export type ReportFormValues = z.input<typeof reportFormSchema>;

/** Printed on the report and never stored. */
export type PatientDetails = z.output<typeof reportFormSchema>;
