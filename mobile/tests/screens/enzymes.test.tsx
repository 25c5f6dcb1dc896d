import { screen } from '@testing-library/react-native';

import { buildDose, buildEnzyme, buildMeal, CREON, ZENPEP } from '@tests/builders';
import { setLocale } from '@tests/device';
import {
  fillFields,
  navigateBack,
  pressAlertButton,
  pressButton,
  pressElement,
  pressRadio,
} from '@tests/interactions';
import { renderApp } from '@tests/renderApp';

describe('setup', () => {
  test('a catalog product becomes the active enzyme', async () => {
    const database = await renderApp({ enzymes: [] });

    await pressRadio('Zenpep');
    await pressRadio(/^Zenpep 25,000/);
    await pressElement('enzyme-save');

    const { enzymes, settings } = await database.readAll();
    expect(enzymes).toMatchObject([
      { id: settings.activeEnzymeId, lipaseUnitsPerPill: 25_000, proteaseUnitsPerPill: 79_000 },
    ]);
  });

  test("the region starts as the phone's", async () => {
    setLocale({ regionCode: 'DE' });
    await renderApp({ enzymes: [] });

    expect(screen.getByRole('radio', { name: 'Europe' })).toBeChecked();
  });

  test('Save does not use a product that is no longer on screen', async () => {
    await renderApp({ enzymes: [] });

    await pressRadio(/^Creon 24,000/);
    await pressRadio('Zenpep');
    await pressElement('enzyme-save');

    expect(screen.getByText('Pick a strength, or choose Custom enzyme')).toBeVisible();
  });

  test.each([
    ['25,5', 'Enter a whole number of units, like 25,000'],
    ['999', 'Enter a number from 1,000 to 100,000'],
  ])('lipase %j shows its error', async (text, message) => {
    await renderApp({ enzymes: [] });

    await pressElement('enzyme-custom');
    await fillFields({ 'enzyme-name': 'Kreon', 'enzyme-lipase': text });
    await pressElement('enzyme-save');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  test('a failed save can be retried', async () => {
    const database = await renderApp({ enzymes: [] });
    await pressRadio(/^Creon 24,000/);
    database.failOnce(/^insert into "settings"/);

    await pressElement('enzyme-save');
    await pressButton('Try again');

    expect(screen.getByTestId('home-log-meal')).toBeVisible();
  });

  test.each(['/meals/new', '/meals/any/repeat', '/meals/estimate'])(
    'a link to %s opens setup when no enzyme is active',
    async (url) => {
      await renderApp({ enzymes: [], url });

      expect(screen.getByText('Which enzyme do you take?')).toBeVisible();
      expect(screen.queryByTestId('meal-save', { includeHiddenElements: true })).toBeNull();
    },
  );
});

describe('management', () => {
  test('editing an enzyme and then rating a meal keeps its total', async () => {
    await renderApp({ meals: [buildMeal()], url: '/enzymes/creon' });

    await fillFields({ 'enzyme-lipase': '36 000' });
    await pressElement('enzyme-save');
    await pressElement('meal-row');
    await pressButton('Worked');

    expect(screen.getByText('36,000 lipase units per pill')).toBeVisible();
    expect(screen.getByTestId('today-lipase')).toHaveTextContent('48,000');
  });

  test('the strength tells two enzymes with one name apart', async () => {
    const enzymes = [buildEnzyme({ name: 'Creon' }), { ...ZENPEP, name: 'Creon' }];
    await renderApp({ enzymes, url: '/enzymes' });

    await pressButton('Set as active: Creon (10,000)');
    await navigateBack();
    await pressElement('home-log-meal');

    expect(screen.getByRole('button', { name: 'Enzyme: Creon (10,000)' })).toBeVisible();
  });

  test('the active enzyme can be neither archived nor deleted', async () => {
    await renderApp({ url: '/enzymes/creon' });

    expect(screen.getByText(/set another one as active first/)).toBeVisible();
    expect(screen.queryByRole('button', { name: /Archive|Delete/ })).toBeNull();
  });

  test('a used enzyme can be archived but not deleted', async () => {
    const meals = [buildMeal({ doses: [buildDose(1, ZENPEP)] })];
    const database = await renderApp({ enzymes: [CREON, ZENPEP], meals, url: '/enzymes/zenpep' });
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();

    await pressButton(/^Archive/);

    expect((await database.readAll()).enzymes).toEqual([CREON, { ...ZENPEP, archived: true }]);
  });

  test('an archived enzyme can be unarchived', async () => {
    const database = await renderApp({
      enzymes: [CREON, { ...ZENPEP, archived: true }],
      url: '/enzymes',
    });

    await pressButton(/^Unarchive/);

    expect((await database.readAll()).enzymes).toEqual([CREON, ZENPEP]);
  });

  test('an unused enzyme can be deleted', async () => {
    const database = await renderApp({ enzymes: [CREON, ZENPEP], url: '/enzymes/zenpep' });

    await pressButton('Delete');
    await pressAlertButton('Delete');

    expect((await database.readAll()).enzymes).toEqual([CREON]);
  });
});
