import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, Text } from '@/components/ui';
import { SLOT_ICONS } from '@/constants/slotIcons';

import { formatProgress } from './SlotCard';
import { useRoutine } from './useRoutine';

/** Home's line for the current slot. Shows nothing while the user has no routine. */
export function TodayRoutineRow() {
  const { t } = useTranslation();
  const { isEmpty, currentTime, getProgress } = useRoutine();
  if (isEmpty) return null;

  const progress = getProgress(currentTime);
  return (
    <Card onPress={() => router.navigate('/routine')} className="flex-row items-center gap-3">
      <Icon
        name={progress.isDone ? 'checkmark-circle' : SLOT_ICONS[currentTime.slot]}
        color={progress.isDone ? 'success' : 'primary'}
        size={24}
      />
      <View className="flex-1">
        <Text variant="bodyStrong">{progress.title}</Text>
        <Text variant="caption" color="textSecondary">
          {`${t(`routine.today.${currentTime.slot}`)} · ${formatProgress(progress)}`}
        </Text>
      </View>
      <Icon name="chevron-forward" size={16} color="textMuted" />
    </Card>
  );
}
