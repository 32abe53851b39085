import type { Page } from '@playwright/test';

import type { EntitlementDetails, Resource } from '@/api/generated/api';

import { editApiResponse } from './network';

export function getUpgradeSheet(page: Page) {
  return page.getByRole('dialog').filter({ has: page.getByTestId('upgrade-reason') });
}

/** Buys the selected plan, and answers the test store with `choice`. */
export async function buyFromUpgradeSheet(page: Page, choice = 'Payment succeeds') {
  await getUpgradeSheet(page)
    .getByRole('button', { name: /^(Subscribe|Upgrade) to/ })
    .click();
  await page.getByRole('button', { name: choice, exact: true }).click();
}

/** Opens Manage on Plan & billing, and answers the test store with `choice`. */
export async function manageSubscription(page: Page, choice: string) {
  await page.getByRole('button', { name: 'Manage subscription' }).click();
  await page.getByRole('button', { name: choice, exact: true }).click();
}

/** Makes the app see used allowances. The server's own counts do not change. */
export async function overrideRemaining(page: Page, counts: Partial<Record<Resource, number>>) {
  await editApiResponse<EntitlementDetails>(page, '/entitlement', (entitlement) => ({
    ...entitlement,
    allowances: entitlement.allowances.map((allowance) => ({
      ...allowance,
      remaining: counts[allowance.resource] ?? allowance.remaining,
    })),
  }));
}
