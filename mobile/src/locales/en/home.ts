import { commonText } from './common';

export const homeText = {
  lipaseToday: 'Lipase today',
  units: 'units',
  activeEnzyme: 'Active enzyme',
  change: 'Change',
  changeEnzyme: 'Change the active enzyme',
  previousMeals: 'Previous meals',
  noMeals: 'No meals yet. Log your first meal.',
  logMeal: 'Log meal',
  search: 'Search meals',
  searchPlaceholder: 'Search names and notes',
  noSearchResults: 'No meals match. Try another word.',
  rowHint: 'Opens actions for this meal',
  ratingQuestion: 'Did it work?',
  undo: 'Undo',
  edit: 'Edit',
  repeat: 'Repeat',
  deleteDialog: {
    message: "It will be removed from your log. This can't be undone.",
    confirmLabel: commonText.delete,
    cancelLabel: commonText.cancel,
  },
  formatRatingQuestion: (mealName: string): string => `Did it work for ${mealName}?`,
  formatRepeat: (mealName: string): string => `Repeat ${mealName}`,
};
