import { useTranslation } from 'react-i18next';

import { Banner, ErrorBanner } from '@/components/ui';
import type { BillingOutcome } from '@/services/billing/types';

/** Explains a failed or pending store action. A cancelled one needs no message. */
export function OutcomeBanner({ outcome }: { outcome: BillingOutcome | undefined }) {
  const { t } = useTranslation();
  if (outcome?.status === 'failed') return <ErrorBanner error={outcome.errorCode} />;
  if (outcome?.status !== 'pending') return null;
  return (
    <Banner
      icon="time-outline"
      title={t('billing.outcomes.pendingTitle')}
      message={t('billing.outcomes.pendingMessage')}
    />
  );
}
