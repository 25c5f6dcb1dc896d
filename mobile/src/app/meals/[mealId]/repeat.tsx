export { RepeatMealScreen as default } from '@/components/meal-entry/MealEntryScreens';
