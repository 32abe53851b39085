import { StoreBilling } from '@/services/billing/StoreBilling';
import { TEST_STOREFRONT } from '@test-support/billingStore';
import { buildEntitlement } from '@test-support/entitlements';

import { TestStore } from './TestStore';

function createFakeBilling(choice: string | undefined) {
  const testStore = new TestStore();
  testStore.attachHost({
    requestChoice: async () => choice,
    fetchReceipt: async (_, order) => ({ store: 'app_store', receipt: JSON.stringify(order) }),
  });
  return new StoreBilling(testStore, {
    getUserId: () => 'user-1',
    getStorefront: async () => TEST_STOREFRONT,
    getEntitlement: async () => buildEntitlement('free'),
    recordPurchase: async ({ receipt }) => ({
      ...buildEntitlement('pro'),
      status: JSON.parse(receipt).willRenew ? 'active' : 'cancelled_active',
    }),
  });
}

test.each([
  ['success', 'success'],
  ['cancelled_active', 'cancelled_active'],
  ['failed', 'failed'],
  [undefined, 'cancelled'],
])('the choice %s ends a purchase as %s', async (choice, expectedStatus) => {
  const outcome = await createFakeBilling(choice).purchase('pro', 'monthly');

  expect(outcome.status).toBe(expectedStatus);
});
