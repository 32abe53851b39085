import { clsx } from 'clsx';
import { t } from 'i18next';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { EntitlementDetails, TierLimit } from '@/api/generated/api';
import { Card, Icon, Section, Text, type IconName } from '@/components/ui';
import { TIERS } from '@/services/billing/tiers';

import { useOfferedLimits } from '../useOfferedLimits';

/** `icon` replaces `value` and `unit` on screen, and screen readers still get the words. */
function describeCell({ resource, limit, window }: TierLimit): {
  value: string;
  unit?: string;
  icon?: IconName;
} {
  if (limit === 0) return { value: t('billing.comparison.notIncluded'), icon: 'remove' };
  if (limit !== null) {
    const unit = window ? t(`billing.comparison.windows.${window}`) : undefined;
    return { value: String(limit), unit };
  }
  return resource === 'deep_research'
    ? { value: t('billing.comparison.included'), icon: 'checkmark' }
    : { value: t('billing.unlimited'), icon: 'infinite' };
}

function formatCellLabel(limit: TierLimit): string {
  const { value, unit = '' } = describeCell(limit);
  return `${t(`billing.tiers.${limit.tier}`)}: ${value} ${unit}`.trim();
}

function TierCell({ isCurrent, children }: PropsWithChildren<{ isCurrent: boolean }>) {
  return (
    <View
      className={clsx('w-[22%] items-center justify-center py-2.5', isCurrent && 'bg-surfaceMuted')}
    >
      {children}
    </View>
  );
}

function LimitValue({ limit }: { limit: TierLimit }) {
  const { value, unit, icon } = describeCell(limit);
  if (icon) return <Icon name={icon} color={limit.limit === 0 ? 'textMuted' : 'primary'} />;
  return (
    <>
      <Text variant="bodyStrong">{value}</Text>
      {unit !== undefined && (
        <Text variant="footnote" color="textMuted" className="text-center">
          {unit}
        </Text>
      )}
    </>
  );
}

export function ComparisonTable({ entitlement }: { entitlement: EntitlementDetails }) {
  const limits = useOfferedLimits(entitlement.limits);
  const resources = [...new Set(limits.map(({ resource }) => resource))];

  return (
    <Section title={t('billing.comparison.title')}>
      <Card hasPadding={false} className="overflow-hidden">
        <View aria-hidden className="flex-row justify-end">
          {TIERS.map((tier) => (
            <TierCell key={tier} isCurrent={tier === entitlement.tier}>
              <Text variant="subheading">{t(`billing.tiers.${tier}`)}</Text>
            </TierCell>
          ))}
        </View>
        {resources.map((resource) => {
          const name = t(`billing.resources.${resource}`);
          const rowLimits = limits.filter((limit) => limit.resource === resource);
          return (
            <View
              key={resource}
              accessible
              aria-label={[name, ...rowLimits.map(formatCellLabel)].join('. ')}
              className="min-h-14 flex-row border-t border-textPrimary/8"
            >
              <Text variant="caption" className="flex-1 self-center py-2 pl-4 pr-1">
                {name}
              </Text>
              {rowLimits.map((limit) => (
                <TierCell key={limit.tier} isCurrent={limit.tier === entitlement.tier}>
                  <LimitValue limit={limit} />
                </TierCell>
              ))}
            </View>
          );
        })}
      </Card>
    </Section>
  );
}
