import { getLocales } from 'expo-localization';

import type { Currency } from '@/api/generated/api';

import { CURRENCIES } from './budget';

/** Round amounts of about the same value. They are starting points, not exchange rates. */
const BASE_AMOUNTS: Record<Currency, number> = {
  USD: 20,
  EUR: 20,
  GBP: 20,
  CAD: 25,
  AUD: 30,
  INR: 1000,
  JPY: 3000,
};

export function listBudgetPresets(currency: Currency): number[] {
  return [1, 2, 3, 5].map((multiplier) => multiplier * BASE_AMOUNTS[currency]);
}

/** Returns a preset in the device's currency. */
export function getSuggestedBudget(): { budgetMonthly: number; currency: Currency } {
  const [{ currencyCode }] = getLocales();
  const currency = CURRENCIES.find((code) => code === currencyCode) ?? 'USD';
  return { budgetMonthly: 2 * BASE_AMOUNTS[currency], currency };
}
