import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { getSuggestedBudget } from '@/features/profile/budgetPresets';
import { usePregnancyChoice } from '@/features/profile/pregnancy/usePregnancyChoice';
import { useAvoidInput } from '@/features/profile/useAvoidInput';
import { useBudgetInput } from '@/features/profile/useBudgetInput';
import { useSaveProfile } from '@/features/profile/useSaveProfile';
import { useBackButton } from '@/hooks/useBackButton';
import { useAppDispatch } from '@/state/thunks';

import {
  answersChanged,
  selectOnboarding,
  stepOpened,
  type OnboardingAnswers,
} from './onboardingSlice';

export const STEPS = ['goals', 'budget', 'skin', 'consents'] as const;

export type Onboarding = ReturnType<typeof useOnboarding>;

/** Keeps the answers of every step on the device, and saves them to the profile at the end. */
export function useOnboarding() {
  const dispatch = useAppDispatch();
  const { stepIndex, answers } = useSelector(selectOnboarding);
  const { budget: storedBudget, ...otherAnswers } = answers;
  const budgetInput = useBudgetInput(storedBudget);
  const avoidInput = useAvoidInput(answers.avoidIngredients);
  const pregnancy = usePregnancyChoice(avoidInput.terms, (terms) => {
    avoidInput.setTerms(terms);
    return true;
  });
  const { saveProfile, isSaving, error } = useSaveProfile();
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
    const isSaved = await saveProfile(
      { ...otherAnswers, ...budgetInput.commitBudget(), isOnboarded: true },
      { goals: [], avoidIngredients: [] },
    );
    if (isSaved) void notificationAsync(NotificationFeedbackType.Success);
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
