import { calculateTotalLipase, calculateTotalPills } from '@/domain/dose';
import type { MealDetails } from '@/domain/meal';
import type { MealFormSource } from '@/domain/mealForm';
import { useCheckLipaseTotal } from '@/hooks/useMeals';
import { useMealWrites } from '@/hooks/useMealWrites';
import { mealEntryText } from '@/locales/en/mealEntry';
import { useServices } from '@/providers/ServicesContext';

/**
 * Returns a function that saves the meal, or resolves to false if the user stops at the typing
 * check.
 */
export function useSaveMeal(source: MealFormSource): (details: MealDetails) => Promise<boolean> {
  const { requestConfirmation } = useServices();
  const isUnusualTotal = useCheckLipaseTotal();
  const mealWrites = useMealWrites();

  return async (details) => {
    const totalLipase = calculateTotalLipase(details.doses);
    if (await isUnusualTotal(totalLipase)) {
      const isConfirmed = await requestConfirmation({
        title: mealEntryText.formatTypingCheckTitle(calculateTotalPills(details.doses)),
        message: mealEntryText.describeTypingCheck(totalLipase),
        ...mealEntryText.typingCheckDialog,
        isDestructive: false,
      });
      if (!isConfirmed) return false;
    }

    if (source.mode === 'edit') {
      await mealWrites.update(source.meal.id, details);
    } else {
      const repeatedFromId = source.mode === 'repeat' ? source.meal.id : null;
      await mealWrites.add({ ...details, repeatedFromId });
    }
    return true;
  };
}
