import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Column, Label, Select } from '@/design-system';
import { OUTCOMES } from '@/domain/meal';
import type { MealFormValues } from '@/domain/mealForm';
import { outcomeText } from '@/locales/en/common';
import { mealEntryText } from '@/locales/en/mealEntry';

const OPTIONS = OUTCOMES.map((value) => ({ value, label: outcomeText[value] }));

export function OutcomeField(): ReactNode {
  const {
    field: { value, onChange },
  } = useController<MealFormValues, 'outcome'>({ name: 'outcome' });
  return (
    <Column gap="xs">
      <Label>{mealEntryText.outcome}</Label>
      <Select
        label={mealEntryText.outcome}
        options={OPTIONS}
        value={value}
        onChange={onChange}
        testID="meal-outcome"
      />
    </Column>
  );
}
