import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { api } from '@/api/generated/api';
import { sessionEnded, sessionStarted } from '@/state/session';

interface PendingEmail {
  address: string;
  sentAt: number;
}

interface SignInState {
  /** Null until the age gate is passed on this device. */
  birthYear: number | null;
  /** True after a session expired. Sign-in then opens at once, and only a new account is gated. */
  isAgeGateDeferred: boolean;
  /** Stored, because the system can close the app while the user reads the e-mail. */
  pendingEmail: PendingEmail | null;
  /** Stored, so that a launch chooses its first screen without waiting for the server. */
  onboardingUserId: string | null;
  /** Lets Welcome confirm a deletion. */
  wasAccountDeleted: boolean;
}

const initialState: SignInState = {
  birthYear: null,
  isAgeGateDeferred: false,
  pendingEmail: null,
  onboardingUserId: null,
  wasAccountDeleted: false,
};

export const isProfileReceived = isAnyOf(
  api.endpoints.getProfile.matchFulfilled,
  api.endpoints.updateProfile.matchFulfilled,
);

export const signInSlice = createSlice({
  name: 'signIn',
  initialState,
  reducers: {
    ageConfirmed(state, { payload: birthYear }: PayloadAction<number>) {
      state.birthYear = birthYear;
      state.wasAccountDeleted = false;
    },
    ageGateReopened(state) {
      state.birthYear = null;
      state.isAgeGateDeferred = false;
    },
    emailSent(state, { payload }: PayloadAction<PendingEmail>) {
      state.pendingEmail = payload;
    },
    emailDiscarded(state) {
      state.pendingEmail = null;
    },
    accountDeleted(state) {
      state.wasAccountDeleted = true;
    },
    onboardingRequired(state, { payload: userId }: PayloadAction<string>) {
      state.onboardingUserId = userId;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (state) => {
        state.pendingEmail = null;
      })
      .addCase(sessionEnded, (state, { payload }) => {
        // The next person on this device must not inherit the birth year.
        state.birthYear = null;
        state.isAgeGateDeferred = payload.hasExpired;
      })
      .addMatcher(isProfileReceived, (state, { payload: profile }) => {
        if (profile.isOnboarded && profile.id === state.onboardingUserId)
          state.onboardingUserId = null;
      }),
  selectors: {
    selectBirthYear: (state) => state.birthYear,
    selectCanSignIn: (state) => state.birthYear !== null || state.isAgeGateDeferred,
    selectPendingEmail: (state) => state.pendingEmail,
    selectOnboardingUserId: (state) => state.onboardingUserId,
    selectWasAccountDeleted: (state) => state.wasAccountDeleted,
  },
});

export const {
  accountDeleted,
  ageConfirmed,
  ageGateReopened,
  emailSent,
  emailDiscarded,
  onboardingRequired,
} = signInSlice.actions;
export const {
  selectBirthYear,
  selectCanSignIn,
  selectPendingEmail,
  selectOnboardingUserId,
  selectWasAccountDeleted,
} = signInSlice.selectors;
