import { expect, test, type Page } from '@playwright/test';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { encode } from 'jpeg-js';

import { buildShelfItem } from '@test-support/shelfItems';

import { NOTIFICATION_TAP_EVENT } from '../../dev/shelf/browserNotifications';
import { getUpgradeSheet } from '../support/billing';
import { setAirplaneMode } from '../support/network';
import { openShelf, readNotifications, recordRequests } from '../support/shelf';

async function startProduct(page: Page, name: string) {
  await page.getByRole('button', { name: 'Add a product' }).click();
  await page.getByLabel('Product name').fill(name);
}

async function saveProduct(page: Page) {
  await page.getByRole('button', { name: 'Add product' }).click();
  await page.getByRole('heading', { name: 'My Shelf' }).waitFor();
}

async function choosePhoto(page: Page, width: number, height: number) {
  const { data: buffer } = encode({ width, height, data: Buffer.alloc(width * height * 4, 180) });
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose photo' }).click();
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

test('a product opened today gets a reminder 14 days before its 6 months end', async ({ page }) => {
  await openShelf(page, []);
  await startProduct(page, 'Day cream');
  const today = parseISO(await page.getByLabel('Opened on').inputValue());
  await page.getByRole('radio', { name: '6M' }).click();
  await expect(page.getByRole('radio', { name: '14 days' })).toBeChecked();
  await saveProduct(page);

  const localTime = format(addDays(addMonths(today, 6), -14), "yyyy-MM-dd'T09:00'");
  await expect
    .poll(() => readNotifications(page))
    .toMatchObject([{ title: 'Day cream expires soon', localTime }]);
});

test('tapping a reminder opens its product', async ({ page }) => {
  await openShelf(page, [buildShelfItem('Toner')]);

  await page.evaluate(
    (type) => window.dispatchEvent(new CustomEvent(type, { detail: 'Toner' })),
    NOTIFICATION_TAP_EVENT,
  );

  await expect(page.getByRole('heading', { name: 'Toner' })).toBeVisible();
});

test('retinol and glycolic acid clash in Evening until one moves to Morning', async ({ page }) => {
  await openShelf(page, []);
  for (const name of ['Retinol serum', 'Glycolic acid toner']) {
    await startProduct(page, name);
    await saveProduct(page);
  }
  const warningIcons = page.getByLabel('May clash with another product');
  await expect(warningIcons).toHaveCount(2);
  await page.getByText('Timing tip').click();

  await page.getByRole('button', { name: 'Move Glycolic acid toner to Morning' }).click();

  await expect(warningIcons).toHaveCount(0);
  await expect(page.getByText('Timing tip')).toBeHidden();
  await expect(page.getByRole('radio', { name: 'Morning 1' })).toBeVisible();
});

test('no request carries shelf data', async ({ page }) => {
  const requests = recordRequests(page);

  await openShelf(page, []);
  await startProduct(page, 'Confidential adapalene gel');
  await choosePhoto(page, 64, 64);
  await page.getByLabel('Opened on').fill('2024-05-17');
  await page.getByRole('radio', { name: '12M' }).click();
  await saveProduct(page);
  await page.reload();
  await page.getByRole('button', { name: 'Options for Confidential' }).click();
  await page.getByRole('button', { name: 'Remove from shelf' }).click();
  await page.getByText('Your shelf is empty').waitFor();

  expect(requests.texts.join()).toContain('/entitlement');
  expect(requests.texts.join()).not.toMatch(/confidential|adapalene|2024-05-17/i);
  expect([...requests.methods]).toEqual(['GET']);
});

test('a photo is stored at a reduced size and survives a restart', async ({ page }) => {
  await openShelf(page, []);
  await startProduct(page, 'Day cream');
  await choosePhoto(page, 400, 2048);
  await saveProduct(page);

  await page.reload();

  const photo = page.getByTestId('shelf-card').locator('img');
  await expect(photo).toHaveJSProperty('naturalHeight', 1024);
});

test('dragging the handle reorders a routine', async ({ page }) => {
  await openShelf(
    page,
    ['Cleanser', 'Toner', 'Cream'].map((name) => buildShelfItem(name)),
  );
  const cards = page.getByTestId('shelf-card');
  const target = (await page.getByTestId('drag-handle').last().boundingBox())!;

  await page.getByTestId('drag-handle').first().hover();
  await page.mouse.down();
  await expect(cards.first().locator('..')).not.toHaveCSS('opacity', '1');
  await page.mouse.move(target.x + target.width / 2, target.y + target.height, { steps: 12 });
  await page.mouse.up();

  await expect(cards).toHaveText([/Toner/, /Cream/, /Cleanser/]);
});

test('a shelf of 200 products scrolls to its end in a virtualized list', async ({ page }) => {
  await openShelf(
    page,
    Array.from({ length: 200 }, (_, index) => buildShelfItem(`Product ${index + 1}`)),
  );
  await page.getByText('Product 1', { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 30_000);
    await expect(page.getByText('Product 200')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });

  await expect.poll(() => page.getByTestId('shelf-card').count()).toBeLessThan(60);
});

test('on Free, a second product opens the upgrade sheet while offline', async ({ page }) => {
  await openShelf(page, [buildShelfItem('Cream')], 'free');
  await page.getByText('Your Free shelf is full').waitFor();
  await setAirplaneMode(page, true);
  await page.reload();

  await page.getByRole('button', { name: 'Add a product' }).click();

  await expect(getUpgradeSheet(page)).toBeVisible();
});
