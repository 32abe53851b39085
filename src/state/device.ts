import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

import type { AppThunk } from './thunks';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { isOnline: true, hasUnsavedChanges: false },
  reducers: {
    connectivityChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isOnline = isOnline;
    },
    saveFinished(state, { payload: isSaved }: PayloadAction<boolean>) {
      state.hasUnsavedChanges = !isSaved;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectHasUnsavedChanges: (state) => state.hasUnsavedChanges,
  },
});

export const { connectivityChanged, saveFinished } = deviceSlice.actions;
export const { selectIsOnline, selectHasUnsavedChanges } = deviceSlice.selectors;

export function useIsOnline(): boolean {
  return useSelector(selectIsOnline);
}

/** Waits until the persisted slices are written. Resolves to false if a write failed. */
export function saveChanges(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { storage }) => storage.saveChanges();
}
