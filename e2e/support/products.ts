import { expect, type Page } from '@playwright/test';

import { fillField, pressButton } from './account';

export const getProductRow = (page: Page, name: string) =>
  page.getByTestId('product-row').filter({ hasText: name });

/** Starts on the Products tab. */
export async function submitProductName(page: Page, name: string) {
  await pressButton(page, 'Product Scan');
  await pressButton(page, 'Type name');
  await fillField(page, 'Brand and product name', name);
  await pressButton(page, 'Check product');
}

/** Starts on the Products tab. */
export async function submitIngredientList(page: Page, text: string) {
  await pressButton(page, 'Product Scan');
  await pressButton(page, 'Paste ingredients');
  await fillField(page, 'Ingredients', text);
  await pressButton(page, 'Check product');
}

export async function swipeProductRow(page: Page, name: string) {
  const row = getProductRow(page, name);
  const { x, y, width, height } = (await row.boundingBox())!;
  await page.mouse.move(x + width - 40, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 180, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await expect.poll(async () => (await row.boundingBox())?.x).toBeLessThan(x - 80);
}
