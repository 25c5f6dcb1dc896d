import { expect, type Page } from '@playwright/test';

export async function setUpEnzyme(page: Page) {
  await page.goto('/');
  await page.getByRole('radio', { name: 'Creon 24,000' }).click();
  await page.getByTestId('enzyme-save').click();
}

export async function logMeal(page: Page, name: string) {
  await page.getByTestId('home-log-meal').click();
  await page.getByTestId('meal-name').fill(name);
  await page.getByTestId('meal-fat').fill('12,5');
  await page.getByTestId('meal-protein').fill('20');
  await page.getByTestId('meal-pills').fill('2');
  await page.getByTestId('meal-save').click();
  await expect(page.getByTestId('home-log-meal')).toBeVisible();
}

export async function downloadFile(page: Page, buttonTestId: string) {
  const downloadEvent = page.waitForEvent('download');
  await page.getByTestId(buttonTestId).click();
  return (await downloadEvent).path();
}

export async function restoreBackup(page: Page, path: string) {
  await page.getByRole('button', { name: 'Restore from a backup' }).click();
  const fileChooserEvent = page.waitForEvent('filechooser');
  await page.getByTestId('restore-choose').click();
  await (await fileChooserEvent).setFiles(path);
  await page.getByTestId('restore-confirm').click();
}
