import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { BackHandler } from 'react-native';

import type { Goal } from '@/api/generated/api';
import { CURRENCIES } from '@/features/profile/budget';
import { getDefaultAmount } from '@/features/profile/budgetPresets';
import type { Consents } from '@/features/profile/ConsentToggles';
import { useAvoidInput } from '@/features/profile/useAvoidInput';
import { useBudgetInput, type Budget } from '@/features/profile/useBudgetInput';
import { useSaveProfile } from '@/features/profile/useSaveProfile';

export const STEPS = ['goals', 'budget', 'avoid', 'consents'] as const;

export type Onboarding = ReturnType<typeof useOnboarding>;

const NO_CONSENTS: Consents = { consentAiGuidance: false, consentDeepResearch: false };

function getLocalDefaultBudget(): Budget {
  const [{ currencyCode }] = getLocales();
  const currency = CURRENCIES.find((code) => code === currencyCode) ?? 'USD';
  return { budgetMonthly: getDefaultAmount(currency), currency };
}

/** Holds the answers of every step, so that going back loses none, and saves them at the end. */
export function useOnboarding() {
  const [stepIndex, setStepIndex] = useState(0);
  const [goals, setGoals] = useState<Goal[]>([]);
  const [consents, setConsents] = useState(NO_CONSENTS);
  const budgetInput = useBudgetInput(getLocalDefaultBudget());
  const avoidInput = useAvoidInput([]);
  const { saveProfile, isSaving, error } = useSaveProfile();
  const step = STEPS[stepIndex] ?? STEPS[0];

  useEffect(() => {
    if (stepIndex === 0) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  function openNextStep() {
    if (step === 'budget' && !budgetInput.commitBudget()) return;
    if (step === 'avoid' && !avoidInput.commitText()) return;
    setStepIndex(stepIndex + 1);
  }

  async function saveAnswers() {
    const isSaved = await saveProfile({
      goals,
      ...budgetInput.commitBudget(),
      avoidIngredients: [...avoidInput.terms],
      ...consents,
      isOnboarded: true,
    });
    if (isSaved) void notificationAsync(NotificationFeedbackType.Success);
  }

  return {
    step,
    stepIndex,
    goals,
    setGoals,
    budgetInput,
    avoidInput,
    consents,
    changeConsents: (changes: Partial<Consents>) => setConsents({ ...consents, ...changes }),
    openPreviousStep: () => setStepIndex(stepIndex - 1),
    openNextStep,
    saveAnswers,
    isSaving,
    error,
  };
}
