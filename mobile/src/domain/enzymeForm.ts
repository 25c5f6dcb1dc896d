import { z } from 'zod';

import { enzymeText } from '@/locales/en/enzymes';
import { parseInteger } from '@/utils/numberParsing';

import {
  ENZYME_NAME_MAX_LENGTH,
  type EnzymeDetails,
  LIPASE_UNITS_RANGE,
  PROTEASE_UNITS_RANGE,
} from './enzyme';
import {
  createNameFieldSchema,
  createNumberFieldSchema,
  createOptionalNumberFieldSchema,
} from './fieldSchemas';

const unitsRules = {
  parse: parseInteger,
  messages: { too_many_decimals: enzymeText.wholeUnitsError },
};

export const enzymeFormSchema = z.object({
  name: createNameFieldSchema(ENZYME_NAME_MAX_LENGTH),
  lipaseUnitsPerPill: createNumberFieldSchema({ ...unitsRules, range: LIPASE_UNITS_RANGE }),
  proteaseUnitsPerPill: createOptionalNumberFieldSchema({
    ...unitsRules,
    range: PROTEASE_UNITS_RANGE,
  }),
});

export type EnzymeFormValues = z.input<typeof enzymeFormSchema>;

export function createEnzymeFormValues(enzyme?: EnzymeDetails): EnzymeFormValues {
  return {
    name: enzyme?.name ?? '',
    lipaseUnitsPerPill: String(enzyme?.lipaseUnitsPerPill ?? ''),
    proteaseUnitsPerPill: String(enzyme?.proteaseUnitsPerPill ?? ''),
  };
}
