import { expect, test } from '@playwright/test';

import { buildShelfItem } from '@test-support/shelfItems';

import { captureScreen } from '../support/screenshots';
import { signIn } from '../support/sessions';
import { denyNotifications, openShelf } from '../support/shelf';

test('a full shelf', async ({ page }) => {
  await signIn(page, { email: 'max@example.com', tier: 'max', hasHistory: true }, '/shelf');
  await page.getByText('Timing tip').click();
  await captureScreen(page, 'shelf-tip');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('radio', { name: 'Evening' }).click();
  await captureScreen(page, 'shelf-evening');

  await page.getByRole('button', { name: 'Options for Salicylic toner' }).click();
  await captureScreen(page, 'shelf-options');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('radio', { name: 'Unsorted' }).click();
  await page.getByText('Peptide night cream').click();
  await captureScreen(page, 'shelf-item-unopened');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('radio', { name: 'Morning' }).click();
  await captureScreen(page, 'shelf-morning');

  await page.getByText('Vitamin C serum', { exact: true }).click();
  await captureScreen(page, 'shelf-item');

  await page.getByRole('button', { name: 'Edit product' }).click();
  await captureScreen(page, 'shelf-edit');
});

test("a product that didn't suit", async ({ page }) => {
  const irritantNames = ['Parfum', 'Linalool', 'Lanolin'];
  const lists = { activeIngredients: ['Retinol'], ingredientNames: irritantNames, irritantNames };
  await openShelf(page, [buildShelfItem('Night cream', lists)]);
  await page.getByText('Night cream').click();
  await page.getByRole('button', { name: "This didn't suit me" }).click();
  await page.getByRole('checkbox', { name: 'Parfum' }).check();
  await captureScreen(page, 'shelf-suspects');

  await page.getByRole('button', { name: 'Add to my avoid list' }).click();
  await expect(page.getByText('Added to your avoid list: Parfum')).toBeVisible();
  await captureScreen(page, 'shelf-item-paused');
});

test('a first product on Free', async ({ page }) => {
  await openShelf(page, [], 'free');
  await captureScreen(page, 'shelf-empty');

  await page.getByRole('button', { name: 'Add your first product' }).click();
  await captureScreen(page, 'shelf-add');

  await page.getByRole('radio', { name: 'Other' }).click();
  await page.getByLabel('Months after opening').fill('99');
  await page.getByRole('button', { name: 'Add product' }).click();
  await captureScreen(page, 'shelf-add-invalid');

  await page.getByLabel('Product name').fill('Niacinamide serum');
  await page.getByRole('radio', { name: '12M' }).click();
  await page.getByRole('button', { name: 'Add product' }).click();
  await expect(page.getByText('Your Free shelf is full')).toBeVisible();
  await captureScreen(page, 'shelf-limit');

  await page.getByRole('radio', { name: 'Morning' }).click();
  await captureScreen(page, 'shelf-empty-slot');
});

test('warnings and missing data', async ({ page }) => {
  await denyNotifications(page);
  await openShelf(page, [
    buildShelfItem('expired', {
      name: 'Overnight renewal concentrate with encapsulated retinal 0.1% and ceramides',
      photoPath: 'missing.jpg',
      productReportId: 'report',
      openedAt: '2024-01-31',
      paoMonths: 6,
      activeIngredients: ['Retinal'],
    }),
    buildShelfItem('Spot gel', { openedAt: '2025-03-01', activeIngredients: ['Benzoyl Peroxide'] }),
  ]);
  await expect(page.getByText('Reminders are off')).toBeVisible();
  await captureScreen(page, 'shelf-warnings');

  await page.getByRole('button', { name: 'See Overnight' }).click();
  await captureScreen(page, 'shelf-item-expired');

  await page.goto('/shelf-item/unknown');
  await expect(page.getByText("This isn't on your shelf")).toBeVisible();
  await captureScreen(page, 'shelf-item-not-found');
});
