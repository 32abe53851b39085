import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Banner,
  Button,
  Card,
  DoubleTapGuard,
  ErrorBanner,
  Footnote,
  ProgressBar,
  Screen,
  Text,
} from '@/components/ui';
import { signOut } from '@/features/auth/sessionThunks';
import { AvoidInput } from '@/features/profile/AvoidInput';
import { BudgetInput } from '@/features/profile/BudgetInput';
import { ConsentToggles } from '@/features/profile/ConsentToggles';
import { GoalPicker } from '@/features/profile/GoalPicker';
import { SkinContextToggles } from '@/features/profile/SkinContextToggles';
import { useAppDispatch } from '@/state/thunks';

import { STEPS, useOnboarding, type Onboarding } from './useOnboarding';

function StepProgress({ stepIndex }: { stepIndex: number }) {
  const { t } = useTranslation();
  const stepNumber = stepIndex + 1;
  const label = t('account.onboarding.progress', { stepNumber, stepCount: STEPS.length });
  return (
    <View className="min-h-14 flex-row items-center gap-3 px-5">
      <View className="flex-1">
        <ProgressBar height={4} fraction={stepNumber / STEPS.length} accessibilityLabel={label} />
      </View>
      <Text aria-hidden variant="footnoteStrong" color="textMuted">
        {label}
      </Text>
    </View>
  );
}

function StepInput({ onboarding }: { onboarding: Onboarding }) {
  const { t } = useTranslation();
  const { answers, changeAnswers, pregnancy } = onboarding;
  switch (onboarding.step) {
    case 'goals':
      return <GoalPicker goals={answers.goals} onChange={(goals) => changeAnswers({ goals })} />;
    case 'budget':
      return <BudgetInput input={onboarding.budgetInput} />;
    case 'skin':
      return (
        <>
          <SkinContextToggles
            skinContext={answers}
            onChange={changeAnswers}
            pregnancy={pregnancy}
          />
          <Card>
            <AvoidInput label={t('account.profile.avoid.label')} input={onboarding.avoidInput} />
          </Card>
        </>
      );
    case 'consents':
      return (
        <>
          <ConsentToggles consents={answers} onChange={changeAnswers} />
          <Banner
            tone="success"
            icon="shield-checkmark-outline"
            message={t('account.profile.consents.photoNote')}
          />
        </>
      );
  }
}

function StepButtons({ onboarding }: { onboarding: Onboarding }) {
  const { t } = useTranslation();
  const isFirstStep = onboarding.stepIndex === 0;
  const isLastStep = onboarding.stepIndex === STEPS.length - 1;
  return (
    <>
      <ErrorBanner error={isLastStep && onboarding.error} />
      <View className="flex-row gap-3">
        {!isFirstStep && (
          <Button
            variant="secondary"
            label={t('common.back')}
            className="flex-1"
            isDisabled={onboarding.isSaving}
            onPress={onboarding.openPreviousStep}
          />
        )}
        <Button
          label={isLastStep ? t('account.onboarding.finish') : t('common.next')}
          className="flex-[2]"
          isLoading={onboarding.isSaving}
          onPress={isLastStep ? onboarding.saveAnswers : onboarding.openNextStep}
        />
        <DoubleTapGuard key={onboarding.step} />
      </View>
    </>
  );
}

export function OnboardingScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const onboarding = useOnboarding();
  const { step, stepIndex } = onboarding;

  return (
    <Screen
      contentKey={step}
      header={<StepProgress stepIndex={stepIndex} />}
      footer={<StepButtons onboarding={onboarding} />}
    >
      <View className="gap-2 pb-2">
        <Text variant="overline" color="primary">
          {t(`account.profile.${step}.title`)}
        </Text>
        <Text role="heading" variant="title">
          {t(`account.profile.${step}.question`)}
        </Text>
        <Text color="textSecondary">{t(`account.profile.${step}.explanation`)}</Text>
      </View>
      <StepInput onboarding={onboarding} />
      {stepIndex === 0 ? (
        <Button
          isCompact
          variant="text"
          label={t('account.onboarding.signOut')}
          onPress={() => dispatch(signOut())}
        />
      ) : (
        <Footnote text={t('account.onboarding.changeLater')} />
      )}
    </Screen>
  );
}
