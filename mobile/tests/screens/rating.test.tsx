import { screen } from '@testing-library/react-native';

import { buildMeal, DAY_MS, HOUR_MS, MINUTE_MS, NOW } from '@tests/builders';
import { listAnnouncements, resumeApp } from '@tests/device';
import { advanceTime, pressButton, pressElement } from '@tests/interactions';
import { renderApp } from '@tests/renderApp';

const DUE_MEALS = [
  buildMeal({ name: 'Lunch', eatenAt: NOW - 5 * HOUR_MS }),
  buildMeal({ name: 'Breakfast', eatenAt: NOW - 10 * HOUR_MS }),
];

test('one press rates the oldest due meal and asks about the next', async () => {
  const database = await renderApp({ meals: DUE_MEALS });

  await pressButton('Worked');

  expect(await database.listMeals()).toMatchObject([{ outcome: 'unrated' }, { outcome: 'worked' }]);
  expect(screen.getByText('Did it work for Lunch?')).toBeVisible();
});

test.each([
  [300, 'unrated'],
  [1_000, 'unsure'],
])('a second press after %d ms leaves the next meal %s', async (delayMs, outcome) => {
  const database = await renderApp({ meals: DUE_MEALS });

  await pressButton('Unsure');
  await advanceTime(delayMs);
  await pressElement(screen.getByLabelText('Unsure'));

  expect(await database.listMeals()).toMatchObject([{ outcome }, { outcome: 'unsure' }]);
});

test('Undo makes the meal unrated again', async () => {
  await renderApp({ meals: DUE_MEALS });
  await pressButton("Didn't work");

  await pressButton('Undo');

  expect(screen.getByText('Did it work for Breakfast?')).toBeVisible();
});

test('a failed Undo can be retried', async () => {
  const database = await renderApp({ meals: DUE_MEALS });
  await pressButton('Worked');
  database.failOnce(/^update/);

  await pressButton('Undo');
  await pressButton('Try again');

  expect(screen.getByText('Did it work for Breakfast?')).toBeVisible();
});

test('the toast is announced', async () => {
  await renderApp({ meals: DUE_MEALS });

  await pressButton('Worked');

  expect(listAnnouncements()).toContain('Worked: Breakfast');
});

test('a failed rating keeps the question beside an error', async () => {
  const database = await renderApp({ meals: DUE_MEALS });
  database.failOnce(/^update/);

  await pressButton('Worked');

  expect(screen.getByTestId('rating-card')).toHaveTextContent(
    /Breakfast.*Couldn't make that change/,
  );
});

test.each([
  ['while Home is open', () => advanceTime(HOUR_MS + MINUTE_MS)],
  ['in the background', () => resumeApp(NOW + HOUR_MS)],
])('the card appears for a meal that becomes due %s', async (_name, passTime) => {
  await renderApp({ meals: [buildMeal()] });
  expect(screen.queryByTestId('rating-card')).toBeNull();

  await passTime();

  expect(screen.getByTestId('rating-card')).toBeVisible();
});

test('the backup notice waits until no meal is due', async () => {
  await renderApp({ meals: [DUE_MEALS[0], buildMeal({ eatenAt: NOW - 40 * DAY_MS })] });
  expect(screen.queryByTestId('backup-notice')).toBeNull();

  await pressButton('Worked');

  expect(screen.getByTestId('backup-notice')).toBeVisible();
});

test('the action sheet rates its meal', async () => {
  await renderApp({ meals: [buildMeal()] });
  await pressElement('meal-row');

  await pressButton('Unsure');

  expect(screen.getByTestId('meal-row')).toHaveTextContent(/Unsure/);
});

test('Undo after the action sheet restores the earlier outcome', async () => {
  await renderApp({ meals: [buildMeal({ outcome: 'worked' })] });
  await pressElement('meal-row');
  await pressButton('Unsure');

  await pressButton('Undo');

  expect(screen.getByTestId('meal-row')).toHaveTextContent(/Worked/);
});
