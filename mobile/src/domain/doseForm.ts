import { z } from 'zod';

import { mealEntryText } from '@/locales/en/mealEntry';
import { groupBy } from '@/utils/groupBy';
import { parseInteger } from '@/utils/numberParsing';

import {
  calculateTotalPills,
  createEnzymeSnapshot,
  type Dose,
  type EnzymeSnapshot,
  PILLS_RANGE,
} from './dose';
import type { Enzyme, StoredEnzyme } from './enzyme';
import { createNumberFieldSchema } from './fieldSchemas';

export type MealFormMode = 'new' | 'edit' | 'repeat';

export const doseFieldsSchema = z
  .object({
    enzyme: z.custom<EnzymeSnapshot>(),
    pills: createNumberFieldSchema({
      parse: parseInteger,
      range: PILLS_RANGE,
      messages: {
        empty: mealEntryText.pillsRequiredError,
        too_many_decimals: mealEntryText.wholePillsError,
        out_of_range: mealEntryText.wholePillsError,
      },
    }),
    /** The stored dose that is being edited, or the ones that are being repeated. */
    earlierDoses: z.custom<Dose[]>(),
  })
  .transform(({ enzyme, pills }): Dose => ({ ...enzyme, pills }));

export type DoseFields = z.input<typeof doseFieldsSchema>;

/** The pill count starts blank, because a default would be a made-up dose. */
export function createBlankDoseFields(enzyme: StoredEnzyme): DoseFields {
  return { enzyme: createEnzymeSnapshot(enzyme), pills: '', earlierDoses: [] };
}

export function createEditedDoseFields(dose: Dose): DoseFields {
  const { pills, ...enzyme } = dose;
  return { enzyme, pills: String(pills), earlierDoses: [dose] };
}

function hasSameEnzymeAndStrength(first: EnzymeSnapshot, second: EnzymeSnapshot): boolean {
  return (
    first.enzymeId === second.enzymeId &&
    first.lipaseUnitsPerPillSnapshot === second.lipaseUnitsPerPillSnapshot
  );
}

/**
 * The active enzyme replaces archived ones, and each enzyme appears once. Pills are copied only
 * where the enzyme and its strength are unchanged.
 */
export function createRepeatedDoseFields(
  doses: readonly Dose[],
  enzymes: readonly Enzyme[],
  activeEnzyme: Enzyme,
): DoseFields[] {
  const findAvailableEnzyme = ({ enzymeId }: Dose): Enzyme =>
    enzymes.find(({ id, archived }) => id === enzymeId && !archived) ?? activeEnzyme;

  return groupBy(doses, findAvailableEnzyme).map(([availableEnzyme, earlierDoses]) => {
    const enzyme = createEnzymeSnapshot(availableEnzyme);
    const isUnchanged = earlierDoses.every((dose) => hasSameEnzymeAndStrength(dose, enzyme));
    return {
      enzyme,
      pills: isUnchanged ? String(calculateTotalPills(earlierDoses)) : '',
      earlierDoses,
    };
  });
}

export function usesEnzyme(doses: readonly DoseFields[], enzymeId: string): boolean {
  return doses.some((dose) => dose.enzyme.enzymeId === enzymeId);
}

/** Returns the fields after the user picks `enzyme` for the dose. */
export function switchDoseEnzyme(
  fields: DoseFields,
  enzyme: Enzyme,
  mode: MealFormMode,
): DoseFields {
  // Scrolling the picker away and back must not rewrite a stored snapshot.
  const storedDose = fields.earlierDoses.find(({ enzymeId }) => enzymeId === enzyme.id);
  if (mode === 'edit' && storedDose) {
    return { ...createEditedDoseFields(storedDose), pills: fields.pills };
  }
  return {
    ...fields,
    enzyme: createEnzymeSnapshot(enzyme),
    pills: mode === 'repeat' ? '' : fields.pills,
  };
}

/** Returns a fresh snapshot if the enzyme's strength was edited after `snapshot` was taken. */
export function findEditedStrength(
  snapshot: EnzymeSnapshot,
  enzymes: readonly Enzyme[],
): EnzymeSnapshot | null {
  const enzyme = enzymes.find(
    ({ id, lipaseUnitsPerPill, proteaseUnitsPerPill }) =>
      id === snapshot.enzymeId &&
      (lipaseUnitsPerPill !== snapshot.lipaseUnitsPerPillSnapshot ||
        proteaseUnitsPerPill !== snapshot.proteaseUnitsPerPillSnapshot),
  );
  return enzyme ? createEnzymeSnapshot(enzyme) : null;
}

/** Whether the fields no longer show the repeated doses, so that the form must state them. */
export function differsFromEarlierDoses({ enzyme, pills, earlierDoses }: DoseFields): boolean {
  return earlierDoses.some((dose) => pills === '' || !hasSameEnzymeAndStrength(dose, enzyme));
}
