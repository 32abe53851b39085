import { useTranslation } from 'react-i18next';

import type { EntitlementDetails } from '@/api/generated/api';
import { Banner } from '@/components/ui';
import { formatDate } from '@/i18n/format';

interface PlanNoticeProps {
  entitlement: EntitlementDetails;
  /** Undefined if another store bills the plan. */
  onManage?: () => void;
}

/** Warns of an overdue payment, or announces the plan that starts at the next renewal. */
export function PlanNotice({ entitlement, onManage }: PlanNoticeProps) {
  const { t } = useTranslation();
  const { activeUntil, isInGracePeriod, pendingProduct } = entitlement;
  if (activeUntil === null) return null;

  const date = formatDate(activeUntil);
  if (isInGracePeriod) {
    return (
      <Banner
        tone="warning"
        title={t('billing.currentPlan.graceTitle')}
        message={t('billing.currentPlan.graceMessage', { date })}
        action={onManage && { label: t('billing.currentPlan.graceAction'), onPress: onManage }}
      />
    );
  }
  if (!pendingProduct) return null;
  return (
    <Banner
      icon="calendar-outline"
      message={t('billing.currentPlan.pendingChange', {
        tier: t(`billing.tiers.${pendingProduct.tier}`),
        period: t(`billing.periods.${pendingProduct.period}`),
        date,
      })}
    />
  );
}
