import { expect, test } from '@playwright/test';

import { buildShelfItem } from '@test-support/shelfItems';

import { matchApiPath } from '../support/network';
import { captureScreen } from '../support/screenshots';
import { createAccount, openApp } from '../support/sessions';
import { seedShelf } from '../support/shelf';

const item = buildShelfItem('Night oil');
const PATHS_BY_SCREEN = { routine: '/routine', 'shelf-item': `/shelf-item/${item.id}` };

for (const [screenName, path] of Object.entries(PATHS_BY_SCREEN)) {
  test(`${screenName} with an unchecked avoid term`, async ({ page }) => {
    const account = await createAccount(page, { avoidIngredients: ['tree nuts'] });
    await seedShelf(page, account, [item]);
    await page.route(matchApiPath('/avoid-terms/filters'), (route) => route.abort());
    await openApp(page, account, path);

    await expect(page.getByText('Avoid list not fully checked')).toBeVisible();
    await captureScreen(page, `${screenName}-unchecked-terms`);
  });
}
