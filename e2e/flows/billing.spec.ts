import { expect, test } from '@playwright/test';

import { buyFromUpgradeSheet, getUpgradeSheet, manageSubscription } from '../support/billing';
import { createReadyScan } from '../support/scans';
import { createAccount, openApp, signIn } from '../support/sessions';

test.describe('a Free user with a ready scan today', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test.beforeEach(async ({ page }) => {
    const account = await createAccount(page);
    await createReadyScan(account.token);
    await openApp(page, account);
    await page.getByRole('button', { name: 'Scan your skin' }).click();
  });

  test('gets the upgrade sheet with both prices, and no camera', async ({ page }) => {
    const sheet = getUpgradeSheet(page);

    await expect(sheet.getByRole('radio', { name: /Pro.*\$5\.99/ })).toBeInViewport({ ratio: 1 });
    await expect(sheet.getByRole('radio', { name: /Max.*\$9\.99/ })).toBeInViewport({ ratio: 1 });
    await expect(page).toHaveURL('/');
    await expect(page.locator('video')).toHaveCount(0);
  });

  test('continues to the scan after a purchase', async ({ page }) => {
    await buyFromUpgradeSheet(page);

    await expect(page).toHaveURL('/scan');
    await expect(getUpgradeSheet(page)).toBeHidden();
  });
});

test('buying annual Max gives its monthly allowances', async ({ page }) => {
  await signIn(page, {}, '/billing');

  await page.getByRole('radio', { name: 'Annual' }).click();
  await page.getByRole('radio', { name: 'Max' }).click();
  await page.getByRole('button', { name: 'Subscribe to Max' }).click();
  await page.getByRole('button', { name: 'Payment succeeds' }).click();

  await expect(page.getByText('Billed annually')).toBeVisible();
  await expect(page.getByText('60 of 60 left').filter({ visible: true })).toBeVisible();
  await expect(page.getByText('20 of 20 left').filter({ visible: true })).toBeVisible();
});

test('a cancelled plan stays active', async ({ page }) => {
  await signIn(page, { tier: 'max' }, '/billing');

  await manageSubscription(page, 'Cancel renewal');

  await expect(page.getByText('Cancelled. Yours until')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Stipple Max' })).toBeVisible();
});

test('a scheduled downgrade can be undone', async ({ page }) => {
  await signIn(page, { tier: 'max' }, '/billing');
  await page.getByRole('radio', { name: 'Pro' }).click();
  await page.getByRole('button', { name: 'Switch to Pro' }).click();
  await page.getByRole('button', { name: 'Payment succeeds' }).click();

  await page.getByRole('button', { name: 'Keep Max' }).click();
  await page.getByRole('button', { name: 'Payment succeeds' }).click();

  await expect(page.getByText('Stipple Max is active')).toBeVisible();
  await expect(page.getByText('You move to Pro')).toBeHidden();
});
