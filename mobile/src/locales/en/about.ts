import { SIMILAR_FAT_TOLERANCE_G } from '@/domain/mealHistory';
import { MIN_MEDIAN_SAMPLE_SIZE } from '@/domain/median';

import { commonText } from './common';

export const aboutText = {
  title: 'About',
  summary: 'Privacy, calculations and sources',
  disclaimer:
    `${commonText.disclaimer}. WithMeals shows your own history. It does not diagnose, ` +
    'and it never recommends a dose. Always check the strength on your bottle.',
  privacyTitle: 'What leaves your phone',
  privacyItems: [
    {
      title: 'An AI estimate',
      description:
        'When you ask for one, the description you typed goes to our server, which passes it to an online AI service. Our server does not store it.',
    },
    {
      title: 'Health library topics',
      description:
        'When you open Education, the app sends the code for this condition to our server, which asks MedlinePlus. Links open in your browser.',
    },
    {
      title: 'Files you share',
      description: 'A report or backup goes only where you send it. Neither is encrypted.',
    },
    {
      title: 'Nothing else',
      description:
        'There is no account, analytics or cloud backup. Like any server, ours sees your IP address during a request. It does not log it or pass it on.',
    },
  ],
  calculationTitle: 'How the figures are calculated',
  calculationItems: [
    {
      title: 'Total lipase',
      description:
        'Pills × lipase units per pill, at the strength saved with the meal, added up over its enzymes.',
    },
    {
      title: 'Lipase per g fat',
      description:
        'Total lipase ÷ grams of fat. A meal without fat has no ratio, and is left out of the chart and the median.',
    },
    {
      title: 'Median',
      description: `The middle ratio of the meals that worked, or the average of the middle two. It needs at least ${MIN_MEDIAN_SAMPLE_SIZE} meals, and is rounded only for display.`,
    },
    {
      title: 'Similar meals',
      description: `Meals whose fat is within ${SIMILAR_FAT_TOLERANCE_G} g of the one you are logging.`,
    },
    {
      title: 'Date ranges',
      description: '"7 days" is today and the six days before it, in your phone\'s time zone.',
    },
  ],
  formatVersion: (version: string): string => `Version ${version}`,
};
