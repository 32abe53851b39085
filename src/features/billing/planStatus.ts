import { t } from 'i18next';

import type { EntitlementDetails } from '@/api/generated/api';
import { formatDate } from '@/i18n/format';

/** "Renews on 9 Feb 2027" or "Cancelled. Yours until 9 Feb 2027" */
export function formatPlanStatus(entitlement: EntitlementDetails): string {
  const { status, activeUntil, isInGracePeriod } = entitlement;
  if (activeUntil === null) return t('billing.status.neverSubscribed');
  return t(`billing.status.${isInGracePeriod ? 'grace' : status}`, {
    date: formatDate(activeUntil),
  });
}

export function formatPurchaseConfirmation(entitlement: EntitlementDetails): string {
  const { tier, status, activeUntil, pendingProduct } = entitlement;
  const plan = t(`billing.planNames.${tier}`);
  const date = activeUntil && formatDate(activeUntil);
  if (date && pendingProduct) return t('billing.outcomes.scheduled', { date });
  if (date && status === 'cancelled_active')
    return t('billing.outcomes.activeUntil', { plan, date });
  return t('billing.outcomes.active', { plan });
}
