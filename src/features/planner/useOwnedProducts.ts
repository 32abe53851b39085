import { weakMapMemoize } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

import {
  useGetProfileQuery,
  type AvoidFilter,
  type Plan,
  type PlanSummary,
  type UserProfile,
} from '@/api/generated/api';
import { useAvoidFilters } from '@/features/ingredients/avoidFilters';
import { selectShelfItems } from '@/features/shelf/shelfSlice';
import type { ShelfItem } from '@/features/shelf/types';
import { useToday } from '@/hooks/clock';
import { useAppDispatch } from '@/state/thunks';

import {
  ownershipToggled,
  selectOwnedProductIds,
  type OwnedStepsRootState,
} from './ownedStepsSlice';
import { sumAmounts } from './prices';
import { findCoveringItems } from './shelfCoverage';
import { findSkipReasons } from './skippedSteps';

/** Every row of a plan calls the hook, and they share one result. */
const matchPlan = weakMapMemoize(
  (
    plan: Plan | PlanSummary,
    items: readonly ShelfItem[],
    profile: UserProfile | undefined,
    avoidFilters: readonly AvoidFilter[],
    todayMs: number,
  ) => {
    const coveringItems = findCoveringItems(plan, items, new Date(todayMs));
    const skipReasons = findSkipReasons(plan, items, coveringItems, profile, avoidFilters);
    return { coveringItems, skipReasons };
  },
);

/**
 * A product is owned if a shelf item covers it or the user has ticked it. A skipped product counts
 * as neither owned nor missing.
 */
export function useOwnedProducts(plan: Plan | PlanSummary) {
  const dispatch = useAppDispatch();
  const { id: planId, products, budget } = plan;
  const tickedIds = useSelector((state: OwnedStepsRootState) =>
    selectOwnedProductIds(state, planId),
  );
  const items = useSelector(selectShelfItems);
  const { data: profile } = useGetProfileQuery();
  const { filters: avoidFilters } = useAvoidFilters();
  const todayMs = useToday().getTime();
  const { coveringItems, skipReasons } = matchPlan(plan, items, profile, avoidFilters, todayMs);
  const isOwned = (productId: string) =>
    coveringItems.has(productId) || tickedIds.includes(productId);
  const neededProducts = products.filter(({ id }) => !skipReasons.has(id));
  const missingProducts = neededProducts.filter(({ id }) => !isOwned(id));
  const remainingCost = sumAmounts(missingProducts.map(({ estPrice }) => estPrice));
  return {
    coveringItems,
    skipReasons,
    isOwned,
    neededCount: neededProducts.length,
    ownedCount: neededProducts.length - missingProducts.length,
    remainingCost,
    remainingOverBudget: Math.max(sumAmounts([remainingCost, -budget]), 0),
    toggleOwnership: (productId: string) => dispatch(ownershipToggled({ planId, productId })),
  };
}
