import { skipToken } from '@reduxjs/toolkit/query';
import { router } from 'expo-router';
import { useSelector, useStore } from 'react-redux';

import { api, type ProductType, type Zone } from '@/api/generated/api';

import type { PrefillParams } from './form/prefill';
import { openShelfItem } from './navigation';
import { getIngredientLists, selectItemByReportId, type ShelfRootState } from './shelfSlice';
import type { Placement, PlanLink } from './types';
import { useShelfQuotaGate } from './useShelfQuotaGate';

export interface ShelfPrefill extends Partial<PlanLink> {
  name?: string;
  productReportId?: string;
  /** A whole ingredient list. A loaded report's own lists replace this and `irritantNames`. */
  ingredientNames?: readonly string[];
  irritantNames?: readonly string[];
  productType?: ProductType;
  zones?: readonly Zone[];
  slots?: Placement;
}

/**
 * Returns a function that opens the prefilled form, after the upgrade sheet if the shelf is full.
 * If the shelf already has an item for `productReportId`, it opens that item instead.
 */
export function useAddToShelf(): (prefill: ShelfPrefill) => void {
  const store = useStore<never>();
  const runWithQuota = useShelfQuotaGate();

  return ({ zones = [], ...prefill }) => {
    const existingItem = selectItemByReportId(store.getState(), prefill.productReportId);
    if (existingItem) return openShelfItem(existingItem.id);

    const reportId = prefill.productReportId;
    const selectReport = api.endpoints.getProductReport.select(reportId ? { reportId } : skipToken);
    const report = selectReport(store.getState()).data;
    const { ingredientNames = [], irritantNames = [] } = report
      ? getIngredientLists(report)
      : prefill;
    const params: PrefillParams = {
      ...prefill,
      ingredientNames: JSON.stringify(ingredientNames),
      irritantNames: JSON.stringify(irritantNames),
      zones: JSON.stringify(zones),
    };
    void runWithQuota(() => router.navigate({ pathname: '/shelf-item/new', params }));
  };
}

export function useIsOnShelf(productReportId: string): boolean {
  return useSelector(
    (state: ShelfRootState) => selectItemByReportId(state, productReportId) !== undefined,
  );
}
