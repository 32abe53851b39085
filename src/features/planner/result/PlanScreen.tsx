import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { Plan } from '@/api/generated/api';
import { ErrorState, OfflineBanner } from '@/components/connected';
import { LoadingState, navigateBack, Screen, StackHeader } from '@/components/ui';
import { FollowPlanCard } from '@/features/routine/FollowPlanCard';

import { DeletePlanButton } from '../DeletePlanButton';
import { usePlanList } from '../usePlanList';
import { BudgetCard } from './BudgetCard';
import { PlanFooter } from './PlanFooter';
import {
  AvoidListChangeBanner,
  ExcludedProducts,
  LabelReminder,
  PlanNotes,
  UnmetTypeBanners,
} from './PlanNotices';
import { ShoppingList } from './ShoppingList';
import { StatusView } from './StatusView';
import { Timeline } from './Timeline';
import { usePlan } from './usePlan';

function PlanView({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const deleteButton = (
    <DeletePlanButton
      planId={plan.id}
      accessibilityLabel={t('planner.delete.action')}
      onDeleted={navigateBack}
    />
  );
  return (
    <Screen
      header={<StackHeader title={t(`planner.kinds.${plan.kind}.label`)} trailing={deleteButton} />}
      footer={<PlanFooter plan={plan} />}
    >
      <OfflineBanner />
      <AvoidListChangeBanner plan={plan} />
      <BudgetCard plan={plan} />
      <UnmetTypeBanners plan={plan} />
      <PlanNotes plan={plan} />
      <FollowPlanCard plan={plan} />
      <Timeline plan={plan} />
      <ShoppingList plan={plan} />
      <ExcludedProducts plan={plan} />
      <LabelReminder plan={plan} />
    </Screen>
  );
}

export function PlanScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { plan, error, refetch } = usePlan(id);
  // Stores the list too, so that it has this plan offline even if its tab was never opened.
  usePlanList();
  if (plan?.steps.length) return <PlanView plan={plan} />;

  function renderContent() {
    if (plan) return <StatusView plan={plan} />;
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    return <LoadingState cardHeights={[270, 240, 240]} />;
  }

  return (
    <Screen header={<StackHeader title={t('planner.plan.title')} />}>{renderContent()}</Screen>
  );
}
