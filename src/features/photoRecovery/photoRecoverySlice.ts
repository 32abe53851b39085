import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Photo } from '@/services/photoPicker';

interface Route {
  pathname: string;
  params: Record<string, string | string[]>;
}

interface PhotoRecoveryState {
  /** The last focused screen that can open the picker. */
  route: Route | null;
  /** A recovered photo that the screen at `route` has not received yet. */
  photo: Photo | null;
}

const initialState: PhotoRecoveryState = { route: null, photo: null };

export const photoRecoverySlice = createSlice({
  name: 'photoRecovery',
  initialState,
  reducers: {
    pickerScreenFocused(state, { payload: route }: PayloadAction<Route>) {
      state.route = route;
    },
    photoRecovered(state, { payload: photo }: PayloadAction<Photo>) {
      state.photo = photo;
    },
    photoDelivered(state) {
      state.photo = null;
    },
  },
  selectors: {
    selectPickerRoute: (state) => state.route,
    selectRecoveredPhoto: (state) => state.photo,
  },
});

export const { pickerScreenFocused, photoRecovered, photoDelivered } = photoRecoverySlice.actions;
export const { selectPickerRoute, selectRecoveredPhoto } = photoRecoverySlice.selectors;
