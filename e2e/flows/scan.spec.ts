import { expect, test, type Page } from '@playwright/test';

import { FILE_CACHE_NAME } from '../../dev/browser/fileStore';
import { setAirplaneMode } from '../support/network';
import { chooseFacePhoto, fetchSampleFace, listReadyScans } from '../support/scans';
import { signIn } from '../support/sessions';

function countStoredFiles(page: Page): Promise<number> {
  return page.evaluate(
    async (cacheName) => (await (await caches.open(cacheName)).keys()).length,
    FILE_CACHE_NAME,
  );
}

/** Lets the next upload reach the server, and drops the server's answer. */
async function dropNextUploadResponse(page: Page) {
  const session = await page.context().newCDPSession(page);
  session.on('Fetch.requestPaused', async ({ requestId, request }) => {
    if (request.method !== 'POST') return session.send('Fetch.continueRequest', { requestId });
    await session.send('Fetch.failRequest', { requestId, errorReason: 'ConnectionReset' });
    return session.send('Fetch.disable');
  });
  await session.send('Fetch.enable', {
    patterns: [{ urlPattern: '*/scans', requestStage: 'Response' }],
  });
}

test('the sample face is guided into the oval, and its photo is deleted', async ({ page }) => {
  const { token } = await signIn(page);

  await page.getByRole('button', { name: 'Scan your skin' }).click();
  await page.getByRole('button', { name: 'Start scan' }).click();

  await page.waitForURL('/report/*');
  expect(await listReadyScans(token)).toMatchObject([{ photoPath: null }]);
  expect(await countStoredFiles(page)).toBe(0);
});

test('an offline capture survives a restart and becomes one scan', async ({ page }) => {
  const { token } = await signIn(page, { tier: 'pro' }, '/scan');
  await chooseFacePhoto(page, await fetchSampleFace());
  await setAirplaneMode(page, true);
  await page.getByRole('button', { name: 'Use this photo' }).click();
  await expect(page.getByRole('heading', { name: 'Saved for later' })).toBeVisible();

  await page.goto('/');
  await expect(page.getByText('Scan waiting to send')).toBeVisible();
  await setAirplaneMode(page, false);

  await expect(page.getByText('Your report is ready')).toBeVisible();
  expect(await listReadyScans(token)).toHaveLength(1);
});

test('an upload whose response is lost becomes one scan', async ({ page }) => {
  const { token } = await signIn(page, { tier: 'pro' }, '/scan');
  await chooseFacePhoto(page, await fetchSampleFace());
  await dropNextUploadResponse(page);
  const failedUpload = page.waitForEvent('requestfailed', (request) =>
    request.url().endsWith('/scans'),
  );

  await page.getByRole('button', { name: 'Use this photo' }).click();

  await failedUpload;
  await page.waitForURL('/report/*');
  expect(await listReadyScans(token)).toHaveLength(1);
});
