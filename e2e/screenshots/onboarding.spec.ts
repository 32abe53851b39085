import { test } from '@playwright/test';

import { createEmail, fillField, pressButton, signInByEmail } from '../support/account';
import { setAirplaneMode } from '../support/network';
import { captureScreen } from '../support/screenshots';

test('onboarding', async ({ page }) => {
  await page.goto('/');
  await signInByEmail(page, createEmail());
  await page.getByRole('checkbox', { name: 'Pores' }).click();
  await page.getByRole('checkbox', { name: 'Redness' }).click();
  await captureScreen(page, 'onboarding-goals');
  await pressButton(page, 'Next');
  await fillField(page, 'Budget per month', 'twenty');
  await pressButton(page, 'Next');
  await captureScreen(page, 'onboarding-budget-invalid');
  await fillField(page, 'Budget per month', '40');
  await captureScreen(page, 'onboarding-budget');
  await pressButton(page, 'Next');
  await fillField(page, 'Ingredients to avoid', 'Fragrance, 1,2-Hexanediol');
  await captureScreen(page, 'onboarding-skin');
  await fillField(page, 'Ingredients to avoid', 'pregnant');
  await page.getByText('Avoid these three').scrollIntoViewIfNeeded();
  await captureScreen(page, 'onboarding-pregnancy-offer');
  await page.getByRole('button', { name: 'Avoid these three' }).click();
  await captureScreen(page, 'onboarding-pregnancy');
  await pressButton(page, 'Next');
  await captureScreen(page, 'onboarding-consents');
  await setAirplaneMode(page, true);
  await pressButton(page, 'Finish');
  await captureScreen(page, 'onboarding-offline');
});
