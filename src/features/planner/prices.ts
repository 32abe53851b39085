import { t } from 'i18next';

import type { Currency, Suggestion } from '@/api/generated/api';
import { formatMoney } from '@/i18n/format';

interface Ownership {
  neededCount: number;
  ownedCount: number;
  remainingCost: number;
}

/** Adds in whole cents, so that the result has no floating-point error. */
export function sumAmounts(amounts: readonly number[]): number {
  return amounts.reduce((totalCents, amount) => totalCents + Math.round(amount * 100), 0) / 100;
}

/** "You own 4 of 6 · $16 left to buy" */
export function describeOwnership(
  { neededCount, ownedCount, remainingCost }: Ownership,
  currency: Currency,
): string {
  const amount = formatMoney(remainingCost, currency);
  if (ownedCount === 0) return t('planner.budget.ownsNone', { count: neededCount, amount });
  if (ownedCount === neededCount) return t('planner.budget.ownsAll');
  return t('planner.budget.ownsSome', { ownedCount, totalCount: neededCount, amount });
}

export function formatPrice(
  { estPrice, isEstimate }: Pick<Suggestion, 'estPrice' | 'isEstimate'>,
  currency: Currency,
): string {
  const price = formatMoney(estPrice, currency);
  return isEstimate ? t('planner.estimatedPrice', { price }) : price;
}
