import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ScanPreferences {
  hasSeenIntro: boolean;
  isFlashEnabled: boolean;
  /** The user's choice of `Profile.voicePrompts`, until the server has stored it. */
  unsyncedVoicePrompts: boolean | null;
}

const initialState: ScanPreferences = {
  hasSeenIntro: false,
  isFlashEnabled: true,
  unsyncedVoicePrompts: null,
};

export const scanPreferencesSlice = createSlice({
  name: 'scanPreferences',
  initialState,
  reducers: {
    introSeen(state) {
      state.hasSeenIntro = true;
    },
    flashToggled(state, { payload: isEnabled }: PayloadAction<boolean>) {
      state.isFlashEnabled = isEnabled;
    },
    voicePromptsChanged(state, { payload: isEnabled }: PayloadAction<boolean>) {
      state.unsyncedVoicePrompts = isEnabled;
    },
    voicePromptsSynced(state, { payload: isEnabled }: PayloadAction<boolean>) {
      if (state.unsyncedVoicePrompts === isEnabled) state.unsyncedVoicePrompts = null;
    },
  },
  selectors: {
    selectHasSeenIntro: (state) => state.hasSeenIntro,
    selectIsFlashEnabled: (state) => state.isFlashEnabled,
    selectUnsyncedVoicePrompts: (state) => state.unsyncedVoicePrompts,
  },
});

export const { introSeen, flashToggled, voicePromptsChanged, voicePromptsSynced } =
  scanPreferencesSlice.actions;
export const { selectHasSeenIntro, selectIsFlashEnabled, selectUnsyncedVoicePrompts } =
  scanPreferencesSlice.selectors;
