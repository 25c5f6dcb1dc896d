import { expect, test } from '@playwright/test';

import { logMeal, setUpEnzyme } from './steps';

test.beforeEach(({ page }) => setUpEnzyme(page));

test('the fat field keeps its focus and position while the figures update', async ({ page }) => {
  await logMeal(page, 'Porridge');
  await page.getByTestId('home-log-meal').click();
  await page.getByTestId('meal-pills').fill('2');
  const fatField = page.getByTestId('meal-fat');
  await fatField.focus();
  const initialBox = await fatField.boundingBox();

  await page.keyboard.type('12');
  await expect(page.getByTestId('similar-meal-row')).toBeVisible();
  expect(await fatField.boundingBox()).toEqual(initialBox);

  await page.keyboard.type('5.5');
  await expect(page.getByTestId('meal-ratio')).toHaveText('382');
  await expect(fatField).toBeFocused();
  expect(await fatField.boundingBox()).toEqual(initialBox);
});

test("Home's cards scroll away with the list while Log meal stays", async ({ page }) => {
  for (const name of 'ABCDEFGHI') await logMeal(page, name);
  await page.clock.setSystemTime(Date.now() + 3 * 3_600_000);
  await page.reload();
  await page.getByTestId('rating-card').hover();

  await page.mouse.wheel(0, 2_000);

  await expect(page.getByTestId('today-lipase')).not.toBeInViewport();
  await expect(page.getByTestId('rating-card')).not.toBeInViewport();
  await expect(page.getByTestId('home-log-meal')).toBeInViewport({ ratio: 1 });
});
