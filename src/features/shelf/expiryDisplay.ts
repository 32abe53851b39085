import { t } from 'i18next';

import type { ColorToken } from '@/constants/colors';
import { formatDate } from '@/i18n/format';

import type { Expiry, ExpiryStatus } from './expiry';
import type { ShelfItem } from './types';

const MAX_COUNTED_DAYS = 60;
const MEAN_DAYS_PER_MONTH = 30.44;

export const EXPIRY_COLORS = {
  fresh: 'success',
  expiringSoon: 'warning',
  expired: 'danger',
} as const satisfies Record<ExpiryStatus, ColorToken>;

/** "5 months left", "Use within 12 days", "Expires today" or "Expired". */
export function formatTimeLeft({ daysLeft }: Expiry): string {
  if (daysLeft < 0) return t('shelf.expiry.expired');
  if (daysLeft === 0) return t('shelf.expiry.lastDay');
  if (daysLeft <= MAX_COUNTED_DAYS) return t('shelf.expiry.daysLeft', { count: daysLeft });
  return t('shelf.expiry.monthsLeft', { count: Math.round(daysLeft / MEAN_DAYS_PER_MONTH) });
}

/** "Expires 9 Jul 2027" or "Expired 9 Jul 2026". */
export function formatExpiryDate({ date, status }: Expiry): string {
  const key = status === 'expired' ? 'expiredOn' : 'expiresOn';
  return t(`shelf.expiry.${key}`, { date: formatDate(date) });
}

/** The time left, or the reason why `item` has no expiry. */
export function describeFreshness(
  item: ShelfItem,
  expiry: Expiry | null,
): { label: string; color: ColorToken } {
  if (expiry) return { label: formatTimeLeft(expiry), color: EXPIRY_COLORS[expiry.status] };
  const key = item.openedAt === null ? 'notOpened' : 'noPeriod';
  return { label: t(`shelf.expiry.${key}`), color: 'textSecondary' };
}
