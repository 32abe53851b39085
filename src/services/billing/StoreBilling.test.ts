import {
  createMockStoreModule,
  TEST_OFFERS,
  TEST_STOREFRONT,
  TEST_TRANSACTION,
} from '@test-support/billingStore';
import { buildEntitlement } from '@test-support/entitlements';

import { StoreBilling } from './StoreBilling';
import type { BillingBackend } from './types';
import type { StoreBillingModule } from '../../../modules/store-billing';

function createBilling(
  storeOverrides: Partial<StoreBillingModule> = {},
  backendOverrides: Partial<BillingBackend> = {},
) {
  const storeModule = createMockStoreModule(storeOverrides);
  const billing = new StoreBilling(storeModule, {
    getUserId: () => 'user-1',
    getStorefront: async () => TEST_STOREFRONT,
    getEntitlement: async () => buildEntitlement('pro'),
    recordPurchase: async () => buildEntitlement('max'),
    ...backendOverrides,
  });
  return { billing, storeModule };
}

function createRefusingBackend(code: string): Partial<BillingBackend> {
  return { recordPurchase: () => Promise.reject({ status: null, code }) };
}

test("offers join the server's products with the store's prices", async () => {
  expect(await createBilling().billing.getOffers()).toEqual(TEST_OFFERS);
});

test('nothing is sold through a store that the server cannot verify', async () => {
  const { billing, storeModule } = createBilling({ store: 'play_store' });

  await billing.purchase('max', 'monthly');

  expect(storeModule.purchaseProduct).not.toHaveBeenCalled();
});

test.each([
  ['max', true],
  ['pro', false],
] as const)('an order for annual %s names the user, with isUpgrade=%s', async (tier, isUpgrade) => {
  const { billing, storeModule } = createBilling();

  await billing.purchase(tier, 'annual');

  expect(storeModule.purchaseProduct).toHaveBeenCalledWith({
    productId: `${tier}.annual`,
    userId: 'user-1',
    isUpgrade,
    cancelsPendingChange: false,
  });
});

test('a recorded transaction is finished', async () => {
  const { billing, storeModule } = createBilling();

  expect((await billing.purchase('max', 'monthly')).status).toBe('success');
  expect(storeModule.finishTransaction).toHaveBeenCalledWith(TEST_TRANSACTION.id);
});

test.each([
  ['unreachable', 'purchase_not_recorded'],
  ['receipt_invalid', 'receipt_invalid'],
  ['receipt_of_another_account', 'receipt_of_another_account'],
])('a transaction stays unfinished after the error %s', async (code, expectedCode) => {
  const { billing, storeModule } = createBilling({}, createRefusingBackend(code));

  const outcome = await billing.purchase('max', 'monthly');

  expect(outcome).toEqual({ status: 'failed', errorCode: expectedCode });
  expect(storeModule.finishTransaction).not.toHaveBeenCalled();
});

describe('when the store account already has a transaction', () => {
  const storeWithTransaction = { getTransactions: async () => [TEST_TRANSACTION] };

  test.each([
    ['unreachable', 'subscription_not_checked'],
    ['receipt_of_another_account', 'receipt_of_another_account'],
  ])('nothing is ordered if recording it fails with %s', async (code, expectedCode) => {
    const { billing, storeModule } = createBilling(
      storeWithTransaction,
      createRefusingBackend(code),
    );

    const outcome = await billing.purchase('max', 'monthly');

    expect(outcome).toEqual({ status: 'failed', errorCode: expectedCode });
    expect(storeModule.purchaseProduct).not.toHaveBeenCalled();
  });

  test('the product that it grants is not ordered again', async () => {
    const { billing, storeModule } = createBilling(storeWithTransaction, {
      getEntitlement: async () => buildEntitlement('max'),
    });

    expect((await billing.purchase('max', 'monthly')).status).toBe('success');
    expect(storeModule.purchaseProduct).not.toHaveBeenCalled();
  });

  test('an expired one does not prevent an order', async () => {
    const { billing, storeModule } = createBilling(
      storeWithTransaction,
      createRefusingBackend('receipt_expired'),
    );

    await billing.purchase('max', 'monthly');

    expect(storeModule.purchaseProduct).toHaveBeenCalled();
  });
});

test('an expired transaction is finished, so that it is not sent again', async () => {
  const { billing, storeModule } = createBilling(
    { getTransactions: async () => [TEST_TRANSACTION] },
    createRefusingBackend('receipt_expired'),
  );

  await billing.syncTransactions();

  expect(storeModule.finishTransaction).toHaveBeenCalledWith(TEST_TRANSACTION.id);
});

test('restoring a cancelled subscription reports cancelled_active', async () => {
  const { billing } = createBilling(
    { getTransactions: async () => [TEST_TRANSACTION] },
    { recordPurchase: async () => ({ ...buildEntitlement('max'), status: 'cancelled_active' }) },
  );

  expect((await billing.restore()).status).toBe('cancelled_active');
});
