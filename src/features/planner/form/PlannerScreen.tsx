import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  useGetPlanQuery,
  useGetProfileQuery,
  type Plan,
  type UserProfile,
} from '@/api/generated/api';
import { ErrorState, OfflineBanner } from '@/components/connected';
import {
  Banner,
  Button,
  Card,
  DiscardGuard,
  ErrorBanner,
  LoadingState,
  Screen,
  StackHeader,
  Text,
} from '@/components/ui';
import { AllowanceBadge } from '@/features/billing/AllowanceBadge';
import { AvoidInput } from '@/features/profile/AvoidInput';
import { useIsOnline } from '@/state/device';

import { BudgetInputCard } from './BudgetInputCard';
import { ChoicesCard } from './ChoicesCard';
import { DeepResearchToggle } from './DeepResearchToggle';
import { KindPicker } from './KindPicker';
import { usePlanForm, type PlanFormState } from './usePlanForm';

function FormFooter({ form }: { form: PlanFormState }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      {form.budgetError && <Banner tone="danger" message={t('planner.form.invalidBudget')} />}
      {form.avoidInput.error && <Banner tone="danger" message={t('planner.form.invalidAvoid')} />}
      <ErrorBanner error={form.submissionError} />
      <Button
        label={t('planner.form.submit')}
        icon="sparkles-outline"
        isDisabled={!isOnline}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}

function PlanForm({ profile, previousPlan }: { profile: UserProfile; previousPlan?: Plan }) {
  const { t } = useTranslation();
  const form = usePlanForm(profile, previousPlan);
  const { choices, updateChoices } = form;
  return (
    <Screen header={<StackHeader title={t('planner.title')} />} footer={<FormFooter form={form} />}>
      <OfflineBanner message={t('planner.form.offline')} />
      <View className="mb-1 gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text role="heading" variant="heading">
            {t('planner.form.heading')}
          </Text>
          <AllowanceBadge resource="plan" />
        </View>
        <Text color="textSecondary">{t('planner.form.message')}</Text>
      </View>
      <KindPicker value={choices.kind} onChange={(kind) => updateChoices({ kind })} />
      <ChoicesCard form={form} />
      <BudgetInputCard form={form} currency={profile.currency} />
      <Card className="gap-3">
        <AvoidInput
          label={t('planner.form.avoid')}
          input={form.avoidInput}
          inheritedTerms={profile.avoidIngredients}
        />
        {profile.avoidIngredients.length > 0 && (
          <Text variant="caption" color="textMuted">
            {t('planner.form.profileAvoid', { terms: profile.avoidIngredients.join(', ') })}
          </Text>
        )}
        {(profile.hasSensitiveSkin || profile.hasDrySkin) && (
          <Text variant="caption" color="textMuted">
            {[
              profile.hasSensitiveSkin && t('planner.form.sensitiveSkin'),
              profile.hasDrySkin && t('planner.form.drySkin'),
            ]
              .filter(Boolean)
              .join(' ')}
          </Text>
        )}
      </Card>
      {form.hasDeepResearch && (
        <DeepResearchToggle
          hasConsent={profile.consentDeepResearch}
          value={choices.depth === 'deep'}
          onChange={(isEnabled) => updateChoices({ depth: isEnabled ? 'deep' : 'standard' })}
        />
      )}
      <DiscardGuard hasUnsavedInput={form.hasUnsavedInput} />
    </Screen>
  );
}

export function PlannerScreen() {
  const { t } = useTranslation();
  const { data: profile, error, isFetching, refetch } = useGetProfileQuery();
  const { planId } = useLocalSearchParams<{ planId?: string }>();
  const planQuery = useGetPlanQuery(planId ? { planId } : skipToken);
  if (profile && !planQuery.isLoading) {
    return <PlanForm profile={profile} previousPlan={planQuery.data} />;
  }
  return (
    <Screen header={<StackHeader title={t('planner.title')} />}>
      {isFetching || planQuery.isLoading ? (
        <LoadingState cardHeights={[150, 280, 130]} />
      ) : (
        <ErrorState error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
