import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { applyOpacity } from '@/constants/colors';
import type { Metric } from '@/constants/skin';
import { formatShortDate } from '@/i18n/format';
import { useColors } from '@/state/theme';

import type { ExclusionReason } from '../readings';
import type { ChartPoint } from './series';

interface ChartDotProps {
  metric: Metric;
  exclusionReason: ExclusionReason | null;
  size: number;
}

/** A filled circle; hollow for limited detail; a gray square for another version or flash. */
export function ChartDot({ metric, exclusionReason, size }: ChartDotProps) {
  const colors = useColors();
  const isCircle = exclusionReason === null || exclusionReason === 'limitedDetail';
  const appearance = isCircle
    ? {
        borderRadius: size / 2,
        borderWidth: 1.5,
        borderColor: colors[metric],
        backgroundColor: exclusionReason ? colors.surface : colors[metric],
      }
    : { borderRadius: 1.5, backgroundColor: applyOpacity(colors.textMuted, 0.7) };
  return <View style={[{ width: size, height: size }, appearance]} />;
}

interface ChartMarkerProps {
  point: ChartPoint;
  metric: Metric;
  isSelected: boolean;
  /** The marker's center and its column's edges, in the plot's coordinates. */
  layout: { x: number; y: number; left: number; right: number };
  onPress: () => void;
}

const HALO_SIZE = 22;

/** A point's dot inside a full-height column that selects it. */
export function ChartMarker({ point, metric, isSelected, layout, onPress }: ChartMarkerProps) {
  const { t } = useTranslation();
  const haloColor = applyOpacity(useColors()[metric], isSelected ? 0.25 : 0);
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('progress.chart.point', {
        date: formatShortDate(point.endDay),
        score: point.score,
      })}
      testID="chart-point"
      onPress={onPress}
      className="absolute h-full"
      style={{ left: layout.left, width: layout.right - layout.left }}
    >
      <View
        className="absolute items-center justify-center rounded-full"
        style={{
          left: layout.x - layout.left - HALO_SIZE / 2,
          top: layout.y - HALO_SIZE / 2,
          width: HALO_SIZE,
          height: HALO_SIZE,
          backgroundColor: haloColor,
          pointerEvents: 'none',
        }}
      >
        <ChartDot
          metric={metric}
          exclusionReason={point.exclusionReason}
          size={isSelected ? 11 : 7}
        />
      </View>
    </Pressable>
  );
}
