import { GRAMS_RANGE } from '@/domain/meal';

export const labelText = {
  title: 'From a label',
  introduction:
    'Copy the numbers from each food label, and enter how much you ate. Protein and carbs can stay blank.',
  basis: 'The label gives values',
  basisOptions: { per_100_g: 'Per 100 g', per_serving: 'Per serving' },
  amount: { per_100_g: 'Weight eaten', per_serving: 'Servings eaten' },
  addItem: 'Add another item',
  totalLabels: { fatG: 'g fat', proteinG: 'g protein', carbsG: 'g carbs' },
  decimalsError: 'Use two decimal places at most, like 1.25',
  incompleteError: 'Enter this for every item, or for none',
  over100Error: "It can't be more than 100 g per 100 g",
  totalError: `A total is over ${GRAMS_RANGE.max} g. Check the amounts`,
  formatItemTitle: (index: number): string => `Item ${index + 1}`,
  formatRemoveItem: (index: number): string => `Remove item ${index + 1}`,
};
