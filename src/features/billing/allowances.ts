import type { Allowance, EntitlementDetails, Resource } from '@/api/generated/api';

function hasPassed(timestamp: string | null, now: number): boolean {
  return timestamp !== null && Date.parse(timestamp) <= now;
}

function expireEntitlement(entitlement: EntitlementDetails): EntitlementDetails {
  return {
    ...entitlement,
    tier: 'free',
    period: 'none',
    status: 'expired',
    isInGracePeriod: false,
    pendingProduct: null,
    allowances: entitlement.limits
      .filter(({ tier }) => tier === 'free')
      .map(({ tier, ...limit }) => ({
        ...limit,
        remaining: entitlement.usedTrials.includes(limit.resource) ? 0 : limit.limit,
        resetsAt: null,
      })),
  };
}

/**
 * Applies the expiry and the resets that have passed since the server sent `entitlement`.
 * A subscription that was set to renew is assumed to have renewed.
 */
export function projectEntitlement(
  entitlement: EntitlementDetails,
  now: number,
): EntitlementDetails {
  const willExpire = entitlement.status === 'cancelled_active' || entitlement.isInGracePeriod;
  if (willExpire && hasPassed(entitlement.activeUntil, now)) return expireEntitlement(entitlement);
  return {
    ...entitlement,
    allowances: entitlement.allowances.map((allowance) =>
      hasPassed(allowance.resetsAt, now)
        ? { ...allowance, remaining: allowance.limit, resetsAt: null }
        : allowance,
    ),
  };
}

/** `localCount` is usage that only this device knows: queued captures or shelf items. */
export function findAllowance(
  entitlement: EntitlementDetails | undefined,
  resource: Resource,
  localCount = 0,
): Allowance | undefined {
  const allowance = entitlement?.allowances.find((item) => item.resource === resource);
  if (!allowance || allowance.remaining === null) return allowance;
  return { ...allowance, remaining: Math.max(allowance.remaining - localCount, 0) };
}
