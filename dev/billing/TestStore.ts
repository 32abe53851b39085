import type { PurchaseRequest } from '@/api/generated/api';

import type {
  StoreBillingModule,
  StoreOrder,
  StoreOrderResult,
  StoreTransaction,
} from '../../modules/store-billing';

const SAMPLE_PRICES = [
  { productId: 'stipple.pro.monthly', displayPrice: '$5.99', amount: 5.99 },
  { productId: 'stipple.pro.annual', displayPrice: '$47.99', amount: 47.99 },
  { productId: 'stipple.max.monthly', displayPrice: '$9.99', amount: 9.99 },
  { productId: 'stipple.max.annual', displayPrice: '$79.99', amount: 79.99 },
];

const PURCHASE_CHOICES = {
  success: 'Payment succeeds',
  cancelled_active: 'Pay, with renewal cancelled',
  failed: 'Payment fails',
};

const EVENT_CHOICES = {
  cancel: 'Cancel renewal',
  resume: 'Resume renewal',
  renew: 'Renew now',
  fail_payment: 'Fail the renewal payment',
  expire: 'End the period now',
  refund: 'Refund',
};

export interface TestStorePrompt {
  message: string;
  labelByChoice: Record<string, string>;
}

interface TestStoreHost {
  /** Resolves to undefined if the prompt is dismissed. */
  requestChoice(prompt: TestStorePrompt): Promise<string | undefined>;
  fetchReceipt(url: string, body: object): Promise<PurchaseRequest>;
}

/** Keeps one subscription in memory. The dev server signs its receipts with a test certificate. */
export class TestStore implements StoreBillingModule {
  readonly store = 'app_store';
  private transactions: StoreTransaction[] = [];
  private host?: TestStoreHost;

  attachHost(host: TestStoreHost): void {
    this.host = host;
  }

  async getPrices() {
    return SAMPLE_PRICES;
  }

  async purchaseProduct({ productId }: StoreOrder): Promise<StoreOrderResult> {
    const choice = await this.getHost().requestChoice({
      message: `Choose how the purchase of ${productId} ends.`,
      labelByChoice: PURCHASE_CHOICES,
    });
    if (choice === undefined) return { status: 'cancelled' };
    if (choice === 'failed') throw new Error('The test store declined the payment.');
    const order = { productId, willRenew: choice === 'success' };
    return { status: 'purchased', transaction: await this.fetchTransaction('orders', order) };
  }

  async getTransactions() {
    return this.transactions;
  }

  async syncPurchases() {}

  async finishTransaction() {}

  async openSubscriptionSettings() {
    const event = await this.getHost().requestChoice({
      message: 'Choose what happens to the subscription.',
      labelByChoice: EVENT_CHOICES,
    });
    if (event) await this.fetchTransaction('events', { event });
  }

  addListener() {
    return { remove() {} };
  }

  private getHost(): TestStoreHost {
    if (!this.host) throw new Error('TestStore requires BillingTools to be mounted.');
    return this.host;
  }

  private async fetchTransaction(path: string, body: object): Promise<StoreTransaction> {
    const { receipt, renewalInfo } = await this.getHost().fetchReceipt(`/dev/store/${path}`, body);
    const transaction = { id: receipt, receipt, renewalInfo: renewalInfo ?? undefined };
    this.transactions = [transaction];
    return transaction;
  }
}

export const testStore = new TestStore();
