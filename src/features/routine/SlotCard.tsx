import { clsx } from 'clsx';
import { isSameDay } from 'date-fns/isSameDay';
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { t } from 'i18next';
import { useState } from 'react';
import { View } from 'react-native';

import { Button, Card, Text } from '@/components/ui';
import { findActiveFamilies } from '@/features/ingredients/activeIngredients';
import { formatIsoDate } from '@/features/shelf/expiry';
import { getWeekday } from '@/features/shelf/schedule/weekdays';
import { useAppDispatch } from '@/state/thunks';

import { listRestingSteps, type RoutineTime } from './day';
import { routineActions } from './routineSlice';
import { StepRow } from './StepRow';
import type { Routine, SlotProgress } from './useRoutine';

/** The rows are not virtualized, so a longer routine starts collapsed. */
const MAX_INITIAL_STEP_COUNT = 12;
const MAX_RESTING_NOTE_COUNT = 3;

/** "1 of 3 done" or "All done" */
export function formatProgress({ dueSteps, doneIds, isDone }: SlotProgress): string {
  if (isDone) return t('routine.allDone');
  if (doneIds.length === 0) return t('routine.stepCount', { count: dueSteps.length });
  return t('routine.progress', { doneCount: doneIds.length, totalCount: dueSteps.length });
}

/** Says which steps rest, and gives the cautions of suggested products that are not on the shelf. */
function listNotes(routine: Routine, time: RoutineTime, isToday: boolean): string[] {
  const { date, slot } = time;
  const day = t(`shelf.weekdays.${getWeekday(date)}.long`);
  const when = isToday ? t(`routine.resting.today.${slot}`) : t('routine.resting.onDay', { day });
  const restingNotes = listRestingSteps(routine.steps[slot], date)
    .slice(0, MAX_RESTING_NOTE_COUNT)
    .map(({ step: { name }, opposingStep }) =>
      opposingStep
        ? t('routine.resting.apart', { name, when, otherName: opposingStep.name })
        : t('routine.resting.alone', { name, when }),
    );
  const cautions = routine
    .getProgress(time)
    .dueSteps.flatMap(({ item, activeIngredients }) => (item ? [] : activeIngredients))
    .flatMap((name) => findActiveFamilies(name))
    .flatMap(({ caution }) => caution ?? []);
  return [...new Set([...restingNotes, ...cautions])];
}

export function SlotCard({ routine, time }: { routine: Routine; time: RoutineTime }) {
  const dispatch = useAppDispatch();
  const [isExpanded, setIsExpanded] = useState(false);
  const { date, slot } = time;
  const progress = routine.getProgress(time);
  const { dueSteps, doneIds } = progress;
  const shownSteps = isExpanded ? dueSteps : dueSteps.slice(0, MAX_INITIAL_STEP_COUNT);
  const isToday = isSameDay(date, routine.currentTime.date);
  const isFuture = date > routine.currentTime.date;
  const when = isToday ? t(`routine.today.${slot}`) : t(`shelf.weekdays.${getWeekday(date)}.long`);
  const notes = listNotes(routine, time, isToday);

  function toggleStep(stepId: string) {
    const isLastStep = !doneIds.includes(stepId) && doneIds.length === dueSteps.length - 1;
    void (isLastStep ? notificationAsync(NotificationFeedbackType.Success) : selectionAsync());
    dispatch(routineActions.stepToggled({ date: formatIsoDate(date), slot, stepId }));
  }

  return (
    <Card testID="routine-card" hasPadding={false} className="px-4 pb-2 pt-4">
      <Text variant="overline" color={progress.isDone ? 'success' : 'textMuted'} aria-live="polite">
        {`${when} · ${formatProgress(progress)}`}
      </Text>
      <Text role="heading" variant="heading" className="mb-1 mt-0.5">
        {progress.title}
      </Text>
      {shownSteps.map((step, index) => (
        <View key={step.id} className={clsx('border-textPrimary/8', index > 0 && 'border-t')}>
          <StepRow
            step={step}
            date={date}
            avoidFilters={routine.avoidFilters}
            position={index + 1}
            isDone={doneIds.includes(step.id)}
            onToggle={isFuture ? undefined : () => toggleStep(step.id)}
          />
        </View>
      ))}
      {shownSteps.length < dueSteps.length && (
        <Button
          isCompact
          variant="text"
          label={t('routine.showAll', { count: dueSteps.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {routine.steps[slot].length === 0 && (
        <Text color="textSecondary" className="pb-2">
          {t(`routine.emptySlot.${routine.followedPlan ? 'plan' : 'shelf'}`)}
        </Text>
      )}
      {notes.length > 0 && (
        <Text variant="caption" color="textSecondary" className="pb-2 pt-1">
          {notes.join(' ')}
        </Text>
      )}
    </Card>
  );
}
