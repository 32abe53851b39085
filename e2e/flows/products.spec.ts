import { expect, test } from '@playwright/test';

import { fillField, getHeading, pressButton } from '../support/account';
import { getUpgradeSheet } from '../support/billing';
import { matchApiPath, setAirplaneMode } from '../support/network';
import {
  getProductRow,
  submitIngredientList,
  submitProductName,
  swipeProductRow,
} from '../support/products';
import { signIn } from '../support/sessions';

test('a label that lists parfum conflicts with an avoid list that has fragrance', async ({
  page,
}) => {
  await signIn(page, { avoidIngredients: ['fragrance'] }, '/products');
  await pressButton(page, 'Product Scan');
  await pressButton(page, 'Use the sample label');

  const conflict = page.getByTestId('product-conflict').filter({ hasText: 'Parfum' });
  await expect(conflict).toContainText('Matches “fragrance” on your avoid list.');
});

test('an unknown avoid term blocks a clear verdict until it is matched as typed', async ({
  page,
}) => {
  await signIn(page, { avoidIngredients: ['Thiuram mix'] }, '/products');
  await submitIngredientList(page, 'Aqua, Glycerin');
  await expect(getHeading(page, "What we couldn't check")).toBeVisible();

  await page.getByText('Match as typed').click();

  await expect(page.getByText('No conflicts found')).toBeVisible();
});

test('a second Product Scan on the Free plan opens the upgrade sheet', async ({ page }) => {
  await signIn(page, {}, '/products');
  await submitIngredientList(page, 'Aqua, Glycerin');
  await expect(page.getByText('No conflicts found')).toBeVisible();
  await pressButton(page, 'Back');

  await pressButton(page, 'Product Scan');

  await expect(getUpgradeSheet(page)).toBeVisible();
});

test('an ambiguous name and the chosen product leave 59 of 60 on Max', async ({ page }) => {
  await signIn(page, { tier: 'max' }, '/products');
  await submitProductName(page, 'serum');
  await pressButton(page, 'Sample Lab Clear Pore Serum');
  await expect(getHeading(page, 'Clear Pore Serum')).toBeVisible();

  await pressButton(page, 'Back');

  await expect(page.getByText('59 of 60 left')).toBeVisible();
  await expect(page.getByTestId('product-row')).toHaveCount(1);
});

test('in airplane mode, saved reports open and Product Scan is disabled', async ({ page }) => {
  const isReportUrl = matchApiPath(/^\/product-reports\/.+/);
  const reportResponse = page.waitForResponse(
    async (response) =>
      isReportUrl(new URL(response.url())) && (await response.text()).includes('Clear Pore Serum'),
  );
  await signIn(page, { tier: 'max', hasHistory: true }, '/products');
  await reportResponse;

  await setAirplaneMode(page, true);
  await page.reload();

  await expect(page.getByRole('button', { name: 'Product Scan' })).toBeDisabled();
  await getProductRow(page, 'Clear Pore Serum').click();
  await expect(page.getByText('Xanthan Gum')).toBeVisible();
});

test('a report is found by an ingredient and deleted with a swipe', async ({ page }) => {
  await signIn(page, { tier: 'max', hasHistory: true }, '/products');
  await fillField(page, 'Search your reports', 'retinol');
  await expect(page.getByTestId('product-row')).toHaveCount(1);

  await swipeProductRow(page, 'Night Renewal Serum');
  await pressButton(page, 'Delete Night Renewal Serum');
  await pressButton(page, 'Delete');

  await expect(getHeading(page, 'Nothing matches that')).toBeVisible();
});

test('a report is added to the shelf under its full name', async ({ page }) => {
  await signIn(page, {}, '/products');
  await submitProductName(page, 'sample lab night renewal serum');

  await pressButton(page, 'Add to Shelf');
  const nameField = page.getByRole('textbox', { name: 'Product name' });
  await expect(nameField).toHaveValue('Sample Lab Night Renewal Serum');
  await pressButton(page, 'Add product');

  await expect(page.getByRole('button', { name: 'On your shelf' })).toBeVisible();
});
