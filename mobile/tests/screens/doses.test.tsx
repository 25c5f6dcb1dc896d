import { screen } from '@testing-library/react-native';

import { buildDose, buildEnzyme, buildMeal, CREON, ZENPEP } from '@tests/builders';
import {
  fillFields,
  fillMealForm,
  pressButton,
  pressElement,
  pressRadio,
  selectOption,
} from '@tests/interactions';
import { renderApp } from '@tests/renderApp';

const CREON_MEAL = buildMeal({ id: 'dinner' });
const EDITED_CREON = buildEnzyme({ lipaseUnitsPerPill: 36_000 });

describe('mixed strengths', () => {
  test('a second enzyme can be added to the list from the form', async () => {
    await renderApp({ enzymes: [EDITED_CREON], url: '/meals/new' });
    await fillMealForm({ 'meal-fat': '40' });

    await pressButton('Add another enzyme');
    await pressRadio(/^Creon 12,000/);
    await pressElement('enzyme-save');
    await fillFields({ 'meal-pills-2': '1' });

    expect(screen.getByTestId('meal-total-lipase')).toHaveTextContent('84,000');
    expect(screen.getByTestId('meal-ratio')).toHaveTextContent('2,100');
  });

  test('both doses are saved', async () => {
    const database = await renderApp({ enzymes: [CREON, ZENPEP], url: '/meals/new' });

    await pressButton('Add another enzyme');
    await fillMealForm({ 'meal-pills-2': '1' });
    await pressElement('meal-save');

    expect(await database.listMeals()).toMatchObject([
      { doses: [buildDose(2), buildDose(1, ZENPEP)] },
    ]);
  });

  test('removing the first dose keeps the pills of the second', async () => {
    const meal = buildMeal({ id: 'dinner', doses: [buildDose(2), buildDose(1, ZENPEP)] });
    const database = await renderApp({
      enzymes: [CREON, ZENPEP],
      meals: [meal],
      url: '/meals/dinner/edit',
    });

    await pressButton('Remove Creon 24,000');
    expect(screen.getByLabelText('Pills of Zenpep 10,000')).toHaveDisplayValue('1');
    await pressElement('meal-save');

    expect(await database.listMeals()).toMatchObject([{ doses: [buildDose(1, ZENPEP)] }]);
  });
});

describe('Edit', () => {
  const renderEdit = (...enzymes: (typeof CREON)[]) =>
    renderApp({ enzymes, meals: [CREON_MEAL], url: '/meals/dinner/edit' });

  test('keeps the snapshot of an edited enzyme', async () => {
    const database = await renderEdit(EDITED_CREON);

    await pressElement('meal-save');

    expect(await database.listMeals()).toMatchObject([{ doses: CREON_MEAL.doses }]);
  });

  test('offers the new strength of an edited enzyme', async () => {
    await renderEdit(EDITED_CREON);

    await pressButton('Use the new strength');

    expect(screen.getByTestId('meal-total-lipase')).toHaveTextContent('72,000');
  });

  test('picking another enzyme replaces the snapshot', async () => {
    const database = await renderEdit(CREON, ZENPEP);

    await selectOption('Enzyme', ZENPEP.id);
    await pressElement('meal-save');

    expect(await database.listMeals()).toMatchObject([{ doses: [buildDose(2, ZENPEP)] }]);
  });

  test('picking the original enzyme again restores the snapshot', async () => {
    await renderEdit(ZENPEP, { ...EDITED_CREON, archived: true });

    await selectOption('Enzyme', ZENPEP.id);
    await selectOption('Enzyme', CREON.id);

    expect(screen.getByTestId('meal-total-lipase')).toHaveTextContent('48,000');
  });
});

describe('Repeat', () => {
  const renderRepeat = (...enzymes: (typeof CREON)[]) =>
    renderApp({ enzymes, meals: [CREON_MEAL], url: '/meals/dinner/repeat' });

  test('keeps the dose of an inactive enzyme and says that it is inactive', async () => {
    await renderRepeat(ZENPEP, CREON);

    expect(screen.getByLabelText('Pills of Creon 24,000')).toHaveDisplayValue('2');
    expect(screen.getByText('Creon 24,000 is not your active enzyme.')).toBeVisible();
  });

  test('a switch to the active enzyme replaces the pills with the earlier dose', async () => {
    await renderRepeat(ZENPEP, CREON);

    await pressButton('Use Zenpep 10,000');

    expect(screen.getByLabelText('Pills of Zenpep 10,000')).toHaveDisplayValue('');
    expect(screen.getByText('Last time you took 2 × Creon 24,000.')).toBeVisible();
  });

  test('two doses that now have one enzyme become one blank dose', async () => {
    const meal = buildMeal({ id: 'dinner', doses: [buildDose(2), buildDose(1, ZENPEP)] });
    await renderApp({
      enzymes: [CREON, { ...ZENPEP, archived: true }],
      meals: [meal],
      url: '/meals/dinner/repeat',
    });

    expect(screen.getByLabelText(/^Pills of/)).toHaveDisplayValue('');
    expect(screen.getByText(/2 × Creon 24,000 \+ 1 × Zenpep 10,000/)).toBeVisible();
  });

  test.each([
    ['archived', [ZENPEP, { ...CREON, archived: true }]],
    ['edited', [EDITED_CREON]],
  ])('an %s enzyme replaces the pills with the earlier dose', async (_name, enzymes) => {
    await renderRepeat(...enzymes);

    expect(screen.getByTestId('meal-pills')).toHaveDisplayValue('');
    expect(screen.getByText('Last time you took 2 × Creon 24,000.')).toBeVisible();
  });
});
