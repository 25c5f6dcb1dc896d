import {
  calculateLabelTotals,
  createBlankLabelItem,
  labelFormSchema,
  type LabelFormValues,
} from './labelCalculator';

type ItemFields = Partial<LabelFormValues['items'][number]>;

function parseItems(...items: ItemFields[]) {
  return labelFormSchema.safeParse({
    items: items.map((item) => ({ ...createBlankLabelItem('per_100_g'), ...item })),
  });
}

function calculateTotals(...items: ItemFields[]) {
  return calculateLabelTotals(parseItems(...items).data!.items);
}

test('totals sum items by weight and by serving', () => {
  expect(
    calculateTotals(
      { fatG: '12,5', amount: '180' },
      { basis: 'per_serving', fatG: '9', amount: '1.5' },
    ),
  ).toEqual({ fatG: 36 });
});

test('totals are rounded once, after the sum', () => {
  const item = { fatG: '0.4', amount: '10' };

  expect(calculateTotals(item, item, item)).toEqual({ fatG: 0.1 });
});

test('an exact half rounds up despite binary floating point', () => {
  expect(calculateTotals({ basis: 'per_serving', fatG: '0.7', amount: '1.5' })).toEqual({
    fatG: 1.1,
  });
});

test('a nutrient that only some items state is an error on the blank field', () => {
  const { error } = parseItems(
    { fatG: '1', proteinG: '5', amount: '100' },
    { fatG: '1', amount: '100' },
  );

  expect(error?.issues).toMatchObject([
    { path: ['items', 1, 'proteinG'], message: 'Enter this for every item, or for none' },
  ]);
});

test('more than 100 g per 100 g is an error', () => {
  expect(parseItems({ fatG: '125', amount: '100' }).error?.issues).toMatchObject([
    { message: "It can't be more than 100 g per 100 g" },
  ]);
});
