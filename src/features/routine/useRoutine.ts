import { t } from 'i18next';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { useGetProfileQuery } from '@/api/generated/api';
import { useAvoidFilters } from '@/features/ingredients/avoidFilters';
import { formatIsoDate } from '@/features/shelf/expiry';
import { selectRoutines, selectShelfItems } from '@/features/shelf/shelfSlice';
import { useCurrentMinute, useToday } from '@/hooks/clock';

import { classifyNight, getRoutineTime, listDueSteps, type RoutineTime } from './day';
import { selectFollowedPlan, selectTicks } from './routineSlice';
import { buildPlanRoutine, buildShelfRoutine, type RoutineStep } from './steps';

export interface SlotProgress {
  title: string;
  dueSteps: RoutineStep[];
  /** The ids of the `dueSteps` that are ticked. */
  doneIds: string[];
  isDone: boolean;
}

export type Routine = ReturnType<typeof useRoutine>;

/** Reads only the device's state and the stored profile, so it works offline. */
export function useRoutine() {
  const followedPlan = useSelector(selectFollowedPlan);
  const items = useSelector(selectShelfItems);
  const routines = useSelector(selectRoutines);
  const ticks = useSelector(selectTicks);
  const { data: profile } = useGetProfileQuery();
  const { filters: avoidFilters } = useAvoidFilters();
  const today = useToday();
  const now = getRoutineTime(new Date(useCurrentMinute()));
  const { steps, omissions } = useMemo(
    () =>
      followedPlan
        ? buildPlanRoutine(followedPlan, items, profile, avoidFilters, today)
        : buildShelfRoutine(routines),
    [followedPlan, items, profile, avoidFilters, routines, today],
  );
  const hasActiveNights = classifyNight(steps.pm) !== 'rest';
  const otherSlot = now.slot === 'am' ? 'pm' : 'am';
  const hasOnlyOtherSlot = steps[now.slot].length === 0 && steps[otherSlot].length > 0;
  const currentTime: RoutineTime = hasOnlyOtherSlot ? { ...now, slot: otherSlot } : now;

  function getProgress({ date, slot }: RoutineTime): SlotProgress {
    const dueSteps = listDueSteps(steps[slot], date);
    const tickedIds = ticks[formatIsoDate(date)]?.[slot] ?? [];
    const doneIds = dueSteps.map(({ id }) => id).filter((id) => tickedIds.includes(id));
    return {
      title:
        slot === 'pm' && hasActiveNights
          ? t(`routine.nights.${classifyNight(dueSteps)}`)
          : t(`routine.slotTitles.${slot}`),
      dueSteps,
      doneIds,
      isDone: dueSteps.length > 0 && doneIds.length === dueSteps.length,
    };
  }

  return {
    followedPlan,
    steps,
    omissions,
    avoidFilters,
    isEmpty: !followedPlan && steps.am.length + steps.pm.length === 0,
    hasActiveNights,
    currentTime,
    getProgress,
  };
}
