import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { downloadFile, logMeal, restoreBackup, setUpEnzyme } from './steps';

test.beforeEach(({ page }) => setUpEnzyme(page));

test('a logged meal survives a reload', async ({ page }) => {
  await logMeal(page, 'Porridge');

  await page.reload();

  await expect(page.getByTestId('meal-row')).toHaveText(/Porridge.*12\.5 g fat/);
});

test('an estimated and rated meal reaches the report', async ({ page }) => {
  await page.getByTestId('home-log-meal').click();
  await page.getByTestId('meal-name').fill('<b>Pizza</b>');
  await page.getByTestId('meal-estimate').click();
  await page.getByTestId('estimate-description').fill('Two slices of pizza');
  await page.getByTestId('estimate-request').click();
  await page.getByTestId('estimate-use').click();
  await page.getByRole('button', { name: 'One pill more' }).click();
  await page.getByTestId('meal-outcome').selectOption('worked');
  await page.getByTestId('meal-save').click();
  await page.getByTestId('home-review').click();
  await page.getByTestId('review-export').click();

  await page.setContent(await readFile(await downloadFile(page, 'export-create'), 'utf8'));

  await expect(page.locator('tr', { hasText: '<b>Pizza</b>' })).toHaveText(/1,200\s*Worked/);
});

test('a backup restores the log after all data is deleted', async ({ page }) => {
  page.on('dialog', (dialog) => dialog.accept());
  await logMeal(page, 'Käse & crème 🧀');
  await page.getByTestId('home-settings').click();
  const backupPath = await downloadFile(page, 'settings-backup');
  await page.getByTestId('settings-delete-all').click();
  await expect(page.getByTestId('enzyme-save')).toBeVisible();

  await restoreBackup(page, backupPath);

  await expect(page.getByTestId('meal-row')).toContainText('Käse & crème 🧀');
});
