import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Icon, Text, type IconName } from '@/components/ui';
import type { ColorToken } from '@/constants/colors';

import { matchUsualLight, type LightMatch } from './lightMatch';
import { selectLightRecords } from './usualLightSlice';
import type { LightSummary } from '../positioning/lighting';

function getMatchStyle(match: LightMatch | null): { icon: IconName; color: ColorToken } {
  if (match === null) return { icon: 'sunny-outline', color: 'textMuted' };
  if (match === 'same') return { icon: 'checkmark-circle', color: 'success' };
  return { icon: 'partly-sunny-outline', color: 'warning' };
}

/** Says how `light` differs from that of earlier scans. Shows nothing before the first one. */
export function UsualLightNote({ light }: { light: LightSummary | null }) {
  const { t } = useTranslation();
  const history = useSelector(selectLightRecords).map((record) => record.light);
  const [shownMatch, setShownMatch] = useState<LightMatch | null>(null);
  if (history.length === 0) return null;

  const match = light && matchUsualLight(light, history, shownMatch);
  if (match !== shownMatch) setShownMatch(match);
  const { icon, color } = getMatchStyle(match);
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <Icon name={icon} size={15} color={color} />
      {/* One line, so that a new text never resizes the oval. */}
      <Text
        variant="footnoteStrong"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        className="shrink"
      >
        {t(`scan.usualLight.${match ?? 'unknown'}`)}
      </Text>
    </View>
  );
}
