import { useNavigation } from 'expo-router';
import { type ReactNode, useLayoutEffect } from 'react';
import { FormProvider } from 'react-hook-form';

import { FormTextField } from '@/components/common/FormTextField';
import { HeaderButton } from '@/components/common/HeaderButton';
import { NutrientFields } from '@/components/common/NutrientFields';
import { Column, Screen } from '@/design-system';
import { MAX_DOSES_PER_MEAL } from '@/domain/dose';
import type { Meal } from '@/domain/meal';
import type { MealFormSource } from '@/domain/mealForm';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { commonText } from '@/locales/en/common';
import { mealEntryText } from '@/locales/en/mealEntry';

import { AddDoseButton } from './AddDoseButton';
import { DoseCard } from './DoseCard';
import { EatenAtField } from './EatenAtField';
import { MealFormFooter } from './MealFormFooter';
import { NameSuggestions } from './NameSuggestions';
import { NutrientTools } from './NutrientTools';
import { OutcomeField } from './OutcomeField';
import { SimilarMealsPanel } from './SimilarMealsPanel';
import { useMealForm } from './useMealForm';
import { useSaveMeal } from './useSaveMeal';

export function MealForm({ source }: { source: MealFormSource }): ReactNode {
  const navigation = useNavigation();
  const { form, doseArray, addDose, fillNutrients } = useMealForm(source);
  const { close, isClosing } = useDiscardGuard(form.formState.isDirty);
  const saveMeal = useSaveMeal(source);
  const doseCount = doseArray.fields.length;

  const save = useAsyncAction(
    form.handleSubmit(async (details) => {
      if (await saveMeal(details)) close();
    }),
  );

  useLayoutEffect(() => {
    navigation.setOptions({
      // Leaving during a write would hide its failure.
      headerLeft: () => (
        <HeaderButton
          label={commonText.cancel}
          disabled={save.isRunning}
          onPress={close}
          testID="meal-cancel"
        />
      ),
    });
  }, [navigation, close, save.isRunning]);

  function applySuggestion(meal: Meal): void {
    form.setValue('name', meal.name, { shouldDirty: true, shouldValidate: true });
    fillNutrients(meal, meal.estimateSource);
  }

  return (
    <FormProvider {...form}>
      <Screen footer={<MealFormFooter save={save} isClosing={isClosing} />}>
        <Column gap="sm">
          <FormTextField
            control={form.control}
            name="name"
            label={mealEntryText.name}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('fatG')}
            testID="meal-name"
          />
          {source.mode === 'new' && <NameSuggestions onSelect={applySuggestion} />}
          <EatenAtField />
          <Column>
            <NutrientFields testIDPrefix="meal" />
            <NutrientTools />
          </Column>
          {doseArray.fields.map((field, index) => (
            <DoseCard
              key={field.id}
              index={index}
              mode={source.mode}
              onRemove={doseCount > 1 ? () => doseArray.remove(index) : undefined}
            />
          ))}
          {doseCount < MAX_DOSES_PER_MEAL && <AddDoseButton onAdd={addDose} />}
          <SimilarMealsPanel excludedMealId={source.mode === 'edit' ? source.meal.id : null} />
        </Column>
        <OutcomeField />
        <FormTextField
          control={form.control}
          name="notes"
          label={mealEntryText.notes}
          multiline
          testID="meal-notes"
        />
      </Screen>
    </FormProvider>
  );
}
