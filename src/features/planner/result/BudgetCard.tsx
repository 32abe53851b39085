import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Plan } from '@/api/generated/api';
import { Card, Text } from '@/components/ui';
import { formatDate, formatMoney } from '@/i18n/format';

import { BudgetBadge, BudgetBar } from '../BudgetBar';
import { describeOwnership } from '../prices';
import { ProductLineup } from '../ProductLineup';
import { useOwnedProducts } from '../useOwnedProducts';

export function BudgetCard({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const hasEstimates = plan.products.some(({ isEstimate }) => isEstimate);
  const ownership = useOwnedProducts(plan);
  const needsEverything = ownership.ownedCount === 0 && ownership.skipReasons.size === 0;
  const date = formatDate(plan.createdAt);
  return (
    <Card className="gap-2">
      <ProductLineup productTypes={plan.products.map((item) => item.productType)} height={92} />
      <View className="mt-1 flex-row flex-wrap-reverse items-center justify-between gap-2">
        <Text variant="overline" color="textMuted">
          {t(`planner.budget.${hasEstimates ? 'estimatedTotal' : 'total'}`)}
        </Text>
        {needsEverything && <BudgetBadge plan={plan} />}
      </View>
      <View accessible className="-mt-1 flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="title" testID="plan-total">
          {formatMoney(plan.totalCost, plan.currency)}
        </Text>
        <Text color="textMuted">
          {t('planner.budget.ofBudget', { budget: formatMoney(plan.budget, plan.currency) })}
        </Text>
      </View>
      <BudgetBar plan={plan} height={10} />
      {!needsEverything && (
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="captionStrong" color="textSecondary" className="shrink">
            {describeOwnership(ownership, plan.currency)}
          </Text>
          <BudgetBadge plan={plan} />
        </View>
      )}
      {ownership.remainingOverBudget > 0 && (
        <Text variant="caption" color="warning">
          {t('planner.budget.overMessage')}
          {plan.productTypes.length > 1 && ` ${t('planner.budget.fewerTypes')}`}
        </Text>
      )}
      <Text variant="caption" color="textMuted">
        {t(`planner.plan.${plan.hasSkinProfile ? 'fromScans' : 'fromGoals'}`, { date })}
        {plan.depth === 'deep' && ` ${t('planner.plan.withDeepResearch')}`}
      </Text>
    </Card>
  );
}
