import { expect, test } from '@playwright/test';

import { fillField, getHeading, pressButton } from '../support/account';
import { matchApiPath, setAirplaneMode } from '../support/network';
import { createPlan, PLAN_PATH } from '../support/planner';
import { createAccount, openApp, signIn } from '../support/sessions';

test('a budget of 20 for morning and evening gives a plan within it', async ({ page }) => {
  await signIn(page, {}, '/routine');
  await pressButton(page, 'Plan a routine');
  await page.getByRole('radio', { name: 'Both' }).click();
  await fillField(page, 'Budget', '20');

  await pressButton(page, 'Build my plan');

  await expect(page.getByTestId('plan-total')).toHaveText('US$20');
});

test('product types that cost more than 20 give a plan marked over budget', async ({ page }) => {
  await signIn(page, {}, '/planner');
  await page.getByRole('checkbox', { name: 'Cleanser' }).click();
  await page.getByRole('checkbox', { name: 'Retinoid' }).click();
  await page.getByRole('checkbox', { name: 'Sunscreen' }).click();
  await fillField(page, 'Budget', '20');

  await pressButton(page, 'Build my plan');

  await expect(page.getByText('Over budget by US$6').filter({ visible: true })).toBeVisible();
});

test('deeper research asks for consent and then compares products', async ({ page }) => {
  await signIn(page, { tier: 'max' }, '/planner');
  await page.getByRole('switch', { name: 'Deeper research' }).click();
  await pressButton(page, 'Allow');
  await pressButton(page, 'Build my plan');

  await page.getByRole('button', { name: 'Compare 2 products' }).first().click();

  await expect(page.getByRole('dialog').getByText('No safety notices found')).toHaveCount(2);
});

test('a chosen alternative changes the total and is added to the shelf', async ({ page }) => {
  await signIn(page, { tier: 'max', hasHistory: true }, '/routine');
  await page.getByTestId('plan-card').click();
  const initialTotal = await page.getByTestId('plan-total').innerText();
  await page.getByRole('button', { name: 'Compare 2 products' }).first().click();

  await page.getByRole('button', { name: /^Choose this/ }).click();
  await expect(page.getByTestId('plan-total')).not.toHaveText(initialTotal);
  await page
    .getByRole('button', { name: /^Add to Shelf/ })
    .first()
    .click();
  await pressButton(page, 'Add product');

  await expect(page.getByRole('button', { name: /On your shelf: Sample/ })).toBeVisible();
});

test('a product that the user already has stays marked after a restart', async ({ page }) => {
  const account = await createAccount(page);
  await openApp(page, account, await createPlan(page, account, { budget: 19 }));
  await page.getByRole('checkbox', { name: /^I already have this: .*sunscreen/ }).check();

  await page.reload();

  await expect(page.getByTestId('remaining-cost')).toContainText('US$10');
});

test('a step is added to the shelf in its slot', async ({ page }) => {
  const account = await createAccount(page);
  const planPath = await createPlan(page, account, { slots: 'pm', productTypes: ['retinoid'] });
  await openApp(page, account, planPath);
  await pressButton(page, 'Add to Shelf: 0.2% retinol serum');
  await pressButton(page, 'Add product');
  await expect(getHeading(page, 'Shopping list')).toBeVisible();

  await page.goto('/shelf');
  await page.getByRole('radio', { name: /Evening/ }).click();

  await expect(page.getByText('0.2% retinol serum')).toBeVisible();
});

test('in airplane mode, a saved plan opens and planning is disabled', async ({ page }) => {
  const isPlanUrl = matchApiPath(PLAN_PATH);
  const planResponse = page.waitForResponse((response) => isPlanUrl(new URL(response.url())));
  const account = await createAccount(page, { tier: 'pro' });
  await createPlan(page, account);
  await openApp(page, account, '/routine');
  await (await planResponse).finished();

  await setAirplaneMode(page, true);
  await page.reload();

  await expect(page.getByRole('button', { name: 'Plan a routine' })).toBeDisabled();
  await page.getByTestId('plan-card').click();
  await expect(getHeading(page, 'Shopping list')).toBeVisible();
});

test('a deleted plan leaves the saved plans', async ({ page }) => {
  const account = await createAccount(page);
  await createPlan(page, account);
  await openApp(page, account, '/routine');

  await pressButton(page, 'Delete Full routine, Today');
  await pressButton(page, 'Delete');

  await expect(page.getByText(/^No plans yet/)).toBeVisible();
});
