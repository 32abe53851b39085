import { t } from 'i18next';

import type { EntitlementDetails } from '@/api/generated/api';
import { formatDate } from '@/i18n/format';

/** "Renews on 9 Feb 2027", or undefined for a user who has never subscribed. */
export function formatPlanStatus(entitlement: EntitlementDetails): string | undefined {
  const { status, activeUntil, isInGracePeriod } = entitlement;
  if (activeUntil === null) return undefined;
  return t(`billing.status.${isInGracePeriod ? 'grace' : status}`, {
    date: formatDate(activeUntil),
  });
}
