import { t } from 'i18next';

import type { Currency, PlanSummary, Suggestion } from '@/api/generated/api';
import { formatMoney } from '@/i18n/format';

/** Adds in whole cents, so that the result has no floating-point error. */
export function sumAmounts(amounts: readonly number[]): number {
  return amounts.reduce((totalCents, amount) => totalCents + Math.round(amount * 100), 0) / 100;
}

/** "You own 4 of 6 · $16 left to buy" */
export function describeOwnership(
  plan: PlanSummary,
  ownedCount: number,
  remainingCost: number,
): string {
  const count = plan.products.length;
  const amount = formatMoney(remainingCost, plan.currency);
  if (ownedCount === count) return t('planner.budget.ownsAll');
  if (ownedCount === 0) return t('planner.budget.ownsNone', { count, amount });
  return t('planner.budget.ownsSome', { ownedCount, totalCount: count, amount });
}

export function formatPrice(
  { estPrice, isEstimate }: Pick<Suggestion, 'estPrice' | 'isEstimate'>,
  currency: Currency,
): string {
  const price = formatMoney(estPrice, currency);
  return isEstimate ? t('planner.estimatedPrice', { price }) : price;
}
