export type BillingServices = object;

export function createBillingServices(): BillingServices {
  return {};
}
