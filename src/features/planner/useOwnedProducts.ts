import { weakMapMemoize } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

import type { PlanSummary } from '@/api/generated/api';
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

/** Every row of a plan calls the hook, and they share one result. */
const getCoveringItems = weakMapMemoize(
  (plan: PlanSummary, items: readonly ShelfItem[], todayMs: number) =>
    findCoveringItems(plan, items, new Date(todayMs)),
);

/** A product is owned if a shelf item covers it or the user has ticked it. */
export function useOwnedProducts(plan: PlanSummary) {
  const dispatch = useAppDispatch();
  const { id: planId, products, budget } = plan;
  const tickedIds = useSelector((state: OwnedStepsRootState) =>
    selectOwnedProductIds(state, planId),
  );
  const coveringItems = getCoveringItems(plan, useSelector(selectShelfItems), useToday().getTime());
  const isOwned = (productId: string) =>
    coveringItems.has(productId) || tickedIds.includes(productId);
  const missingProducts = products.filter(({ id }) => !isOwned(id));
  const remainingCost = sumAmounts(missingProducts.map(({ estPrice }) => estPrice));
  return {
    coveringItems,
    isOwned,
    ownedCount: products.length - missingProducts.length,
    remainingCost,
    remainingOverBudget: Math.max(sumAmounts([remainingCost, -budget]), 0),
    toggleOwnership: (productId: string) => dispatch(ownershipToggled({ planId, productId })),
  };
}
