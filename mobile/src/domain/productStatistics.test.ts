import { buildDose, buildEnzyme, buildMeal, buildMeals, ZENPEP } from '@tests/builders';

import { listProductUses, summarizeByProduct } from './productStatistics';

const PROTEASE_DOSE = buildDose(2, buildEnzyme({ proteaseUnitsPerPill: 76_000 }));

describe('summarizeByProduct', () => {
  test('gives each product its own medians', () => {
    const meals = [
      ...buildMeals(3, { outcome: 'worked', doses: [PROTEASE_DOSE] }),
      ...buildMeals(3, { outcome: 'worked', doses: [buildDose(3, ZENPEP)] }),
    ];

    expect(summarizeByProduct(meals)).toMatchObject([
      {
        product: { enzymeId: 'creon' },
        medianLipasePerGFat: 1_600,
        medianProteasePerGProtein: 7_600,
      },
      {
        product: { enzymeId: 'zenpep' },
        medianLipasePerGFat: 1_000,
        medianProteasePerGProtein: null,
      },
    ]);
  });

  test('gives mixed-product meals no protease figure', () => {
    const secondDose = buildDose(1, { ...ZENPEP, proteaseUnitsPerPill: 32_000 });
    const meals = buildMeals(3, { outcome: 'worked', doses: [PROTEASE_DOSE, secondDose] });

    expect(summarizeByProduct(meals)).toMatchObject([
      { product: 'mixed', medianProteasePerGProtein: null },
    ]);
  });

  test('excludes meals without protein from the protease median', () => {
    const meals = buildMeals(3, (index) => ({
      outcome: 'worked',
      proteinG: index,
      doses: [PROTEASE_DOSE],
    }));

    expect(summarizeByProduct(meals)[0].medianProteasePerGProtein).toBeNull();
  });

  test('does not count a missed dose against a product', () => {
    const meal = buildMeal({ outcome: 'didnt_work', doses: [buildDose(0)] });

    expect(summarizeByProduct([meal])).toMatchObject([{ product: 'no_pills' }]);
  });

  test('separates the brands of a renamed enzyme', () => {
    const renamedDose = buildDose(1, buildEnzyme({ name: 'Pertzye 24,000' }));

    expect(summarizeByProduct([buildMeal(), buildMeal({ doses: [renamedDose] })])).toHaveLength(2);
  });

  test('never pools two protease strengths of one name', () => {
    const otherDose = { ...PROTEASE_DOSE, proteaseUnitsPerPillSnapshot: 1_000 };
    const meals = buildMeals(4, (index) => ({
      outcome: 'worked',
      doses: [index < 2 ? PROTEASE_DOSE : otherDose],
    }));

    expect(summarizeByProduct(meals)).toMatchObject([{ medianProteasePerGProtein: null }]);
  });

  test('separates the strengths of an edited enzyme', () => {
    const editedDose = buildDose(1, buildEnzyme({ lipaseUnitsPerPill: 36_000 }));

    expect(summarizeByProduct([buildMeal(), buildMeal({ doses: [editedDose] })])).toHaveLength(2);
  });
});

test('listProductUses dates the first and last use, additional doses included', () => {
  const meals = [
    buildMeal({ eatenAt: 1 }),
    buildMeal({ eatenAt: 2, doses: [buildDose(1), buildDose(1, ZENPEP)] }),
    buildMeal({ eatenAt: 3, doses: [buildDose(1, ZENPEP)] }),
  ];

  expect(listProductUses(meals)).toMatchObject([
    { product: { enzymeId: 'creon' }, firstUsedAt: 1, lastUsedAt: 2 },
    { product: { enzymeId: 'zenpep' }, firstUsedAt: 2, lastUsedAt: 3 },
  ]);
});
