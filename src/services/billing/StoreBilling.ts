import { isApiError } from '@/api/errors';
import type { BillingPeriod, EntitlementDetails, Tier } from '@/api/generated/api';

import { isHigherTier } from './tiers';
import type { Billing, BillingBackend, BillingOutcome, Offer } from './types';
import type { StoreBillingModule, StoreTransaction } from '../../../modules/store-billing';

const REFUSAL_CODES = ['receipt_expired', 'receipt_invalid', 'receipt_of_another_account'];

function createSuccess(entitlement: EntitlementDetails): BillingOutcome {
  const isCancelled = entitlement.status === 'cancelled_active';
  return { status: isCancelled ? 'cancelled_active' : 'success', entitlement };
}

function createFailure(errorCode: string): BillingOutcome {
  return { status: 'failed', errorCode };
}

/** True if the store has a transaction that the server has neither recorded nor refused. */
export function isUnrecorded(outcome: BillingOutcome): boolean {
  return outcome.status === 'failed' && outcome.errorCode === 'purchase_not_recorded';
}

/** Returns an error code if an order could replace an unrecorded or another user's subscription. */
function findOrderConflict(outcomes: BillingOutcome[]): string | undefined {
  const errorCodes = outcomes.map((outcome) => outcome.status === 'failed' && outcome.errorCode);
  if (errorCodes.includes('receipt_of_another_account')) return 'receipt_of_another_account';
  return outcomes.some(isUnrecorded) ? 'subscription_not_checked' : undefined;
}

/** Buys through a store, and lets the server decide what each transaction grants. */
export class StoreBilling implements Billing {
  constructor(
    private readonly storeModule: StoreBillingModule,
    private readonly backend: BillingBackend,
  ) {}

  get store() {
    return this.storeModule.store;
  }

  async getOffers(): Promise<Offer[]> {
    const products = await this.getVerifiableProducts();
    if (products.length === 0) return [];
    const prices = await this.storeModule.getPrices(products.map(({ id }) => id));
    return products.flatMap((product) => {
      const price = prices.find(({ productId }) => productId === product.id);
      return price ? [{ ...product, displayPrice: price.displayPrice, amount: price.amount }] : [];
    });
  }

  async purchase(tier: Tier, period: BillingPeriod): Promise<BillingOutcome> {
    const userId = this.backend.getUserId();
    if (!userId) return createFailure('unauthorized');
    try {
      const products = await this.getVerifiableProducts();
      const product = products.find((item) => item.tier === tier && item.period === period);
      if (!product) return createFailure('store_unavailable');

      const conflictCode = findOrderConflict(await this.recordTransactions());
      if (conflictCode) return createFailure(conflictCode);

      const entitlement = await this.getEntitlement();
      const isOwned = entitlement.tier === tier && entitlement.period === period;
      // Ordering the current product again cancels a scheduled change.
      if (isOwned && !entitlement.pendingProduct) return createSuccess(entitlement);

      const result = await this.storeModule.purchaseProduct({
        productId: product.id,
        userId,
        isUpgrade: isHigherTier(tier, entitlement.tier),
        cancelsPendingChange: isOwned,
      });
      return result.status === 'purchased' ? this.recordTransaction(result.transaction) : result;
    } catch (error) {
      return createFailure(isApiError(error) ? error.code : 'purchase_failed');
    }
  }

  async restore(): Promise<BillingOutcome> {
    try {
      await this.storeModule.syncPurchases();
      const outcomes = await this.recordTransactions();
      const granted = outcomes.findLast((outcome) => 'entitlement' in outcome);
      return granted ?? outcomes.at(-1) ?? createFailure('nothing_to_restore');
    } catch {
      return createFailure('store_unavailable');
    }
  }

  getEntitlement() {
    return this.backend.getEntitlement();
  }

  async openSubscriptionSettings(): Promise<void> {
    await this.storeModule.openSubscriptionSettings();
    await this.syncTransactions();
  }

  async syncTransactions(): Promise<boolean> {
    try {
      return !(await this.recordTransactions()).some(isUnrecorded);
    } catch {
      // An unreachable store keeps its transactions for the next call.
      return false;
    }
  }

  subscribeToTransactions(onChange: () => void): () => void {
    const subscription = this.storeModule.addListener('onTransactionsChanged', onChange);
    return () => subscription.remove();
  }

  private async getVerifiableProducts() {
    const { stores, products } = await this.backend.getStorefront();
    return stores.includes(this.store) ? products : [];
  }

  private async recordTransactions(): Promise<BillingOutcome[]> {
    const outcomes = [];
    for (const transaction of await this.storeModule.getTransactions()) {
      outcomes.push(await this.recordTransaction(transaction));
    }
    return outcomes;
  }

  /** Finishes the transaction only if the server recorded it, as active or as expired. */
  private async recordTransaction({ id, ...receipt }: StoreTransaction): Promise<BillingOutcome> {
    try {
      const entitlement = await this.backend.recordPurchase({ store: this.store, ...receipt });
      await this.storeModule.finishTransaction(id);
      return createSuccess(entitlement);
    } catch (error) {
      const errorCode = isApiError(error) ? error.code : 'unknown';
      if (errorCode === 'receipt_expired') await this.storeModule.finishTransaction(id);
      return createFailure(REFUSAL_CODES.includes(errorCode) ? errorCode : 'purchase_not_recorded');
    }
  }
}
