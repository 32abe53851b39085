import { useState } from 'react';

import type { PlanRequest, UserProfile } from '@/api/generated/api';
import { useAllowance } from '@/features/billing/useAllowance';
import { parseBudget } from '@/features/profile/budget';
import { useAvoidInput } from '@/features/profile/useAvoidInput';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { useCreatePlan } from '../useCreatePlan';

type PlanChoices = Required<Pick<PlanRequest, 'kind' | 'slots' | 'productTypes' | 'depth'>>;

const INITIAL_CHOICES: PlanChoices = {
  kind: 'full',
  slots: 'both',
  productTypes: [],
  depth: 'standard',
};

export type PlanFormState = ReturnType<typeof usePlanForm>;

export function usePlanForm(profile: UserProfile) {
  const initialBudgetText = String(profile.budgetMonthly);
  const [choices, setChoices] = useState(INITIAL_CHOICES);
  const [budgetText, setBudgetText] = useState(initialBudgetText);
  const [wasAttempted, setWasAttempted] = useState(false);
  const avoidInput = useAvoidInput([]);
  const hasDeepResearch = useAllowance('deep_research')?.isExhausted === false;
  const { createPlan, isCreated } = useCreatePlan();

  const budget = parseBudget(budgetText);
  const budgetError = wasAttempted ? budget.error : undefined;
  const hasTypedInput =
    budgetText !== initialBudgetText || avoidInput.terms.length > 0 || avoidInput.text !== '';

  const submission = useAsyncAction(async () => {
    setWasAttempted(true);
    const avoid = avoidInput.commitText();
    if (avoid === null || budget.amount === undefined) return;
    const depth = hasDeepResearch ? choices.depth : 'standard';
    await createPlan({ ...choices, depth, budget: budget.amount, avoid });
  });

  return {
    choices,
    updateChoices: (changes: Partial<PlanChoices>) =>
      setChoices((current) => ({ ...current, ...changes })),
    budgetText,
    setBudgetText,
    budgetError,
    avoidInput,
    hasDeepResearch,
    hasUnsavedInput: hasTypedInput && !isCreated,
    isSubmitting: submission.isPending || isCreated,
    submissionError: submission.error,
    submitForm: submission.runAction,
  };
}
