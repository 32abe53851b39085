import { useState } from 'react';

import type { BillingPeriod, EntitlementDetails, Tier } from '@/api/generated/api';
import { useIsOnline } from '@/state/device';

import { useBilling, useGetOffersQuery } from '../billingApi';
import { findOtherStore } from './offers';

export type PlanSelection = ReturnType<typeof usePlanSelection>;

/** `selectedOffer` is undefined while nothing can be bought on this device. */
export function usePlanSelection(entitlement: EntitlementDetails, initialTier: Tier) {
  const { data: offers, isError: hasLoadFailed, refetch: reloadOffers } = useGetOffersQuery();
  const [tier, setTier] = useState(initialTier);
  const [period, setPeriod] = useState<BillingPeriod>(
    entitlement.period === 'annual' ? 'annual' : 'monthly',
  );
  const isOnline = useIsOnline();
  const otherStore = findOtherStore(entitlement, useBilling().store);
  const selectedOffer =
    isOnline && !otherStore
      ? offers?.find((offer) => offer.tier === tier && offer.period === period)
      : undefined;

  return {
    entitlement,
    offers,
    selectedOffer,
    period,
    otherStore,
    hasLoadFailed,
    reloadOffers,
    setTier,
    setPeriod,
  };
}
