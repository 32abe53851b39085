import { expect, test } from '@playwright/test';

import {
  createEmail,
  fillField,
  getHeading,
  pressButton,
  requestSignInEmail,
  submitBirthYear,
} from '../support/account';
import { setAirplaneMode } from '../support/network';
import { captureScreen } from '../support/screenshots';

test('welcome', async ({ page }) => {
  await page.goto('/');
  await expect(getHeading(page, 'Stipple')).toBeVisible();
  await captureScreen(page, 'auth-welcome');
  await submitBirthYear(page, 94);
  await captureScreen(page, 'auth-welcome-invalid');
  await submitBirthYear(page, new Date().getFullYear() - 18);
  await captureScreen(page, 'auth-birthday');
  await pressButton(page, 'Not yet');
  await captureScreen(page, 'auth-underage');
});

test('sign-in', async ({ page }) => {
  await page.goto('/');
  await submitBirthYear(page);
  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeVisible();
  await captureScreen(page, 'auth-sign-in');
  await setAirplaneMode(page, true);
  await fillField(page, 'E-mail address', 'sam@example.com');
  await pressButton(page, 'Send sign-in link');
  await captureScreen(page, 'auth-sign-in-offline');
  await setAirplaneMode(page, false);
  await requestSignInEmail(page, createEmail());
  await captureScreen(page, 'auth-code');
  await fillField(page, 'Six-digit code', '123456');
  await captureScreen(page, 'auth-code-wrong');
  await pressButton(page, 'Test inbox');
  await captureScreen(page, 'auth-dev-tools');
});

test('sign-in link', async ({ page }) => {
  await page.goto('/');
  await submitBirthYear(page);
  const { link } = await requestSignInEmail(page, createEmail());
  await pressButton(page, 'Use another address');
  await page.goto(`${link}0`);
  await page.screenshot({ path: 'output/screenshots/auth-landing-page.dark.390.png' });
  await page.goto(`/email-link?${new URL(page.url()).hash.slice(1)}`);
  await expect(getHeading(page, 'Nearly there')).toBeVisible();
  await captureScreen(page, 'auth-link');
  await pressButton(page, 'Sign in');
  await expect(getHeading(page, 'This link no longer works')).toBeVisible();
  await captureScreen(page, 'auth-link-invalid');
});
