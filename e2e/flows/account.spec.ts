import { readFile } from 'node:fs/promises';

import { expect, test, type Page } from '@playwright/test';

import {
  createEmail,
  fillField,
  getHeading,
  pressButton,
  readSignInEmail,
  requestSignInEmail,
  signInByEmail,
  submitBirthYear,
} from '../support/account';
import { API_URL } from '../support/addresses';
import { createAccount, signIn } from '../support/sessions';

async function finishOnboarding(page: Page) {
  await expect(getHeading(page, 'What would you like to work on?')).toBeVisible();
  for (const name of ['Next', 'Next', 'Next', 'Finish']) await pressButton(page, name);
}

async function exportData(page: Page) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export my data' }).click();
  return JSON.parse(await readFile(await (await download).path(), 'utf8'));
}

test('the e-mailed link leads a new user through onboarding to Home', async ({ page }) => {
  await page.goto('/');
  await submitBirthYear(page);
  const { link } = await requestSignInEmail(page, createEmail());

  await page.goto(link);
  await page.getByRole('link', { name: 'Open Stipple' }).click();
  await finishOnboarding(page);

  await expect(page.getByText('No scans yet')).toBeVisible();
});

test('the test inbox opens the link in the running app', async ({ page }) => {
  await page.goto('/');
  await submitBirthYear(page);
  const { code } = await requestSignInEmail(page, createEmail());

  await pressButton(page, 'Test inbox');
  await expect(page.getByText(code, { exact: true })).toBeVisible();
  await pressButton(page, 'Open the link');

  await expect(getHeading(page, 'What would you like to work on?')).toBeVisible();
});

test('platform sign-in leads a new user to onboarding', async ({ page }) => {
  await page.goto('/');
  await submitBirthYear(page);

  await pressButton(page, 'Continue with Google');

  await expect(getHeading(page, 'What would you like to work on?')).toBeVisible();
});

test('a test login opens Home, and signing out returns to Welcome', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Test logins');
  await page.getByRole('button', { name: 'Max' }).click();
  await expect(page.getByText('Latest report')).toBeVisible();

  await pressButton(page, 'Settings');
  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('textbox', { name: 'Birth year' })).toBeVisible();
});

test('signing in after deleting the account starts again with no data', async ({ page }) => {
  const { email } = await signIn(page, { tier: 'pro', hasHistory: true }, '/settings');
  expect((await exportData(page)).scans).not.toEqual([]);

  await pressButton(page, 'Delete account');
  await fillField(page, 'Type DELETE to confirm', 'DELETE');
  await pressButton(page, 'Delete my account');
  await signInByEmail(page, email);
  await finishOnboarding(page);

  await expect(page.getByText('No scans yet')).toBeVisible();
  await pressButton(page, 'Settings');
  expect(await exportData(page)).toMatchObject({ scans: [], productReports: [] });
});

test('saving the avoid list keeps a term that another phone added', async ({ page }) => {
  const { email } = await signIn(page, { avoidIngredients: ['Lanolin'] }, '/settings');
  await page.getByRole('button', { name: 'Avoid list' }).click();
  await fillField(page, 'Ingredients to avoid', 'Talc');
  const { headers } = await createAccount(page, { email });
  const data = { avoidIngredients: ['Lanolin', 'Peanut'] };
  await page.request.patch(`${API_URL}/profile`, { headers, data });

  await pressButton(page, 'Save');

  await expect(page.getByText('Lanolin, Talc, Peanut')).toBeVisible();
});

test('the web page deletes an account after its e-mailed code', async ({ page }) => {
  const { email, headers } = await createAccount(page);
  await page.goto(`${API_URL}/delete-account`);
  await fillField(page, 'E-mail address', email);
  await pressButton(page, 'Send me a code');
  await expect(page.getByText(email)).toBeVisible();

  await fillField(page, 'Six-digit code', (await readSignInEmail(page, email)).code);
  await pressButton(page, 'Delete my account');

  await expect(page.getByText('Your account and its data are deleted.')).toBeVisible();
  const response = await page.request.get(`${API_URL}/profile`, { headers });
  expect(await response.json()).toMatchObject({ code: 'account_deleted' });
});
