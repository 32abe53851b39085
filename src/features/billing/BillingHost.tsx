export function BillingHost() {
  return null;
}
