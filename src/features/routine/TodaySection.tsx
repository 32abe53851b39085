import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useGetPlanQuery, type AvoidFilter } from '@/api/generated/api';
import { Banner, ListRow, RowGroup, SegmentedControl } from '@/components/ui';
import { SLOT_ICONS } from '@/constants/slotIcons';
import type { RoutineSlot } from '@/features/ingredients/activeIngredients';
import { UncheckedTermsBanner } from '@/features/ingredients/UncheckedTermsBanner';
import { AvoidListChangeBanner } from '@/features/planner/result/PlanNotices';
import { findAvoidedTerm } from '@/features/shelf/avoidedIngredients';
import { ScheduleSuggestion } from '@/features/shelf/schedule/ScheduleSuggestion';
import { suggestSchedule } from '@/features/shelf/schedule/suggestions';
import { selectRoutines } from '@/features/shelf/shelfSlice';
import { TimingTipList } from '@/features/shelf/tips/TimingTipList';
import { selectTipsBySlot } from '@/features/shelf/tips/timingTips';
import { ROUTINE_SLOTS } from '@/features/shelf/types';
import { rescheduleItems } from '@/features/shelf/undoableActions';
import { useToday } from '@/hooks/clock';
import { useAppDispatch } from '@/state/thunks';

import type { RoutineTime } from './day';
import { RoutineReminderRow } from './RoutineReminderRow';
import type { FollowedPlan } from './routineSlice';
import { SlotCard } from './SlotCard';
import type { Routine } from './useRoutine';
import { WeekStrip } from './WeekStrip';

/** Shows the slot's timing tips or, if it has none, a schedule for a product that is not avoided. */
function ShelfAdvice({
  slot,
  avoidFilters,
}: {
  slot: RoutineSlot;
  avoidFilters: readonly AvoidFilter[];
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const routines = useSelector(selectRoutines);
  const tips = useSelector(selectTipsBySlot)[slot];
  if (tips.length > 0) return <TimingTipList tips={tips} />;

  const item = routines[slot].find(
    (candidate) =>
      candidate.schedule === null &&
      !findAvoidedTerm(candidate, avoidFilters) &&
      suggestSchedule(candidate, routines, today),
  );
  const suggestion = item && suggestSchedule(item, routines, today);
  if (!item || !suggestion) return null;
  return (
    <ScheduleSuggestion
      title={t('routine.suggestionTitle', { name: item.name })}
      schedule={suggestion}
      onChoose={(schedule) => dispatch(rescheduleItems([{ ...item, schedule }]))}
    />
  );
}

function FollowedPlanRow({ plan, steps }: { plan: FollowedPlan; steps: Routine['steps'] }) {
  const { t } = useTranslation();
  const { am, pm } = useSelector(selectRoutines);
  const usedItemIds = [...steps.am, ...steps.pm].map(({ item }) => item?.id);
  const unusedItems = new Set([...am, ...pm].filter(({ id }) => !usedItemIds.includes(id)));
  // The response updates the device's copy, and a 404 deletes it.
  useGetPlanQuery({ planId: plan.id });
  return (
    <ListRow
      icon="list-outline"
      label={t('routine.following', { name: t(`planner.kinds.${plan.kind}.label`) })}
      description={t('routine.followingDetail', { count: unusedItems.size })}
      onPress={() => router.navigate(`/plan/${plan.id}`)}
    />
  );
}

function RoutineWeek({ routine }: { routine: Routine }) {
  const { t } = useTranslation();
  const [selectedTime, setSelectedTime] = useState<RoutineTime | null>(null);
  // Home's line and the reminders lead to the current slot, and the tab stays mounted.
  useFocusEffect(useCallback(() => () => setSelectedTime(null), []));
  const time = selectedTime ?? routine.currentTime;
  const { followedPlan, omissions } = routine;
  const segments = ROUTINE_SLOTS.map((slot) => ({
    value: slot,
    label: t(`planner.slots.${slot}`),
    icon: routine.getProgress({ ...time, slot }).isDone
      ? ('checkmark-circle' as const)
      : SLOT_ICONS[slot],
  }));

  return (
    <>
      <WeekStrip
        routine={routine}
        selectedDate={time.date}
        onSelect={(date) => setSelectedTime({ ...time, date })}
      />
      <SegmentedControl
        label={t('planner.form.slots')}
        segments={segments}
        value={time.slot}
        onChange={(slot) => setSelectedTime({ ...time, slot })}
      />
      <UncheckedTermsBanner />
      <SlotCard routine={routine} time={time} />
      {omissions.length > 0 && (
        <Banner
          icon="ban-outline"
          title={t('routine.omissions.title')}
          message={omissions.join('\n')}
        />
      )}
      {followedPlan ? (
        <AvoidListChangeBanner plan={followedPlan} />
      ) : (
        <ShelfAdvice slot={time.slot} avoidFilters={routine.avoidFilters} />
      )}
      <RowGroup>
        {followedPlan && <FollowedPlanRow plan={followedPlan} steps={routine.steps} />}
        <RoutineReminderRow />
      </RowGroup>
    </>
  );
}

/** The selected day and slot return to the current ones whenever those change. */
export function TodaySection({ routine }: { routine: Routine }) {
  const { date, slot } = routine.currentTime;
  return <RoutineWeek key={`${date.getTime()}/${slot}`} routine={routine} />;
}
