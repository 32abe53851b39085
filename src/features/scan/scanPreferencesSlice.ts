import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ScanPreferences {
  hasSeenIntro: boolean;
  /** The user's choice of `Profile.voicePrompts`, until the server has stored it. */
  unsyncedVoicePrompts: boolean | null;
}

const initialState: ScanPreferences = { hasSeenIntro: false, unsyncedVoicePrompts: null };

export const scanPreferencesSlice = createSlice({
  name: 'scanPreferences',
  initialState,
  reducers: {
    introSeen(state) {
      state.hasSeenIntro = true;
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
    selectUnsyncedVoicePrompts: (state) => state.unsyncedVoicePrompts,
  },
});

export const { introSeen, voicePromptsChanged, voicePromptsSynced } = scanPreferencesSlice.actions;
export const { selectHasSeenIntro, selectUnsyncedVoicePrompts } = scanPreferencesSlice.selectors;
