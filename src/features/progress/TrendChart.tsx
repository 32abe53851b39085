import { useState } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import { Text } from '@/components/ui';
import { applyOpacity } from '@/constants/colors';
import type { Metric } from '@/constants/skin';
import { textStyles } from '@/constants/typography';
import { formatShortDate } from '@/i18n/format';
import { useColors } from '@/state/theme';

import { ChartMarker } from './ChartMarker';
import { computeScoreAxis, type ChartPoint } from './series';

const PLOT_HEIGHT = 150;
/** LineChart leaves this much room above its highest rule. */
const PLOT_TOP = 8;
const PLOT_INSET = 12;
const AXIS_WIDTH = 28;

interface TrendChartProps {
  /** At least one point has a score. */
  points: readonly ChartPoint[];
  metric: Metric;
  selectedPoint: ChartPoint;
  onSelect: (point: ChartPoint) => void;
}

function Plot({
  points,
  metric,
  selectedPoint,
  onSelect,
  width,
}: TrendChartProps & { width: number }) {
  const colors = useColors();
  const axis = computeScoreAxis(points.flatMap(({ score }) => score ?? []));
  const getX = ({ position }: ChartPoint) => PLOT_INSET + position * (width - 2 * PLOT_INSET);
  // LineChart crashes on a single point.
  const linePoints = points.length > 1 ? points : [...points, ...points];
  const data = linePoints.map((point, index) => ({
    value: point.score ?? undefined,
    spacing: getX(linePoints[index + 1] ?? point) - getX(point),
  }));

  return (
    <>
      <View aria-hidden>
        <LineChart
          // LineChart keeps the paths of its first data.
          key={JSON.stringify(data)}
          data={data}
          width={width}
          height={PLOT_HEIGHT}
          initialSpacing={PLOT_INSET}
          endSpacing={0}
          disableScroll
          hideDataPoints
          interpolateMissingValues={false}
          curved
          curvature={0.12}
          color={colors[metric]}
          thickness={2.5}
          areaChart={points.every(({ score }) => score !== null)}
          startFillColor={colors[metric]}
          endFillColor={colors[metric]}
          startOpacity={0.3}
          endOpacity={0}
          yAxisOffset={axis.min}
          maxValue={axis.span}
          noOfSections={axis.sectionCount}
          yAxisLabelWidth={AXIS_WIDTH}
          // Scaled labels would be clipped to AXIS_WIDTH.
          allowFontScaling={false}
          yAxisThickness={0}
          yAxisTextStyle={{ ...textStyles.footnote, color: colors.textMuted }}
          rulesType="solid"
          rulesColor={applyOpacity(colors.textPrimary, 0.08)}
          xAxisColor={applyOpacity(colors.textPrimary, 0.08)}
        />
      </View>
      <View className="absolute right-0" style={{ top: PLOT_TOP, height: PLOT_HEIGHT, width }}>
        {points.map((point, index) => {
          if (point.score === null) return null;
          const [previous, next] = [points[index - 1], points[index + 1]];
          const x = getX(point);
          return (
            <ChartMarker
              key={point.endDay}
              point={point}
              color={colors[metric]}
              isSelected={point === selectedPoint}
              onPress={() => onSelect(point)}
              layout={{
                x,
                y: PLOT_HEIGHT * (1 - (point.score - axis.min) / axis.span),
                left: previous ? (getX(previous) + x) / 2 : 0,
                right: next ? (getX(next) + x) / 2 : width,
              }}
            />
          );
        })}
      </View>
    </>
  );
}

export function TrendChart(props: TrendChartProps) {
  const [width, setWidth] = useState(0);
  const labeledDays = new Set([props.points.at(-1)?.endDay, props.points[0]?.startDay]);
  return (
    <View className="gap-1">
      <View
        testID="trend-chart"
        className="overflow-hidden"
        style={{ height: PLOT_HEIGHT + 2 * PLOT_TOP }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > AXIS_WIDTH && <Plot {...props} width={width - AXIS_WIDTH} />}
      </View>
      <View className="flex-row-reverse justify-between" style={{ paddingLeft: AXIS_WIDTH }}>
        {[...labeledDays].map(
          (day) =>
            day && (
              <Text key={day} variant="footnote" color="textMuted">
                {formatShortDate(day)}
              </Text>
            ),
        )}
      </View>
    </View>
  );
}
