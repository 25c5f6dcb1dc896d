import { buildDose, buildMeal, buildMeals, buildWorkedMeal } from '@tests/builders';

import { summarizeBySize, summarizeOutcomes } from './statistics';

const SNACKS_AND_DINNERS = [
  ...Array(3).fill(buildWorkedMeal(3, 25_000)),
  ...Array(3).fill(buildWorkedMeal(30, 50_000)),
];

describe('summarizeOutcomes', () => {
  test('counts each outcome', () => {
    const meals = [
      ...buildMeals(2, { outcome: 'worked' }),
      buildMeal({ outcome: 'didnt_work' }),
      buildMeal(),
    ];

    expect(summarizeOutcomes(meals)).toMatchObject({
      outcomeCounts: { worked: 2, unsure: 0, didnt_work: 1, unrated: 1 },
      ratedCount: 3,
    });
  });

  test('takes the median over meals that worked only', () => {
    const meals = [...SNACKS_AND_DINNERS, buildMeal({ outcome: 'didnt_work' }), buildMeal()];

    expect(summarizeOutcomes(meals).medianLipasePerGFat).toBe(5_000);
  });

  test('excludes meals without fat before it requires three', () => {
    const meals = [0, 10, 20].map((fatG) => buildWorkedMeal(fatG, 24_000));

    expect(summarizeOutcomes(meals).medianLipasePerGFat).toBeNull();
  });

  test('includes a meal without pills at ratio 0', () => {
    const meals = buildMeals(3, (index) => ({ outcome: 'worked', doses: [buildDose(index)] }));

    expect(summarizeOutcomes(meals).medianLipasePerGFat).toBe(800);
  });
});

describe('summarizeBySize', () => {
  test('gives each size its own median', () => {
    const medians = summarizeBySize(SNACKS_AND_DINNERS).map((size) => size.medianLipasePerGFat);

    expect(medians).toEqual([expect.closeTo(8_333.33), null, expect.closeTo(1_666.67)]);
  });

  test.each([
    [9.9, 'small'],
    [10, 'medium'],
    [29.9, 'medium'],
    [30, 'large'],
  ])('classifies %d g as %s', (fatG, expectedSize) => {
    const sizes = summarizeBySize([buildWorkedMeal(fatG, 24_000)]);

    expect(sizes.find(({ ratedCount }) => ratedCount === 1)?.size).toBe(expectedSize);
  });
});
