export function BillingTools() {
  return null;
}
