import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { useGetPlanQuery, type PlanSummary } from '@/api/generated/api';
import { isUnfinished } from '@/api/jobs';
import { Badge, Card, Text, Touchable } from '@/components/ui';
import { useAllowanceRefetch } from '@/features/billing/useAllowanceRefetch';
import { selectFollowedPlan } from '@/features/routine/routineSlice';
import { formatRelativeDate } from '@/i18n/format';

import { BudgetBadge, BudgetBar } from '../BudgetBar';
import { DeletePlanButton } from '../DeletePlanButton';
import { describeOwnership } from '../prices';
import { ProductLineup } from '../ProductLineup';
import { ResearchProgress } from '../ResearchProgress';
import { useOwnedProducts } from '../useOwnedProducts';

function PlanPreview({ plan }: { plan: PlanSummary }) {
  const { t } = useTranslation();
  const ownership = useOwnedProducts(plan);
  const isFollowed = useSelector(selectFollowedPlan)?.id === plan.id;
  if (isUnfinished(plan)) {
    return (
      <View className="items-start gap-3">
        <Badge icon="hourglass-outline" label={t('planner.list.unfinished')} />
        <ResearchProgress plan={plan} />
      </View>
    );
  }
  if (plan.products.length === 0) {
    const label = t(plan.status === 'failed' ? 'planner.list.failed' : 'planner.list.noSteps');
    return (
      <View className="flex-row flex-wrap items-center gap-2">
        <Badge color="warning" icon="alert-circle-outline" label={label} />
        <Text variant="caption" color="textMuted">
          {t('planner.failure.free')}
        </Text>
      </View>
    );
  }
  return (
    <>
      <ProductLineup productTypes={plan.products.map((item) => item.productType)} height={72} />
      <BudgetBar plan={plan} height={6} />
      <Text variant="captionStrong" color="textSecondary">
        {describeOwnership(ownership, plan.currency)}
      </Text>
      <View className="flex-row flex-wrap gap-1.5">
        {isFollowed && (
          <Badge color="primary" icon="calendar-outline" label={t('planner.list.followed')} />
        )}
        <BudgetBadge plan={plan} />
        {plan.depth === 'deep' && <Badge icon="search" label={t('planner.deepResearch')} />}
      </View>
    </>
  );
}

export function PlanCard({ plan }: { plan: PlanSummary }) {
  const { t } = useTranslation();
  const name = t(`planner.kinds.${plan.kind}.label`);
  const date = formatRelativeDate(plan.createdAt);
  useAllowanceRefetch(!isUnfinished(plan) && plan.products.length === 0);
  // A summary stored by version 2.1.0 or earlier lacks what the avoid check needs.
  const hasAvoidData = 'appliedAvoidTerms' in plan;
  const { currentData: fullPlan } = useGetPlanQuery({ planId: plan.id }, { skip: hasAvoidData });

  return (
    <Card hasPadding={false}>
      <Touchable
        testID="plan-card"
        onPress={() => router.navigate(`/plan/${plan.id}`)}
        className="gap-2 p-4"
      >
        <View className="mb-1 pr-9">
          <Text variant="subheading">{name}</Text>
          <Text variant="caption" color="textMuted">
            {`${t(`planner.slots.${plan.slots}`)} · ${date}`}
          </Text>
        </View>
        <PlanPreview plan={fullPlan ?? plan} />
      </Touchable>
      <View className="absolute right-1.5 top-2">
        <DeletePlanButton
          planId={plan.id}
          accessibilityLabel={t('planner.delete.cardAction', { name, date })}
        />
      </View>
    </Card>
  );
}
