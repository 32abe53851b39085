import { expect, test, type Page } from '@playwright/test';

import type { PageProductReportSummary, ProductReport } from '@/api/generated/api';
import { buildShelfItem } from '@test-support/shelfItems';

import { getHeading } from '../support/account';
import { API_URL } from '../support/addresses';
import { editApiResponse } from '../support/network';
import { captureScreen } from '../support/screenshots';
import { createAccount, openApp } from '../support/sessions';
import { seedShelf } from '../support/shelf';

const SHELF_ITEMS = [
  buildShelfItem('Retinol night serum', { activeIngredients: ['Retinol'] }),
  buildShelfItem('Salicylic toner', { activeIngredients: ['Salicylic Acid'] }),
];

/** Opens `route` for the sample pore serum. */
async function openSerum(page: Page, route: string) {
  const account = await createAccount(page, {
    tier: 'max',
    hasHistory: true,
    avoidIngredients: ['Fragrance'],
  });
  await seedShelf(page, account, SHELF_ITEMS);
  const response = await page.request.get(`${API_URL}/product-reports`, {
    headers: account.headers,
  });
  const { items } = (await response.json()) as PageProductReportSummary;
  const { id } = items.find(({ productName }) => productName === 'Clear Pore Serum')!;
  await openApp(page, account, `${route}/${id}`);
  return id;
}

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('a report with the shelf', async ({ page }) => {
  await openSerum(page, '/product');
  await page.getByText('Compare with another product').scrollIntoViewIfNeeded();
  await captureScreen(page, 'comparison-shelf');
});

test('two products side by side', async ({ page }) => {
  const reportId = await openSerum(page, '/compare');
  await expect(page.getByText('Rose Comfort Cream').filter({ visible: true })).toBeVisible();
  await captureScreen(page, 'comparison-picker');

  await page.getByRole('button', { name: 'Rose Comfort Cream' }).click();
  await expect(getHeading(page, 'Clear Pore Serum fits you better')).toBeVisible();
  await captureScreen(page, 'comparison-winner');

  await editApiResponse<ProductReport>(page, `/product-reports/${reportId}`, (report) => ({
    ...report,
    verdict: 'incomplete',
    incompleteCauses: ['cut_off'],
  }));
  await page.reload();
  await expect(getHeading(page, "We can't pick one yet")).toBeVisible();
  await captureScreen(page, 'comparison-unsure');
});

test('nothing to compare with', async ({ page }) => {
  await openApp(page, await createAccount(page), '/compare/1');
  await expect(getHeading(page, 'Nothing to compare yet')).toBeVisible();
  await captureScreen(page, 'comparison-empty');
});
