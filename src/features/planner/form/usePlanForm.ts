import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import type { Plan, PlanRequest, UserProfile } from '@/api/generated/api';
import { useAllowance } from '@/features/billing/useAllowance';
import { parseBudget } from '@/features/profile/budget';
import { useAvoidInput } from '@/features/profile/useAvoidInput';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { useCreatePlan } from '../useCreatePlan';

type PlanChoices = Required<Pick<PlanRequest, 'kind' | 'slots' | 'productTypes' | 'depth'>>;

const DEFAULT_CHOICES: PlanChoices = {
  kind: 'full',
  slots: 'both',
  productTypes: [],
  depth: 'standard',
};

function getInitialValues(profile: UserProfile, previousPlan: Plan | undefined) {
  const { kind, slots, productTypes, depth } = previousPlan ?? DEFAULT_CHOICES;
  const budget =
    previousPlan?.currency === profile.currency ? previousPlan.budget : profile.budgetMonthly;
  return {
    choices: { kind, slots, productTypes, depth },
    budgetText: String(budget),
    avoidTerms: previousPlan?.avoid ?? [],
  };
}

export type PlanFormState = ReturnType<typeof usePlanForm>;

/** The form starts from the request of `previousPlan`, if there is one. */
export function usePlanForm(profile: UserProfile, previousPlan: Plan | undefined) {
  const [initialValues] = useState(() => getInitialValues(profile, previousPlan));
  const [choices, setChoices] = useState(initialValues.choices);
  const [budgetText, setBudgetText] = useState(initialValues.budgetText);
  const [wasAttempted, setWasAttempted] = useState(false);
  const avoidInput = useAvoidInput(initialValues.avoidTerms);
  const hasDeepResearch = useAllowance('deep_research')?.isExhausted === false;
  const { createPlan, isCreated } = useCreatePlan();

  const budget = parseBudget(budgetText, profile.currency);
  const budgetError = wasAttempted ? budget.error : undefined;
  const hasTypedInput =
    budgetText !== initialValues.budgetText ||
    !shallowEqual(avoidInput.terms, initialValues.avoidTerms) ||
    avoidInput.text !== '';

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
