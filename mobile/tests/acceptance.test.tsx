import { screen } from '@testing-library/react-native';
import { processColor } from 'react-native';

import { mockBackend } from './backend';
import { buildMeal, buildWorkedMeal, DAY_MS, MINUTE_MS, NOW } from './builders';
import { getSharedFile, setNetworkState } from './device';
import {
  fillFields,
  fillMealForm,
  navigateBack,
  openMealAction,
  pressAlertButton,
  pressButton,
  pressElement,
  pressRadio,
  selectOption,
} from './interactions';
import { renderApp, restartApp } from './renderApp';

test('acceptance 1: first enzyme setup', async () => {
  await renderApp({ enzymes: [] });

  await pressElement('enzyme-custom');
  await fillFields({ 'enzyme-name': 'Test Enzyme', 'enzyme-lipase': '24,000' });
  await pressElement('enzyme-save');

  expect(screen).toHavePathname('/');
  expect(screen.getByText('Test Enzyme')).toBeVisible();
  expect(screen.getByText('No meals yet. Log your first meal.')).toBeVisible();
});

test('acceptance 2: live lipase calculation', async () => {
  await renderApp({ meals: [buildMeal({ outcome: 'worked' })] });

  await pressElement('home-log-meal');
  await fillMealForm({ 'meal-name': 'Burrito', 'meal-fat': '30', 'meal-pills': '2' });
  expect(screen.getByTestId('meal-total-lipase')).toHaveTextContent('48,000');
  expect(screen.getByTestId('meal-ratio')).toHaveTextContent('1,600');

  await pressElement('meal-save');
  expect(screen.getAllByTestId('meal-row')[0]).toHaveTextContent(/Burrito.*Not yet rated/);
});

test("acceptance 3: edit a meal's outcome", async () => {
  const meal = buildMeal();
  const database = await renderApp({ meals: [meal] });

  await openMealAction('edit');
  await selectOption('Outcome', 'didnt_work');
  await pressElement('meal-save');
  expect(screen.getByTestId('meal-row')).toHaveTextContent(/Didn't work/);
  expect((await database.listMeals())[0].updatedAt).toBeGreaterThan(meal.updatedAt);

  await pressElement('home-review');
  expect(screen.getByLabelText("1 Didn't work")).toBeVisible();
});

test('acceptance 4: repeat a meal', async () => {
  const source = buildMeal({ carbsG: 55.5, outcome: 'worked', notes: 'With lemon' });
  const database = await renderApp({ meals: [source] });

  await openMealAction('repeat');
  await pressElement('meal-save');

  const [repeat, storedSource] = await database.listMeals();
  const { name, fatG, proteinG, carbsG, doses, notes } = source;
  expect(repeat).toMatchObject({
    name,
    fatG,
    proteinG,
    carbsG,
    doses,
    notes,
    outcome: 'unrated',
    repeatedFromId: source.id,
  });
  expect(Math.abs(repeat.eatenAt - NOW)).toBeLessThan(MINUTE_MS);
  expect(storedSource).toEqual(source);
});

test('acceptance 5: delete a meal', async () => {
  const database = await renderApp({
    meals: [buildMeal({ name: 'Toast' }), buildMeal({ name: 'Pizza' })],
  });

  await openMealAction('delete');
  await pressAlertButton('Delete');
  expect(screen.getByTestId('meal-row')).toHaveTextContent(/Toast/);

  await restartApp(database);
  expect(screen.getByTestId('meal-row')).toHaveTextContent(/Toast/);
});

test('acceptance 6: AI estimate, edit then confirm', async () => {
  mockBackend({ body: { fatG: 20, proteinG: 15, carbsG: 40, confidence: 'medium' } });
  const database = await renderApp({ url: '/meals/new' });
  await fillFields({ 'meal-name': 'Pasta', 'meal-pills': '2' });

  await pressButton('Estimate with AI');
  await fillFields({ 'estimate-description': 'Pasta with pesto' });
  await pressButton('Estimate');
  await fillFields({ 'estimate-fat': '25' });
  await pressButton('Use these values');

  expect(screen.getByTestId('meal-fat')).toHaveDisplayValue('25');
  expect(screen.getByTestId('meal-protein')).toHaveDisplayValue('15');
  expect(screen.getByTestId('meal-carbs')).toHaveDisplayValue('40');
  expect(await database.listMeals()).toEqual([]);

  await pressElement('meal-save');
  expect(await database.listMeals()).toMatchObject([
    { name: 'Pasta', fatG: 25, estimateSource: 'ai_confirmed' },
  ]);
});

test('acceptance 7: AI estimate offline', async () => {
  setNetworkState({ isConnected: false });
  const database = await renderApp({ url: '/meals/new' });

  expect(screen.getByRole('button', { name: 'Estimate with AI' })).toBeDisabled();
  expect(screen.getByText('AI estimate needs a connection')).toBeVisible();

  await fillMealForm();
  await pressElement('meal-save');
  expect(await database.listMeals()).toHaveLength(1);
});

test('acceptance 8: median ratio', async () => {
  const meals = [24, 16, 12].map((fatG) => ({
    ...buildWorkedMeal(fatG, 24_000),
    eatenAt: NOW - 200 * DAY_MS,
  }));
  await renderApp({ meals });

  await pressElement('home-review');
  await pressRadio('All');

  expect(screen.getByTestId('review-median')).toHaveTextContent('1,500');
  const { d: path, fill } = screen.getByTestId('chart-worked').props;
  expect(path.match(/M/g)).toHaveLength(3);
  expect(fill.payload).toBe(processColor('#2A7440'));
});

test('acceptance 9: enzyme change keeps past meals', async () => {
  await renderApp({ meals: [buildMeal()] });

  await pressButton('Change the active enzyme');
  await pressButton('Add enzyme');
  await pressElement('enzyme-custom');
  await fillFields({ 'enzyme-name': 'B', 'enzyme-lipase': '10,000' });
  await pressElement('enzyme-save');
  await pressButton('Set as active: B (10,000)');
  await navigateBack();

  await pressElement('home-log-meal');
  await fillMealForm({ 'meal-pills': '1' });
  expect(screen.getByTestId('meal-total-lipase')).toHaveTextContent('10,000');
  await pressElement('meal-save');

  await openMealAction('edit', 1);
  expect(screen.getByTestId('meal-total-lipase')).toHaveTextContent('48,000');
});

test('acceptance 10: export with escaping', async () => {
  await renderApp({ meals: [buildMeal({ name: '<b>Pizza</b>' })] });

  await pressElement('home-review');
  await pressElement('review-export');
  await pressRadio('7 days');
  await pressElement('export-create');

  const report = await getSharedFile().text();
  expect(report).toContain('&lt;b&gt;Pizza&lt;/b&gt;');
  expect(report).not.toContain('<b>');
});

test('acceptance 11: education offline', async () => {
  setNetworkState({ isConnected: false });
  const backend = mockBackend({
    body: [{ title: 'Topic', url: 'https://example.com', summary: '' }],
  });
  await renderApp();

  await pressElement('home-education');

  expect(screen.getAllByTestId('article-row')).toHaveLength(4);
  expect(screen.queryByText('More from a health library')).toBeNull();
  expect(screen.queryByRole('alert')).toBeNull();
  expect(backend).not.toHaveBeenCalled();
});
