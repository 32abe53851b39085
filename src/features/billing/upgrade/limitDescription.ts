import { t } from 'i18next';

import type { Allowance } from '@/api/generated/api';
import { formatDate } from '@/i18n/format';

/** Names the limit that was reached, and says when it resets. */
export function describeLimit(allowance: Allowance): { title: string; message: string } {
  const { resource, window, resetsAt, upgradeTier } = allowance;
  const count = allowance.limit ?? 0;

  if (resource !== 'product_scan' && resource !== 'plan') {
    const tier = upgradeTier ? t(`billing.tiers.${upgradeTier}`) : '';
    return {
      title: t(`billing.limits.${resource}.title`, { tier }),
      message: t(`billing.limits.${resource}.message`, { count }),
    };
  }
  if (window === 'lifetime') {
    return {
      title: t(`billing.limits.${resource}.trialTitle`),
      message: t(`billing.limits.${resource}.trialMessage`),
    };
  }
  return {
    title: t(`billing.limits.${resource}.monthTitle`),
    message: resetsAt
      ? t('billing.limits.monthMessage', { count, date: formatDate(resetsAt) })
      : t('billing.limits.lastMonthMessage', { count }),
  };
}
