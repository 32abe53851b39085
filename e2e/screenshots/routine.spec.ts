import { expect, test } from '@playwright/test';

import type { UserProfile } from '@/api/generated/api';
import { buildShelfItem } from '@test-support/shelfItems';

import { pressButton } from '../support/account';
import { editApiResponse, matchApiPath } from '../support/network';
import { createPlan } from '../support/planner';
import { captureScreen } from '../support/screenshots';
import { createAccount, openApp, signIn } from '../support/sessions';
import { openShelf, seedShelf } from '../support/shelf';

test('the routine of a full shelf', async ({ page }) => {
  await signIn(page, { email: 'max@example.com', tier: 'max', hasHistory: true }, '/routine');
  await page.getByRole('radio', { name: /Evening/ }).click();
  await page.getByRole('checkbox', { name: /Gentle gel cleanser/ }).check();
  await expect(page.getByTestId('plan-card')).toBeVisible();
  await captureScreen(page, 'routine-evening');

  await page.getByRole('radio', { name: /Sunday/ }).click();
  await page.getByRole('radio', { name: /Morning/ }).click();
  await captureScreen(page, 'routine-morning-tip');

  await page.getByRole('button', { name: /Routine reminders/ }).click();
  await page.getByRole('switch', { name: 'Evening reminder' }).click();
  await captureScreen(page, 'routine-reminders');
});

test('a suggested schedule', async ({ page }) => {
  const name = 'Overnight renewal concentrate with encapsulated retinal 0.1% and ceramides';
  await openShelf(page, [buildShelfItem(name, { activeIngredients: ['Retinal'] })], 'free');
  await page.getByRole('tab', { name: 'Routine' }).click();
  await page.getByRole('checkbox', { name: /Overnight/ }).check();
  await captureScreen(page, 'routine-suggestion');
});

test('an avoid list whose filters cannot be loaded', async ({ page }) => {
  const account = await createAccount(page, { avoidIngredients: ['Retinoids', 'Tree nuts'] });
  await seedShelf(page, account, [buildShelfItem('Serum', { activeIngredients: ['Retinal'] })]);
  await page.route(matchApiPath('/avoid-terms/filters'), (route) => route.abort());
  await openApp(page, account, '/routine');
  await expect(page.getByText('Avoid list not fully checked')).toBeVisible();
  await captureScreen(page, 'routine-unchecked-terms');
});

test('a followed plan', async ({ page }) => {
  const account = await createAccount(page);
  await openApp(page, account, await createPlan(page, account, { kind: 'pore', slots: 'pm' }));
  await pressButton(page, 'Follow this plan');
  await page.getByRole('radio', { name: /Monday/ }).click();
  await captureScreen(page, 'routine-followed-plan');

  await editApiResponse<UserProfile>(page, '/profile', (profile) => ({
    ...profile,
    hasSensitiveSkin: true,
  }));
  await page.reload();
  await expect(page.getByText('Left out of your plan')).toBeVisible();
  await captureScreen(page, 'routine-omitted-step');

  await page.getByRole('button', { name: /Following: / }).click();
  await page
    .getByRole('button', { name: /^Add to Shelf/ })
    .first()
    .click();
  await pressButton(page, 'Add product');
  await expect(page.getByText(/^Skip this step/)).toBeVisible();
  await captureScreen(page, 'routine-plan-skipped-step');

  await page
    .getByText(/^On your shelf: /)
    .first()
    .click();
  await expect(page.getByText('In the plan you follow')).toBeVisible();
  await captureScreen(page, 'routine-plan-item');
});
