export { NewMealScreen as default } from '@/components/meal-entry/MealEntryScreens';
