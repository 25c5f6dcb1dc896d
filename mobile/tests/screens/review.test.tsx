import { fireEvent, screen } from '@testing-library/react-native';

import { RATED_OUTCOMES } from '@/domain/meal';
import { buildDose, buildMeal, buildMeals, buildWorkedMeal, HOUR_MS, NOW } from '@tests/builders';
import { fillFields, pressElement } from '@tests/interactions';
import { renderApp } from '@tests/renderApp';

test('without a rated meal, the empty state replaces the chart', async () => {
  await renderApp({ meals: [buildMeal()], url: '/review' });

  expect(screen.getByText('Log and rate meals to see your ratios.')).toBeVisible();
  expect(screen.queryByTestId('review-chart')).toBeNull();
});

test('an unrated meal is counted and listed', async () => {
  await renderApp({ meals: [buildMeal()], url: '/review' });

  expect(screen.getByLabelText('1 Not yet rated')).toBeVisible();
  expect(screen.getByTestId('review-row')).toHaveTextContent(/Salmon and rice3048,0001,600/);
});

test('two meals that worked give no median', async () => {
  await renderApp({ meals: buildMeals(2, { outcome: 'worked' }), url: '/review' });

  expect(screen.getByTestId('review-median')).toHaveTextContent('Not enough rated meals');
});

test('7 days spans from local midnight six days ago into the future', async () => {
  const start = Date.parse('2026-03-04T00:00');
  await renderApp({
    meals: [start - 1, start, NOW + HOUR_MS].map((eatenAt) => buildMeal({ eatenAt })),
    url: '/review?range=7_days',
  });

  expect(screen.getAllByTestId('review-row')).toHaveLength(2);
});

test('each meal size has its share and median', async () => {
  const meals = [3, 3, 3, 30, 30, 30].map((fatG) =>
    buildWorkedMeal(fatG, fatG === 3 ? 25_000 : 50_000),
  );
  await renderApp({ meals, url: '/review' });

  expect(
    screen.getByLabelText('Under 10 g fat, worked 3 of 3 rated, 8,333 lipase per g fat'),
  ).toBeVisible();
  expect(
    screen.getByLabelText('30 g or more, worked 3 of 3 rated, 1,667 lipase per g fat'),
  ).toBeVisible();
});

test('a product has its counts and median', async () => {
  await renderApp({ meals: buildMeals(3, { outcome: 'worked' }), url: '/review' });

  expect(screen.getByTestId('review-product')).toHaveTextContent(
    /Creon 24,0003 worked · 0 unsure.*1,600/,
  );
});

test('a table row opens its meal, and the edit shows on return', async () => {
  await renderApp({ meals: [buildMeal()], url: '/review' });

  await pressElement('review-row');
  await fillFields({ 'meal-pills': '3' });
  await pressElement('meal-save');

  expect(screen.getByTestId('review-row')).toHaveTextContent(/72,000/);
});

test.each(['/review', '/export'])('%s shows the disclaimer', async (url) => {
  await renderApp({ url });

  expect(
    screen.getByText('Not medical advice; discuss dose changes with your clinician'),
  ).toBeVisible();
});

describe('the chart', () => {
  const meals = [
    buildMeal({ name: 'Toast', fatG: 8, outcome: 'worked' }),
    buildMeal({ outcome: 'didnt_work' }),
  ];

  test('has a summary for screen readers', async () => {
    await renderApp({ meals, url: '/review' });

    expect(screen.getByTestId('review-chart')).toHaveAccessibleName(
      /2 meals: 1 worked, 0 unsure, 1 didn't work/,
    );
  });

  test('a tap near a point shows its meals', async () => {
    await renderApp({ meals, url: '/review' });
    const [x, y] = screen.getByTestId('chart-worked').props.d.match(/\d+/g).map(Number);

    fireEvent(screen.getByTestId('review-chart'), 'responderRelease', {
      nativeEvent: { locationX: x + 5, locationY: y },
    });

    expect(screen.getByTestId('selected-meal-row')).toHaveTextContent(/Toast/);
  });

  test('has at most 60 SVG nodes with 11,000 meals', async () => {
    const manyMeals = buildMeals(11_000, (index) => ({
      fatG: index % 500,
      doses: [buildDose(index % 31)],
      outcome: RATED_OUTCOMES[index % 3],
    }));
    await renderApp({ meals: manyMeals, url: '/review?range=all' });

    const svgNodes = screen
      .getByTestId('review-chart')
      .findAll(({ type }) => typeof type === 'string' && type.startsWith('RNSVG'));

    expect(svgNodes.length).toBeGreaterThan(0);
    expect(svgNodes.length).toBeLessThanOrEqual(60);
  });
});
