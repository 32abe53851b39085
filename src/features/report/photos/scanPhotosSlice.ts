import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { millisecondsInDay } from 'date-fns/constants';

import { isNotFound } from '@/api/errors';
import { api } from '@/api/generated/api';

export interface ScanPhoto {
  scanId: string;
  capturedAt: string;
  /** Of the uploaded photo. */
  isMirrored: boolean;
  /** The `FileStore` area of both paths. */
  area: 'recentScanPhotos' | 'keptScanPhotos';
  /** The uploaded photo while `overlayPath` is null, and the face crop afterwards. */
  imagePath: string;
  overlayPath: string | null;
  /** Fetching the findings or writing a file failed. Clearing it starts another attempt. */
  hasFailed?: boolean;
}

const initialState = {
  isKeepingPhotos: false,
  hasSeenOffer: false,
  photos: [] as ScanPhoto[],
};

type ScanPhotosState = typeof initialState;

function removePhoto(state: ScanPhotosState, scanId: string): void {
  state.photos = state.photos.filter((photo) => photo.scanId !== scanId);
}

/** The photos that this device may hold. `syncScanPhotos` deletes the files of all others. */
export const scanPhotosSlice = createSlice({
  name: 'scanPhotos',
  initialState,
  reducers: {
    photoAdded(state, { payload: photo }: PayloadAction<ScanPhoto>) {
      removePhoto(state, photo.scanId);
      state.photos.push(photo);
    },
    photoUpdated(state, { payload: photo }: PayloadAction<ScanPhoto>) {
      state.photos = state.photos.map((item) => (item.scanId === photo.scanId ? photo : item));
    },
    photoRemoved: (state, { payload: scanId }: PayloadAction<string>) => removePhoto(state, scanId),
    /** The payload is the time at which the history was deleted, possibly on another device. */
    earlierPhotosRemoved(state, { payload: deletedAt }: PayloadAction<string>) {
      state.photos = state.photos.filter(
        ({ capturedAt }) => Date.parse(capturedAt) > Date.parse(deletedAt),
      );
    },
    failedPhotosRetried(state) {
      for (const photo of state.photos) delete photo.hasFailed;
    },
    overduePhotosRemoved(state, { payload: nowMs }: PayloadAction<number>) {
      if (state.isKeepingPhotos) return;
      // The absolute age also expires a photo after the clock is set back.
      state.photos = state.photos.filter(
        ({ capturedAt }) => Math.abs(nowMs - Date.parse(capturedAt)) < millisecondsInDay,
      );
    },
    reportClosed(state, { payload: scanId }: PayloadAction<string>) {
      if (state.photos.some((photo) => photo.scanId === scanId && photo.overlayPath)) {
        state.hasSeenOffer = true;
      }
      if (!state.isKeepingPhotos) removePhoto(state, scanId);
    },
    keepingChosen(state, { payload: isKeepingPhotos }: PayloadAction<boolean>) {
      if (state.isKeepingPhotos && !isKeepingPhotos) state.photos = [];
      state.isKeepingPhotos = isKeepingPhotos;
      state.hasSeenOffer = true;
    },
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(api.endpoints.deleteScan.matchFulfilled, (state, { meta }) =>
        removePhoto(state, meta.arg.originalArgs.scanId),
      )
      .addMatcher(api.endpoints.deleteScan.matchRejected, (state, { meta, payload }) => {
        if (isNotFound(payload)) removePhoto(state, meta.arg.originalArgs.scanId);
      })
      .addMatcher(api.endpoints.getScan.matchRejected, (state, { meta, payload }) => {
        if (isNotFound(payload)) removePhoto(state, meta.arg.originalArgs.scanId);
      })
      .addMatcher(api.endpoints.deleteHistory.matchFulfilled, (state) => {
        state.photos = [];
      }),
  selectors: {
    selectScanPhotos: (state) => state.photos,
    selectIsKeepingPhotos: (state) => state.isKeepingPhotos,
    selectHasSeenOffer: (state) => state.hasSeenOffer,
  },
});

export const {
  photoAdded,
  photoUpdated,
  photoRemoved,
  earlierPhotosRemoved,
  failedPhotosRetried,
  overduePhotosRemoved,
  reportClosed,
  keepingChosen,
} = scanPhotosSlice.actions;
export const { selectScanPhotos, selectIsKeepingPhotos, selectHasSeenOffer } =
  scanPhotosSlice.selectors;
