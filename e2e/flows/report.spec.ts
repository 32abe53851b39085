import { expect, test, type Page } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { countScanPhotoFiles, getPhotos, scanToReport } from '../support/reports';
import { signIn } from '../support/sessions';

const goBack = (page: Page) => page.getByRole('button', { name: 'Back', exact: true }).click();

test('the server has no findings once the report shows them', async ({ page }) => {
  const { headers } = await signIn(page);

  await scanToReport(page);

  const url = `${API_URL}/scans/${page.url().split('/').at(-1)}/findings`;
  await expect.poll(async () => (await page.request.get(url, { headers })).status()).toBe(404);
});

test('leaving a report deletes its photo from the device', async ({ page }) => {
  await signIn(page);
  await scanToReport(page);

  await goBack(page);

  await expect.poll(() => countScanPhotoFiles(page)).toBe(0);
});

test('a kept photo is on its report after a restart', async ({ page }) => {
  await signIn(page);
  await scanToReport(page);
  const reportUrl = page.url();

  await page.getByRole('button', { name: 'Keep my photos' }).click();
  await goBack(page);
  await expect(page.getByText('Latest report')).toBeVisible();
  await page.goto(reportUrl);

  await expect(getPhotos(page)).toBeVisible();
});

test('"Build my routine" opens the planner', async ({ page }) => {
  await signIn(page, { tier: 'pro', hasHistory: true });
  await page.getByText('Latest report').click();

  await page.getByRole('button', { name: 'Build my routine' }).click();

  await expect(page).toHaveURL('/planner');
});
