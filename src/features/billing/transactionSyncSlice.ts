import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const transactionSyncSlice = createSlice({
  name: 'transactionSync',
  initialState: { failedSyncCount: 0 },
  reducers: {
    /** `isComplete` is false if a store transaction may still be unknown to the server. */
    syncFinished(state, { payload }: PayloadAction<{ isComplete: boolean }>) {
      state.failedSyncCount = payload.isComplete ? 0 : state.failedSyncCount + 1;
    },
  },
  selectors: { selectFailedSyncCount: (state) => state.failedSyncCount },
});

export const { syncFinished } = transactionSyncSlice.actions;
export const { selectFailedSyncCount } = transactionSyncSlice.selectors;
