import { expect, test, type Page } from '@playwright/test';

import type { Capabilities, ProductReport } from '@/api/generated/api';

import { fillField, getHeading, pressButton } from '../support/account';
import { editApiResponse, matchApiPath, setAirplaneMode } from '../support/network';
import {
  getProductRow,
  submitIngredientList,
  submitProductName,
  swipeProductRow,
} from '../support/products';
import { captureScreen } from '../support/screenshots';
import { signIn } from '../support/sessions';

const REPORT_PATH = /^\/product-reports\/[^/]+$/;
const MAX_ACCOUNT = { tier: 'max' as const, hasHistory: true, avoidIngredients: ['Fragrance'] };

async function captureWithText(page: Page, text: string, state: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, `products-${state}`);
}

function overrideReport(page: Page, fields: Partial<ProductReport>) {
  return editApiResponse<ProductReport>(page, REPORT_PATH, (report) => ({ ...report, ...fields }));
}

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('product history', async ({ page }) => {
  await signIn(page, MAX_ACCOUNT, '/products');
  await captureWithText(page, 'Rose Comfort Cream', 'history');
  await swipeProductRow(page, 'Night Renewal Serum');
  await captureScreen(page, 'products-history-swiped');
  await pressButton(page, 'Delete Night Renewal Serum');
  await captureWithText(page, 'Delete this report?', 'delete');
  await pressButton(page, 'Cancel');
  await fillField(page, 'Search your reports', 'toner');
  await captureWithText(page, 'Nothing matches that', 'history-no-results');
  await pressButton(page, 'Clear search');
  await setAirplaneMode(page, true);
  await captureWithText(page, "You're offline", 'history-offline');
});

test('product history while loading and after an error', async ({ page }) => {
  await page.route(matchApiPath('/product-reports'), () => undefined);
  await signIn(page, {}, '/products');
  await captureWithText(page, 'Saved reports', 'history-loading');
  await page.route(matchApiPath('/product-reports'), (route) => route.abort());
  await page.reload();
  await captureWithText(page, "This didn't load", 'history-error');
});

test('first product scan', async ({ page }) => {
  await signIn(page, {}, '/products');
  await captureWithText(page, 'No products checked yet', 'history-empty');
  await pressButton(page, 'Product Scan');
  await captureWithText(page, 'For the clearest photo', 'scan');
  await pressButton(page, 'Paste ingredients');
  await pressButton(page, 'Check product');
  await captureWithText(page, 'Enter the ingredient list.', 'paste');
  await fillField(page, 'Ingredients', 'Aqua, Niacinamide, Butylphenyl Methylpropional');
  await pressButton(page, 'Check product');
  await captureWithText(page, 'Read the regulation', 'report-unnamed');
  await pressButton(page, 'Name this product');
  await captureWithText(page, "What's it called?", 'rename');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await captureWithText(page, 'Free try used', 'history-limit');
});

test('product scan without research or a connection', async ({ page }) => {
  await editApiResponse<Capabilities>(page, '/capabilities', (capabilities) => ({
    ...capabilities,
    nameLookup: false,
  }));
  await page.route(matchApiPath('/product-reports'), (route) => route.abort());
  await signIn(page, {}, '/product-scan');
  await pressButton(page, 'Use the sample label');
  await captureWithText(page, "Can't connect", 'scan-upload-error');
  await setAirplaneMode(page, true);
  await page.reload();
  await captureWithText(page, 'Product Scan needs a connection', 'scan-offline');
});

test('product name lookup', async ({ page }) => {
  await signIn(page, {}, '/products');
  await submitProductName(page, 'Oakmere Toner');
  await captureWithText(page, "We couldn't look that up", 'not-found');
  await pressButton(page, 'Change the name');
  await captureWithText(page, 'Which product is it?', 'name');
  await fillField(page, 'Brand and product name', 'sample');
  await pressButton(page, 'Check product');
  await captureWithText(page, 'Which one do you mean?', 'candidates');
});

test('product label states', async ({ page }) => {
  await signIn(page, {}, '/product-scan');
  await pressButton(page, 'Use the sample label');
  await captureWithText(page, 'Read from your photo', 'report-label');

  await overrideReport(page, { status: 'analysing', checkedAt: null });
  await page.reload();
  await captureWithText(page, 'Reading the label', 'progress');
  await overrideReport(page, { status: 'failed', errorCode: 'label_unreadable', checkedAt: null });
  await captureWithText(page, 'Try another photo', 'label-unreadable');

  await editApiResponse<ProductReport>(page, REPORT_PATH, (report) => ({
    ...report,
    verdict: 'incomplete',
    incompleteCauses: ['partial_label', 'uncertain_names'],
    ingredientDetails: report.ingredientDetails.map((detail, index) => ({
      ...detail,
      isUncertain: index % 5 === 3,
    })),
  }));
  await page.reload();
  await captureWithText(page, 'Not fully checked', 'report-partial');
  await pressButton(page, 'Correct the list');
  await captureWithText(page, 'Check these words', 'correction');
});

test('product report with unchecked input', async ({ page }) => {
  await signIn(page, { avoidIngredients: ['Fragrance', 'penuts', 'Thiuram mix'] }, '/products');
  await submitIngredientList(
    page,
    'With a light fragrance.\nIngredients: Aqua, Glycerin, Squalane, Cetearyl Alc... Read more',
  );
  await captureWithText(page, 'Did you mean Peanut?', 'report-unchecked');
  await overrideReport(page, { remainingCorrections: 0 });
  await page.reload();
  await pressButton(page, 'Confirm the list');
  await captureWithText(page, 'This is the whole list', 'corrections-used');
});

test('outdated product report', async ({ page }) => {
  await overrideReport(page, { verdict: 'no_conflicts', appliedAvoidTerms: [] });
  await signIn(page, MAX_ACCOUNT, '/products');
  await getProductRow(page, 'Gentle Gel Cleanser').click();
  await captureWithText(page, 'Needs a new check', 'report-outdated');
});

test('resolved avoid terms', async ({ page }) => {
  const avoidIngredients = [
    'Fragrance',
    'Phenoxyethanol',
    'Celery',
    '"Thiuram mix"',
    'Parabens (methylparaben, propylparaben)',
    'Methylchloroisothiazolinone/Methylisothiazolinone',
    'Heavy creams',
    'penuts',
  ];
  await signIn(page, { avoidIngredients }, '/settings/avoid');
  await captureWithText(page, 'Did you mean Peanut?', 'avoid-terms');
});

test('product reports', async ({ page }) => {
  await signIn(page, MAX_ACCOUNT, '/products');
  for (const [state, name] of Object.entries({
    conflicts: 'Rose Comfort Cream',
    notice: 'Mineral Sun Fluid',
    retinoid: 'Night Renewal Serum',
  })) {
    await getProductRow(page, name).click();
    await expect(getHeading(page, name)).toBeVisible();
    await captureScreen(page, `products-report-${state}`);
    await pressButton(page, 'Back');
  }
});

test('unsaved product report', async ({ page }) => {
  await signIn(page, MAX_ACCOUNT, '/products');
  await getProductRow(page, 'Clear Pore Serum').click();
  await pressButton(page, 'Saved');
  await captureWithText(page, 'Removed from your history', 'report-unsaved');
});

test('product refresh', async ({ page }) => {
  await signIn(page, MAX_ACCOUNT, '/products');
  await getProductRow(page, 'Clear Pore Serum').click();
  await pressButton(page, 'Refresh');
  await captureWithText(page, 'Uses one Product Scan', 'refresh');
  await overrideReport(page, {
    errorCode: 'research_timeout',
    productName: 'Clear Pore Serum with Niacinamide and Zinc for Oily and Combination Skin',
  });
  await pressButton(page, 'Refresh now');
  await captureWithText(page, "Couldn't update this report", 'refresh-failed');
});

test('product report while loading and after its deletion', async ({ page }) => {
  await page.route(matchApiPath(REPORT_PATH), () => undefined, { times: 1 });
  await signIn(page, {}, `/product/${crypto.randomUUID()}`);
  await captureWithText(page, 'Product report', 'report-loading');
  await page.reload();
  await captureWithText(page, 'It may have been deleted', 'report-error');
});
