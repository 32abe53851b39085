import { expect, test, type Page } from '@playwright/test';

import type { Scan } from '@/api/generated/api';
import { HIDDEN_ZONE } from '@test-support/reports';

import { editApiResponse, matchApiPath } from '../support/network';
import { captureScreen } from '../support/screenshots';
import { signIn } from '../support/sessions';

const SCAN_PATH = /^\/scans\/[^/]+$/;
const UNKNOWN_REPORT_PATH = '/report/00000000-0000-0000-0000-000000000000';

async function openLatestReport(page: Page) {
  await signIn(page, { tier: 'pro', hasHistory: true });
  await page.getByText('Latest report').click();
  await expect(page.getByTestId('zone-card')).toHaveCount(5);
}

test('report and zone detail', async ({ page }) => {
  await openLatestReport(page);
  await captureScreen(page, 'report');

  await page.getByRole('radio', { name: 'Oil' }).click();
  await captureScreen(page, 'report-oil');

  await page.getByRole('button', { name: 'About these scores' }).click();
  await captureScreen(page, 'report-about');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Left cheek, Oil' }).click();
  await expect(page.getByText('vs. your previous')).toBeVisible();
  await captureScreen(page, 'zone');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Delete report' }).click();
  await captureScreen(page, 'report-delete');
});

test('report with limited detail and a hidden zone', async ({ page }) => {
  await editApiResponse<Scan>(page, SCAN_PATH, (scan) => ({
    ...scan,
    hasLimitedDetail: true,
    zones: scan.zones.map((result) => ({
      ...result,
      poreType: null,
      poreShape: null,
      shapeConfidence: null,
      ...(result.zone === 'forehead' ? HIDDEN_ZONE : { noShapeReason: 'low_resolution' }),
    })),
  }));
  await openLatestReport(page);
  await captureScreen(page, 'report-limited');

  await page.getByRole('button', { name: 'Forehead, Pores' }).click();
  await captureScreen(page, 'zone-hidden');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Nose, Pores' }).click();
  await captureScreen(page, 'zone-no-shape');
});

test('report while loading', async ({ page }) => {
  await page.route(matchApiPath(SCAN_PATH), () => undefined);
  await signIn(page, {}, UNKNOWN_REPORT_PATH);
  await expect(page.getByText('Skin report')).toBeVisible();
  await captureScreen(page, 'report-loading');
});

test('deleted report', async ({ page }) => {
  await signIn(page, {}, UNKNOWN_REPORT_PATH);
  await expect(page.getByText('may have been deleted')).toBeVisible();
  await captureScreen(page, 'report-error');
});
