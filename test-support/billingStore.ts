import type { Storefront } from '@/api/generated/api';
import type { Offer } from '@/services/billing/types';

import type { StoreBillingModule, StoreTransaction } from '../modules/store-billing';

export const TEST_TRANSACTION: StoreTransaction = { id: 'transaction-1', receipt: 'receipt-1' };

export const TEST_OFFERS = [
  { id: 'pro.monthly', tier: 'pro', period: 'monthly', displayPrice: '€5', amount: 5 },
  { id: 'pro.annual', tier: 'pro', period: 'annual', displayPrice: '€45', amount: 45 },
  { id: 'max.monthly', tier: 'max', period: 'monthly', displayPrice: '€10', amount: 10 },
  { id: 'max.annual', tier: 'max', period: 'annual', displayPrice: '€80', amount: 80 },
] as const satisfies Offer[];

export const TEST_STOREFRONT: Storefront = {
  stores: ['app_store'],
  products: TEST_OFFERS.map(({ id, tier, period }) => ({ id, tier, period })),
  termsUrl: null,
  privacyPolicyUrl: null,
};

/** A store that owns nothing and in which every purchase succeeds. */
export function createMockStoreModule(overrides: Partial<StoreBillingModule> = {}) {
  const storeModule: StoreBillingModule = {
    store: 'app_store',
    getPrices: async () => TEST_OFFERS.map((offer) => ({ ...offer, productId: offer.id })),
    purchaseProduct: jest.fn(async () => ({
      status: 'purchased' as const,
      transaction: TEST_TRANSACTION,
    })),
    getTransactions: async () => [],
    syncPurchases: async () => undefined,
    finishTransaction: jest.fn(async () => undefined),
    openSubscriptionSettings: jest.fn(async () => undefined),
    addListener: () => ({ remove: () => undefined }),
  };
  return { ...storeModule, ...overrides };
}
