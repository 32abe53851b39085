import { expect, test, type Page } from '@playwright/test';

import { matchApiPath, setAirplaneMode } from '../support/network';
import { chooseFacePhoto, createReadyScan, fetchSampleFace } from '../support/scans';
import { captureScreen } from '../support/screenshots';
import { createAccount, openApp, signIn } from '../support/sessions';

const DETECTIONS_PATH = matchApiPath('/dev/face-detections');

/** A level face in the pixels of a 480×640 frame. */
function createDetection(centerX: number, eyeDistance = 93) {
  const eyes = [-1, 1].map((side) => ({ x: centerX + (side * eyeDistance) / 2, y: 290 }));
  return {
    eyes,
    yawDegrees: 0,
    pitchDegrees: 0,
    rollDegrees: 0,
    smileProbability: 0,
    eyesOpenProbability: 1,
  };
}

async function captureHeading(page: Page, heading: string, name: string) {
  await expect(page.getByRole('heading', { name: heading })).toBeVisible();
  await captureScreen(page, `scan-${name}`);
}

async function submitSampleFace(page: Page) {
  await chooseFacePhoto(page, await fetchSampleFace());
  await page.getByRole('button', { name: 'Use this photo' }).click();
}

test('intro and camera', async ({ page }) => {
  await signIn(page, {}, '/scan');
  await captureHeading(page, 'One selfie, five zones', 'intro');

  await page.route(DETECTIONS_PATH, (route) => route.fulfill({ json: [createDetection(240, 70)] }));
  await page.getByRole('button', { name: 'Start scan' }).click();
  await captureHeading(page, 'Move closer', 'move-closer');

  // A face that sways inside the oval restarts the hold, so no photo is taken.
  let sampleCount = 0;
  await page.route(DETECTIONS_PATH, (route) =>
    route.fulfill({ json: [createDetection(sampleCount++ % 2 ? 232 : 248)] }),
  );
  await captureHeading(page, 'Hold still', 'hold-still');

  await page.route(DETECTIONS_PATH, (route) => route.abort());
  await captureHeading(page, 'Tap the shutter', 'manual');

  await page.getByRole('button', { name: 'Scan tips' }).click();
  await captureHeading(page, 'Scan tips', 'tips');
});

test('usual light and poor light', async ({ page }) => {
  // Light is sampled relative to the eyes, so both scans use the same detection.
  await page.route(DETECTIONS_PATH, (route) => route.fulfill({ json: [createDetection(240)] }));
  await signIn(page, { tier: 'pro' }, '/scan');
  await page.getByRole('button', { name: 'Start scan' }).click();
  await page.waitForURL('/report/*');

  const turnedFace = { ...createDetection(240), yawDegrees: 20 };
  await page.route(DETECTIONS_PATH, (route) => route.fulfill({ json: [turnedFace] }));
  await page.goto('/scan');
  await expect(page.getByText('Same light as usual')).toBeVisible();
  await captureHeading(page, 'Turn right', 'usual-light');

  // Dims the sample face, which is drawn on a canvas.
  await page.evaluate(() => {
    const { drawImage } = CanvasRenderingContext2D.prototype;
    CanvasRenderingContext2D.prototype.drawImage = function (...parameters: unknown[]) {
      this.filter = 'brightness(0.3)';
      Reflect.apply(drawImage, this, parameters);
    };
  });
  await expect(page.getByRole('button', { name: 'Scan anyway' })).toBeVisible({ timeout: 30_000 });
  await captureHeading(page, 'Find more light', 'anyway');
});

test('a file that is no photo', async ({ page }) => {
  await signIn(page, {}, '/scan');
  await chooseFacePhoto(page, Buffer.from('Shopping list'));
  await expect(page.getByText("This file isn't a photo we can open")).toBeVisible();
  await captureScreen(page, 'scan-library-unreadable');
});

test('library photo, upload and analysis', async ({ page }) => {
  await signIn(page, {}, '/scan');
  await chooseFacePhoto(page, await fetchSampleFace());
  await captureHeading(page, 'Check your photo', 'library');

  const scan = { id: 'scan-1', status: 'analysing' };
  await page.route(matchApiPath('/scans/scan-1'), (route) => route.fulfill({ json: scan }));
  await page.route(matchApiPath('/scans'), async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    await captureHeading(page, 'Analysing your skin', 'uploading');
    return route.fulfill({ status: 202, json: scan });
  });
  await page.getByRole('button', { name: 'Use this photo' }).click();
  await page.waitForResponse('**/scans/scan-1', { timeout: 0 });
  await captureHeading(page, 'Analysing your skin', 'analysing');

  await page.route(matchApiPath('/scans/scan-1'), (route) => route.abort());
  await expect(page.getByText('Your photo has arrived.')).toBeVisible();
  await captureScreen(page, 'scan-analysing-unreachable');

  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByText('Analysing your scan')).toBeVisible();
  await captureHeading(page, 'Your first report is on its way', 'home-analysing');
});

test('small photo and retake reasons', async ({ page }) => {
  test.slow();
  await page.route(DETECTIONS_PATH, (route) => route.fulfill({ json: [createDetection(240)] }));
  await signIn(page, {}, '/scan');
  await chooseFacePhoto(page, await fetchSampleFace());
  await expect(page.getByText('Too small to show pores well')).toBeVisible();
  await captureScreen(page, 'scan-library-small');
  await page.getByRole('button', { name: 'Back' }).click();

  const headings = {
    uneven_light: 'The light was uneven',
    blur: 'A little blurry',
    backlight: 'The light was behind you',
    colored_light: 'The light was too colourful',
    haze: 'A little hazy',
    noise: 'A little grainy',
    face_covered: 'Your face was covered',
  };
  for (const [errorCode, heading] of Object.entries(headings)) {
    await page.route(matchApiPath('/scans'), (route) =>
      route.request().method() === 'POST'
        ? route.fulfill({ status: 202, json: { id: 'scan-1', status: 'failed', errorCode } })
        : route.fallback(),
    );
    await submitSampleFace(page);
    await captureHeading(page, heading, `retake-${errorCode}`);
    await page.getByRole('button', { name: 'Retake photo' }).click();
  }
});

test('offline queue', async ({ page }) => {
  await signIn(page, {}, '/scan');
  await expect(page.getByRole('button', { name: 'Start scan' })).toBeVisible();
  await setAirplaneMode(page, true);
  await captureScreen(page, 'scan-intro-offline');

  await submitSampleFace(page);
  await captureHeading(page, 'Saved for later', 'waiting');

  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText('Scan waiting to send')).toBeVisible();
  await captureScreen(page, 'scan-home-waiting');

  await page.getByRole('button', { name: 'Discard photo' }).click();
  await captureHeading(page, 'Discard this photo?', 'discard');

  await setAirplaneMode(page, false);
  await expect(page.getByText('Your report is ready')).toBeVisible();
  await captureScreen(page, 'scan-home-ready');
});

test('daily limit', async ({ page }) => {
  const account = await createAccount(page);
  await createReadyScan(account.token);
  await openApp(page, account, '/scan');
  await captureHeading(page, "That's your scan for the day", 'limit');
});
