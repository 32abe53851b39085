import { useTranslation } from 'react-i18next';

import { useGetCapabilitiesQuery } from '@/api/generated/api';

import { BenefitCard } from './BenefitCard';

const ADDITIONS = [
  { key: 'comparison', icon: 'git-compare-outline' },
  { key: 'safety', icon: 'shield-checkmark-outline' },
  { key: 'alternatives', icon: 'swap-horizontal-outline' },
] as const;

/** What deeper research adds to a plan. Renders nothing if this server lacks the feature. */
export function DeepResearchCard() {
  const { t } = useTranslation('translation', { keyPrefix: 'billing.deepResearch' });
  const { data: capabilities } = useGetCapabilitiesQuery();
  if (!capabilities?.deepResearch) return null;
  return (
    <BenefitCard
      title={t('title')}
      benefits={ADDITIONS.map(({ key, icon }) => ({
        icon,
        label: t(`${key}.label`),
        description: t(`${key}.description`),
      }))}
    />
  );
}
