import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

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
