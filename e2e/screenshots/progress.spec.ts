import { expect, test, type Page } from '@playwright/test';
import { subDays } from 'date-fns/subDays';

import type { Progress, ScanDay } from '@/api/generated/api';
import { buildScanDays, getDay } from '@test-support/progress';
import { buildShelfItem } from '@test-support/shelfItems';

import { editApiResponse, matchApiPath } from '../support/network';
import { captureScreen } from '../support/screenshots';
import { createAccount, openApp, signIn } from '../support/sessions';
import { seedShelf } from '../support/shelf';

const SHELF_ITEMS = [
  buildShelfItem('Retinol night serum', {
    activeIngredients: ['Retinol'],
    openedAt: getDay(-60, new Date()),
  }),
  buildShelfItem('Vitamin C serum', {
    activeIngredients: ['Ascorbic Acid'],
    openedAt: getDay(-10, new Date()),
  }),
];

async function openProgress(page: Page, editDays = (scanDays: ScanDay[]) => scanDays) {
  await editApiResponse<Progress>(page, '/progress', (progress) => ({
    ...progress,
    scanDays: editDays(progress.scanDays),
  }));
  const account = await createAccount(page, { tier: 'pro', hasHistory: true });
  await seedShelf(page, account, SHELF_ITEMS);
  await openApp(page, account, '/progress');
  await expect(page.getByText('Your skin profile')).toBeVisible();
}

test('progress and history', async ({ page }) => {
  await openProgress(page);
  await captureScreen(page, 'progress');

  await page.getByRole('button', { name: 'Scan history' }).click();
  await expect(page.getByRole('button', { name: 'Delete the report' }).first()).toBeVisible();
  await captureScreen(page, 'history');

  await page.getByRole('button', { name: 'Compare two scans' }).click();
  await page.getByRole('checkbox').nth(1).click();
  await captureScreen(page, 'history-selection');
});

test('progress zone picker and started product', async ({ page }) => {
  await openProgress(page);
  await page.getByRole('button', { name: 'Zone:' }).click();
  await captureScreen(page, 'progress-zones');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Retinol night serum' }).click();
  await captureScreen(page, 'progress-product');
});

test('progress after an analyser update, with limited detail', async ({ page }) => {
  await openProgress(page, (scanDays) =>
    scanDays.map((day, index) => ({
      ...day,
      analyzerVersion: index < scanDays.length - 7 ? '1' : '2',
      hasLimitedDetail: index % 3 === 1,
      zones: index === 4 ? [] : day.zones,
    })),
  );
  await captureScreen(page, 'progress-gaps');
});

test('progress over three years', async ({ page }) => {
  const scores = Array.from({ length: 1095 }, (_, age) =>
    Math.round(45 + age / 40 + 8 * Math.sin(age / 58) + (age % 7)),
  );
  const firstDate = subDays(Date.now(), scores.length - 1);
  await openProgress(page, () => buildScanDays(scores.toReversed(), { firstDate }));
  await page.getByRole('radio', { name: 'All' }).click();
  await captureScreen(page, 'progress-three-years');
});

test('progress after two scan days', async ({ page }) => {
  await openProgress(page, (scanDays) => scanDays.slice(-2));
  await captureScreen(page, 'progress-two-days');
});

test('progress after one scan day', async ({ page }) => {
  await openProgress(page, (scanDays) => scanDays.slice(-1));
  await captureScreen(page, 'progress-one-day');
});

test('progress and history of a new account', async ({ page }) => {
  await signIn(page, {}, '/progress');
  await expect(page.getByText('No scans yet')).toBeVisible();
  await captureScreen(page, 'progress-empty');

  await page.getByRole('button', { name: 'Scan history' }).click();
  await expect(page.getByText('kept here')).toBeVisible();
  await captureScreen(page, 'history-empty');
});

test('progress after an error', async ({ page }) => {
  await page.route(matchApiPath('/progress'), (route) => route.abort());
  await signIn(page, {}, '/progress');
  await expect(page.getByText("This didn't load")).toBeVisible();
  await captureScreen(page, 'progress-error');
});

test('progress while loading', async ({ page }) => {
  await page.route(matchApiPath('/progress'), () => undefined);
  await signIn(page, {}, '/progress');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'progress-loading');
});
