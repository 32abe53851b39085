import { useState } from 'react';

import type { Currency, UserProfile } from '@/api/generated/api';

import { findCurrency, parseBudget, type BudgetError } from './budget';
import { listBudgetPresets } from './budgetPresets';

export type Budget = Pick<UserProfile, 'budgetMonthly' | 'currency'>;
export type BudgetInputState = ReturnType<typeof useBudgetInput>;

/** The state of a `BudgetInput`. */
export function useBudgetInput(initialBudget: Budget) {
  const [text, setText] = useState(initialBudget.budgetMonthly.toFixed(2).replace('.00', ''));
  const [currency, setCurrency] = useState(initialBudget.currency);
  const [error, setError] = useState<BudgetError>();
  const { amount } = parseBudget(text);

  function changeText(nextText: string) {
    setText(nextText);
    setError(undefined);
    setCurrency(findCurrency(nextText) ?? currency);
  }

  /** A selected preset becomes the same preset of `nextCurrency`. Any other amount is kept. */
  function changeCurrency(nextCurrency: Currency) {
    const presetIndex = listBudgetPresets(currency).findIndex((preset) => preset === amount);
    if (presetIndex !== -1) setText(String(listBudgetPresets(nextCurrency)[presetIndex]));
    setCurrency(nextCurrency);
  }

  /** Returns the typed budget, or sets `error` and returns null. */
  function commitBudget(): Budget | null {
    const parsed = parseBudget(text);
    setError(parsed.error);
    return parsed.error ? null : { budgetMonthly: parsed.amount, currency };
  }

  return {
    text,
    amount,
    currency,
    error,
    changeText,
    changeCurrency,
    commitBudget,
  };
}
