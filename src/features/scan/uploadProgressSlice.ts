import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { captureStateChanged } from './captureQueueSlice';

interface UploadProgress {
  captureId: string;
  /** From 0 to 1. */
  fraction: number;
}

/** The upload in flight. It is not persisted, because a restart ends it. */
export const uploadProgressSlice = createSlice({
  name: 'uploadProgress',
  initialState: null as UploadProgress | null,
  reducers: { uploadProgressed: (_, { payload }: PayloadAction<UploadProgress>) => payload },
  extraReducers: (builder) => builder.addCase(captureStateChanged, () => null),
  selectors: { selectUploadProgress: (state) => state },
});

export const { uploadProgressed } = uploadProgressSlice.actions;
export const { selectUploadProgress } = uploadProgressSlice.selectors;
