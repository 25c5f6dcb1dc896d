import { buildMeal, buildWorkedMeal } from '@tests/builders';

import { calculateChartLayout, calculateTicks } from './chartLayout';

const SIZE = { width: 326, height: 232, fontSize: 12 };

test.each([
  [54, 1, [0, 20, 40, 60]],
  [500, 1, [0, 100, 200, 300, 400, 500]],
  [0.1, 1, [0, 1]],
  [108_000, 1_000, [0, 25_000, 50_000, 75_000, 100_000, 125_000]],
  [0, 1_000, [0, 1_000]],
])('calculateTicks covers %d with round steps of at least %d', (maxValue, minStep, expected) => {
  expect(calculateTicks(maxValue, minStep)).toEqual(expected);
});

describe('calculateChartLayout', () => {
  test('puts a meal at the ticks of its fat and lipase', () => {
    const { labels, points } = calculateChartLayout(
      [buildWorkedMeal(20, 30_000), buildWorkedMeal(50, 50_000)],
      SIZE,
    );
    const findLabel = (text: string) => labels.find((label) => label.text === text)!;

    expect(points[0]).toMatchObject({
      x: findLabel('20').x,
      y: findLabel('30k').y - SIZE.fontSize / 3,
    });
  });

  test.each([
    ['an unrated meal', buildMeal()],
    ['a meal without fat', buildWorkedMeal(0, 24_000)],
  ])('leaves out %s', (_name, meal) => {
    expect(calculateChartLayout([meal], SIZE).points).toEqual([]);
  });
});
