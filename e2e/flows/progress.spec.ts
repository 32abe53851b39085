import { expect, test } from '@playwright/test';
import { subDays } from 'date-fns/subDays';

import { setAirplaneMode } from '../support/network';
import { createReadyScan } from '../support/scans';
import { createAccount, openApp, signIn } from '../support/sessions';

const METRIC_NAMES = ['Pores', 'Oil', 'Redness', 'Dark spots', 'Breakouts', 'Blackheads'];

test('three scans on three days give three points per metric', async ({ page }) => {
  const account = await createAccount(page, { tier: 'pro' });
  for (const age of [2, 1, 0]) {
    await createReadyScan(account.token, { capturedAt: subDays(Date.now(), age) });
  }

  await openApp(page, account, '/progress');

  for (const name of METRIC_NAMES) {
    await page.getByRole('radio', { name, exact: true }).click();
    await expect(page.getByText(`Nose · ${name}`)).toBeVisible();
    await expect(page.getByTestId('chart-point')).toHaveCount(3);
  }
});

test("Zone detail opens that zone's trend", async ({ page }) => {
  await signIn(page, { tier: 'pro', hasHistory: true });
  await page.getByText('Latest report').click();
  await page.getByRole('button', { name: 'Chin, Pores' }).click();

  await page.getByRole('button', { name: 'See this zone over time' }).click();

  await expect(page.getByText('Chin · Pores')).toBeVisible();
});

test('deleting the only report empties Home', async ({ page }) => {
  const account = await createAccount(page);
  await createReadyScan(account.token);
  await openApp(page, account);
  await page.getByText('Latest report').click();

  await page.getByRole('button', { name: 'Delete report' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('No scans yet')).toBeVisible();
});

test('a cold start offline opens Home, a report and Progress', async ({ page }) => {
  await signIn(page, { tier: 'pro', hasHistory: true });
  await expect(page.getByText('Latest report')).toBeVisible();
  await page.waitForLoadState('networkidle');

  await setAirplaneMode(page, true);
  await page.reload();

  await expect(page.getByText("You're offline")).toBeVisible();
  await page.getByText('Latest report').click();
  await expect(page.getByTestId('zone-card')).toHaveCount(5);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Progress' }).click();
  await expect(page.getByText('Your skin profile')).toBeVisible();
});
