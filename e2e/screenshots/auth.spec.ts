import { expect, test } from '@playwright/test';

import {
  createEmail,
  fillField,
  getHeading,
  pressButton,
  requestSignInEmail,
  submitBirthYear,
} from '../support/account';
import { API_URL } from '../support/addresses';
import { setAirplaneMode } from '../support/network';
import { captureScreen } from '../support/screenshots';
import { signIn } from '../support/sessions';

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

test('sign-in link for another account', async ({ page }) => {
  const account = Buffer.from('kim@example.com').toString('base64url');
  await signIn(page, {}, `/email-link?account=${account}&code=unused`);
  await expect(getHeading(page, 'This link is for another account')).toBeVisible();
  await captureScreen(page, 'auth-link-other-account');
});

test('new address after an expired session', async ({ page }) => {
  const { headers } = await signIn(page);
  await page.request.delete(`${API_URL}/auth/session`, { headers });
  await page.reload();
  const { code } = await requestSignInEmail(page, createEmail());
  await fillField(page, 'Six-digit code', code);
  await expect(page.getByText('This will be a new account')).toBeVisible();
  await captureScreen(page, 'auth-new-account');
  await submitBirthYear(page);
  await expect(getHeading(page, 'What would you like to work on?')).toBeVisible();
});

test('deletion page', async ({ page }) => {
  await page.goto(`${API_URL}/delete-account`);
  await fillField(page, 'E-mail address', createEmail());
  await page.screenshot({ path: 'output/screenshots/auth-deletion-page.dark.390.png' });
  await pressButton(page, 'Send me a code');
  await fillField(page, 'Six-digit code', '1');
  await pressButton(page, 'Delete my account');
  await expect(page.getByText("That code isn't right")).toBeVisible();
  await page.screenshot({ path: 'output/screenshots/auth-deletion-code.dark.390.png' });
});
