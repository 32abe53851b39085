import { t } from 'i18next';
import { View } from 'react-native';

import type { Tier, TierLimit } from '@/api/generated/api';
import { Card, IconTile, Text } from '@/components/ui';

import { RESOURCE_ICONS } from '../resourceIcons';
import { useOfferedLimits } from '../useOfferedLimits';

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
    <Card className="gap-3">
      <Text role="heading" variant="overline" color="textMuted">
        {t('billing.benefits.title', { tier: t(`billing.tiers.${tier}`) })}
      </Text>
      {benefits.map((benefit) => (
        <View key={benefit.resource} className="flex-row items-center gap-3">
          <IconTile icon={RESOURCE_ICONS[benefit.resource]} size={34} />
          <View className="flex-1">
            <Text variant="captionStrong">{formatBenefit(benefit)}</Text>
            <Text variant="footnote" color="textMuted">
              {t(`billing.benefits.descriptions.${benefit.resource}`)}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
