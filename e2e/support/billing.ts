import type { Page } from '@playwright/test';

export function getUpgradeSheet(page: Page) {
  return page.getByRole('dialog').filter({ has: page.getByTestId('upgrade-reason') });
}

/** Buys the selected plan, and answers the test store with `outcome`. */
export async function buyFromUpgradeSheet(page: Page, outcome = 'Payment succeeds') {
  await getUpgradeSheet(page)
    .getByRole('button', { name: /^(Subscribe|Upgrade) to/ })
    .click();
  await page.getByRole('button', { name: outcome }).click();
}
