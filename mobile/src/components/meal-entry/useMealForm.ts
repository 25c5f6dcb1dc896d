import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, useState } from 'react';
import {
  useFieldArray,
  type UseFieldArrayReturn,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';

import { MAX_DOSES_PER_MEAL } from '@/domain/dose';
import { createBlankDoseFields, usesEnzyme } from '@/domain/doseForm';
import { type MealDetails, NUTRIENT_NAMES } from '@/domain/meal';
import {
  createMealFormSchema,
  createMealFormValues,
  type MealFormSource,
  type MealFormValues,
} from '@/domain/mealForm';
import { useEnzymes } from '@/hooks/useEnzymes';
import { type OpenMealForm, useOpenMealForm } from '@/providers/OpenMealFormProvider';

interface MealFormState extends OpenMealForm {
  form: UseFormReturn<MealFormValues, unknown, MealDetails>;
  doseArray: UseFieldArrayReturn<MealFormValues, 'doses'>;
}

/** Creates the form's state, and registers it to receive the results of the screens it opens. */
export function useMealForm(source: MealFormSource): MealFormState {
  const { data: enzymes = [] } = useEnzymes();
  const { setOpenMealForm } = useOpenMealForm();
  const [formOptions] = useState(() => ({
    resolver: zodResolver(createMealFormSchema(source)),
    defaultValues: createMealFormValues(source, enzymes, Date.now()),
  }));
  const form = useForm(formOptions);
  const { control, getValues, setValue } = form;
  const doseArray = useFieldArray({ control, name: 'doses' });
  const { append } = doseArray;

  const openMealForm = useMemo<OpenMealForm>(
    () => ({
      fillNutrients(grams, estimateSource) {
        for (const nutrient of NUTRIENT_NAMES.filter((name) => name in grams)) {
          setValue(nutrient, String(grams[nutrient] ?? ''), {
            shouldDirty: true,
            shouldValidate: true,
          });
        }
        // An earlier value that remains may be an AI estimate, which the report must still count.
        const keepsEarlierValue = NUTRIENT_NAMES.some(
          (name) => !(name in grams) && getValues(name),
        );
        if (!keepsEarlierValue) setValue('estimateSource', estimateSource, { shouldDirty: true });
      },
      addDose(enzyme) {
        const doses = getValues('doses');
        if (doses.length < MAX_DOSES_PER_MEAL && !usesEnzyme(doses, enzyme.id)) {
          append(createBlankDoseFields(enzyme), { shouldFocus: false });
        }
      },
    }),
    [append, getValues, setValue],
  );

  useEffect(() => {
    setOpenMealForm(openMealForm);
    return () => setOpenMealForm(null);
  }, [openMealForm, setOpenMealForm]);

  return { form, doseArray, ...openMealForm };
}
