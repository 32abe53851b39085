import { clsx } from 'clsx';
import { addDays } from 'date-fns/addDays';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Text, Touchable } from '@/components/ui';
import { WEEKDAYS } from '@/features/shelf/types';

import { classifyNight, listDueSteps, NIGHT_KINDS, type NightKind } from './day';
import type { Routine } from './useRoutine';

/** Each kind has its own shape, so that color is not its only cue. */
const MARKER_CLASS_NAMES: Record<NightKind, string> = {
  acid: 'h-full w-full rounded-full bg-oil',
  retinol: 'h-5/6 w-5/6 rotate-45 rounded-[3px] bg-poreSize',
  retinoid: 'h-5/6 w-5/6 rotate-45 rounded-[3px] border-[3px] border-poreSize',
  mixed: 'h-full w-full rounded-full border-[3px] border-breakouts',
  treatment: 'h-5/6 w-5/6 rounded-[3px] bg-blackheads',
  rest: 'h-2/3 w-2/3 rounded-full bg-accent/40',
};

function NightMarker({ kind, size }: { kind: NightKind; size: number }) {
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View key={kind} className={MARKER_CLASS_NAMES[kind]} />
    </View>
  );
}

interface WeekStripProps {
  routine: Routine;
  selectedDate: Date;
  onSelect: (date: Date) => void;
}

export function WeekStrip({ routine, selectedDate, onSelect }: WeekStripProps) {
  const { t } = useTranslation();
  const today = routine.currentTime.date;
  const days = WEEKDAYS.map((weekday, index) => {
    const date = addDays(startOfISOWeek(today), index);
    return { weekday, date, kind: classifyNight(listDueSteps(routine.steps.pm, date)) };
  });
  const shownKinds = NIGHT_KINDS.filter((kind) => days.some((day) => day.kind === kind));

  return (
    <Card hasPadding={false} className="gap-2 px-2 py-3">
      <View role="radiogroup" aria-label={t('routine.week')} className="flex-row">
        {days.map(({ weekday, date, kind }) => {
          const isSelected = isSameDay(date, selectedDate);
          const labels = [
            t(`shelf.weekdays.${weekday}.long`),
            isSameDay(date, today) && t('common.today'),
            routine.hasActiveNights && t(`routine.nights.${kind}`),
          ];
          return (
            <Touchable
              key={weekday}
              role="radio"
              aria-label={labels.filter(Boolean).join(', ')}
              aria-checked={isSelected}
              onPress={() => onSelect(date)}
              className={clsx(
                'flex-1 items-center gap-1.5 rounded-2xl border py-2',
                isSelected ? 'bg-surfaceMuted' : 'bg-surface',
                isSameDay(date, today) && !isSelected ? 'border-accent/60' : 'border-surface',
              )}
            >
              <Text variant="captionStrong">{t(`shelf.weekdays.${weekday}.initial`)}</Text>
              <NightMarker kind={kind} size={16} />
            </Touchable>
          );
        })}
      </View>
      {routine.hasActiveNights && (
        <View aria-hidden className="flex-row flex-wrap justify-center gap-x-3 gap-y-1">
          {shownKinds.map((kind) => (
            <View key={kind} className="flex-row items-center gap-1">
              <NightMarker kind={kind} size={11} />
              <Text variant="caption" color="textSecondary">
                {kind === 'rest' ? t('routine.restLegend') : t(`routine.nights.${kind}`)}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}
