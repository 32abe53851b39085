import { screen } from '@testing-library/react-native';

import { TEST_TRANSACTION } from '@test-support/billingStore';
import { buildEntitlement } from '@test-support/entitlements';
import { FREE_WITHOUT_PLANS, pressButton, renderGate } from '@test-support/quotaGate';

beforeEach(() => jest.useFakeTimers());

test('shows a Max user the reset date and no offer', async () => {
  await renderGate(buildEntitlement('max', { plan: 0 }));

  await pressButton('Start');

  expect(await screen.findByText(/They reset on 9 Feb 2099/)).toBeOnTheScreen();
  expect(screen.queryByText(/€|Upgrade|Subscribe/)).toBeNull();
});

test.each([true, false])(
  'lists deeper research if the server has it (%s)',
  async (deepResearch) => {
    await renderGate(buildEntitlement('pro', { plan: 0 }), {
      responseByUrl: { '/capabilities': { data: { deepResearch } } },
    });

    await pressButton('Start');

    await screen.findByRole('button', { name: 'Upgrade to Max' });
    expect(screen.queryByText('Deeper research') !== null).toBe(deepResearch);
    expect(screen.queryByText(/official safety notices/) !== null).toBe(deepResearch);
  },
);

test('explains a failed purchase', async () => {
  const purchaseProduct = () => Promise.reject(new Error('Declined'));
  await renderGate(FREE_WITHOUT_PLANS, { storeModule: { purchaseProduct } });

  await pressButton('Start');
  await pressButton('Subscribe to Pro');

  expect(await screen.findByText(/The purchase didn't go through/)).toBeOnTheScreen();
});

test('says that a purchase was cancelled', async () => {
  const purchaseProduct = async () => ({ status: 'cancelled' as const });
  await renderGate(FREE_WITHOUT_PLANS, { storeModule: { purchaseProduct } });

  await pressButton('Start');
  await pressButton('Subscribe to Pro');

  expect(await screen.findByText(/Purchase cancelled/)).toBeOnTheScreen();
});

test('says that Restore found the plan already active', async () => {
  const entitlement = buildEntitlement('pro', { plan: 0 });
  await renderGate(entitlement, {
    purchasedEntitlement: entitlement,
    storeModule: { getTransactions: async () => [TEST_TRANSACTION] },
  });

  await pressButton('Start');
  await pressButton('Restore purchases');

  expect(await screen.findByText(/Stipple Pro is already active/)).toBeOnTheScreen();
});

test('explains a pending purchase', async () => {
  const purchaseProduct = async () => ({ status: 'pending' as const });
  await renderGate(FREE_WITHOUT_PLANS, { storeModule: { purchaseProduct } });

  await pressButton('Start');
  await pressButton('Subscribe to Pro');

  expect(await screen.findByText('Waiting for payment')).toBeOnTheScreen();
});

test('loads prices again on request', async () => {
  const { responseByUrl } = await renderGate(FREE_WITHOUT_PLANS);
  const storefrontResponse = responseByUrl['/storefront']!;
  responseByUrl['/storefront'] = 'unreachable';
  await pressButton('Start');
  await screen.findByText(/Prices didn't load/);
  responseByUrl['/storefront'] = storefrontResponse;

  await pressButton('Try again');

  expect(await screen.findByText('€5')).toBeOnTheScreen();
});
