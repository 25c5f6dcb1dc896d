import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { MealSummary } from '@/components/common/MealSummary';
import { ListCard } from '@/design-system';
import type { Meal } from '@/domain/meal';
import type { MealFormValues } from '@/domain/mealForm';
import { useNameSuggestions } from '@/hooks/useMeals';
import { commonText } from '@/locales/en/common';
import { mealEntryText } from '@/locales/en/mealEntry';

export function NameSuggestions({ onSelect }: { onSelect: (meal: Meal) => void }): ReactNode {
  const typedName = useWatch<MealFormValues, 'name'>({ name: 'name' });
  const { data: suggestions = [] } = useNameSuggestions(typedName);
  const [selectedName, setSelectedName] = useState<string>();
  if (suggestions.length === 0 || typedName === selectedName) return null;

  function selectSuggestion(meal: Meal): void {
    Keyboard.dismiss();
    setSelectedName(meal.name);
    onSelect(meal);
  }

  return (
    <ListCard>
      {suggestions.map((meal) => (
        <MealSummary
          key={meal.id}
          meal={meal}
          details={[commonText.formatFat(meal.fatG), commonText.formatProtein(meal.proteinG)]}
          accessibilityHint={mealEntryText.suggestionHint}
          onPress={() => selectSuggestion(meal)}
          testID="name-suggestion"
        />
      ))}
    </ListCard>
  );
}
