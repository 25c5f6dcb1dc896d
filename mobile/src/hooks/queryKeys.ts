/** Query key prefixes, grouped by the writes that affect them. */
export const queryKeys = {
  database: ['database'],
  enzymes: ['enzymes'],
  settings: ['settings'],
  /** Everything derived from meals. Each meal write invalidates these. */
  meals: ['meals'],
  backupNotice: ['meals', 'backupNotice'],
  /** The paged lists. A meal write edits these in the cache and does not refetch them. */
  mealLists: ['mealLists'],
  frequentMealOrder: ['frequentMealOrder'],
  estimate: ['estimate'],
  topics: ['topics'],
  networkState: ['networkState'],
} as const;
