import { createBillingServices, type BillingServices } from '@/services/billing';

import { testStore } from './TestStore';
import { nativeStoreModule } from '../../modules/store-billing';

export function createDevBillingServices(): BillingServices {
  return createBillingServices(nativeStoreModule ?? testStore);
}
