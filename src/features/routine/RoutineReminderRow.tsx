import { format } from 'date-fns/format';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button, ListRow, RowGroup, Sheet, Text, ToggleRow } from '@/components/ui';
import { SLOT_ICONS } from '@/constants/slotIcons';
import type { RoutineSlot } from '@/features/ingredients/activeIngredients';
import { ReminderBanner, useReminderProblem } from '@/features/shelf/reminders/ReminderBanner';
import { ROUTINE_SLOTS } from '@/features/shelf/types';
import { formatTime } from '@/i18n/format';
import { useServices } from '@/services/context';
import { useAppDispatch } from '@/state/thunks';

import { setClockTime } from './reminders';
import { routineActions, selectReminderTimes } from './routineSlice';

const DEFAULT_TIMES: Record<RoutineSlot, string> = { am: '08:00', pm: '21:00' };

function SlotReminder({ slot }: { slot: RoutineSlot }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { DatePicker } = useServices();
  const time = useSelector(selectReminderTimes)[slot];
  const changeTime = (nextTime: string | null) =>
    dispatch(routineActions.reminderTimeChanged({ slot, time: nextTime }));

  return (
    <RowGroup>
      <ToggleRow
        icon={SLOT_ICONS[slot]}
        label={t(`routine.reminders.${slot}.label`)}
        value={time !== null}
        onChange={(isEnabled) => changeTime(isEnabled ? DEFAULT_TIMES[slot] : null)}
      />
      {time !== null && (
        <ListRow
          label={t('routine.reminders.time')}
          trailing={
            <DatePicker
              mode="time"
              accessibilityLabel={t(`routine.reminders.${slot}.timeLabel`)}
              value={setClockTime(new Date(), time)}
              onChange={(date) => changeTime(format(date, 'HH:mm'))}
            />
          }
        />
      )}
    </RowGroup>
  );
}

/** The row for the morning and evening reminders, in Settings and on the Routine tab. */
export function RoutineReminderRow() {
  const { t } = useTranslation();
  const times = useSelector(selectReminderTimes);
  const problem = useReminderProblem();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const enabledTimes = ROUTINE_SLOTS.flatMap((slot) => times[slot] ?? []);
  const summary =
    problem?.title ??
    enabledTimes.map((time) => formatTime(setClockTime(new Date(), time))).join(' · ');

  return (
    <>
      <ListRow
        icon="alarm-outline"
        label={t('routine.reminders.title')}
        description={enabledTimes.length > 0 ? summary : t('routine.reminders.off')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        title={t('routine.reminders.title')}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
      >
        <Text color="textSecondary">{t('routine.reminders.message')}</Text>
        <ReminderBanner />
        {ROUTINE_SLOTS.map((slot) => (
          <SlotReminder key={slot} slot={slot} />
        ))}
      </Sheet>
    </>
  );
}
