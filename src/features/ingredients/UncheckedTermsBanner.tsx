import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useIsOnline } from '@/state/device';

import { useAvoidFilters } from './avoidFilters';

/** Names the avoid terms without a served filter, for which a missing warning proves nothing. */
export function UncheckedTermsBanner() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { uncheckedTerms, isFetching, refetch } = useAvoidFilters();
  if (uncheckedTerms.length === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="help-circle-outline"
      title={t('routine.uncheckedTerms.title')}
      message={t('routine.uncheckedTerms.message', { terms: uncheckedTerms.join(', ') })}
      action={isOnline && !isFetching ? { label: t('common.retry'), onPress: refetch } : undefined}
    />
  );
}
