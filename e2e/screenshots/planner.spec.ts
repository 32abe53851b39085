import { expect, test, type Page } from '@playwright/test';

import type { PagePlanSummary, Plan } from '@/api/generated/api';

import { fillField, pressButton } from '../support/account';
import { editApiResponse, matchApiPath, setAirplaneMode } from '../support/network';
import { createPlan, PLAN_PATH } from '../support/planner';
import { captureScreen } from '../support/screenshots';
import { createAccount, openApp, signIn } from '../support/sessions';

const RUNNING_PLAN: Partial<Plan> = {
  status: 'analysing',
  steps: [],
  products: [],
  completedSearchCount: 5,
  totalSearchCount: 12,
};
const FAILED_PLAN: Partial<Plan> = {
  ...RUNNING_PLAN,
  status: 'failed',
  depth: 'deep',
  errorCode: 'research_timeout',
};

async function captureWhenVisible(page: Page, text: string | RegExp, state: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, `planner-${state}`);
}

test('saved plans and a plan', async ({ page }) => {
  await signIn(page, { tier: 'max', hasHistory: true }, '/routine');
  await captureWhenVisible(page, 'left to buy', 'saved');
  await page.getByTestId('plan-card').click();
  await captureWhenVisible(page, 'Shopping list', 'morning');
  await page.getByRole('radio', { name: /Evening/ }).click();
  await page.getByRole('checkbox').first().check();
  await captureScreen(page, 'planner-evening');
  await pressButton(page, 'Saved');
  await captureWhenVisible(page, 'Removed from your saved plans', 'unsaved');
  await pressButton(page, 'Delete plan');
  await captureWhenVisible(page, 'Delete this plan?', 'delete');
});

test('form and deeper research', async ({ page }) => {
  const avoidIngredients = ['Fragrance'];
  await signIn(page, { tier: 'max', hasHistory: true, avoidIngredients }, '/planner');
  await captureWhenVisible(page, 'Deeper research', 'form');
  await page.getByRole('switch').click();
  await captureWhenVisible(page, 'Allow deeper research?', 'consent');
  await pressButton(page, 'Allow');
  await pressButton(page, 'Build my plan');
  await captureWhenVisible(page, 'Left out for safety', 'deep');
  await page
    .getByRole('button', { name: /^Compare/ })
    .first()
    .click();
  await captureWhenVisible(page, 'In your plan', 'comparison');
});

test('first plan, over budget, and the limit', async ({ page }) => {
  await signIn(page, {}, '/routine');
  await captureWhenVisible(page, /^No plans yet/, 'empty');
  await pressButton(page, 'Plan a routine');
  await page.getByRole('radio', { name: 'Morning' }).click();
  for (const name of ['Cleanser', 'Serum', 'Retinoid']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await fillField(page, 'Budget', '');
  await pressButton(page, 'Build my plan');
  await captureWhenVisible(page, 'Check your budget.', 'form-invalid');
  await fillField(page, 'Budget', '10');
  await pressButton(page, 'Build my plan');
  await captureWhenVisible(page, 'Retinoid was left out', 'over-budget');
  await pressButton(page, 'Back');
  await captureWhenVisible(page, 'Free try used', 'limit');
  await setAirplaneMode(page, true);
  await captureWhenVisible(page, "You're offline", 'offline');
});

test('plans without steps', async ({ page }) => {
  const account = await createAccount(page, { tier: 'max' });
  const planPath = await createPlan(page, account, { slots: 'pm', productTypes: ['sunscreen'] });
  await openApp(page, account, planPath);
  await captureWhenVisible(page, 'Nothing to plan yet', 'no-steps');
  await editApiResponse<Plan>(page, PLAN_PATH, (plan) => ({ ...plan, ...RUNNING_PLAN }));
  await page.reload();
  await captureWhenVisible(page, 'Researching products', 'progress');
  await editApiResponse<Plan>(page, PLAN_PATH, (plan) => ({ ...plan, ...FAILED_PLAN }));
  await captureWhenVisible(page, "Deeper research didn't finish", 'failed');
  await editApiResponse<Plan>(page, PLAN_PATH, (plan) => ({
    ...plan,
    ...FAILED_PLAN,
    currency: 'JPY',
  }));
  await page.reload();
  await captureWhenVisible(page, 'Your currency is now', 'failed-currency');
});

test('list states', async ({ page }) => {
  const account = await createAccount(page, { tier: 'max' });
  await createPlan(page, account);
  await createPlan(page, account, { kind: 'pore' });
  await page.route(matchApiPath('/plans'), () => undefined);
  await openApp(page, account, '/routine');
  await captureWhenVisible(page, 'Saved plans', 'loading');
  await page.route(matchApiPath('/plans'), (route) => route.abort());
  await page.reload();
  await captureWhenVisible(page, "This didn't load", 'error');
  await editApiResponse<PagePlanSummary>(page, '/plans', (body) => ({
    ...body,
    items: body.items.map((plan, index) => ({ ...plan, ...(index ? FAILED_PLAN : RUNNING_PLAN) })),
  }));
  await pressButton(page, 'Try again');
  await captureWhenVisible(page, "Didn't finish", 'unfinished');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
