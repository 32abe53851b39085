import { useTranslation } from 'react-i18next';

import type { EntitlementDetails } from '@/api/generated/api';
import { Banner } from '@/components/ui';
import { formatDate } from '@/i18n/format';

import { OutcomeBanner } from '../OutcomeBanner';
import type { StoreActions } from '../useStoreActions';

interface PlanNoticeProps {
  entitlement: EntitlementDetails;
  /** Undefined if another store bills the plan. */
  actions?: StoreActions;
}

/** Warns of an overdue payment, or announces the plan that starts at the next renewal. */
export function PlanNotice({ entitlement, actions }: PlanNoticeProps) {
  const { t } = useTranslation();
  const { tier, period, activeUntil, isInGracePeriod, pendingProduct } = entitlement;
  if (activeUntil === null) return null;

  const date = formatDate(activeUntil);
  if (isInGracePeriod) {
    return (
      <Banner
        tone="warning"
        title={t('billing.currentPlan.graceTitle')}
        message={t('billing.currentPlan.graceMessage', { date })}
        action={
          actions && {
            label: t('billing.currentPlan.graceAction'),
            onPress: actions.manageSubscription,
          }
        }
      />
    );
  }
  if (!pendingProduct || period === 'none') return null;
  const keepLabel = t('billing.currentPlan.keepPlan', {
    tier: t(`billing.tiers.${tier}`),
    period: t(`billing.periods.${period}`),
  });
  return (
    <>
      <Banner
        icon="calendar-outline"
        message={t('billing.currentPlan.pendingChange', {
          tier: t(`billing.tiers.${pendingProduct.tier}`),
          period: t(`billing.periods.${pendingProduct.period}`),
          date,
        })}
        action={actions && { label: keepLabel, onPress: () => actions.keepPlan(tier, period) }}
      />
      <OutcomeBanner outcome={actions?.outcomes.keep} />
    </>
  );
}
