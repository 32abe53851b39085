import type { Tier } from '@/api/generated/api';

export const TIERS = ['free', 'pro', 'max'] as const satisfies readonly Tier[];

export function isHigherTier(tier: Tier, otherTier: Tier): boolean {
  return TIERS.indexOf(tier) > TIERS.indexOf(otherTier);
}
