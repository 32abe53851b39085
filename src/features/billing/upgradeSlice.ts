import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiError } from '@/api/errors';
import type { Allowance, EntitlementDetails } from '@/api/generated/api';
import { sessionEnded } from '@/state/session';

import { findAllowance } from './allowances';

interface UpgradeState {
  /** The allowance that ran out. The upgrade sheet is open while it is set. */
  exhaustedAllowance: Allowance | null;
  /** True if a purchase closed the sheet. */
  wasLimitLifted: boolean;
}

const initialState: UpgradeState = { exhaustedAllowance: null, wasLimitLifted: false };

export const upgradeSlice = createSlice({
  name: 'upgrade',
  initialState,
  reducers: {
    quotaExceeded: (_, { payload: error }: PayloadAction<ApiError>) => ({
      ...initialState,
      exhaustedAllowance: error.code === 'quota_exceeded' ? (error.body as Allowance) : null,
    }),
    upgradeRequested: (_, { payload: exhaustedAllowance }: PayloadAction<Allowance>) => ({
      ...initialState,
      exhaustedAllowance,
    }),
    upgradeDismissed: () => initialState,
    purchaseRecorded(state, { payload: entitlement }: PayloadAction<EntitlementDetails>) {
      if (!state.exhaustedAllowance) return state;
      const allowance = findAllowance(entitlement, state.exhaustedAllowance.resource);
      const isLifted =
        allowance?.limit !== state.exhaustedAllowance.limit && allowance?.remaining !== 0;
      return isLifted ? { exhaustedAllowance: null, wasLimitLifted: true } : state;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
  selectors: { selectUpgradeState: (state) => state },
});

export const { quotaExceeded, upgradeRequested, upgradeDismissed, purchaseRecorded } =
  upgradeSlice.actions;
export const { selectUpgradeState } = upgradeSlice.selectors;
