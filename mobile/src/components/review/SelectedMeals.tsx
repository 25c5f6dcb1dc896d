import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { MealSummary } from '@/components/common/MealSummary';
import { Button, Column, IconButton, Label, SplitRow } from '@/design-system';
import type { Meal } from '@/domain/meal';
import { listRatioTerms } from '@/domain/mealFormatting';
import { reviewText } from '@/locales/en/review';

const INITIAL_VISIBLE_COUNT = 3;
const VISIBLE_COUNT_INCREMENT = 20;

export function SelectedMeals({
  meals,
  onClear,
}: {
  meals: Meal[];
  onClear: () => void;
}): ReactNode {
  const [visibleCount, setVisibleCount] = useState(INITIAL_VISIBLE_COUNT);
  return (
    <Column>
      <SplitRow>
        <Label role="heading">{reviewText.formatSelection(meals.length)}</Label>
        <IconButton icon="close" label={reviewText.clearSelection} onPress={onClear} />
      </SplitRow>
      {meals.slice(0, visibleCount).map((meal) => (
        <MealSummary
          key={meal.id}
          meal={meal}
          details={listRatioTerms(meal)}
          hidesTime
          accessibilityHint={reviewText.rowHint}
          onPress={() => router.navigate(`/meals/${meal.id}/edit`)}
          testID="selected-meal-row"
        />
      ))}
      {meals.length > visibleCount && (
        <Button
          variant="text"
          label={reviewText.showMore}
          onPress={() => setVisibleCount(visibleCount + VISIBLE_COUNT_INCREMENT)}
        />
      )}
    </Column>
  );
}
