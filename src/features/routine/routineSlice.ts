import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { isAfter } from 'date-fns/isAfter';

import { isNotFound } from '@/api/errors';
import { api, type Plan } from '@/api/generated/api';
import type { RoutineSlot } from '@/features/ingredients/activeIngredients';
import { historyErased } from '@/features/settings/historyErasureSlice';

/** The week strip shows no older day. */
const MAX_TICKED_DAY_COUNT = 7;

/** The ids of the ticked steps of one day. */
type DayTicks = Record<RoutineSlot, string[]>;

/** Local times as "HH:mm". Null turns a reminder off. */
export type ReminderTimes = Record<RoutineSlot, string | null>;

/** The device's copy of a plan, so that following it needs neither a network nor a cache. */
export interface FollowedPlan extends Pick<
  Plan,
  'id' | 'kind' | 'createdAt' | 'steps' | 'products' | 'appliedAvoidTerms'
> {
  /** The ISO date from which gradual starts are counted. */
  startedAt: string;
}

interface RoutineState {
  /** Null while the shelf is the routine. */
  followedPlan: FollowedPlan | null;
  /** Keyed by ISO date. */
  ticks: Record<string, DayTicks>;
  reminderTimes: ReminderTimes;
}

const initialState: RoutineState = {
  followedPlan: null,
  ticks: {},
  reminderTimes: { am: null, pm: null },
};

export function copyPlan(plan: Plan, startedAt: string): FollowedPlan {
  const { id, kind, createdAt, products, appliedAvoidTerms } = plan;
  const steps = plan.steps.map((step) => ({ ...step, suggestions: step.suggestions.slice(0, 1) }));
  return { id, kind, createdAt, steps, products, appliedAvoidTerms, startedAt };
}

const { deleteHistory, deletePlan, getPlan, updatePlan } = api.endpoints;

export const routineSlice = createSlice({
  name: 'routine',
  initialState,
  reducers: {
    followedPlanChanged(state, { payload: plan }: PayloadAction<FollowedPlan | null>) {
      state.followedPlan = plan;
    },
    stepToggled(
      state,
      { payload }: PayloadAction<{ date: string; slot: RoutineSlot; stepId: string }>,
    ) {
      const { date, slot, stepId } = payload;
      const dayTicks = (state.ticks[date] ??= { am: [], pm: [] });
      dayTicks[slot] = dayTicks[slot].includes(stepId)
        ? dayTicks[slot].filter((id) => id !== stepId)
        : [...dayTicks[slot], stepId];
      for (const oldDate of Object.keys(state.ticks).sort().slice(0, -MAX_TICKED_DAY_COUNT)) {
        delete state.ticks[oldDate];
      }
    },
    reminderTimeChanged(
      state,
      { payload }: PayloadAction<{ slot: RoutineSlot; time: string | null }>,
    ) {
      state.reminderTimes[payload.slot] = payload.time;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(historyErased, (state, { payload: deletedAt }) => {
        const plan = state.followedPlan;
        if (plan && !isAfter(plan.createdAt, deletedAt)) state.followedPlan = null;
      })
      .addMatcher(
        isAnyOf(getPlan.matchFulfilled, updatePlan.matchFulfilled),
        (state, { payload: plan }) => {
          if (state.followedPlan?.id !== plan.id) return;
          state.followedPlan = copyPlan(plan, state.followedPlan.startedAt);
        },
      )
      .addMatcher(getPlan.matchRejected, (state, { meta, payload: error }) => {
        const isFollowed = state.followedPlan?.id === meta.arg.originalArgs.planId;
        if (isFollowed && isNotFound(error)) state.followedPlan = null;
      })
      .addMatcher(deletePlan.matchFulfilled, (state, { meta }) => {
        if (state.followedPlan?.id === meta.arg.originalArgs.planId) state.followedPlan = null;
      })
      .addMatcher(deleteHistory.matchFulfilled, (state) => {
        state.followedPlan = null;
      }),
  selectors: {
    selectFollowedPlan: (state) => state.followedPlan,
    selectTicks: (state) => state.ticks,
    selectReminderTimes: (state) => state.reminderTimes,
    selectRoutineExport: (state) => state,
  },
});

export const routineActions = routineSlice.actions;

export const { selectFollowedPlan, selectReminderTimes, selectRoutineExport, selectTicks } =
  routineSlice.selectors;
