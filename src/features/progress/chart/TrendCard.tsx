import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import type { ScanDay } from '@/api/generated/api';
import { Badge, Banner, Card, ChipGroup, Footnote, SegmentedControl, Text } from '@/components/ui';
import { selectShelfItems } from '@/features/shelf/shelfSlice';
import { useToday } from '@/hooks/clock';
import { formatRelativeDate, formatShortDate } from '@/i18n/format';

import { ChangeBadge } from '../ChangeLabel';
import { findChange, type Change } from '../changes';
import { useScanDays } from '../progressApi';
import { countDaysBetween, findCoveringRange, isInRange, RANGES, type Range } from '../ranges';
import { listReadings, type SeriesKey } from '../readings';
import { ChartLegend } from './ChartLegend';
import { findLabeledMark, listProductMarks } from './productMarks';
import { buildChartPoints, type ChartPoint } from './series';
import { SeriesPicker } from './SeriesPicker';
import { computeTrend } from './trend';
import { TrendChart } from './TrendChart';

/** The change and the trend rest on all of `scanDays`; `range` limits only the points. */
function buildChart(scanDays: readonly ScanDay[], series: SeriesKey, range: Range) {
  const readings = listReadings(scanDays, series);
  const change = findChange(readings);
  const latestDay = scanDays.at(-1)?.scanDay ?? '';
  const visibleReadings = readings.filter(({ day }) => isInRange(day, latestDay, range));
  return { change, points: buildChartPoints(visibleReadings, computeTrend(readings, change)) };
}

function findInitialRange(scanDays: readonly ScanDay[]): Range {
  const days = scanDays.map(({ scanDay }) => scanDay);
  return findCoveringRange(countDaysBetween(days[0] ?? '', days.at(-1) ?? ''));
}

function getPointStatus({ score, trend, exclusionReason }: ChartPoint) {
  if (trend && score > trend.high) return 'above';
  if (trend && score < trend.low) return 'below';
  return exclusionReason ?? 'within';
}

/** Shows `change` if given. One point alone is only placed against the normal range. */
function PointCaption({ point, change }: { point: ChartPoint; change?: Change }) {
  const { t } = useTranslation();
  const today = useToday();
  const { startDay, endDay } = point;
  const period = { start: formatShortDate(startDay), end: formatShortDate(endDay) };
  return (
    <View className="flex-row items-center justify-between gap-3">
      <Text variant="title" testID="selected-value">
        {point.score}
      </Text>
      <View className="shrink items-end gap-0.5">
        {change ? (
          <ChangeBadge change={change} />
        ) : (
          <Badge label={t(`progress.pointStatus.${getPointStatus(point)}`)} />
        )}
        <Text variant="caption" color="textMuted">
          {startDay === endDay
            ? formatRelativeDate(endDay, today)
            : t('progress.chart.average', period)}
        </Text>
      </View>
    </View>
  );
}

interface TrendCardProps {
  recentDays: readonly ScanDay[];
  series: SeriesKey;
  /** The shelf item whose opened date is labeled until a point is selected. */
  itemId?: string;
  onSeriesChange: (series: SeriesKey) => void;
}

export function TrendCard({ recentDays, series, itemId, onSeriesChange }: TrendCardProps) {
  const { t } = useTranslation();
  const [chosenRange, setRange] = useState<Range>();
  const [pressedPoint, setPressedPoint] = useState<ChartPoint>();
  const range = chosenRange ?? findInitialRange(recentDays);
  const { scanDays = recentDays, isPartial, isFetching, refetch } = useScanDays(range);
  const { zone, metric } = series;
  const { points, change } = useMemo(
    () => buildChart(scanDays, { zone, metric }, range),
    [scanDays, zone, metric, range],
  );

  // A press lasts until `points` is rebuilt for another series or range.
  const chosenPoint = points.find((point) => point === pressedPoint);
  const selectedPoint = chosenPoint ?? points.at(-1);
  const marks = listProductMarks(useSelector(selectShelfItems), points);
  const pickerProps = { series, scanDays, onChange: onSeriesChange };

  return (
    <Card className="gap-3">
      <View className="-mt-1 gap-1">
        <ChipGroup>
          <SeriesPicker field="zone" {...pickerProps} />
          <SeriesPicker field="metric" {...pickerProps} />
        </ChipGroup>
        {selectedPoint && (
          <PointCaption
            point={selectedPoint}
            change={selectedPoint === points.at(-1) ? change : undefined}
          />
        )}
      </View>
      {selectedPoint ? (
        <>
          <TrendChart
            points={points}
            metric={metric}
            marks={marks}
            labeledMark={findLabeledMark(marks, {
              series,
              itemId,
              selectedDay: chosenPoint?.endDay,
            })}
            selectedPoint={selectedPoint}
            onSelect={setPressedPoint}
          />
          <ChartLegend points={points} metric={metric} hasMarks={marks.length > 0} />
        </>
      ) : (
        <Banner icon="eye-off-outline" message={t('progress.chart.alwaysHidden')} />
      )}
      <SegmentedControl
        label={t('progress.rangeChoice')}
        segments={RANGES.map((value) => ({ value, label: t(`progress.ranges.${value}`) }))}
        value={range}
        onChange={setRange}
      />
      {isPartial && isFetching && <Footnote text={t('progress.earlierDays.loading')} />}
      {isPartial && !isFetching && (
        <Banner
          icon="cloud-offline-outline"
          message={t('progress.earlierDays.failed')}
          action={{ label: t('common.retry'), onPress: refetch }}
        />
      )}
    </Card>
  );
}
