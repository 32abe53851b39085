import { useTranslation } from 'react-i18next';

import { Banner, ErrorBanner } from '@/components/ui';

import type { StoreActionOutcome } from './useStoreActions';

/** Explains a store action that changed nothing. A sheet would cover a toast. */
export function OutcomeBanner({ outcome }: { outcome: StoreActionOutcome | undefined }) {
  const { t } = useTranslation();
  switch (outcome?.status) {
    case 'failed':
      return <ErrorBanner error={outcome.errorCode} />;
    case 'cancelled':
      return <Banner message={t('billing.outcomes.cancelled')} />;
    case 'already_active': {
      const plan = t(`billing.planNames.${outcome.tier}`);
      return <Banner tone="success" message={t('billing.outcomes.alreadyActive', { plan })} />;
    }
    case 'pending':
      return (
        <Banner
          icon="time-outline"
          title={t('billing.outcomes.pendingTitle')}
          message={t('billing.outcomes.pendingMessage')}
        />
      );
    default:
      return null;
  }
}
