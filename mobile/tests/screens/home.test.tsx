import { act, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildMeal, buildMeals, DAY_MS, HOUR_MS, NOW } from '@tests/builders';
import { resumeApp, setLocale } from '@tests/device';
import {
  advanceTime,
  fillMealForm,
  listLoadedMeals,
  openMealAction,
  pressAlertButton,
  pressButton,
  pressElement,
  scrollToListEnd,
} from '@tests/interactions';
import { renderApp } from '@tests/renderApp';

describe("today's totals", () => {
  test("sum today's meals only", async () => {
    await renderApp({
      meals: [buildMeal(), buildMeal({ fatG: 12.5 }), buildMeal({ eatenAt: NOW - DAY_MS })],
    });

    expect(screen.getByTestId('today-lipase')).toHaveTextContent('96,000');
    expect(screen.getByTestId('today-pills')).toHaveTextContent('4 pills');
    expect(screen.getByTestId('today-fat')).toHaveTextContent('42.5 g fat');
  });

  test('reset at midnight', async () => {
    await renderApp({ meals: [buildMeal()] });

    await advanceTime(5.5 * HOUR_MS);

    expect(screen.getByTestId('today-lipase')).toHaveTextContent('0');
  });

  test('reset on foreground the next day', async () => {
    await renderApp({ meals: [buildMeal()] });

    await resumeApp(NOW + DAY_MS);

    expect(screen.getByTestId('today-lipase')).toHaveTextContent('0');
  });
});

describe('the meal list', () => {
  test('a row reads as one sentence', async () => {
    await renderApp({ meals: [buildMeal()] });

    expect(screen.getByTestId('meal-row')).toHaveAccessibleName(
      'Salmon and rice, Today, 5:30 PM, 30 g fat, 20 g protein, 2 pills, Not yet rated',
    );
  });

  test("a row follows the phone's 24-hour clock", async () => {
    setLocale({ uses24hourClock: true });
    await renderApp({ meals: [buildMeal()] });

    expect(screen.getByText('Today, 17:30')).toBeVisible();
  });

  test('a meal added after the first page neither duplicates nor skips a row', async () => {
    await renderApp({ meals: buildMeals(120) });
    expect(listLoadedMeals()).toHaveLength(30);

    await pressElement('home-log-meal');
    await fillMealForm();
    await pressElement('meal-save');
    await scrollToListEnd();

    const ids = listLoadedMeals().map(({ id }) => id);
    expect([ids.length, new Set(ids).size]).toEqual([121, 121]);
  });

  test('a save after a long scroll refetches no page', async () => {
    const database = await renderApp({ meals: buildMeals(120) });
    const pageQuery = expect.stringMatching(/ offset \?$/);
    await scrollToListEnd();
    expect(database.onStatement).toHaveBeenCalledWith(pageQuery);
    database.onStatement.mockClear();

    await openMealAction('repeat');
    await pressElement('meal-save');

    expect(database.onStatement).not.toHaveBeenCalledWith(pageQuery);
    expect(listLoadedMeals()).toHaveLength(121);
  });
});

describe('the action sheet', () => {
  test.each([
    [200, false],
    [20, true],
  ])('after a drag of %d pt, open is %s', async (translationY, isOpen) => {
    await renderApp({ meals: [buildMeal()] });
    await pressElement('meal-row');

    act(() =>
      fireGestureHandler(getByGestureTestId('sheet-drag'), [
        { state: State.BEGAN },
        { state: State.END, translationY, velocityY: 0 },
      ]),
    );
    await advanceTime();

    expect(screen.queryByTestId('meal-edit') !== null).toBe(isOpen);
  });

  test('closes without a gesture', async () => {
    await renderApp({ meals: [buildMeal()] });
    await pressElement('meal-row');

    await pressButton('Close');

    expect(screen).toHavePathname('/');
  });

  test('a cancelled deletion keeps the meal', async () => {
    const database = await renderApp({ meals: [buildMeal()] });

    await openMealAction('delete');
    await pressAlertButton('Cancel');

    expect(await database.listMeals()).toHaveLength(1);
  });

  test('a deletion plays a haptic', async () => {
    await renderApp({ meals: [buildMeal()] });

    await openMealAction('delete');
    await pressAlertButton('Delete');

    expect(notificationAsync).toHaveBeenCalledWith('warning');
  });

  test('a failed deletion shows an error', async () => {
    const database = await renderApp({ meals: [buildMeal()] });
    database.failOnce(/^delete/);

    await openMealAction('delete');
    await pressAlertButton('Delete');

    expect(screen.getByRole('alert')).toHaveTextContent(/Your log is as it was/);
  });
});
