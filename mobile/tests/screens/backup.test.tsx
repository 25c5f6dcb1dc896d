import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { shareAsync } from 'expo-sharing';

import { serializeBackup } from '@/domain/backup/backupFormat';
import { buildMeal, buildMeals, DAY_MS, NOW } from '@tests/builders';
import { getSharedFile, setPickedFile } from '@tests/device';
import {
  fillMealForm,
  navigateBack,
  pressAlertButton,
  pressButton,
  pressElement,
  pressRadio,
} from '@tests/interactions';
import { renderApp } from '@tests/renderApp';
import { buildUserData, readBackupText } from '@tests/testDatabase';

const STORED_MEALS = [buildMeal({ name: 'Toast', eatenAt: NOW - 40 * DAY_MS })];
const BACKUP_TEXT = serializeBackup({ ...buildUserData({ meals: buildMeals(2) }), createdAt: NOW });

const renderSettings = () => renderApp({ meals: STORED_MEALS, url: '/settings' });

describe('backup', () => {
  test('shares a file that holds the log', async () => {
    await renderSettings();

    await pressElement('settings-backup');

    const { backup } = await readBackupText(await getSharedFile().text());
    expect(backup?.meals).toEqual(STORED_MEALS);
  });

  test('Settings shows when it was created', async () => {
    await renderSettings();

    await pressElement('settings-backup');

    expect(screen.getByText('Last created: Today, 6:30 PM')).toBeVisible();
  });

  test('a failed backup is not recorded', async () => {
    await renderSettings();
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Injected failure'));

    await pressElement('settings-backup');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't create the backup/);
    expect(screen.getByText('No backup yet')).toBeVisible();
  });

  test('removes the notice from Home', async () => {
    await renderApp({ meals: STORED_MEALS });

    await pressButton('Back up in Settings');
    await pressElement('settings-backup');
    await navigateBack();

    expect(screen.queryByTestId('backup-notice')).toBeNull();
  });

  test('the notice can be dismissed', async () => {
    await renderApp({ meals: STORED_MEALS });

    await pressButton('Dismiss');

    expect(screen.queryByTestId('backup-notice')).toBeNull();
  });
});

describe('restore', () => {
  async function chooseBackup(text = BACKUP_TEXT) {
    setPickedFile(text);
    await pressButton('Restore from a backup');
    await pressElement('restore-choose');
  }

  async function confirmRestore() {
    await pressElement('restore-confirm');
    await pressAlertButton('Restore');
  }

  test('shows what the file holds and what it replaces', async () => {
    await renderSettings();

    await chooseBackup();

    expect(screen.getByText('2 meals and 1 enzyme')).toBeVisible();
    expect(screen.getByText('1 meal and 1 enzyme')).toBeVisible();
  });

  test('leads from the first run to Home', async () => {
    await renderApp({ enzymes: [] });

    await chooseBackup();
    await confirmRestore();

    expect(screen.getAllByTestId('meal-row')).toHaveLength(2);
    expect(router.canGoBack()).toBe(false);
  });

  test('twice replaces the log without duplicates', async () => {
    await renderApp({ meals: STORED_MEALS });

    for (let restoreCount = 0; restoreCount < 2; restoreCount += 1) {
      await pressElement('home-settings');
      await chooseBackup();
      await confirmRestore();
    }

    expect(screen.getAllByTestId('meal-row')).toHaveLength(2);
  });

  test('a truncated file names its cause and changes nothing', async () => {
    const database = await renderSettings();

    await chooseBackup(BACKUP_TEXT.slice(0, -20));

    expect(screen.getByRole('alert')).toHaveTextContent(/incomplete or damaged/);
    expect(await database.listMeals()).toEqual(STORED_MEALS);
  });

  test('a failed write shows an error and changes nothing', async () => {
    const database = await renderSettings();
    await chooseBackup();
    database.failOnce(/^insert into "meals"/);

    await confirmRestore();

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't restore/);
    expect(await database.listMeals()).toEqual(STORED_MEALS);
  });

  test('shows progress while it runs', async () => {
    const database = await renderSettings();
    await chooseBackup();
    database.onStatement.mockReturnValueOnce(new Promise(() => {}));

    await confirmRestore();

    expect(screen.getByRole('progressbar', { name: 'Restoring your log' })).toBeVisible();
  });
});

describe('delete all data', () => {
  async function deleteAllData(secondAnswer = 'Delete everything') {
    await pressElement('settings-delete-all');
    await pressAlertButton('Continue');
    await pressAlertButton(secondAnswer);
  }

  test('keeps the log when the second question is cancelled', async () => {
    const database = await renderSettings();

    await deleteAllData('Cancel');

    expect(await database.listMeals()).toEqual(STORED_MEALS);
  });

  test('returns to the first run with no way back', async () => {
    await renderSettings();

    await deleteAllData();

    expect(screen).toHavePathname('/setup');
    expect(router.canGoBack()).toBe(false);
  });

  test('removes exported files', async () => {
    await renderSettings();
    await pressElement('settings-backup');
    expect(getSharedFile().exists).toBe(true);

    await deleteAllData();

    expect(getSharedFile().exists).toBe(false);
  });

  test('logging works again without a restart', async () => {
    await renderSettings();
    await deleteAllData();

    await pressRadio(/^Creon 12,000/);
    await pressElement('enzyme-save');
    await pressElement('home-log-meal');
    await fillMealForm();
    await pressElement('meal-save');

    expect(screen.getByTestId('meal-row')).toHaveTextContent(/Lunch/);
  });
});
