import { expect, test, type Page } from '@playwright/test';

import type { Scan } from '@/api/generated/api';
import { HIDDEN_ZONE } from '@test-support/reports';

import { editApiResponse, matchApiPath } from '../support/network';
import { getPhotos, scanToReport } from '../support/reports';
import { listReadyScans } from '../support/scans';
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
  await page.getByRole('dialog').getByRole('radio', { name: 'Breakouts' }).click();
  await captureScreen(page, 'report-about-breakouts');
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await page.getByTestId('priority').first().click();
  await captureScreen(page, 'report-priority');
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await page.getByRole('button', { name: 'Left cheek, Oil' }).click();
  await expect(page.getByText('What helps here')).toBeVisible();
  await captureScreen(page, 'zone');

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Delete report' }).click();
  await captureScreen(page, 'report-delete');
});

test('report with limited detail and a hidden zone', async ({ page }) => {
  await editApiResponse<Scan>(page, SCAN_PATH, (scan) => ({
    ...scan,
    hasLimitedDetail: true,
    carePlan: {
      ...scan.carePlan,
      steps: scan.carePlan.steps.filter(({ zones }) => !zones.includes('forehead')),
      exclusions: [{ shortName: 'vitamin C', reason: 'sensitive_skin' }],
    },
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

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Nose, Pores' }).click();
  await captureScreen(page, 'zone-no-shape');
});

test('report, zone detail and comparison with a photo', async ({ page }) => {
  const { token } = await signIn(page, { tier: 'pro', hasHistory: true });
  await scanToReport(page);
  await captureScreen(page, 'report-photo');

  await page.getByRole('button', { name: 'Keep my photos' }).click();
  await page.getByRole('radio', { name: 'Oil' }).click();
  await page.getByTestId('zone-card').first().click();
  await expect(page.getByText('What helps here')).toBeVisible();
  await captureScreen(page, 'zone-photo');

  const scans = await listReadyScans(token);
  await page.goto(`/compare-scans?first=${scans[0]?.id}&second=${scans.at(-1)?.id}`);
  await expect(getPhotos(page)).toBeVisible();
  await captureScreen(page, 'scan-comparison');
});

test('report of low scores with fine pores and no photo', async ({ page }) => {
  const scores = { poreSize: 12, oil: 25, redness: 9, darkSpots: 4, breakouts: 0, blackheads: 3 };
  await editApiResponse<Scan>(page, SCAN_PATH, (scan) => ({
    ...scan,
    carePlan: { ...scan.carePlan, steps: [] },
    zones: scan.zones.map((result) => ({
      ...result,
      ...scores,
      poreType: null,
      poreShape: null,
      noShapeReason: 'fine_pores',
      guidance: 'Nothing stands out here, so your daily basics are enough.',
      productTypes: ['Gentle cleanser', 'Light moisturiser', 'Sunscreen'],
      caution: null,
    })),
  }));
  await openLatestReport(page);
  await page.getByRole('radio', { name: 'Photo' }).click();
  await captureScreen(page, 'report-balanced');

  await page.getByTestId('zone-card').last().click();
  await captureScreen(page, 'zone-fine-pores');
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
