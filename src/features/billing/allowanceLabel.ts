import { t } from 'i18next';

import type { Allowance } from '@/api/generated/api';

/** "59 of 60 left", "1 free try", "1 scan left today" or "Unlimited scans" */
export function formatAllowance({ resource, limit, remaining, window }: Allowance): string {
  if (limit === null || remaining === null) {
    return t(resource === 'scan' ? 'billing.allowance.unlimitedScans' : 'billing.unlimited');
  }
  if (window === 'day' || window === 'lifetime') {
    return t(`billing.allowance.${window}`, { count: remaining });
  }
  return t('billing.allowance.remaining', { remaining, limit });
}
