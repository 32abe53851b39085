import { useState } from 'react';

import type { UserProfile } from '@/api/generated/api';

import { findCurrency, parseBudget, type BudgetError } from './budget';

export type Budget = Pick<UserProfile, 'budgetMonthly' | 'currency'>;
export type BudgetInputState = ReturnType<typeof useBudgetInput>;

/** The state of a `BudgetInput`. */
export function useBudgetInput(initialBudget: Budget) {
  const [text, setText] = useState(initialBudget.budgetMonthly.toFixed(2).replace('.00', ''));
  const [currency, setCurrency] = useState(initialBudget.currency);
  const [error, setError] = useState<BudgetError>();

  function changeText(nextText: string) {
    setText(nextText);
    setError(undefined);
    setCurrency(findCurrency(nextText) ?? currency);
  }

  /** Returns the typed budget, or sets `error` and returns null. */
  function commitBudget(): Budget | null {
    const parsed = parseBudget(text);
    setError(parsed.error);
    return parsed.error ? null : { budgetMonthly: parsed.amount, currency };
  }

  return {
    text,
    amount: parseBudget(text).amount,
    currency,
    error,
    changeText,
    setCurrency,
    commitBudget,
  };
}
