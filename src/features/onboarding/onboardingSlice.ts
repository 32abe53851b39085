import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { UserProfile } from '@/api/generated/api';
import { isProfileReceived } from '@/features/auth/signInSlice';
import type { Budget } from '@/features/profile/useBudgetInput';

export type OnboardingAnswers = Pick<
  UserProfile,
  | 'goals'
  | 'avoidIngredients'
  | 'hasSensitiveSkin'
  | 'hasDrySkin'
  | 'consentAiGuidance'
  | 'consentDeepResearch'
> & {
  /** Null while the user keeps the suggested budget. */
  budget: Budget | null;
};

const INITIAL_ANSWERS: OnboardingAnswers = {
  goals: [],
  budget: null,
  avoidIngredients: [],
  hasSensitiveSkin: false,
  hasDrySkin: false,
  consentAiGuidance: false,
  consentDeepResearch: false,
};

const initialState = { stepIndex: 0, answers: INITIAL_ANSWERS };

/** The answers that the server does not have yet. Stored, so that a restart loses none. */
export const onboardingSlice = createSlice({
  name: 'onboarding',
  initialState,
  reducers: {
    stepOpened(state, { payload: stepIndex }: PayloadAction<number>) {
      state.stepIndex = stepIndex;
    },
    answersChanged(state, { payload }: PayloadAction<Partial<OnboardingAnswers>>) {
      Object.assign(state.answers, payload);
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isProfileReceived, (state, { payload: profile }) =>
      profile.isOnboarded ? initialState : state,
    ),
  selectors: { selectOnboarding: (state) => state },
});

export const { stepOpened, answersChanged } = onboardingSlice.actions;
export const { selectOnboarding } = onboardingSlice.selectors;
