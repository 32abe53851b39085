import type {
  BillingPeriod,
  EntitlementDetails,
  PurchaseRequest,
  Store,
  Storefront,
  StoreProduct,
  Tier,
} from '@/api/generated/api';

export interface Offer extends StoreProduct {
  displayPrice: string;
  amount: number;
}

export type BillingOutcome =
  /** `cancelled_active` is a subscription that will not renew, but whose period has not ended. */
  | { status: 'success' | 'cancelled_active'; entitlement: EntitlementDetails }
  /** `pending` awaits a payment or an approval outside the app. */
  | { status: 'cancelled' | 'pending' }
  | { status: 'failed'; errorCode: string };

export interface Billing {
  readonly store: Store;
  getOffers(): Promise<Offer[]>;
  purchase(tier: Tier, period: BillingPeriod): Promise<BillingOutcome>;
  restore(): Promise<BillingOutcome>;
  getEntitlement(): Promise<EntitlementDetails>;
  openSubscriptionSettings(): Promise<void>;
  /** Sends the store's transactions to the server. Resolves to false if a retry is needed. */
  syncTransactions(): Promise<boolean>;
  /** Returns a function that unsubscribes. */
  subscribeToTransactions(onChange: () => void): () => void;
}

/** The server, as the signed-in user. */
export interface BillingBackend {
  getUserId(): string | undefined;
  getStorefront(): Promise<Storefront>;
  getEntitlement(): Promise<EntitlementDetails>;
  recordPurchase(request: PurchaseRequest): Promise<EntitlementDetails>;
}
