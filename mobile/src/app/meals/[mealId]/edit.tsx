export { EditMealScreen as default } from '@/components/meal-entry/MealEntryScreens';
