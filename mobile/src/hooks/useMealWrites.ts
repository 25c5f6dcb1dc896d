import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { deleteMeal, insertMeals, updateMeal } from '@/db/mealWrites';
import type { MealDetails, NewMeal, Outcome } from '@/domain/meal';
import type { MealChange } from '@/domain/mealList';
import { useDatabase } from '@/providers/DatabaseContext';
import { useSetToast } from '@/providers/ToastProvider';
import { playDeleteHaptic, playSaveHaptic } from '@/services/haptics';

import { queryKeys } from './queryKeys';
import { updateMealLists } from './useMealList';

interface MealWrites {
  add: (meal: NewMeal) => Promise<void>;
  update: (mealId: string, details: MealDetails) => Promise<void>;
  rate: (mealId: string, outcome: Outcome) => Promise<void>;
  delete: (mealId: string) => Promise<void>;
}

export function useMealWrites(): MealWrites {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const setToast = useSetToast();

  async function publishChange(change: MealChange): Promise<void> {
    if (change.meal) playSaveHaptic();
    else playDeleteHaptic();
    // A pending Undo would overwrite this newer write.
    setToast(null);
    await updateMealLists(queryClient, change);
    await queryClient.invalidateQueries({ queryKey: queryKeys.meals });
  }

  async function writeChanges(mealId: string, changes: Partial<MealDetails>): Promise<void> {
    const meal = await database.write((orm) =>
      updateMeal(orm, mealId, { ...changes, updatedAt: Date.now() }),
    );
    await publishChange({ mealId, meal });
  }

  function reorderFrequentMeals(): Promise<void> {
    return queryClient.invalidateQueries({ queryKey: queryKeys.frequentMealOrder });
  }

  return {
    async add(newMeal) {
      const now = Date.now();
      const meal = { ...newMeal, id: randomUUID(), createdAt: now, updatedAt: now };
      await database.write((orm) => insertMeals(orm, [meal]));
      await publishChange({ mealId: meal.id, meal });
      await reorderFrequentMeals();
    },
    async update(mealId, details) {
      await writeChanges(mealId, details);
      await reorderFrequentMeals();
    },
    rate: (mealId, outcome) => writeChanges(mealId, { outcome }),
    async delete(mealId) {
      await database.write((orm) => deleteMeal(orm, mealId));
      await publishChange({ mealId, meal: null });
    },
  };
}
