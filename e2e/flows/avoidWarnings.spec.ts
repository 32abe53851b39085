import { expect, test } from '@playwright/test';

import { buildShelfItem } from '@test-support/shelfItems';

import { setAirplaneMode } from '../support/network';
import { createAccount, openApp } from '../support/sessions';
import { seedShelf } from '../support/shelf';

test("the server's filter for tree nuts warns about almond oil, also offline", async ({ page }) => {
  const account = await createAccount(page, { avoidIngredients: ['tree nuts'] });
  const ingredientNames = ['Aqua', 'Prunus Amygdalus Dulcis Oil'];
  await seedShelf(page, account, [buildShelfItem('Night oil', { ingredientNames })]);
  await openApp(page, account, '/routine');
  const warning = page.getByText('Check first: you avoid tree nuts');
  await expect(warning).toBeVisible();

  await setAirplaneMode(page, true);
  await page.reload();

  await expect(warning).toBeVisible();
});
