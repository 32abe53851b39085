import { expect, test, type Page } from '@playwright/test';
import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';

import type { Progress, ScanDay } from '@/api/generated/api';
import { buildProgress, buildReadyScan } from '@test-support/reports';

import { editApiResponse, matchApiPath } from '../support/network';
import { captureScreen } from '../support/screenshots';
import { signIn } from '../support/sessions';

async function openProgress(page: Page, editDays = (scanDays: ScanDay[]) => scanDays) {
  await editApiResponse<Progress>(page, '/progress', (progress) => ({
    ...progress,
    scanDays: editDays(progress.scanDays),
  }));
  await signIn(page, { tier: 'pro', hasHistory: true }, '/progress');
  await expect(page.getByText('Your skin profile')).toBeVisible();
}

test('progress and history', async ({ page }) => {
  await openProgress(page);
  await captureScreen(page, 'progress');

  await page.getByRole('button', { name: 'Scan history' }).click();
  await expect(page.getByRole('button', { name: 'Delete the report' }).first()).toBeVisible();
  await captureScreen(page, 'history');
});

test('progress with gaps and limited detail', async ({ page }) => {
  await openProgress(page, (scanDays) =>
    scanDays.map((day, index) => ({
      ...day,
      hasLimitedDetail: index % 5 === 1,
      zones: index === 4 ? [] : day.zones,
    })),
  );
  await captureScreen(page, 'progress-gaps');
});

test('progress over three years', async ({ page }) => {
  const scans = Array.from({ length: 1095 }, (_, age) => {
    const poreSize = Math.round(45 + age / 40 + 8 * Math.sin(age / 58) + (age % 7));
    return buildReadyScan({ nose: { poreSize } }, format(subDays(Date.now(), age), 'yyyy-MM-dd'));
  });
  await openProgress(page, () => buildProgress(scans.toReversed()).scanDays);
  await page.getByRole('radio', { name: 'All' }).click();
  await captureScreen(page, 'progress-three-years');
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
