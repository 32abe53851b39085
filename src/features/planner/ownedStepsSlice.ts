import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { api } from '@/api/generated/api';
import { isHistoryDeleted } from '@/features/settings/historyErasureSlice';

/** The ids of the products that the user already has, by plan id. Stored on the device only. */
type OwnedStepsState = Record<string, string[]>;

const initialState: OwnedStepsState = {};
const NO_PRODUCT_IDS: readonly string[] = [];

export const ownedStepsSlice = createSlice({
  name: 'ownedSteps',
  initialState,
  reducers: {
    ownershipToggled(state, { payload }: PayloadAction<{ planId: string; productId: string }>) {
      const ownedIds = state[payload.planId] ?? [];
      state[payload.planId] = ownedIds.includes(payload.productId)
        ? ownedIds.filter((id) => id !== payload.productId)
        : [...ownedIds, payload.productId];
    },
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(api.endpoints.deletePlan.matchFulfilled, (state, { meta }) => {
        delete state[meta.arg.originalArgs.planId];
      })
      .addMatcher(isHistoryDeleted, () => initialState),
  selectors: {
    selectOwnedProductIds: (state, planId: string) => state[planId] ?? NO_PRODUCT_IDS,
  },
});

export const { ownershipToggled } = ownedStepsSlice.actions;
export const { selectOwnedProductIds } = ownedStepsSlice.selectors;

export interface OwnedStepsRootState {
  ownedSteps: OwnedStepsState;
}
