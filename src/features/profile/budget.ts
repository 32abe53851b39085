import type { Currency } from '@/api/generated/api';

export type BudgetError =
  'empty' | 'negative' | 'malformed' | 'tooPrecise' | 'fractionalYen' | 'tooLarge';

type ParsedBudget =
  { amount: number; error?: undefined } | { amount?: undefined; error: BudgetError };

const MAX_BUDGET = 1_000_000;

export const CURRENCY_SYMBOLS: Record<Currency, string> = {
  USD: '$',
  EUR: '€',
  GBP: '£',
  CAD: '$',
  AUD: '$',
  INR: '₹',
  JPY: '¥',
};

export const CURRENCIES = Object.keys(CURRENCY_SYMBOLS) as Currency[];

const CURRENCY_MARK = `(?:US|CA?|AU?)?\\$|[€£₹¥]|${CURRENCIES.join('|')}`;
const CURRENCY_MARK_PATTERN = new RegExp(`^(?:${CURRENCY_MARK})|(?:${CURRENCY_MARK})$`, 'gi');

/** "1,000", "1.000,50" or "1,00,000". The decimal separator differs from the group separator. */
const GROUPED_PATTERN =
  /^(?<integer>[1-9]\d{0,2}([., '’])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](?<fraction>\d*))?$/;
/** "20", "20.50", "20,50" or ".5" */
const PLAIN_PATTERN = /^(?=.*\d)(?<integer>\d*)(?:[.,](?<fraction>\d*))?$/;

/** Reads an amount in any common notation, whatever the device's locale. */
export function parseBudget(text: string, currency: Currency): ParsedBudget {
  const numeral = text.normalize('NFKC').trim().replace(CURRENCY_MARK_PATTERN, '').trim();
  if (numeral === '') return { error: 'empty' };
  if (/^[-−]/.test(numeral)) return { error: 'negative' };

  const groups = (GROUPED_PATTERN.exec(numeral) ?? PLAIN_PATTERN.exec(numeral))?.groups;
  if (!groups) return { error: 'malformed' };
  const { integer = '', fraction = '' } = groups;
  if (fraction.length > 2) return { error: 'tooPrecise' };

  const amount = Number(`${integer.replace(/\D/g, '')}.${fraction}`);
  if (currency === 'JPY' && !Number.isInteger(amount)) return { error: 'fractionalYen' };
  return amount > MAX_BUDGET ? { error: 'tooLarge' } : { amount };
}

/** Returns the currency that `text` names by its code, or by a symbol that only it uses. */
export function findCurrency(text: string): Currency | undefined {
  const symbolMatches = CURRENCIES.filter((currency) => text.includes(CURRENCY_SYMBOLS[currency]));
  if (symbolMatches.length === 1) return symbolMatches[0];
  return CURRENCIES.find((currency) => text.toUpperCase().includes(currency));
}
