import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import Svg, { Line, Polygon } from 'react-native-svg';

import { Text } from '@/components/ui';
import { applyOpacity } from '@/constants/colors';
import type { Metric } from '@/constants/skin';
import { MAX_DRAWING_FONT_SCALE, textStyles } from '@/constants/typography';
import { formatShortDate } from '@/i18n/format';
import { useColors } from '@/state/theme';

import { ChartMarker } from './ChartMarker';
import type { ProductMark } from './productMarks';
import { computeScoreAxis, getDayPosition, type ChartPoint } from './series';

export const NORMAL_RANGE_OPACITY = 0.18;

const PLOT_HEIGHT = 150;
/** LineChart leaves this much room above its highest rule. */
const PLOT_TOP = 10;
const PLOT_INSET = 12;
const AXIS_WIDTH = 28;

interface TrendChartProps {
  /** At least one. */
  points: readonly ChartPoint[];
  metric: Metric;
  marks: readonly ProductMark[];
  labeledMark: ProductMark | undefined;
  selectedPoint: ChartPoint;
  onSelect: (point: ChartPoint) => void;
}

/** Maps days and scores to the coordinates of a plot that is `width` wide. */
function createScale(points: readonly ChartPoint[], width: number) {
  const axis = computeScoreAxis(
    points.flatMap(({ score, trend }) => (trend ? [score, trend.low, trend.high] : score)),
  );
  return {
    axis,
    width,
    getX: (day: string) => PLOT_INSET + getDayPosition(points, day) * (width - 2 * PLOT_INSET),
    getY: (score: number) => PLOT_HEIGHT * (1 - (score - axis.min) / axis.span),
  };
}

type LayerProps = TrendChartProps & { scale: ReturnType<typeof createScale> };

function listTrendVertices({ points, scale }: LayerProps) {
  return points.flatMap(({ endDay, trend }) => (trend ? { x: scale.getX(endDay), ...trend } : []));
}

function AxisAndTrend(props: LayerProps) {
  const colors = useColors();
  const { axis, width } = props.scale;
  const vertices = listTrendVertices(props);
  const hasLine = vertices.length > 1;
  // LineChart crashes on fewer than two points, so the axis alone gets a transparent line.
  const data = hasLine
    ? vertices.map(({ x, score }, index) => ({
        value: score,
        spacing: (vertices[index + 1]?.x ?? x) - x,
      }))
    : [{ value: axis.min }, { value: axis.min }];
  return (
    <LineChart
      // LineChart keeps the paths of its first data.
      key={JSON.stringify([data, axis])}
      data={data}
      width={width}
      height={PLOT_HEIGHT}
      initialSpacing={vertices[0]?.x}
      endSpacing={0}
      disableScroll
      hideDataPoints
      color={hasLine ? colors[props.metric] : 'transparent'}
      thickness={2.5}
      strokeLinecap="round"
      yAxisOffset={axis.min}
      maxValue={axis.span}
      noOfSections={axis.sectionCount}
      yAxisLabelWidth={AXIS_WIDTH}
      showFractionalValues={false}
      // Scaled labels would be clipped to AXIS_WIDTH.
      allowFontScaling={false}
      yAxisThickness={0}
      yAxisTextStyle={{ ...textStyles.footnote, color: colors.textMuted }}
      rulesType="solid"
      rulesColor={applyOpacity(colors.textPrimary, 0.08)}
      xAxisColor={applyOpacity(colors.textPrimary, 0.08)}
    />
  );
}

function NormalRangeAndMarks(props: LayerProps) {
  const colors = useColors();
  const { scale, metric, marks, labeledMark } = props;
  const vertices = listTrendVertices(props);
  const upperEdge = vertices.map(({ x, high }) => `${x},${PLOT_TOP + scale.getY(high)}`);
  const lowerEdge = vertices.map(({ x, low }) => `${x},${PLOT_TOP + scale.getY(low)}`);
  return (
    <Svg width={scale.width} height={PLOT_TOP + PLOT_HEIGHT}>
      {vertices.length > 1 && (
        <Polygon
          points={[...upperEdge, ...lowerEdge.reverse()].join(' ')}
          fill={colors[metric]}
          fillOpacity={NORMAL_RANGE_OPACITY}
        />
      )}
      {marks.map((mark) => (
        <Line
          key={mark.day}
          x1={scale.getX(mark.day)}
          x2={scale.getX(mark.day)}
          y1={mark === labeledMark ? 0 : PLOT_TOP}
          y2={PLOT_TOP + PLOT_HEIGHT}
          stroke={colors.textMuted}
          strokeOpacity={mark === labeledMark ? 1 : 0.35}
          strokeDasharray="2 3"
        />
      ))}
    </Svg>
  );
}

function Markers({ points, metric, selectedPoint, onSelect, scale }: LayerProps) {
  return points.map((point, index) => {
    const [previous, next] = [points[index - 1], points[index + 1]];
    const x = scale.getX(point.endDay);
    return (
      <ChartMarker
        key={point.endDay}
        point={point}
        metric={metric}
        isSelected={point === selectedPoint}
        onPress={() => onSelect(point)}
        layout={{
          x,
          y: scale.getY(point.score),
          left: previous ? (scale.getX(previous.endDay) + x) / 2 : 0,
          right: next ? (scale.getX(next.endDay) + x) / 2 : scale.width,
        }}
      />
    );
  });
}

/** Starts just left of `x`. Its spacer shrinks where the label would pass the chart's edge. */
function MarkLabel({ mark: { items }, x }: { mark: ProductMark; x: number }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row">
      <View className="shrink" style={{ width: x - PLOT_INSET }} />
      <View className="max-w-full rounded-xl bg-surfaceMuted px-2.5 py-1">
        <Text
          variant="footnote"
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={MAX_DRAWING_FONT_SCALE}
        >
          {t('progress.chart.started', { count: items.length, name: items[0]?.name ?? '' })}
        </Text>
      </View>
    </View>
  );
}

export function TrendChart(props: TrendChartProps) {
  const { points, labeledMark } = props;
  const [width, setWidth] = useState(0);
  const scale = createScale(points, width - AXIS_WIDTH);
  const labeledDays = new Set([points.at(-1)?.endDay, points[0]?.startDay]);
  return (
    <View>
      {labeledMark && <MarkLabel mark={labeledMark} x={AXIS_WIDTH + scale.getX(labeledMark.day)} />}
      <View
        testID="trend-chart"
        className="overflow-hidden"
        style={{ height: PLOT_HEIGHT + 2 * PLOT_TOP }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {scale.width > 0 && (
          <>
            <View aria-hidden className="absolute right-0">
              <NormalRangeAndMarks {...props} scale={scale} />
            </View>
            <View aria-hidden>
              <AxisAndTrend {...props} scale={scale} />
            </View>
            <View
              className="absolute right-0"
              style={{ top: PLOT_TOP, height: PLOT_HEIGHT, width: scale.width }}
            >
              <Markers {...props} scale={scale} />
            </View>
          </>
        )}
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
