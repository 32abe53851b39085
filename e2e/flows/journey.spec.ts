import { expect, test } from '@playwright/test';

import { createEmail, fillField, getHeading, pressButton, signInByEmail } from '../support/account';
import { buyFromUpgradeSheet, getUpgradeSheet, manageSubscription } from '../support/billing';
import { setAirplaneMode } from '../support/network';
import { getProductRow } from '../support/products';

// The steps share one running app, so they also detect a counter or list that is stale.
test('one session leads from sign-up to account deletion', async ({ page }) => {
  test.slow();
  const getButton = (name: string) => page.getByRole('button', { name });
  const avoidListConflict = page.getByTestId('product-conflict').filter({ hasText: 'Avoid list' });
  const openTab = (name: string) => page.getByRole('tab', { name }).click();

  await test.step('sign up with fragrance on the avoid list', async () => {
    await page.goto('/');
    await signInByEmail(page, createEmail());
    await page.getByRole('checkbox', { name: 'Pores', exact: true }).check();
    await pressButton(page, 'Next');
    await fillField(page, 'Budget per month', '55');
    await pressButton(page, 'Next');
    await fillField(page, 'Ingredients to avoid', 'fragrance');
    await pressButton(page, 'Next');
    await pressButton(page, 'Finish');

    await expect(getHeading(page, 'No scans yet')).toBeVisible();
  });

  await test.step('scan the face, and go back to Home', async () => {
    await getButton('Scan your skin').click();
    await pressButton(page, 'Start scan');
    await page.waitForURL('/report/*');
    await pressButton(page, 'Back');

    await expect(getHeading(page, 'Latest report')).toBeVisible();
  });

  await test.step('reach the daily scan limit', async () => {
    await expect(getButton('Scan your skin')).toContainText('No scans left');
    await getButton('Scan your skin').click();

    await expect(getUpgradeSheet(page)).toBeVisible();
  });

  await test.step('upgrade to Pro, and continue to a second report', async () => {
    await buyFromUpgradeSheet(page);
    await page.waitForURL('/report/*');
    await pressButton(page, 'Back');

    await expect(getButton('Scan your skin')).toContainText('Unlimited scans');
  });

  await test.step('check a product against the avoid list', async () => {
    await getButton('Product Scan').click();
    await pressButton(page, 'Paste ingredients');
    await fillField(page, 'Ingredients', 'Aqua, Glycerin, Retinol, Parfum');
    await fillField(page, 'Product name', 'Night serum');
    await pressButton(page, 'Check product');
    await expect(avoidListConflict).toContainText('fragrance');
    await pressButton(page, 'Back');

    await expect(getButton('Product Scan')).toContainText('29 of 30');
  });

  await test.step('plan an evening exfoliant with the onboarding budget', async () => {
    await getButton('Planner').click();
    await expect(page.getByRole('textbox', { name: 'Budget' })).toHaveValue('55');
    await page.getByRole('radio', { name: 'Evening' }).click();
    await page.getByRole('checkbox', { name: 'Exfoliant' }).check();
    await pressButton(page, 'Build my plan');
    await expect(getHeading(page, 'Shopping list')).toBeVisible();
    await pressButton(page, 'Back');

    await expect(getButton('Planner')).toContainText('9 of 10');
  });

  await test.step('add the product and the exfoliant to the shelf, where they clash', async () => {
    await openTab('Products');
    await getProductRow(page, 'Night serum').click();
    await pressButton(page, 'Add to Shelf');
    await page.getByRole('radio', { name: 'Evening' }).click();
    await pressButton(page, 'Add product');
    await expect(getButton('On your shelf')).toBeVisible();
    await pressButton(page, 'Back');

    await openTab('Routine');
    await page.getByTestId('plan-card').click();
    await getButton('Add to Shelf: 2% salicylic acid').click();
    await pressButton(page, 'Add product');
    await page.waitForURL('/plan/*');
    await pressButton(page, 'Back');

    await openTab('Shelf');
    await expect(page.getByLabel('May clash with another product')).toHaveCount(2);
  });

  await test.step('read the product report after an offline restart', async () => {
    await openTab('Products');
    await setAirplaneMode(page, true);
    await page.reload();
    await expect(getButton('Product Scan')).toBeDisabled();
    await getProductRow(page, 'Night serum').click();
    await expect(avoidListConflict).toContainText('fragrance');
    await pressButton(page, 'Back');

    await setAirplaneMode(page, false);
    await expect(getButton('Product Scan')).toBeEnabled();
  });

  await test.step('cancel, and keep Pro until the period ends', async () => {
    await openTab('Home');
    await pressButton(page, 'Settings');
    await getButton('Plan & billing').click();
    await manageSubscription(page, 'Cancel renewal');
    await pressButton(page, 'Back');

    await expect(getButton('Plan & billing')).toContainText(/Stipple Pro.*Cancelled/);
  });

  await test.step('delete the account and its data on the device', async () => {
    await pressButton(page, 'Delete account');
    await fillField(page, 'Type DELETE to confirm', 'DELETE');
    await pressButton(page, 'Delete my account');

    await expect(page.getByText('Your account and its data are deleted.')).toBeVisible();
    const storageKeys = await page.evaluate(() => Object.keys(localStorage));
    expect(storageKeys.filter((key) => key.startsWith('stipple/users/'))).toEqual([]);
  });
});
