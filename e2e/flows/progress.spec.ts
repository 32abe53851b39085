import { expect, test } from '@playwright/test';
import { subDays } from 'date-fns/subDays';

import { setAirplaneMode } from '../support/network';
import { countStoredReports } from '../support/reports';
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
    await page.getByRole('button', { name: 'What to show' }).click();
    await page.getByRole('radio', { name }).click();
    await expect(page.getByRole('button', { name: `What to show: ${name}` })).toBeVisible();
    await expect(page.getByTestId('chart-point')).toHaveCount(3);
  }
});

test("Zone detail opens that zone's chart on screen", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await signIn(page, { tier: 'pro', hasHistory: true });
  await page.getByText('Latest report').click();
  await page.getByTestId('zone-card').last().click();

  await page.getByRole('button', { name: 'See this zone over time' }).click();

  await expect(page.getByRole('button', { name: 'Zone: Chin' })).toBeInViewport();
  await expect(page.getByTestId('trend-chart')).toBeInViewport({ ratio: 1 });
});

test("the sample history's only change is in the cheeks' pores", async ({ page }) => {
  await signIn(page, { tier: 'pro', hasHistory: true }, '/progress');

  const summary = page.getByTestId('change-summary');

  await expect(summary.getByRole('button')).toContainText('Pores show less on your cheeks');
  await expect(summary).toContainText('Everything else is steady');
});

test('two scans chosen in the history open side by side', async ({ page }) => {
  await signIn(page, { tier: 'pro', hasHistory: true }, '/progress');

  await page.getByRole('button', { name: 'Compare two scans' }).click();
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(4).click();
  await page.getByRole('button', { name: 'Compare', exact: true }).click();

  await expect(page).toHaveURL(/compare-scans\?first=.+&second=/);
});

test('deleting the only report empties Home', async ({ page }) => {
  const account = await createAccount(page);
  await createReadyScan(account.token);
  await openApp(page, account);
  await page.getByText('Latest report').click();

  await page.getByRole('button', { name: 'Delete report' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('You can scan again tomorrow')).toBeVisible();
});

test('a cold start offline opens Home, Progress and the reports that they list', async ({
  page,
}) => {
  const { userId } = await signIn(page, { tier: 'pro', hasHistory: true });
  await expect(page.getByText('Latest report')).toBeVisible();
  await expect.poll(() => countStoredReports(page, userId)).toBeGreaterThanOrEqual(3);

  await setAirplaneMode(page, true);
  await page.reload();

  await expect(page.getByText("You're offline")).toBeVisible();
  await page.getByText('Latest report').click();
  await expect(page.getByTestId('zone-card')).toHaveCount(5);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Progress' }).click();
  await expect(page.getByText('Your skin profile')).toBeVisible();
  await page.getByTestId('scan-row').last().click();
  await expect(page.getByTestId('zone-card')).toHaveCount(5);
});
