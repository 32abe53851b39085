import type { EntitlementDetails } from '@/api/generated/api';
import { createBillingServices } from '@/services/billing';

import { launchTestApp } from './app';
import { createMockStoreModule, TEST_STOREFRONT } from './billingStore';
import { buildEntitlement } from './entitlements';
import type { MockResponse } from './server';
import type { StoreBillingModule } from '../modules/store-billing';

export interface BillingAppOptions {
  /** What the server grants when it records a purchase. */
  purchasedEntitlement?: EntitlementDetails;
  storeModule?: Partial<StoreBillingModule>;
  responseByUrl?: Record<string, MockResponse>;
}

/** Launches the app with a mock store. A test can edit the returned `responseByUrl`. */
export async function launchBillingApp(
  entitlement: EntitlementDetails,
  options: BillingAppOptions = {},
) {
  const storeModule = createMockStoreModule(options.storeModule);
  const purchaseResponse = { data: options.purchasedEntitlement ?? buildEntitlement('pro') };
  const responseByUrl: Record<string, MockResponse> = {
    '/capabilities': { data: { deepResearch: false } },
    '/entitlement': { data: entitlement },
    '/purchases': purchaseResponse,
    '/storefront': { data: TEST_STOREFRONT },
    ...options.responseByUrl,
  };
  const app = await launchTestApp({
    services: createBillingServices(storeModule),
    handleRequest({ url = '' }) {
      if (responseByUrl[url] === purchaseResponse) responseByUrl['/entitlement'] = purchaseResponse;
      return responseByUrl[url] ?? 'unreachable';
    },
  });
  return { ...app, storeModule, responseByUrl };
}
