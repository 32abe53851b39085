import { expect, type Page } from '@playwright/test';

import { FILE_CACHE_NAME } from '../../dev/browser/fileStore';
import { RESPONSE_CACHE_PREFIX } from '../../dev/browser/responseStore';

export const getPhotos = (page: Page) => page.getByRole('img', { name: /^Your photo/ });

/** Scans the sample face from Home, and waits for the photo on its report. */
export async function scanToReport(page: Page) {
  await page.getByRole('button', { name: 'Scan your skin' }).click();
  await page.getByRole('button', { name: 'Start scan' }).click();
  await page.waitForURL('/report/*');
  await expect(getPhotos(page)).toBeVisible();
}

export function countScanPhotoFiles(page: Page): Promise<number> {
  return page.evaluate(async (cacheName) => {
    const files = await (await caches.open(cacheName)).keys();
    return files.filter(({ url }) => /ScanPhotos|captures/.test(url)).length;
  }, FILE_CACHE_NAME);
}

export function countStoredReports(page: Page, userId: string): Promise<number> {
  return page.evaluate(async (cacheName) => {
    const requests = await (await caches.open(cacheName)).keys();
    return requests.filter(({ url }) => url.includes('/scans/')).length;
  }, RESPONSE_CACHE_PREFIX + userId);
}
