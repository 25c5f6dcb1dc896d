import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider, useFieldArray, useForm, useWatch } from 'react-hook-form';

import { Figure } from '@/components/common/Figure';
import { Button, FieldError, Screen, SplitRow, Text } from '@/design-system';
import {
  calculateLabelTotals,
  createBlankLabelItem,
  exceedsMealLimit,
  labelFormSchema,
} from '@/domain/labelCalculator';
import { NUTRIENT_NAMES } from '@/domain/meal';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { commonText } from '@/locales/en/common';
import { labelText } from '@/locales/en/label';
import { useOpenMealForm } from '@/providers/OpenMealFormProvider';
import { formatDecimal } from '@/utils/numberFormatting';

import { LabelItemCard } from './LabelItemCard';

export function LabelScreen(): ReactNode {
  const { openMealForm } = useOpenMealForm();
  const form = useForm({
    resolver: zodResolver(labelFormSchema),
    defaultValues: { items: [createBlankLabelItem('per_100_g')] },
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'items' });
  const items = useWatch({ control: form.control, name: 'items' });
  const { close } = useDiscardGuard(form.formState.isDirty);
  if (!openMealForm) return <Redirect href="/meals/new" />;

  const totals = calculateLabelTotals(labelFormSchema.safeParse({ items }).data?.items ?? []);

  const applyTotals = form.handleSubmit(() => {
    if (exceedsMealLimit(totals)) return;
    openMealForm.fillNutrients(totals, 'manual');
    close();
  });

  const footer = (
    <>
      <SplitRow gap="xl" justify="flex-start">
        {NUTRIENT_NAMES.map((nutrient) => (
          <Figure
            key={nutrient}
            value={
              totals[nutrient] === undefined ? commonText.noValue : formatDecimal(totals[nutrient])
            }
            label={labelText.totalLabels[nutrient]}
          />
        ))}
      </SplitRow>
      {exceedsMealLimit(totals) && <FieldError message={labelText.totalError} />}
      <Button label={commonText.useValues} onPress={() => void applyTotals()} testID="label-use" />
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen footer={footer}>
        <Text color="secondaryText">{labelText.introduction}</Text>
        {fields.map((field, index) => (
          <LabelItemCard
            key={field.id}
            index={index}
            onRemove={fields.length > 1 ? () => remove(index) : undefined}
          />
        ))}
        <Button
          variant="secondary"
          icon="add"
          label={labelText.addItem}
          onPress={() => append(createBlankLabelItem(items.at(-1)?.basis ?? 'per_100_g'))}
        />
      </Screen>
    </FormProvider>
  );
}
