import { expect, test, type Locator } from '@playwright/test';

import { buildShelfItem } from '@test-support/shelfItems';

import { createEmail, getHeading, signInByEmail } from '../support/account';
import { submitProductName } from '../support/products';
import { signIn } from '../support/sessions';
import { openShelf } from '../support/shelf';

const TAP_INTERVAL_MS = 150;
const PAUSE_OFFSET_MS = 10_000;

/** The page's clock is paused, so the interval between the taps is the same on a busy machine. */
async function doubleTapControl(control: Locator) {
  const { clock, mouse } = control.page();
  await control.hover();
  await clock.pauseAt(Date.now() + PAUSE_OFFSET_MS);
  for (let tapIndex = 0; tapIndex < 2; tapIndex++) {
    await mouse.down();
    await mouse.up();
    await clock.runFor(TAP_INTERVAL_MS);
  }
  await clock.resume();
}

test.beforeEach(({ page }) => page.clock.install());

test('a double tap on Next advances onboarding by one step', async ({ page }) => {
  await page.goto('/');
  await signInByEmail(page, createEmail());

  await doubleTapControl(page.getByRole('button', { name: 'Next' }));

  await expect(getHeading(page, 'What do you like to spend?')).toBeVisible();
});

test('a double tap that opens a form does not submit it', async ({ page }) => {
  await signIn(page, {}, '/products');
  await submitProductName(page, 'sample lab night renewal serum');

  await doubleTapControl(page.getByRole('button', { name: 'Add to Shelf' }));

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page).toHaveURL(/\/product\//);
  await expect(page.getByRole('button', { name: 'Add to Shelf' })).toBeVisible();
});

test('a double tap that opens a sheet leaves it open', async ({ page }) => {
  await openShelf(page, [buildShelfItem('Toner')]);

  await doubleTapControl(page.getByRole('button', { name: 'Options for Toner' }));

  await expect(page.getByRole('dialog')).toBeVisible();
});

test('a double tap that closes a sheet does not press the tab behind it', async ({ page }) => {
  await openShelf(page, [buildShelfItem('Toner')]);
  await page.getByRole('button', { name: 'Options for Toner' }).click();

  await doubleTapControl(page.getByRole('button', { name: 'Remove from shelf' }));

  await expect(page.getByRole('tab', { name: 'Shelf', selected: true })).toBeVisible();
});
