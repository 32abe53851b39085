import { useState } from 'react';

import type { Currency, UserProfile } from '@/api/generated/api';

import { findCurrency, parseBudget, type BudgetError } from './budget';
import { getSuggestedBudget, listBudgetPresets } from './budgetPresets';

export type Budget = Pick<UserProfile, 'budgetMonthly' | 'currency'>;
export type BudgetInputState = ReturnType<typeof useBudgetInput>;

/** The state of a `BudgetInput`. Without `storedBudget`, it starts at a preset. */
export function useBudgetInput(storedBudget: Budget | null) {
  const initialBudget = storedBudget ?? getSuggestedBudget();
  const [text, setText] = useState(initialBudget.budgetMonthly.toFixed(2).replace('.00', ''));
  const [currency, setCurrency] = useState(initialBudget.currency);
  const [isPreset, setIsPreset] = useState(storedBudget === null);
  const [error, setError] = useState<BudgetError>();
  const parsed = parseBudget(text, currency);

  function changeText(nextText: string) {
    setText(nextText);
    setIsPreset(false);
    setError(undefined);
    setCurrency(findCurrency(nextText) ?? currency);
  }

  function selectPreset(amount: number) {
    changeText(String(amount));
    setIsPreset(true);
  }

  /** A preset becomes the same preset of `nextCurrency`. A typed or stored amount is kept. */
  function changeCurrency(nextCurrency: Currency) {
    if (isPreset) {
      const presetIndex = listBudgetPresets(currency).indexOf(Number(text));
      setText(String(listBudgetPresets(nextCurrency)[presetIndex]));
    }
    setError(undefined);
    setCurrency(nextCurrency);
  }

  /** Returns the typed budget, or sets `error` and returns null. */
  function commitBudget(): Budget | null {
    setError(parsed.error);
    return parsed.error ? null : { budgetMonthly: parsed.amount, currency };
  }

  return {
    text,
    amount: parsed.amount,
    currency,
    error,
    changeText,
    selectPreset,
    changeCurrency,
    commitBudget,
  };
}
