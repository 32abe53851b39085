import type { EntitlementDetails, Store } from '@/api/generated/api';
import { isHigherTier } from '@/services/billing/tiers';
import type { Offer } from '@/services/billing/types';

const MONTHS_PER_YEAR = 12;

type PlanChange = 'subscribe' | 'upgrade' | 'switch' | 'scheduled' | 'current';

/** An `upgrade` applies at once, and a `switch` at the next renewal. */
export function classifyPlanChange(entitlement: EntitlementDetails, offer: Offer): PlanChange {
  if (entitlement.tier === 'free') return 'subscribe';
  if (isHigherTier(offer.tier, entitlement.tier)) return 'upgrade';
  if (offer.tier === entitlement.tier && offer.period === entitlement.period) return 'current';
  return offer.id === entitlement.pendingProduct?.id ? 'scheduled' : 'switch';
}

/** Returns the whole percentage that every annual offer saves at least, or 0. */
export function computeAnnualSavingPercent(offers: readonly Offer[]): number {
  const percentages = offers.flatMap((annual) => {
    const monthly = offers.find(({ tier, period }) => tier === annual.tier && period === 'monthly');
    if (annual.period !== 'annual' || !monthly) return [];
    return Math.floor(100 - (100 * annual.amount) / (monthly.amount * MONTHS_PER_YEAR));
  });
  return percentages.length === 0 ? 0 : Math.max(Math.min(...percentages), 0);
}

/** Returns the store that bills the active plan, if buying in `deviceStore` would bill it twice. */
export function findOtherStore(entitlement: EntitlementDetails, deviceStore: Store): Store | null {
  return entitlement.tier !== 'free' && entitlement.store !== deviceStore
    ? entitlement.store
    : null;
}
