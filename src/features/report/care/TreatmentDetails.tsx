import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CareStep } from '@/api/generated/api';
import { Banner, IconTile, Text } from '@/components/ui';
import { SLOT_ICONS } from '@/constants/slotIcons';

import { capitalizeSentence, describeSchedule, describeWeekdays, getTimeOfDay } from './careLabels';

/** The product type of `step`, and when and how to use it. */
export function TreatmentDetails({ step }: { step: CareStep }) {
  const { t } = useTranslation();
  const { productType, instruction, introWeekdays, introWeekCount, caution } = step;
  const intro = t('report.care.intro', {
    days: describeWeekdays(introWeekdays),
    weekCount: introWeekCount,
  });
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <IconTile icon={SLOT_ICONS[getTimeOfDay(step)]} />
        <View className="flex-1">
          <Text variant="bodyStrong">{productType}</Text>
          <Text variant="caption" color="textMuted">
            {capitalizeSentence(describeSchedule(step))}
          </Text>
        </View>
      </View>
      <Text variant="caption" color="textSecondary">
        {introWeekdays.length > 0 ? `${instruction} ${intro}` : instruction}
      </Text>
      {caution !== null && <Banner tone="warning" message={caution} />}
    </View>
  );
}
