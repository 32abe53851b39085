import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  useDeletePlanMutation,
  useGetProfileQuery,
  type Plan,
  type PlanDepth,
} from '@/api/generated/api';
import { isUnfinished } from '@/api/jobs';
import { OfflineBanner } from '@/components/connected';
import {
  Banner,
  Button,
  EmptyState,
  ErrorBanner,
  Footnote,
  StippledSpinner,
} from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { getErrorMessage } from '@/i18n/errorMessage';

import { ResearchProgress } from '../ResearchProgress';
import { RoutineIllustration } from '../RoutineIllustration';
import { useCreatePlan } from '../useCreatePlan';
import { UnmetTypeBanners } from './PlanNotices';

function ProgressView({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  return (
    <>
      <OfflineBanner message={t('planner.progress.offline')} />
      <View aria-live="polite" className="grow">
        <EmptyState
          illustration={
            <StippledSpinner>
              <RoutineIllustration size={160} />
            </StippledSpinner>
          }
          title={t(`planner.progress.${plan.totalSearchCount > 0 ? 'researching' : 'planning'}`)}
          message={t('planner.progress.message')}
        >
          <ResearchProgress plan={plan} />
        </EmptyState>
      </View>
    </>
  );
}

function reopenForm(plan: Plan) {
  router.replace({ pathname: '/planner', params: { planId: plan.id } });
}

function RetryButtons({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const { createPlan } = useCreatePlan();
  const [deletePlan] = useDeletePlanMutation();
  const retry = useAsyncAction(async (depth: PlanDepth) => {
    const { kind, slots, budget, productTypes, avoid } = plan;
    const newPlan = await createPlan({ kind, slots, budget, productTypes, avoid, depth });
    if (newPlan) await deletePlan({ planId: plan.id });
  });

  return (
    <>
      <ErrorBanner error={retry.error} />
      <Button
        label={t('common.retry')}
        isLoading={retry.isPending}
        onPress={() => retry.runAction(plan.depth)}
      />
      {plan.depth === 'deep' && (
        <Button
          variant="secondary"
          label={t('planner.failure.withoutResearch')}
          isDisabled={retry.isPending}
          onPress={() => retry.runAction('standard')}
        />
      )}
    </>
  );
}

function FailureView({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const { data: profile } = useGetProfileQuery();
  // The server reads a request's budget in the profile's current currency.
  const hasCurrencyChanged = profile !== undefined && profile.currency !== plan.currency;

  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t(`planner.failure.titles.${plan.depth}`)}
      message={getErrorMessage(plan.errorCode)}
    >
      {hasCurrencyChanged ? (
        <>
          <Banner message={t('planner.failure.currencyChanged', { currency: profile.currency })} />
          <Button label={t('common.retry')} onPress={() => reopenForm(plan)} />
        </>
      ) : (
        <RetryButtons plan={plan} />
      )}
      <Footnote text={t('planner.failure.free')} />
    </EmptyState>
  );
}

function NoStepsView({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="options-outline"
      title={t('planner.plan.noSteps.title')}
      message={t('planner.plan.noSteps.message')}
    >
      <UnmetTypeBanners plan={plan} />
      <Button
        className="mt-2"
        label={t('planner.plan.noSteps.action')}
        onPress={() => reopenForm(plan)}
      />
    </EmptyState>
  );
}

/** Shows why `plan` has no steps. */
export function StatusView({ plan }: { plan: Plan }) {
  if (isUnfinished(plan)) return <ProgressView plan={plan} />;
  return plan.status === 'failed' ? <FailureView plan={plan} /> : <NoStepsView plan={plan} />;
}
