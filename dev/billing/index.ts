import type { BillingServices } from '@/services/billing';

export function createDevBillingServices(): BillingServices {
  return {};
}
