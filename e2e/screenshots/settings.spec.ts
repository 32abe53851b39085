import { expect, test } from '@playwright/test';

import type { Storefront } from '@/api/generated/api';

import { fillField, pressButton } from '../support/account';
import { editApiResponse, matchApiPath, setAirplaneMode } from '../support/network';
import { captureScreen } from '../support/screenshots';
import { signIn } from '../support/sessions';

const AVOID_INGREDIENTS = ['Fragrance', 'Essential oils', 'Methylisothiazolinone', 'Lanolin'];

test('settings and its pages', async ({ page }) => {
  await editApiResponse<Storefront>(page, '/storefront', (body) => ({
    ...body,
    privacyPolicyUrl: 'https://example.com/privacy',
    termsUrl: 'https://example.com/terms',
  }));
  await signIn(page, { avoidIngredients: AVOID_INGREDIENTS }, '/settings');
  await expect(page.getByText('Member since')).toBeVisible();
  await captureScreen(page, 'settings');
  for (const name of ['Goals', 'Budget', 'Avoid', 'Privacy', 'Disclaimer']) {
    await page.getByRole('button', { name }).first().click();
    await captureScreen(page, `settings-${name.toLowerCase()}`);
    await pressButton(page, 'Back');
  }
});

test('settings account actions', async ({ page }) => {
  await signIn(page, {}, '/settings');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Delete history');
  await captureScreen(page, 'settings-delete-history');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Delete account');
  await fillField(page, 'Type DELETE to confirm', 'DELETE');
  await captureScreen(page, 'settings-delete-account');
  await pressButton(page, 'Delete my account');
  await expect(page.getByText('Your account and its data are deleted.')).toBeVisible();
  await captureScreen(page, 'settings-account-deleted');
});

test('settings without a profile', async ({ page }) => {
  await page.route(matchApiPath('/profile'), () => undefined);
  await signIn(page, {}, '/settings');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'settings-loading');
  await setAirplaneMode(page, true);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'settings-offline');
});

test('expiry reminder setting', async ({ page }) => {
  await signIn(page, {}, '/settings');
  await page.getByRole('button', { name: 'Expiry reminder' }).click();
  await expect(page.getByText('How long before a product expires')).toBeVisible();
  await captureScreen(page, 'settings-reminder');
});

test('leaving a form with unsaved changes', async ({ page }) => {
  await signIn(page, {}, '/settings');
  await page.getByRole('button', { name: 'Budget' }).click();
  await fillField(page, 'Budget per month', '35');
  await pressButton(page, 'Back');
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  await captureScreen(page, 'settings-discard');
});
