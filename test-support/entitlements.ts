import type { EntitlementDetails, Resource, Tier, TierLimit } from '@/api/generated/api';
import { TIERS } from '@/services/billing/tiers';

export const TEST_RESET_TIME = '2099-02-09T12:00:00Z';

type LimitCell = [TierLimit['limit'], TierLimit['window']?, TierLimit['upgradeTier']?];

const LIMIT_CELLS: Record<Resource, Record<Tier, LimitCell>> = {
  scan: { free: [1, 'day', 'pro'], pro: [null], max: [null] },
  product_scan: { free: [1, 'lifetime', 'pro'], pro: [30, 'month', 'max'], max: [60, 'month'] },
  plan: { free: [1, 'lifetime', 'pro'], pro: [10, 'month', 'max'], max: [20, 'month'] },
  shelf_item: { free: [1, null, 'pro'], pro: [null], max: [null] },
  deep_research: { free: [0, null, 'max'], pro: [0, null, 'max'], max: [null] },
};

const LIMITS = TIERS.flatMap((tier) =>
  (Object.keys(LIMIT_CELLS) as Resource[]).map((resource): TierLimit => {
    const [limit, window = null, upgradeTier = null] = LIMIT_CELLS[resource][tier];
    return { tier, resource, limit, window, upgradeTier };
  }),
);

/** Builds a `GET /entitlement` response for a test's mock server. */
export function buildEntitlement(
  tier: Tier,
  remainingCounts: Partial<Record<Resource, number>> = {},
): EntitlementDetails {
  const isPaid = tier !== 'free';
  return {
    tier,
    period: isPaid ? 'monthly' : 'none',
    status: 'active',
    activeUntil: isPaid ? TEST_RESET_TIME : null,
    isInGracePeriod: false,
    store: isPaid ? 'app_store' : null,
    pendingProduct: null,
    allowances: LIMITS.filter((limit) => limit.tier === tier).map(({ tier: _, ...limit }) => ({
      ...limit,
      remaining: remainingCounts[limit.resource] ?? limit.limit,
      resetsAt: limit.window === 'day' || limit.window === 'month' ? TEST_RESET_TIME : null,
    })),
    limits: LIMITS,
    usedTrials: [],
  };
}
