import { expect, test } from '@playwright/test';

import { FAKE_CAMERA_LAUNCH_OPTIONS, showFaceToCamera } from '../support/fakeCamera';
import { signIn } from '../support/sessions';

test.use({ launchOptions: FAKE_CAMERA_LAUNCH_OPTIONS });

test('a centered face reaches a report without the shutter', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await showFaceToCamera();
  await signIn(page, {}, '/scan');

  await page.getByRole('button', { name: 'Start scan' }).click();

  await page.waitForURL('/report/*');
  await expect(page.getByTestId('zone-card')).toHaveCount(5);
});

test("a face on the user's left is told to move right", async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await showFaceToCamera(0.16);
  await signIn(page, {}, '/scan');

  await page.getByRole('button', { name: 'Start scan' }).click();

  await expect(page.getByRole('heading', { name: 'Move right' })).toBeVisible();
});

test('a denied camera shows an explanation and a Settings button', async ({ page, context }) => {
  await context.grantPermissions([]);
  await showFaceToCamera();

  await signIn(page, {}, '/scan');

  await expect(page.getByRole('heading', { name: 'Camera access is off' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
});
