import type { Resource, Tier } from '@/api/generated/api';
import { buildEntitlement, TEST_RESET_TIME } from '@test-support/entitlements';

import { formatAllowance } from './allowanceLabel';
import { findAllowance, projectEntitlement } from './allowances';

const RESET_TIME = Date.parse(TEST_RESET_TIME);

describe('projectEntitlement', () => {
  const exhaustedMax = buildEntitlement('max', { plan: 0 });

  test('keeps usage before the reset time', () => {
    const projected = projectEntitlement(exhaustedMax, RESET_TIME - 1);

    expect(findAllowance(projected, 'plan')?.remaining).toBe(0);
  });

  test('restores the allowance at the reset time', () => {
    const projected = projectEntitlement(exhaustedMax, RESET_TIME);

    expect(findAllowance(projected, 'plan')?.remaining).toBe(20);
  });

  test('never restores a free try', () => {
    const projected = projectEntitlement(buildEntitlement('free', { plan: 0 }), RESET_TIME);

    expect(findAllowance(projected, 'plan')?.remaining).toBe(0);
  });

  test('a used free try stays used after a cancelled plan ends', () => {
    const projected = projectEntitlement(
      { ...exhaustedMax, status: 'cancelled_active', usedTrials: ['product_scan'] },
      RESET_TIME,
    );

    expect(findAllowance(projected, 'product_scan')?.remaining).toBe(0);
    expect(findAllowance(projected, 'plan')?.remaining).toBe(1);
  });

  test('applies the Free limits after a cancelled plan ends', () => {
    const projected = projectEntitlement(
      { ...exhaustedMax, status: 'cancelled_active' },
      RESET_TIME,
    );

    expect(projected.tier).toBe('free');
    expect(findAllowance(projected, 'shelf_item')).toMatchObject({ limit: 1, upgradeTier: 'pro' });
  });
});

test('a shelf that is over its limit after a downgrade has nothing left', () => {
  expect(findAllowance(buildEntitlement('free'), 'shelf_item', 6)?.remaining).toBe(0);
});

test.each<[Tier, Resource, number, string]>([
  ['max', 'product_scan', 1, '59 of 60 left'],
  ['max', 'scan', 3, 'Unlimited scans'],
  ['free', 'plan', 0, '1 free try'],
  ['free', 'plan', 1, 'Free try used'],
  ['free', 'scan', 0, '1 scan left today'],
  ['free', 'scan', 1, 'No scans left today'],
])('%s %s with %d used reads "%s"', (tier, resource, usedCount, expectedLabel) => {
  const allowance = findAllowance(buildEntitlement(tier), resource, usedCount);

  expect(formatAllowance(allowance!)).toBe(expectedLabel);
});
