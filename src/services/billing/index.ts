import { StoreBilling } from './StoreBilling';
import type { Billing, BillingBackend } from './types';
import { nativeStoreModule } from '../../../modules/store-billing';

export interface BillingServices {
  createBilling: (backend: BillingBackend) => Billing;
}

export function createBillingServices(storeModule = nativeStoreModule): BillingServices {
  if (!storeModule) throw new Error('This build has no StoreBilling native module.');
  return { createBilling: (backend) => new StoreBilling(storeModule, backend) };
}
