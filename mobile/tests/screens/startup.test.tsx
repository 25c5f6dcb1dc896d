import { screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import { buildMeal } from '@tests/builders';
import { resumeApp, setLocale, writeCacheFile } from '@tests/device';
import { pressButton, pressElement } from '@tests/interactions';
import { launchApp, renderApp } from '@tests/renderApp';
import { createTestDatabase } from '@tests/testDatabase';

test('a failed migration shows an error, and a retry opens the same data', async () => {
  const database = await createTestDatabase({ meals: [buildMeal()] });
  database.failOnce(/__drizzle_migrations/);
  await launchApp(database);
  expect(screen.getByText("Couldn't open your log")).toBeVisible();

  await pressButton('Try again');

  expect(screen.getByTestId('meal-row')).toBeVisible();
});

test('a render error shows the error boundary, and a retry recovers', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  jest.mocked(getCalendars).mockImplementation(() => {
    throw new Error('Injected failure');
  });
  await renderApp();
  consoleError.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeVisible();

  setLocale({});
  await pressButton('Try again');

  expect(screen.getByTestId('home-log-meal')).toBeVisible();
});

test.each(['/absent', '/meals/absent/edit', '/enzymes/absent', '/education/absent'])(
  'a link to %s offers the way to Home',
  async (url) => {
    await renderApp({ url });

    await pressButton('Go to Home');

    expect(screen.getByTestId('home-log-meal')).toBeVisible();
  },
);

test('an unknown link on the first run leads to setup', async () => {
  await renderApp({ enzymes: [], url: '/absent' });

  await pressButton('Go to Home');

  expect(screen.getByTestId('enzyme-save')).toBeVisible();
});

test.each(['transfers', 'Print'])('a launch deletes cached files in %s', async (directory) => {
  const file = writeCacheFile(`${directory}/earlier`, 'Pizza');

  await renderApp();

  expect(file.exists).toBe(false);
});

test('a new time zone reloads the app, but not over an open meal form', async () => {
  await renderApp({ url: '/meals/new' });

  setLocale({ timeZone: 'Europe/Berlin' });
  await resumeApp();
  expect(reloadAppAsync).not.toHaveBeenCalled();

  await pressElement('meal-cancel');
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
