import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RoutineSlot } from '@/features/ingredients/activeIngredients';

/** The week strip shows no older day. */
const MAX_TICKED_DAY_COUNT = 7;

/** The ids of the ticked steps of one day. */
export type DayTicks = Record<RoutineSlot, string[]>;

/** Local times as "HH:mm". Null turns a reminder off. */
export type ReminderTimes = Record<RoutineSlot, string | null>;

interface RoutineState {
  /** Keyed by ISO date. */
  ticks: Record<string, DayTicks>;
  reminderTimes: ReminderTimes;
}

const initialState: RoutineState = { ticks: {}, reminderTimes: { am: null, pm: null } };

export const routineSlice = createSlice({
  name: 'routine',
  initialState,
  reducers: {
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
  selectors: {
    selectTicks: (state) => state.ticks,
    selectReminderTimes: (state) => state.reminderTimes,
    selectRoutineExport: (state) => state,
  },
});

export const routineActions = routineSlice.actions;

export const { selectReminderTimes, selectRoutineExport, selectTicks } = routineSlice.selectors;
