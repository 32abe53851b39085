import { expect, test } from '@playwright/test';

import { matchApiPath, setAirplaneMode } from '../support/network';
import { captureScreen } from '../support/screenshots';
import { signIn } from '../support/sessions';

test('home with history', async ({ page }) => {
  await signIn(page, { email: 'max@example.com', tier: 'max', hasHistory: true });
  await expect(page.getByText('Latest report')).toBeVisible();
  await captureScreen(page, 'home');

  await setAirplaneMode(page, true);
  await expect(page.getByText("You're offline")).toBeVisible();
  await captureScreen(page, 'home-offline');
});

test('home of a new account', async ({ page }) => {
  await signIn(page);
  await expect(page.getByText('No scans yet')).toBeVisible();
  await captureScreen(page, 'home-empty');
});

test('home while loading', async ({ page }) => {
  await page.route(matchApiPath(/^\/(scans|entitlement)$/), () => undefined);
  await signIn(page);
  await expect(page.getByText('Scan your skin')).toBeVisible();
  await captureScreen(page, 'home-loading');
});

test('home after an error', async ({ page }) => {
  await page.route(matchApiPath('/scans'), (route) => route.abort());
  await signIn(page);
  await expect(page.getByText("This didn't load")).toBeVisible();
  await captureScreen(page, 'home-error');
});

test('unknown link', async ({ page }) => {
  await signIn(page, {}, '/unknown');
  await expect(page.getByText("This page isn't here")).toBeVisible();
  await captureScreen(page, 'not-found');
});
