export { MealActionsScreen as default } from '@/components/home/MealActionsScreen';
