import { t } from 'i18next';
import { View } from 'react-native';

import type { Allowance, Resource } from '@/api/generated/api';
import { Icon, RowGroup, Section, Text } from '@/components/ui';
import { formatDate } from '@/i18n/format';

import { AllowanceRow } from '../AllowanceRow';

const COUNTED_RESOURCES: Resource[] = ['scan', 'product_scan', 'plan'];

function formatReset(allowances: Allowance[]): string {
  const monthlyAllowance = allowances.find(({ window }) => window === 'month');
  if (!monthlyAllowance) return t('billing.usage.dailyReset');
  if (!monthlyAllowance.resetsAt) return t('billing.usage.noReset');
  return t('billing.usage.monthlyReset', { date: formatDate(monthlyAllowance.resetsAt) });
}

export function UsageSection({ allowances }: { allowances: Allowance[] }) {
  return (
    <Section title={t('billing.usage.title')}>
      <RowGroup>
        {allowances
          .filter(({ resource }) => COUNTED_RESOURCES.includes(resource))
          .map((allowance) => (
            <View key={allowance.resource} className="py-3">
              <AllowanceRow allowance={allowance} />
            </View>
          ))}
        <View className="flex-row items-center gap-2 py-3">
          <Icon name="refresh-outline" size={15} color="textMuted" />
          <Text variant="footnote" color="textMuted" className="flex-1">
            {formatReset(allowances)}
          </Text>
        </View>
      </RowGroup>
    </Section>
  );
}
