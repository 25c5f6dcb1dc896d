import type { Meal, RatedOutcome } from '@/domain/meal';
import { commonText, outcomeText } from '@/locales/en/common';
import { homeText } from '@/locales/en/home';
import { useSetToast } from '@/providers/ToastProvider';

import { useMealWrites } from './useMealWrites';

/** Returns a function that stores a meal's outcome and then offers Undo in a toast. */
export function useRateMeal(): (meal: Meal, outcome: RatedOutcome) => Promise<void> {
  const mealWrites = useMealWrites();
  const setToast = useSetToast();

  return async (meal, outcome) => {
    function undoRating(): void {
      mealWrites.rate(meal.id, meal.outcome).catch(() => {
        setToast({
          message: commonText.changeFailed,
          action: { label: commonText.retry, onPress: undoRating },
        });
      });
    }

    await mealWrites.rate(meal.id, outcome);
    setToast({
      message: `${outcomeText[outcome]}: ${meal.name}`,
      action: { label: homeText.undo, onPress: undoRating },
    });
  };
}
