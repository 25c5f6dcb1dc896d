import { fireEvent, screen, within } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { Alert } from 'react-native';

import { buildMeal } from '@tests/builders';
import {
  advanceTime,
  fillFields,
  navigateBack,
  openMealAction,
  pressAlertButton,
  pressButton,
  pressElement,
} from '@tests/interactions';
import { renderApp, renderFilledForm } from '@tests/renderApp';

describe('saving', () => {
  test('plays a haptic', async () => {
    await renderFilledForm();

    await pressElement('meal-save');

    expect(notificationAsync).toHaveBeenCalledWith('success');
  });

  test('repeated presses during a slow write save one meal', async () => {
    const database = await renderFilledForm();
    database.onStatement.mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(resolve, 1_000)),
    );

    for (let pressCount = 0; pressCount < 3; pressCount += 1) await pressElement('meal-save');
    await advanceTime(1_000);

    expect(await database.listMeals()).toHaveLength(1);
    expect(screen).toHavePathname('/');
  });

  test('a failed write shows an error and no success feedback', async () => {
    const database = await renderFilledForm();
    database.failOnce(/^commit/);

    await pressElement('meal-save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't save/);
    expect(notificationAsync).not.toHaveBeenCalled();
  });

  test('a retry saves what the form now holds', async () => {
    const database = await renderFilledForm();
    database.failOnce(/^commit/);
    await pressElement('meal-save');

    await fillFields({ 'meal-fat': '31' });
    await pressButton('Try again');

    expect(await database.listMeals()).toMatchObject([{ name: 'Lunch', fatG: 31 }]);
  });

  test('Save follows the keyboard, and a focused field scrolls clear of it', async () => {
    await renderFilledForm();
    const saveButton = within(screen.getByTestId('screen-footer')).getByTestId('meal-save');

    fireEvent(saveButton, 'layout', { nativeEvent: { layout: { height: 80 } } });

    expect(screen.getByTestId('screen-content').props).toMatchObject({
      bottomOffset: 128,
      keyboardShouldPersistTaps: 'handled',
    });
  });
});

describe('leaving', () => {
  test('Cancel discards at once', async () => {
    const database = await renderFilledForm();

    await pressElement('meal-cancel');

    expect(screen).toHavePathname('/');
    expect(await database.listMeals()).toEqual([]);
  });

  test.each([
    ['Keep editing', '/meals/new'],
    ['Discard', '/'],
  ])('Back from a changed form, then %s, ends at %s', async (answer, pathname) => {
    await renderFilledForm();

    await navigateBack();
    await pressAlertButton(answer);

    expect(screen).toHavePathname(pathname);
  });

  test('Back from an unchanged form does not ask', async () => {
    await renderApp({ meals: [buildMeal()] });
    await openMealAction('edit');

    await navigateBack();

    expect(Alert.alert).not.toHaveBeenCalled();
    expect(screen).toHavePathname('/');
  });
});
