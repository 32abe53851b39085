import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { api } from '@/api/generated/api';

/** The latest `UserProfile.historyDeletedAt` for which this device has erased its copies. */
export const historyErasureSlice = createSlice({
  name: 'historyErasure',
  initialState: null as string | null,
  reducers: {
    historyErased: (_, { payload: deletedAt }: PayloadAction<string>) => deletedAt,
  },
  selectors: { selectErasedUntil: (state) => state },
});

export const { historyErased } = historyErasureSlice.actions;
export const { selectErasedUntil } = historyErasureSlice.selectors;

/** Matches a deletion of the history, on this device or on another. */
export const isHistoryDeleted = isAnyOf(api.endpoints.deleteHistory.matchFulfilled, historyErased);
