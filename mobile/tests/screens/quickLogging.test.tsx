import { screen } from '@testing-library/react-native';

import { buildMeal, buildMeals, HOUR_MS, NOW } from '@tests/builders';
import {
  fillFields,
  fillMealForm,
  getAlertTitle,
  listLoadedMeals,
  openMealAction,
  pressAlertButton,
  pressButton,
  pressElement,
  scrollToListEnd,
} from '@tests/interactions';
import { renderApp } from '@tests/renderApp';

describe('frequent meals', () => {
  const listChipNames = () =>
    screen.queryAllByTestId('frequent-meal').map((chip) => chip.props.accessibilityLabel);

  test('two presses repeat the latest meal of a name', async () => {
    const meals = [
      buildMeal({ name: 'Latte', fatG: 7 }),
      buildMeal({ name: 'Latte', eatenAt: NOW - 5 * HOUR_MS }),
    ];
    const database = await renderApp({ meals });

    await pressButton('Repeat Latte');
    await pressElement('meal-save');

    expect((await database.listMeals())[0]).toMatchObject({ fatG: 7, repeatedFromId: meals[0].id });
  });

  test('there are at most six chips', async () => {
    await renderApp({ meals: buildMeals(14, (index) => ({ name: `Meal ${index % 7}` })) });

    expect(listChipNames()).toHaveLength(6);
  });

  test('a deletion does not reorder the visible chips', async () => {
    await renderApp({
      meals: [...buildMeals(3, { name: 'Toast' }), ...buildMeals(3, { name: 'Latte' })],
    });

    await openMealAction('delete');
    await pressAlertButton('Delete');

    expect(listChipNames()).toEqual(['Repeat Latte', 'Repeat Toast']);
  });

  test('a save reorders the chips', async () => {
    await renderApp({
      meals: [...buildMeals(2, { name: 'Toast' }), ...buildMeals(2, { name: 'Latte' })],
    });

    await pressButton('Repeat Toast');
    await pressElement('meal-save');

    expect(listChipNames()).toEqual(['Repeat Toast', 'Repeat Latte']);
  });
});

describe('name suggestions', () => {
  beforeEach(async () => {
    await renderApp({
      meals: [buildMeal({ name: 'Lasagne', fatG: 38, carbsG: 48, outcome: 'worked' })],
      url: '/meals/new',
    });
    await fillFields({ 'meal-name': 'las' });
  });

  test('a suggestion shows its grams and last outcome', () => {
    expect(screen.getByTestId('name-suggestion')).toHaveTextContent(
      /Lasagne.*Worked.*38 g fat · 20 g protein/,
    );
  });

  test('one press fills in the name and grams, but no dose', async () => {
    await pressElement('name-suggestion');

    const values = ['name', 'fat', 'protein', 'carbs', 'pills'].map(
      (field) => screen.getByTestId(`meal-${field}`).props.value,
    );
    expect(values).toEqual(['Lasagne', '38', '20', '48', '']);
  });
});

describe('search', () => {
  async function searchMeals(searchText: string) {
    await renderApp({ meals: [...buildMeals(40, { name: 'Crème' }), ...buildMeals(5)] });
    await pressElement('home-search');
    await fillFields({ 'search-text': searchText });
  }

  test('pages through the matches', async () => {
    await searchMeals('CREME');
    expect(listLoadedMeals()).toHaveLength(30);

    await scrollToListEnd();

    expect(listLoadedMeals()).toHaveLength(40);
  });

  test('ends when a meal is logged', async () => {
    await searchMeals('quiche');

    await pressElement('home-log-meal');
    await fillMealForm();
    await pressElement('meal-save');

    expect(screen.getByText('Lunch')).toBeVisible();
  });

  test('says when nothing matches', async () => {
    await searchMeals('%');

    expect(screen.getByText('No meals match. Try another word.')).toBeVisible();
  });

  test('drops a result that no longer matches after an edit', async () => {
    await searchMeals('salmon');

    await openMealAction('edit');
    await fillFields({ 'meal-name': 'Trout' });
    await pressElement('meal-save');

    expect(screen.getAllByTestId('meal-row')).toHaveLength(4);
  });
});

describe('the label calculator', () => {
  beforeEach(async () => {
    await renderApp({ url: '/meals/new' });
    await fillMealForm();
    await pressButton('From a label');
    await fillFields({ 'label-1-fat': '12.5', 'label-1-amount': '180' });
  });

  test('fills the form with the sum of its items', async () => {
    await pressButton('Add another item');
    await pressElement(screen.getAllByRole('radio', { name: 'Per serving' })[1]);
    await fillFields({ 'label-2-fat': '9', 'label-2-amount': '1.5' });

    await pressButton('Use these values');

    expect(screen.getByTestId('meal-fat')).toHaveDisplayValue('36');
  });

  test('leaves a nutrient that no item states unchanged', async () => {
    await pressButton('Use these values');

    expect(screen.getByTestId('meal-protein')).toHaveDisplayValue('20');
  });

  test('refuses a total over 500 g', async () => {
    await fillFields({ 'label-1-amount': '4100' });

    await pressButton('Use these values');

    expect(screen.getByRole('alert')).toHaveTextContent(/over 500 g/);
  });
});

test.each([
  ['Save', 6],
  ['Go back', 5],
])('answering the typing check with %s leaves %d meals', async (answer, mealCount) => {
  const database = await renderApp({ meals: buildMeals(5), url: '/meals/new' });
  await fillMealForm({ 'meal-pills': '22' });

  await pressElement('meal-save');
  expect(getAlertTitle()).toBe('Save 22 pills?');
  await pressAlertButton(answer);

  expect(await database.listMeals()).toHaveLength(mealCount);
});

test('a label for fat alone leaves an AI-estimated meal marked as such', async () => {
  const meal = buildMeal({ id: 'dinner', estimateSource: 'ai_confirmed' });
  const database = await renderApp({ meals: [meal], url: '/meals/dinner/edit' });

  await pressButton('From a label');
  await fillFields({ 'label-1-fat': '10', 'label-1-amount': '50' });
  await pressButton('Use these values');
  await pressElement('meal-save');

  expect(await database.listMeals()).toMatchObject([{ fatG: 5, estimateSource: 'ai_confirmed' }]);
});
