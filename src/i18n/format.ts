import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';

/** A `Date`, an ISO timestamp, or an ISO date, which is read as a local day. */
type DateInput = Date | string;

const toDate = (input: DateInput) => (typeof input === 'string' ? parseISO(input) : input);

/** "9 Jan 2027" */
export function formatDate(input: DateInput): string {
  return format(toDate(input), 'd MMM yyyy');
}

/** "9 Jan", with the year if the date is so far away that it would be ambiguous. */
export function formatShortDate(input: DateInput): string {
  const monthCount = Math.abs(differenceInMonths(toDate(input), Date.now()));
  return monthCount < 6 ? format(toDate(input), 'd MMM') : formatDate(input);
}

/** "Today", "Yesterday" or the short date. A screen that stays open passes `useToday()`. */
export function formatRelativeDate(input: DateInput, today = new Date()): string {
  const date = toDate(input);
  const ageDays = differenceInCalendarDays(today, date);
  if (ageDays === 0) return t('common.today');
  if (ageDays === 1) return t('common.yesterday');
  return formatShortDate(date);
}

/** "9:41", in the device's 12-hour or 24-hour format. */
export function formatTime(input: DateInput): string {
  return toDate(input).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

/** "Today, 9:41" */
export function formatDateTime(input: DateInput, today = new Date()): string {
  return `${formatRelativeDate(input, today)}, ${formatTime(input)}`;
}

/** "a", "a and b" or "a, b and c" */
export function formatList(names: readonly string[]): string {
  const last = names.at(-1) ?? '';
  if (names.length < 2) return last;
  return t('common.list', { first: names.slice(0, -1).join(', '), last });
}

/** "€20" or "€20.50" */
export function formatMoney(amount: number, currency: string): string {
  const fractionDigits = Number.isInteger(amount) ? 0 : 2;
  return new Intl.NumberFormat(undefined, {
    style: 'currency',
    currency,
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  }).format(amount);
}

/** A hidden zone's null score is a dash, never a zero. */
export function formatScore(score: number | null): string {
  return score === null ? '–' : String(score);
}
