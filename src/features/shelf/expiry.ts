import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { ShelfItem } from './types';

const EXPIRING_SOON_DAYS = 30;
const RECENTLY_EXPIRED_DAYS = 7;

export type ExpiryStatus = 'fresh' | 'expiringSoon' | 'expired';

export interface Expiry {
  /** The start of the last local day on which the item is in date. */
  date: Date;
  /** 0 on `date`, and negative after it. */
  daysLeft: number;
  /** The part of the period after opening that remains, from 0 to 1. */
  fractionLeft: number;
  status: ExpiryStatus;
}

interface ExpiringItem {
  item: ShelfItem;
  expiry: Expiry;
}

export function formatIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

function getExpiryStatus(daysLeft: number): ExpiryStatus {
  if (daysLeft < 0) return 'expired';
  return daysLeft <= EXPIRING_SOON_DAYS ? 'expiringSoon' : 'fresh';
}

/** Returns null unless both `openedAt` and `paoMonths` are set. */
export function getExpiry(
  { openedAt, paoMonths }: Pick<ShelfItem, 'openedAt' | 'paoMonths'>,
  now: Date,
): Expiry | null {
  if (openedAt === null || paoMonths === null) return null;
  const openedDate = parseISO(openedAt);
  const date = addMonths(openedDate, paoMonths);
  const daysLeft = differenceInCalendarDays(date, now);
  const periodDays = differenceInCalendarDays(date, openedDate);
  const fractionLeft = Math.min(Math.max(daysLeft / periodDays, 0), 1);
  return { date, daysLeft, fractionLeft, status: getExpiryStatus(daysLeft) };
}

/** The items that have an expiry, earliest first. */
export function sortByExpiry(items: readonly ShelfItem[], now: Date): ExpiringItem[] {
  return items
    .flatMap((item) => {
      const expiry = getExpiry(item, now);
      return expiry ? { item, expiry } : [];
    })
    .sort((first, second) => first.expiry.daysLeft - second.expiry.daysLeft);
}

/** The earliest item that is in date or recently expired or, failing that, the last to expire. */
export function findNextExpiry(items: readonly ShelfItem[], now: Date): ExpiringItem | undefined {
  const expiringItems = sortByExpiry(items, now);
  return (
    expiringItems.find(({ expiry }) => expiry.daysLeft >= -RECENTLY_EXPIRED_DAYS) ??
    expiringItems.at(-1)
  );
}
