import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Button } from '@/components/ui';
import { useToday } from '@/hooks/clock';

import { WEEKDAYS, type Schedule } from '../types';
import { formatSchedule } from './scheduleDisplay';

interface ScheduleSuggestionProps {
  title: string;
  schedule: Schedule;
  onChoose: (schedule: Schedule) => void;
}

/** Declining chooses a daily schedule, so that the suggestion is not repeated. */
export function ScheduleSuggestion({ title, schedule, onChoose }: ScheduleSuggestionProps) {
  const { t } = useTranslation();
  const days = formatSchedule(schedule, useToday());
  return (
    <Banner
      icon="calendar-outline"
      title={title}
      message={t('shelf.schedule.suggestion', { days })}
    >
      <View className="mt-2 flex-row flex-wrap gap-x-1 gap-y-2">
        <Button isCompact label={t('shelf.schedule.accept')} onPress={() => onChoose(schedule)} />
        <Button
          isCompact
          variant="text"
          label={t('shelf.schedule.decline')}
          onPress={() => onChoose({ weekdays: [...WEEKDAYS], intro: null })}
        />
      </View>
    </Banner>
  );
}
