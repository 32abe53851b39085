import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { formatScore, formatShortDate } from '@/i18n/format';
import { useColors } from '@/state/theme';

import type { ChartPoint } from './series';

interface ChartMarkerProps {
  point: ChartPoint;
  color: string;
  isSelected: boolean;
  /** The marker's center and its column's edges, in the plot's coordinates. */
  layout: { x: number; y: number; left: number; right: number };
  onPress: () => void;
}

/** A point's dot inside a full-height column that selects it. */
export function ChartMarker({ point, color, isSelected, layout, onPress }: ChartMarkerProps) {
  const { t } = useTranslation();
  const { surface } = useColors();
  const x = layout.x - layout.left;
  const size = isSelected ? 14 : 8;
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('progress.chart.point', {
        date: formatShortDate(point.endDay),
        score: formatScore(point.score),
      })}
      testID="chart-point"
      onPress={onPress}
      className="absolute h-full"
      style={{ left: layout.left, width: layout.right - layout.left }}
    >
      {isSelected && (
        <View className="absolute h-full w-px bg-textPrimary/15" style={{ left: x - 0.5 }} />
      )}
      <View
        className="absolute rounded-full border-2"
        style={{
          left: x - size / 2,
          top: layout.y - size / 2,
          width: size,
          height: size,
          borderColor: color,
          backgroundColor: point.isLimited ? surface : color,
        }}
      />
    </Pressable>
  );
}
