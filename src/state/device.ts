import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

import { baseApi } from '@/api/baseApi';
import { queryFinished } from '@/api/offlineQuery';

import { sessionEnded } from './session';
import type { AppThunk } from './thunks';

const { onFocus, onOnline } = baseApi.internalActions;

export const deviceSlice = createSlice({
  name: 'device',
  initialState: { isOnline: true, staleUrls: [] as string[], hasUnsavedChanges: false },
  reducers: {
    connectivityChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isOnline = isOnline;
    },
    saveFinished(state, { payload: isSaved }: PayloadAction<boolean>) {
      state.hasUnsavedChanges = !isSaved;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(queryFinished, (state, { payload: { url, isStale } }) => {
        state.staleUrls = state.staleUrls.filter((staleUrl) => staleUrl !== url);
        if (isStale) state.staleUrls.push(url);
      })
      // After each of these, every query is sent again.
      .addMatcher(isAnyOf(onFocus, onOnline, sessionEnded), (state) => {
        state.staleUrls = [];
      }),
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectHasStaleResponses: (state) => state.staleUrls.length > 0,
    selectHasUnsavedChanges: (state) => state.hasUnsavedChanges,
  },
});

export const { connectivityChanged, saveFinished } = deviceSlice.actions;
export const { selectIsOnline, selectHasStaleResponses, selectHasUnsavedChanges } =
  deviceSlice.selectors;

export function useIsOnline(): boolean {
  return useSelector(selectIsOnline);
}

/** Waits until the persisted slices are written. Resolves to false if a write failed. */
export function saveChanges(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { storage }) => storage.saveChanges();
}
