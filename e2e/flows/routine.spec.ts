import { expect, test } from '@playwright/test';

import { buildShelfItem } from '@test-support/shelfItems';

import { NOTIFICATION_TAP_EVENT } from '../../dev/shelf/browserNotifications';
import { pressButton } from '../support/account';
import { setAirplaneMode } from '../support/network';
import { createPlan } from '../support/planner';
import { createAccount, openApp } from '../support/sessions';
import { openShelf, readNotifications, recordRequests } from '../support/shelf';

test('on Free, a followed plan is ticked offline and stays ticked', async ({ page }) => {
  const account = await createAccount(page);
  await openApp(page, account, await createPlan(page, account));
  await pressButton(page, 'Follow this plan');
  await page.getByTestId('routine-card').waitFor();
  await setAirplaneMode(page, true);

  await page.getByTestId('routine-step').getByRole('checkbox').first().check();
  await page.reload();

  await expect(page.getByTestId('routine-card')).toContainText(/1 of \d done/);
});

test('no request carries a name, a day or a tick of the routine', async ({ page }) => {
  const requests = recordRequests(page);
  await openShelf(page, [buildShelfItem('Confidential gel', { activeIngredients: ['Adapalene'] })]);
  await page.getByRole('tab', { name: 'Routine' }).click();

  await page.getByRole('checkbox', { name: /Confidential gel/ }).check();
  await pressButton(page, 'Use these days');
  await page.reload();
  await page.getByText('No plans yet').waitFor();

  expect(requests.texts.join()).toContain('/plans');
  expect(requests.texts.join()).not.toMatch(/confidential|adapalene/i);
  expect([...requests.methods]).toEqual(['GET']);
});

test('an evening reminder repeats at the chosen time and opens the routine', async ({ page }) => {
  await openShelf(page, [buildShelfItem('Cream')]);
  await page.getByRole('tab', { name: 'Routine' }).click();
  await page.getByRole('button', { name: /Routine reminders/ }).click();
  await page.getByRole('switch', { name: 'Evening reminder' }).click();
  await page.getByLabel('Evening time').fill('22:15');
  await pressButton(page, 'Done');
  await expect
    .poll(() => readNotifications(page))
    .toMatchObject([{ localTime: expect.stringContaining('T22:15'), repeatsDaily: true }]);
  await page.getByRole('tab', { name: 'Shelf' }).click();

  await page.evaluate(
    (type) => window.dispatchEvent(new CustomEvent(type, { detail: 'routine-pm' })),
    NOTIFICATION_TAP_EVENT,
  );

  await expect(page.getByRole('tab', { name: 'Routine', selected: true })).toBeVisible();
});
