import { t } from 'i18next';

import type { Currency, Suggestion } from '@/api/generated/api';
import { formatMoney } from '@/i18n/format';

/** Adds in whole cents, so that the result has no floating-point error. */
export function sumAmounts(amounts: readonly number[]): number {
  return amounts.reduce((totalCents, amount) => totalCents + Math.round(amount * 100), 0) / 100;
}

export function formatPrice(
  { estPrice, isEstimate }: Pick<Suggestion, 'estPrice' | 'isEstimate'>,
  currency: Currency,
): string {
  const price = formatMoney(estPrice, currency);
  return isEstimate ? t('planner.estimatedPrice', { price }) : price;
}
