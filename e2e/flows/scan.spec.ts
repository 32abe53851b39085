import { expect, test, type Page } from '@playwright/test';

import { FILE_CACHE_NAME } from '../../dev/browser/fileStore';
import { pressButton } from '../support/account';
import { matchApiPath, setAirplaneMode } from '../support/network';
import {
  chooseFacePhoto,
  createReadyScan,
  fetchSampleFace,
  listReadyScans,
} from '../support/scans';
import { signIn } from '../support/sessions';

const ZONE_NAMES = ['Forehead', 'Nose', 'Left cheek', 'Right cheek', 'Chin'];
const METRIC_NAMES = ['Pores', 'Oil', 'Redness', 'Dark spots', 'Breakouts', 'Blackheads'];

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

async function scanSampleFace(page: Page) {
  await page.getByRole('button', { name: 'Scan your skin' }).click();
  await page.getByRole('button', { name: 'Start scan' }).click();
  await page.waitForURL('/report/*');
}

/** Matches the whole text of a zone card that has a pore type, a pore shape and six scores. */
function buildZoneCardPattern(zoneName: string): RegExp {
  const poreType = '(Oil-prone|Firmness-related|Mixed)';
  const poreShape = '(Round|Teardrop|Elongated)';
  const scores = METRIC_NAMES.map((metricName) => `${metricName}(100|\\d{1,2})`).join('\\D+');
  return new RegExp(`^${zoneName}${poreType}.*${poreShape}.*${scores}`);
}

test("a new Free account's first scan shows five zones with all metrics", async ({ page }) => {
  await signIn(page, { tier: 'free' });
  await expect(page.getByText('No scans yet')).toBeVisible();

  await scanSampleFace(page);

  await expect(page.getByTestId('zone-card').filter({ visible: true })).toHaveText(
    ZONE_NAMES.map(buildZoneCardPattern),
  );
});

test('a ready scan leaves no photo on the server, nor on the device once its report is closed', async ({
  page,
}) => {
  const { token } = await signIn(page);

  await scanSampleFace(page);

  expect(await listReadyScans(token)).toMatchObject([{ photoPath: null }]);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect.poll(() => countStoredFiles(page)).toBe(0);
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

test('a capture discarded after a lost response leaves no report and frees the scan', async ({
  page,
}) => {
  const { token } = await signIn(page, { tier: 'free' }, '/scan');
  await chooseFacePhoto(page, await fetchSampleFace());
  await page.route(matchApiPath('/scans'), (route) =>
    route.request().method() === 'POST' ? route.abort() : route.fallback(),
  );
  const upload = page.waitForRequest((request) => 'idempotency-key' in request.headers());
  await page.getByRole('button', { name: 'Use this photo' }).click();
  await createReadyScan(token, { idempotencyKey: (await upload).headers()['idempotency-key'] });

  await page.getByRole('button', { name: 'Discard photo' }).click();
  await pressButton(page, 'Discard');

  await expect.poll(() => listReadyScans(token)).toEqual([]);
  expect(await createReadyScan(token)).toMatchObject({ status: 'ready' });
});
