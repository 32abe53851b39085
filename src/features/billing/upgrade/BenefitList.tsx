import { t } from 'i18next';

import type { Tier, TierLimit } from '@/api/generated/api';

import { RESOURCE_ICONS } from '../resourceIcons';
import { useOfferedLimits } from '../useOfferedLimits';
import { BenefitCard } from './BenefitCard';

function formatBenefit({ resource, limit, window }: TierLimit): string {
  if (limit === null) return t(`billing.benefits.unlimited.${resource}`);
  return t('billing.benefits.counted', {
    limit,
    resource: t(`billing.benefits.countedResources.${resource}`),
    window: window ? t(`billing.comparison.windows.${window}`) : '',
  });
}

export function BenefitList({ tier, limits }: { tier: Tier; limits: TierLimit[] }) {
  const benefits = useOfferedLimits(limits).filter((row) => row.tier === tier && row.limit !== 0);
  return (
    <BenefitCard
      title={t('billing.benefits.title', { tier: t(`billing.tiers.${tier}`) })}
      benefits={benefits.map((benefit) => ({
        icon: RESOURCE_ICONS[benefit.resource],
        label: formatBenefit(benefit),
        description: t(`billing.benefits.descriptions.${benefit.resource}`),
      }))}
    />
  );
}
