import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';

import { getSuggestedBudget } from '@/features/profile/budgetPresets';
import { usePregnancyChoice } from '@/features/profile/pregnancy/usePregnancyChoice';
import { useAvoidInput } from '@/features/profile/useAvoidInput';
import { useBudgetInput } from '@/features/profile/useBudgetInput';
import { useSaveProfile } from '@/features/profile/useSaveProfile';
import { useBackButton } from '@/hooks/useBackButton';
import { useAppDispatch } from '@/state/thunks';
import { showToast } from '@/state/toast';

import {
  answersChanged,
  selectOnboarding,
  stepOpened,
  type OnboardingAnswers,
} from './onboardingSlice';

export const STEPS = ['goals', 'budget', 'skin', 'consents'] as const;

/** The server keeps another device's values of these, if it finished onboarding first. */
const UNMERGED_FIELDS = [
  'budgetMonthly',
  'currency',
  'consentAiGuidance',
  'consentDeepResearch',
] as const;

export type Onboarding = ReturnType<typeof useOnboarding>;

/** Keeps the answers of every step on the device, and saves them to the profile at the end. */
export function useOnboarding() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { stepIndex, answers } = useSelector(selectOnboarding);
  const { budget: storedBudget, ...otherAnswers } = answers;
  const budgetInput = useBudgetInput(storedBudget);
  const avoidInput = useAvoidInput(answers.avoidIngredients);
  const pregnancy = usePregnancyChoice(avoidInput.terms, (terms) => {
    avoidInput.setTerms(terms);
    return true;
  });
  const { sendUpdate, isSaving, error } = useSaveProfile();
  const step = STEPS[stepIndex] ?? STEPS[0];

  useEffect(() => {
    if (budgetInput.amount === undefined) return;
    const budget = { budgetMonthly: budgetInput.amount, currency: budgetInput.currency };
    dispatch(
      answersChanged({ budget: shallowEqual(budget, getSuggestedBudget()) ? null : budget }),
    );
  }, [budgetInput.amount, budgetInput.currency, dispatch]);

  useEffect(() => {
    dispatch(answersChanged({ avoidIngredients: [...avoidInput.terms] }));
  }, [avoidInput.terms, dispatch]);

  const openPreviousStep = () => dispatch(stepOpened(stepIndex - 1));
  useBackButton(openPreviousStep, stepIndex > 0);

  function openNextStep() {
    if (step === 'budget' && !budgetInput.commitBudget()) return;
    if (step === 'skin' && !avoidInput.commitText()) return;
    dispatch(stepOpened(stepIndex + 1));
  }

  async function saveAnswers() {
    const changes = { ...otherAnswers, ...budgetInput.commitBudget(), isOnboarded: true };
    const baseLists = { goals: [], avoidIngredients: [] };
    const profile = await sendUpdate({ ...changes, baseLists });
    if (!profile) return;
    void notificationAsync(NotificationFeedbackType.Success);
    if (UNMERGED_FIELDS.some((name) => profile[name] !== changes[name])) {
      dispatch(showToast({ message: t('account.onboarding.finishedElsewhere') }));
    }
  }

  return {
    step,
    stepIndex,
    answers,
    changeAnswers: (changes: Partial<OnboardingAnswers>) => dispatch(answersChanged(changes)),
    budgetInput,
    avoidInput,
    pregnancy,
    openPreviousStep,
    openNextStep,
    saveAnswers,
    isSaving,
    error,
  };
}
