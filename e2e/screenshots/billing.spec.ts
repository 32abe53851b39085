import { expect, test, type Page } from '@playwright/test';

import type { Capabilities, Tier } from '@/api/generated/api';

import { getUpgradeSheet, manageSubscription, overrideRemaining } from '../support/billing';
import { editApiResponse, matchApiPath, setAirplaneMode } from '../support/network';
import { captureScreen } from '../support/screenshots';
import { signIn } from '../support/sessions';

const HOME_BUTTON_NAMES = { scan: /Scan your skin/, product_scan: /Product Scan/ };

async function openSheetAtLimit(page: Page, tier: Tier, resource: keyof typeof HOME_BUTTON_NAMES) {
  await overrideRemaining(page, { [resource]: 0 });
  await signIn(page, { tier });
  await page.getByRole('button', { name: HOME_BUTTON_NAMES[resource] }).first().click();
  await expect(getUpgradeSheet(page)).toBeVisible();
}

async function enableDeepResearch(page: Page) {
  await editApiResponse<Capabilities>(page, '/capabilities', (body) => ({
    ...body,
    deepResearch: true,
  }));
}

test('upgrade sheet on Free', async ({ page }) => {
  await openSheetAtLimit(page, 'free', 'scan');
  await expect(page.getByRole('button', { name: 'Subscribe to Pro' })).toBeVisible();
  await captureScreen(page, 'billing-sheet-free');

  await page.getByRole('button', { name: 'Subscribe to Pro' }).click();
  await captureScreen(page, 'billing-test-store');

  await page.getByRole('button', { name: 'Payment fails' }).click();
  await captureScreen(page, 'billing-sheet-failed');
});

test('upgrade sheet offline', async ({ page }) => {
  await openSheetAtLimit(page, 'free', 'product_scan');
  await setAirplaneMode(page, true);
  await captureScreen(page, 'billing-sheet-offline');
});

test('upgrade sheet on Pro', async ({ page }) => {
  await enableDeepResearch(page);
  await openSheetAtLimit(page, 'pro', 'product_scan');
  await expect(page.getByRole('button', { name: 'Upgrade to Max' })).toBeVisible();
  await captureScreen(page, 'billing-sheet-pro');

  await page.getByText('Swap in an alternative').scrollIntoViewIfNeeded();
  await captureScreen(page, 'billing-sheet-deep-research');
});

test('limit sheet on Max', async ({ page }) => {
  await openSheetAtLimit(page, 'max', 'product_scan');
  await captureScreen(page, 'billing-sheet-max');
});

test('Plan & billing on Free', async ({ page }) => {
  await signIn(page, {}, '/billing');
  await expect(page.getByRole('button', { name: 'Subscribe to Pro' })).toBeVisible();
  await captureScreen(page, 'billing-free');

  await setAirplaneMode(page, true);
  await captureScreen(page, 'billing-offline');
});

test('Plan & billing on Max', async ({ page }) => {
  await enableDeepResearch(page);
  await overrideRemaining(page, { product_scan: 47, plan: 17 });
  await signIn(page, { tier: 'max' }, '/billing');
  await expect(page.getByRole('radio', { name: 'Your plan' })).toBeVisible();
  await captureScreen(page, 'billing-max');

  await page.getByRole('radio', { name: 'Pro' }).click();
  await page.getByRole('button', { name: 'Switch to Pro Monthly' }).click();
  await page.getByRole('button', { name: 'Payment succeeds' }).click();
  await page.getByText('You move to Pro Monthly').scrollIntoViewIfNeeded();
  await captureScreen(page, 'billing-downgrade');
});

for (const [state, choice, expectedText] of [
  ['cancelled', 'Cancel renewal', 'Cancelled. Yours until'],
  ['grace', 'Fail the renewal payment', 'Payment due'],
  ['expired', 'End the period now', 'Your subscription ended'],
] as const) {
  test(`Plan & billing, ${state}`, async ({ page }) => {
    await signIn(page, { tier: 'pro' }, '/billing');
    await manageSubscription(page, choice);
    await page.getByText(expectedText).scrollIntoViewIfNeeded();
    await captureScreen(page, `billing-${state}`);
  });
}

test('Plan & billing while loading', async ({ page }) => {
  await page.route(matchApiPath('/entitlement'), () => undefined);
  await signIn(page, {}, '/billing');
  await expect(page.getByRole('heading', { name: 'Plan & billing' })).toBeVisible();
  await captureScreen(page, 'billing-loading');
});

test('Plan & billing after an error', async ({ page }) => {
  await page.route(matchApiPath('/entitlement'), (route) => route.abort());
  await signIn(page, {}, '/billing');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'billing-error');
});
