import { buildShelfItem } from '@test-support/shelfItems';

import { findNextExpiry, formatIsoDate, getExpiry } from './expiry';
import { formatTimeLeft } from './expiryDisplay';

const NOW = new Date('2027-01-09T15:00');

test.each([
  ['a mid-month date', '2027-01-09', 6, '2027-07-09'],
  ['the end of a shorter month', '2026-08-31', 6, '2027-02-28'],
  ['the end of a 30-day month', '2027-01-31', 3, '2027-04-30'],
  ['February of a leap year', '2027-08-31', 6, '2028-02-29'],
  ['a year after a leap day', '2024-02-29', 12, '2025-02-28'],
])('expiry is the opened date plus the period: %s', (_, openedAt, paoMonths, expectedDate) => {
  expect(formatIsoDate(getExpiry({ openedAt, paoMonths }, NOW)!.date)).toBe(expectedDate);
});

test.each([
  { openedAt: null, paoMonths: 6 },
  { openedAt: '2027-01-09', paoMonths: null },
])('there is no expiry for %j', (item) => {
  expect(getExpiry(item, NOW)).toBeNull();
});

test.each([
  ['2027-01-09', '6 months left', 'fresh'],
  ['2026-08-09', 'Use within 31 days', 'fresh'],
  ['2026-07-21', 'Use within 12 days', 'expiringSoon'],
  ['2026-07-10', 'Use by tomorrow', 'expiringSoon'],
  ['2026-07-09', 'Expires today', 'expiringSoon'],
  ['2026-07-08', 'Expired', 'expired'],
])('a 6-month item opened on %s reads "%s" and is %s', (openedAt, label, status) => {
  const expiry = getExpiry({ openedAt, paoMonths: 6 }, NOW)!;

  expect([formatTimeLeft(expiry), expiry.status]).toEqual([label, status]);
});

test.each([
  ['2027-01-09', 1],
  ['2026-12-09', 0.5],
  ['2020-01-01', 0],
])('a 2-month item opened on %s has the fraction %d left', (openedAt, expectedFraction) => {
  expect(getExpiry({ openedAt, paoMonths: 2 }, NOW)?.fractionLeft).toBe(expectedFraction);
});

describe('findNextExpiry', () => {
  const expired = buildShelfItem('expired', { openedAt: '2026-01-01', paoMonths: 6 });
  const soon = buildShelfItem('soon', { openedAt: '2026-08-01', paoMonths: 6 });
  const later = buildShelfItem('later', { openedAt: '2026-12-01', paoMonths: 6 });

  test('returns the earliest item that has not expired', () => {
    expect(findNextExpiry([later, expired, soon], NOW)?.item).toBe(soon);
  });

  test('returns an item that expired within a week before one that is in date', () => {
    const recent = buildShelfItem('recent', { openedAt: '2026-07-02', paoMonths: 6 });

    expect(findNextExpiry([soon, recent], NOW)?.item).toBe(recent);
  });

  test('returns an expired item if no other has an expiry', () => {
    expect(findNextExpiry([buildShelfItem('unopened'), expired], NOW)?.item).toBe(expired);
  });
});
