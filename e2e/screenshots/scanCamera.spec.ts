import { expect, test } from '@playwright/test';

import { FAKE_CAMERA_LAUNCH_OPTIONS, showFaceToCamera } from '../support/fakeCamera';
import { captureScreen } from '../support/screenshots';
import { signIn } from '../support/sessions';

test.use({ launchOptions: FAKE_CAMERA_LAUNCH_OPTIONS });

test('off-center face and camera failure', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await showFaceToCamera(0.16);
  await signIn(page, {}, '/scan');
  await page.getByRole('button', { name: 'Start scan' }).click();
  await expect(page.getByRole('heading', { name: 'Move right' })).toBeVisible();
  await captureScreen(page, 'scan-move-right');

  await page.addInitScript(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('The camera is in use.'));
  });
  await page.reload();
  await expect(page.getByRole('heading', { name: "The camera isn't responding" })).toBeVisible();
  await captureScreen(page, 'scan-camera-error');
});

test('permission denied', async ({ page, context }) => {
  await context.grantPermissions([]);
  await showFaceToCamera();
  await signIn(page, {}, '/scan');
  await expect(page.getByRole('heading', { name: 'Camera access is off' })).toBeVisible();
  await captureScreen(page, 'scan-permission');
});
