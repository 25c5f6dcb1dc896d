import { screen } from '@testing-library/react-native';

import * as mealListHooks from '@/hooks/useMealList';
import { buildMeal, buildMeals, NOW } from '@tests/builders';
import { listAnnouncements } from '@tests/device';
import {
  fillFields,
  openMealAction,
  pickDateTime,
  pressButton,
  pressElement,
} from '@tests/interactions';
import { renderApp, renderFilledForm } from '@tests/renderApp';

describe('fields', () => {
  test('pills starts blank', async () => {
    await renderApp({ url: '/meals/new' });

    expect(screen.getByTestId('meal-pills')).toHaveDisplayValue('');
  });

  test.each([
    ['', 'more', '1'],
    ['', 'fewer', '0'],
    ['2', 'more', '3'],
    ['45', 'fewer', '30'],
  ])('the stepper takes %j with one %s to %j', async (text, direction, expected) => {
    await renderFilledForm({ 'meal-pills': text });

    await pressButton(`One pill ${direction} of Creon 24,000`);

    expect(screen.getByTestId('meal-pills')).toHaveDisplayValue(expected);
  });

  test.each(['12,5', '12.5'])('fat %j is 12.5 after two saves', async (text) => {
    const database = await renderFilledForm({ 'meal-fat': text });

    await pressElement('meal-save');
    await openMealAction('edit');
    await pressElement('meal-save');

    expect(await database.listMeals()).toMatchObject([{ fatG: 12.5 }]);
  });

  test.each([
    ['meal-fat', '12.55', 'Fat: Use one decimal place at most, like 12.5'],
    ['meal-fat', '1,000', 'Fat: Enter 0 to 500, without a thousands separator'],
    ['meal-fat', '-3', "Fat: It can't be negative. Enter 0 to 500"],
    ['meal-fat', 'abc', "Fat: That isn't a number. Enter 0 to 500"],
    ['meal-fat', '', 'Fat: Required. Enter a number from 0 to 500'],
    ['meal-pills', '1.5', 'Enter a whole number of pills, from 0 to 30'],
    ['meal-pills', '31', 'Enter a whole number of pills, from 0 to 30'],
  ])('%s %j keeps its text beside an error', async (testId, text, message) => {
    await renderFilledForm({ [testId]: text });

    await pressElement('meal-save');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByTestId(testId)).toHaveDisplayValue(text);
  });

  test('an error is announced', async () => {
    await renderFilledForm({ 'meal-name': '' });

    await pressElement('meal-save');

    expect(listAnnouncements()).toContain('A name is required');
  });

  test('the ratio is a dash without fat', async () => {
    await renderFilledForm({ 'meal-fat': '0' });

    expect(screen.getByTestId('meal-ratio')).toHaveTextContent('—');
  });

  test('a meal of zeros is saved', async () => {
    const database = await renderFilledForm({
      'meal-fat': '0',
      'meal-protein': '0',
      'meal-pills': '0',
    });

    await pressElement('meal-save');

    expect(await database.listMeals()).toMatchObject([
      { fatG: 0, proteinG: 0, carbsG: null, doses: [{ pills: 0 }] },
    ]);
  });

  test('typing does not render Home', async () => {
    const useMealList = jest.spyOn(mealListHooks, 'useMealList');
    await renderFilledForm();
    expect(useMealList).toHaveBeenCalled();
    useMealList.mockClear();

    await fillFields({ 'meal-name': 'Lasagne', 'meal-fat': '125.5' });

    expect(useMealList).not.toHaveBeenCalled();
  });
});

describe('time', () => {
  test('an untouched time is saved unchanged', async () => {
    const database = await renderApp({ meals: [buildMeal({ eatenAt: NOW - 12_345 })] });

    await openMealAction('edit');
    await pressElement('meal-save');

    expect(await database.listMeals()).toMatchObject([{ eatenAt: NOW - 12_345 }]);
  });

  test('picking a date keeps the time of day across a clock change', async () => {
    const database = await renderFilledForm();

    await pickDateTime('date', '2026-03-07T00:00');
    await pressElement('meal-save');

    expect(await database.listMeals()).toMatchObject([{ eatenAt: Date.parse('2026-03-07T18:30') }]);
  });

  test('23:30 picked at 00:20 is an error that Yesterday corrects', async () => {
    jest.setSystemTime(Date.parse('2026-03-11T00:20'));
    const database = await renderFilledForm();

    await pickDateTime('time', '2026-03-11T23:30');
    expect(screen.getByRole('alert')).toHaveTextContent(/1 hour in the future/);
    expect(screen.getByRole('button', { name: 'Date: Today' })).toBeVisible();

    await pressButton('Yesterday');
    await pressElement('meal-save');
    expect(await database.listMeals()).toMatchObject([{ eatenAt: Date.parse('2026-03-10T23:30') }]);
  });
});

describe('the context panel', () => {
  test('is hidden while fat is blank', async () => {
    await renderApp({ meals: [buildMeal({ fatG: 5 })], url: '/meals/new' });

    expect(screen.queryByText('Your last meals with similar fat')).toBeNull();
  });

  test('shows three similar meals with outcome and ratio', async () => {
    await renderApp({ meals: buildMeals(4, { outcome: 'worked' }), url: '/meals/new' });

    await fillFields({ 'meal-fat': '40' });

    const rows = screen.getAllByTestId('similar-meal-row');
    expect(rows).toHaveLength(3);
    expect(rows[0]).toHaveTextContent(/Worked30 g fat · 2 × 24,000 · 1,600 per g/);
  });

  test('labels an earlier meal that worked', async () => {
    await renderApp({
      meals: [buildMeal({ name: 'Burrito', outcome: 'worked' }), ...buildMeals(3)],
      url: '/meals/new',
    });

    await fillFields({ 'meal-fat': '30' });

    expect(screen.getByRole('heading', { name: 'Latest similar meal that worked' })).toBeVisible();
    expect(screen.getByTestId('worked-meal-row')).toHaveTextContent(/Burrito/);
  });
});
