import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/ui';
import { applyOpacity } from '@/constants/colors';
import type { Metric } from '@/constants/skin';
import { useColors } from '@/state/theme';

import { ChartDot } from './ChartMarker';
import type { ChartPoint } from './series';
import { NORMAL_RANGE_OPACITY } from './TrendChart';

function LegendEntry({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      {children}
      <Text variant="footnote" color="textMuted" className="shrink">
        {label}
      </Text>
    </View>
  );
}

interface ChartLegendProps {
  points: readonly ChartPoint[];
  metric: Metric;
  hasMarks: boolean;
}

/** Names only what the chart draws. */
export function ChartLegend({ points, metric, hasMarks }: ChartLegendProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const hasTrend = points.filter(({ trend }) => trend).length > 1;
  const exclusionReasons = new Set(points.flatMap(({ exclusionReason }) => exclusionReason ?? []));
  return (
    <View className="flex-row flex-wrap justify-center gap-x-3 gap-y-1">
      {hasTrend && (
        <>
          <LegendEntry label={t('progress.legend.trend')}>
            <View
              className="h-0.5 w-3.5 rounded-full"
              style={{ backgroundColor: colors[metric] }}
            />
          </LegendEntry>
          <LegendEntry label={t('progress.legend.normalRange')}>
            <View
              className="h-2.5 w-3.5 rounded-sm"
              style={{ backgroundColor: applyOpacity(colors[metric], 1.5 * NORMAL_RANGE_OPACITY) }}
            />
          </LegendEntry>
        </>
      )}
      {hasMarks && (
        <LegendEntry label={t('progress.legend.productOpened')}>
          <Svg width={3} height={12}>
            <Path d="M1.5 0v12" stroke={colors.textMuted} strokeWidth={1.5} strokeDasharray="2 3" />
          </Svg>
        </LegendEntry>
      )}
      {[...exclusionReasons].map((reason) => (
        <LegendEntry
          key={reason}
          label={t('progress.legend.excluded', { reason: t(`progress.pointStatus.${reason}`) })}
        >
          <ChartDot metric={metric} exclusionReason={reason} size={8} />
        </LegendEntry>
      ))}
    </View>
  );
}
