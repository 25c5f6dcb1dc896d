import type { ReactNode } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';

import { Column, FieldError, Row, useIsNarrow } from '@/design-system';
import { NUTRIENT_NAMES } from '@/domain/meal';
import { commonText } from '@/locales/en/common';

import { FormTextField } from './FormTextField';

const LABELS = { ...commonText.nutrientNames, carbsG: commonText.optionalCarbs };
const TEST_ID_SUFFIXES = { fatG: 'fat', proteinG: 'protein', carbsG: 'carbs' };

interface NutrientFieldsProps {
  /** The path of the three fields in the surrounding form, with a trailing dot. */
  namePrefix?: string;
  testIDPrefix: string;
}

/** Fat, protein and carbs side by side. Their errors go below the row, where a sentence fits. */
export function NutrientFields({ namePrefix = '', testIDPrefix }: NutrientFieldsProps): ReactNode {
  const { control, getFieldState } = useFormContext<Record<string, string>>();
  const formState = useFormState({ control });
  const isNarrow = useIsNarrow();

  const fields = NUTRIENT_NAMES.map((nutrient) => (
    <Column key={nutrient} fills={!isNarrow}>
      <FormTextField
        control={control}
        name={namePrefix + nutrient}
        label={LABELS[nutrient]}
        unit={commonText.gramUnit}
        inputMode="decimal"
        hidesError={!isNarrow}
        testID={`${testIDPrefix}-${TEST_ID_SUFFIXES[nutrient]}`}
      />
    </Column>
  ));
  if (isNarrow) return <Column gap="md">{fields}</Column>;

  return (
    <Column gap="xs">
      <Row align="flex-end">{fields}</Row>
      {NUTRIENT_NAMES.map((nutrient) => {
        const { error } = getFieldState(namePrefix + nutrient, formState);
        return (
          <FieldError
            key={nutrient}
            message={error && `${commonText.nutrientNames[nutrient]}: ${error.message}`}
          />
        );
      })}
    </Column>
  );
}
