import { createSlice, type PayloadAction, type UnknownAction } from '@reduxjs/toolkit';

import { sessionEnded } from './session';

interface Toast {
  message: string;
  /** Shows an Undo button that dispatches this action. */
  undoAction?: UnknownAction;
}

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null as Toast | null,
  reducers: {
    showToast: (_, { payload }: PayloadAction<Toast>) => payload,
    hideToast: () => null,
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => null),
  selectors: { selectToast: (state) => state },
});

export const { showToast, hideToast } = toastSlice.actions;
export const { selectToast } = toastSlice.selectors;
