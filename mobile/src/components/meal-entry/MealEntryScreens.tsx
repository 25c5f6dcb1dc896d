import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { QueryResult } from '@/components/common/QueryResult';
import { NotFoundScreen } from '@/components/root/NotFoundScreen';
import { useMeal } from '@/hooks/useMeals';
import { mealEntryText } from '@/locales/en/mealEntry';

import { MealForm } from './MealForm';

function StoredMealForm({ mode }: { mode: 'edit' | 'repeat' }): ReactNode {
  const { mealId } = useLocalSearchParams<{ mealId: string }>();
  return (
    <QueryResult query={useMeal(mealId)}>
      {(meal) =>
        meal ? (
          <MealForm key={meal.id} source={{ mode, meal }} />
        ) : (
          <NotFoundScreen message={mealEntryText.notFound} />
        )
      }
    </QueryResult>
  );
}

export function NewMealScreen(): ReactNode {
  return <MealForm source={{ mode: 'new' }} />;
}

export function EditMealScreen(): ReactNode {
  return <StoredMealForm mode="edit" />;
}

export function RepeatMealScreen(): ReactNode {
  return <StoredMealForm mode="repeat" />;
}
