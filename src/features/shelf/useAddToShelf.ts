import { router } from 'expo-router';
import { useSelector, useStore } from 'react-redux';

import { findActiveIngredients } from '@/features/ingredients/activeIngredients';

import type { PrefillParams } from './form/prefill';
import { openShelfItem } from './navigation';
import { selectItemByReportId, type ShelfRootState } from './shelfSlice';
import type { Placement } from './types';
import { useShelfQuotaGate } from './useShelfQuotaGate';

export interface ShelfPrefill {
  name?: string;
  productReportId?: string;
  /** A whole ingredient list. Only its active ingredients are kept. */
  ingredientNames?: readonly string[];
  slots?: Placement;
}

/**
 * Returns a function that opens the prefilled form, after the upgrade sheet if the shelf is full.
 * If the shelf already has an item for `productReportId`, it opens that item instead.
 */
export function useAddToShelf(): (prefill: ShelfPrefill) => void {
  const store = useStore<ShelfRootState>();
  const runWithQuota = useShelfQuotaGate();

  return ({ ingredientNames = [], ...prefill }) => {
    const existingItem = selectItemByReportId(store.getState(), prefill.productReportId);
    if (existingItem) return openShelfItem(existingItem.id);

    const activeIngredients = JSON.stringify(findActiveIngredients(ingredientNames));
    const params: PrefillParams = { ...prefill, activeIngredients };
    void runWithQuota(() => router.navigate({ pathname: '/shelf-item/new', params }));
  };
}

export function useIsOnShelf(productReportId: string): boolean {
  return useSelector(
    (state: ShelfRootState) => selectItemByReportId(state, productReportId) !== undefined,
  );
}
