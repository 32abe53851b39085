import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';

import type { EntitlementDetails } from '@/api/generated/api';
import { launchBillingApp } from '@test-support/billingApp';
import { TEST_OFFERS } from '@test-support/billingStore';
import { buildEntitlement } from '@test-support/entitlements';

import { PlanBanner } from '../PlanBanner';
import { BillingScreen } from './BillingScreen';
import { syncFinished } from '../transactionSyncSlice';

async function renderBilling(entitlement: EntitlementDetails, initialUrl = '/billing') {
  const app = await launchBillingApp(entitlement);
  renderRouter({ index: PlanBanner, billing: BillingScreen }, { initialUrl, wrapper: app.wrapper });
  return app;
}

test('the plan banner opens the screen', async () => {
  await renderBilling(buildEntitlement('max'), '/');

  fireEvent.press(await screen.findByRole('button', { name: /Stipple Max/ }));

  expect(await screen.findByText('Compare plans')).toBeOnTheScreen();
});

test('shows the counters and their reset date', async () => {
  await renderBilling(buildEntitlement('max', { product_scan: 59 }));

  expect(await screen.findByText('59 of 60 left')).toBeOnTheScreen();
  expect(screen.getByText(/Resets on 9 Feb 2099/)).toBeOnTheScreen();
});

test('reads a comparison row as one sentence', async () => {
  await renderBilling(buildEntitlement('free'));

  const label = 'Product Scans. Free: 1 to try. Pro: 30 a month. Max: 60 a month';
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

test('announces a pending downgrade', async () => {
  await renderBilling({ ...buildEntitlement('max'), pendingProduct: TEST_OFFERS[0] });

  expect(await screen.findByText(/You move to Pro Monthly on 9 Feb 2099/)).toBeOnTheScreen();
});

test('undoes a pending downgrade by ordering the current product', async () => {
  const { responseByUrl, storeModule } = await renderBilling({
    ...buildEntitlement('max'),
    pendingProduct: TEST_OFFERS[0],
  });
  responseByUrl['/purchases'] = { data: buildEntitlement('max') };

  fireEvent.press(await screen.findByRole('button', { name: 'Keep Max Monthly' }));

  expect(await screen.findByText('Stipple Max is active')).toBeOnTheScreen();
  expect(storeModule.purchaseProduct).toHaveBeenCalledWith(
    expect.objectContaining({ productId: 'max.monthly', cancelsPendingChange: true }),
  );
});

test('refetches the allowances on opening', async () => {
  const { responseByUrl } = await renderBilling(buildEntitlement('max'), '/');
  const banner = await screen.findByRole('button', { name: /Stipple Max/ });
  responseByUrl['/entitlement'] = { data: buildEntitlement('max', { product_scan: 41 }) };

  fireEvent.press(banner);

  expect(await screen.findByText('41 of 60 left')).toBeOnTheScreen();
});

test('sends a user in a grace period to the store', async () => {
  const { storeModule } = await renderBilling({
    ...buildEntitlement('pro'),
    isInGracePeriod: true,
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Update payment' }));

  await waitFor(() => expect(storeModule.openSubscriptionSettings).toHaveBeenCalled());
});

test('sells nothing to a subscriber of the other store', async () => {
  await renderBilling({ ...buildEntitlement('pro'), store: 'play_store' });

  expect(await screen.findByText(/billed by Google Play/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Upgrade to Max' })).toBeNull();
});

test('says when there is nothing to restore', async () => {
  await renderBilling(buildEntitlement('free'));

  fireEvent.press(await screen.findByRole('button', { name: /Restore purchases/ }));

  expect(await screen.findByText(/No active subscription was found/)).toBeOnTheScreen();
});

test('stops saying that it keeps trying once a retry succeeds', async () => {
  const { responseByUrl, store } = await renderBilling(buildEntitlement('free'));
  responseByUrl['/purchases'] = { status: 503 };
  fireEvent.press(await screen.findByRole('button', { name: 'Subscribe to Pro' }));
  await screen.findByText(/We'll keep trying/);

  act(() => void store.dispatch(syncFinished({ isComplete: true })));

  expect(screen.queryByText(/We'll keep trying/)).toBeNull();
});
