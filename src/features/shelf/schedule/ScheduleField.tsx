import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import type { Weekday } from '@/api/generated/api';
import { FieldGroup, Text, Touchable } from '@/components/ui';
import { useToday } from '@/hooks/clock';

import { selectRoutines } from '../shelfSlice';
import { WEEKDAYS, type Schedule, type ShelfItem } from '../types';
import { formatSchedule } from './scheduleDisplay';
import { ScheduleSuggestion } from './ScheduleSuggestion';
import { suggestSchedule } from './suggestions';
import { getWeekdays } from './weekdays';

/** Seven labels share one row. */
const MAX_DAY_FONT_SCALE = 1.2;

interface ScheduleFieldProps {
  item: ShelfItem;
  onChange: (schedule: Schedule) => void;
}

export function ScheduleField({ item, onChange }: ScheduleFieldProps) {
  const { t } = useTranslation();
  const today = useToday();
  const routines = useSelector(selectRoutines);
  const weekdays = getWeekdays(item.schedule);
  const suggestion = item.schedule || item.pausedAt ? null : suggestSchedule(item, routines, today);

  function toggleWeekday(weekday: Weekday) {
    const nextWeekdays = WEEKDAYS.filter((day) => weekdays.includes(day) !== (day === weekday));
    onChange({ weekdays: nextWeekdays, intro: null });
  }

  return (
    <FieldGroup label={t('shelf.schedule.label')}>
      <View className="-mx-1 flex-row">
        {WEEKDAYS.map((weekday) => {
          const isSelected = weekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={t(`shelf.weekdays.${weekday}.long`)}
              aria-checked={isSelected}
              disabled={isSelected && weekdays.length === 1}
              onPress={() => toggleWeekday(weekday)}
              className="min-h-11 flex-1 items-center justify-center"
            >
              <View
                className={clsx(
                  'aspect-square w-[88%] max-w-10 items-center justify-center rounded-full',
                  isSelected ? 'bg-primary' : 'bg-surfaceMuted',
                )}
              >
                <Text
                  variant="captionStrong"
                  color={isSelected ? 'onPrimary' : 'textSecondary'}
                  maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
                >
                  {t(`shelf.weekdays.${weekday}.initial`)}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
      <Text variant="caption" color="textSecondary">
        {formatSchedule(item.schedule, today)}
      </Text>
      {suggestion && (
        <ScheduleSuggestion
          title={t('shelf.schedule.suggestionTitle')}
          schedule={suggestion}
          onChoose={onChange}
        />
      )}
    </FieldGroup>
  );
}
