import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { MealSummary } from '@/components/common/MealSummary';
import { QueryResult } from '@/components/common/QueryResult';
import { Caption, ListCard, Section } from '@/design-system';
import type { Meal } from '@/domain/meal';
import { type MealFormValues, parseFatField } from '@/domain/mealForm';
import { listRatioTerms } from '@/domain/mealFormatting';
import { useSimilarMeals } from '@/hooks/useMeals';
import { mealEntryText } from '@/locales/en/mealEntry';

interface SimilarMealsPanelProps {
  excludedMealId: string | null;
}

function MealRatios({ meals, rowTestID }: { meals: Meal[]; rowTestID: string }): ReactNode {
  if (meals.length === 0) return <Caption>{mealEntryText.noSimilarMeals}</Caption>;
  return (
    <ListCard>
      {meals.map((meal) => (
        <MealSummary
          key={meal.id}
          meal={meal}
          details={listRatioTerms(meal)}
          hidesTime
          testID={rowTestID}
        />
      ))}
    </ListCard>
  );
}

function SimilarMeals({
  fatG,
  excludedMealId,
}: SimilarMealsPanelProps & { fatG: number }): ReactNode {
  return (
    <QueryResult query={useSimilarMeals(fatG, excludedMealId)}>
      {({ latestMeals, earlierWorkedMeal }) => (
        <>
          <Section title={mealEntryText.similarMeals}>
            <MealRatios meals={latestMeals} rowTestID="similar-meal-row" />
          </Section>
          {earlierWorkedMeal && (
            <Section title={mealEntryText.earlierWorkedMeal}>
              <MealRatios meals={[earlierWorkedMeal]} rowTestID="worked-meal-row" />
            </Section>
          )}
        </>
      )}
    </QueryResult>
  );
}

export function SimilarMealsPanel({ excludedMealId }: SimilarMealsPanelProps): ReactNode {
  const fatG = parseFatField(useWatch<MealFormValues, 'fatG'>({ name: 'fatG' }));
  return fatG === null ? null : <SimilarMeals fatG={fatG} excludedMealId={excludedMealId} />;
}
