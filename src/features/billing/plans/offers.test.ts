import { TEST_OFFERS } from '@test-support/billingStore';
import { buildEntitlement } from '@test-support/entitlements';

import { classifyPlanChange, computeAnnualSavingPercent } from './offers';

const [proMonthly, proAnnual, maxMonthly] = TEST_OFFERS;

test.each([
  ['free', 'subscribe', maxMonthly],
  ['pro', 'upgrade', maxMonthly],
  ['pro', 'current', proMonthly],
  ['pro', 'switch', proAnnual],
  ['max', 'switch', proMonthly],
] as const)('a change from %s is classified as %s', (tier, expectedChange, offer) => {
  expect(classifyPlanChange(buildEntitlement(tier), offer)).toBe(expectedChange);
});

test('a pending downgrade is not offered again', () => {
  const entitlement = { ...buildEntitlement('max'), pendingProduct: proMonthly };

  expect(classifyPlanChange(entitlement, proMonthly)).toBe('scheduled');
});

test('the advertised annual saving is the smallest of the tiers', () => {
  expect(computeAnnualSavingPercent(TEST_OFFERS)).toBe(25);
});

test('no saving is advertised without a monthly price', () => {
  expect(computeAnnualSavingPercent([proAnnual])).toBe(0);
});
