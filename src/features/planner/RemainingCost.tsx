import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PlanSummary } from '@/api/generated/api';
import { Text } from '@/components/ui';
import { formatMoney } from '@/i18n/format';

import { useOwnedProducts } from './useOwnedProducts';

export function RemainingCost({ plan }: { plan: PlanSummary }) {
  const { t } = useTranslation();
  const { remainingCost } = useOwnedProducts(plan);
  return (
    <View accessible aria-live="polite" testID="remaining-cost">
      <Text variant="footnote" color="textMuted">
        {t('planner.budget.remaining')}
      </Text>
      <Text variant="subheading">{formatMoney(remainingCost, plan.currency)}</Text>
    </View>
  );
}
