import { z } from 'zod';

import { mealEntryText } from '@/locales/en/mealEntry';
import { parseInteger } from '@/utils/numberParsing';

import { createEnzymeSnapshot, type Dose, type EnzymeSnapshot, PILLS_RANGE } from './dose';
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
    /** The stored dose that is being edited or repeated. */
    earlierDose: z.custom<Dose | null>(),
  })
  .transform(({ enzyme, pills }): Dose => ({ ...enzyme, pills }));

export type DoseFields = z.input<typeof doseFieldsSchema>;

/** The pill count starts blank, because a default would be a made-up dose. */
export function createBlankDoseFields(enzyme: StoredEnzyme): DoseFields {
  return { enzyme: createEnzymeSnapshot(enzyme), pills: '', earlierDose: null };
}

export function createEditedDoseFields(dose: Dose): DoseFields {
  const { pills, ...enzyme } = dose;
  return { enzyme, pills: String(pills), earlierDose: dose };
}

/** Copies the pill count only if its enzyme is still available at the same strength. */
export function createRepeatedDoseFields(
  dose: Dose,
  enzymes: readonly Enzyme[],
  activeEnzyme: Enzyme,
): DoseFields {
  const enzyme = enzymes.find(({ id, archived }) => id === dose.enzymeId && !archived);
  const hasSameStrength = enzyme?.lipaseUnitsPerPill === dose.lipaseUnitsPerPillSnapshot;
  return {
    enzyme: createEnzymeSnapshot(enzyme ?? activeEnzyme),
    pills: hasSameStrength ? String(dose.pills) : '',
    earlierDose: dose,
  };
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
  const { earlierDose } = fields;
  // Scrolling the picker away and back must not rewrite a stored snapshot.
  if (mode === 'edit' && earlierDose?.enzymeId === enzyme.id) {
    return { ...fields, enzyme: createEditedDoseFields(earlierDose).enzyme };
  }

  const movesCopiedPills =
    mode === 'repeat' && enzyme.lipaseUnitsPerPill !== fields.enzyme.lipaseUnitsPerPillSnapshot;
  return {
    enzyme: createEnzymeSnapshot(enzyme),
    pills: movesCopiedPills ? '' : fields.pills,
    earlierDose,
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

/** Whether the fields no longer show the repeated dose, so that the form must state it. */
export function differsFromEarlierDose({ enzyme, pills }: DoseFields, earlierDose: Dose): boolean {
  return (
    pills === '' ||
    enzyme.enzymeId !== earlierDose.enzymeId ||
    enzyme.lipaseUnitsPerPillSnapshot !== earlierDose.lipaseUnitsPerPillSnapshot
  );
}
