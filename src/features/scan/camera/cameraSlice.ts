import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CameraProfile } from '@/services/capture/types';

interface CameraState {
  profile: CameraProfile;
  /** The number of this camera's photos that the server refused for blur. */
  blurCount: number;
}

const initialState: CameraState = {
  profile: { optics: null, canChangeSize: true },
  blurCount: 0,
};

/** What the app has learned about this phone's front camera. It is shared by all accounts. */
export const cameraSlice = createSlice({
  name: 'camera',
  initialState,
  reducers: {
    cameraProfileChanged(state, { payload }: PayloadAction<Partial<CameraProfile>>) {
      Object.assign(state.profile, payload);
    },
    blurReported(state) {
      state.blurCount++;
    },
  },
  selectors: {
    selectCameraProfile: (state) => state.profile,
    selectBlurCount: (state) => state.blurCount,
  },
});

export const { cameraProfileChanged, blurReported } = cameraSlice.actions;
export const { selectCameraProfile, selectBlurCount } = cameraSlice.selectors;
