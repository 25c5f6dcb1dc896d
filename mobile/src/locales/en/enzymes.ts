import { formatInteger } from '@/utils/numberFormatting';

import { commonText } from './common';

export const enzymeText = {
  setupTitle: 'Which enzyme do you take?',
  setupIntroduction: 'Pick the strength printed on your bottle. You can change it later.',
  addIntroduction: 'Pick the strength printed on your bottle.',
  region: 'Region',
  regionOptions: { us: 'US', canada: 'Canada', uk: 'UK', europe: 'Europe' },
  brand: 'Brand',
  strength: 'Strength',
  custom: 'Custom enzyme',
  selectionError: 'Pick a strength, or choose Custom enzyme',
  name: 'Name',
  lipase: 'Lipase units per pill',
  protease: 'Protease units per pill (optional)',
  labelHelp:
    'On the label, look for "Each capsule contains" and use the number beside "Lipase", in USP, ' +
    "Ph. Eur. or BP units. The number in a product's name is not always its strength. FIP and " +
    'LU, used on some supplements, are not converted.',
  wholeUnitsError: 'Enter a whole number of units, like 25,000',
  listTitle: 'Enzymes',
  listIntroduction: 'New meals start with the active enzyme. Past meals keep the one you logged.',
  addTitle: 'Add enzyme',
  editTitle: 'Edit enzyme',
  editNote: 'Past meals keep the name and strength they were logged with.',
  notFound: 'This enzyme is no longer in your list.',
  active: 'Active',
  setActive: 'Set as active',
  archived: 'Archived',
  archive: 'Archive',
  archiveDescription: 'Hides it when you log a meal. You can undo this.',
  unarchive: 'Unarchive',
  activeRestriction: 'To archive or delete this enzyme, set another one as active first.',
  usedRestriction: "Meals use this enzyme, so it can be archived but can't be deleted.",
  formatLipase: (units: number): string => `${formatInteger(units)} lipase units per pill`,
  formatEdit: (label: string): string => `Edit ${label}`,
  deleteDialog: {
    message: 'No meal uses it. You can add it again later.',
    confirmLabel: commonText.delete,
    cancelLabel: commonText.cancel,
  },
};
