import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Progress, Zone } from '@/api/generated/api';
import { Banner, Card, Footnote, SegmentedControl, Text } from '@/components/ui';
import type { Metric } from '@/constants/skin';
import { formatRelativeDate, formatShortDate } from '@/i18n/format';

import { ChangeBadge } from './ChangeLabel';
import { findOverallChange } from './changes';
import { toReading } from './readings';
import { buildChartPoints, filterToRange, RANGE_DAYS, type ChartPoint, type Range } from './series';
import { TrendChart } from './TrendChart';

const RANGES = Object.keys(RANGE_DAYS) as Range[];

function SelectedValue({ point: { score, startDay, endDay } }: { point: ChartPoint }) {
  const { t } = useTranslation();
  const period = { start: formatShortDate(startDay), end: formatShortDate(endDay) };
  return (
    <View accessible className="shrink flex-row items-baseline gap-2" testID="selected-value">
      <Text variant="title">{score}</Text>
      <Text variant="caption" color="textMuted" className="shrink">
        {startDay === endDay ? formatRelativeDate(endDay) : t('progress.chart.average', period)}
      </Text>
    </View>
  );
}

interface TrendCardProps {
  progress: Progress;
  zone: Zone;
  metric: Metric;
}

export function TrendCard({ progress, zone, metric }: TrendCardProps) {
  const { t } = useTranslation();
  const [range, setRange] = useState<Range>('quarter');
  const [selectedDay, setSelectedDay] = useState<string>();

  const { points, change } = useMemo(() => {
    const allReadings = progress.scanDays.map((day) => toReading(day, zone, metric));
    const readings = filterToRange(allReadings, range);
    return {
      points: buildChartPoints(readings),
      change: findOverallChange(readings, progress.measurementNoise[metric]),
    };
  }, [progress, zone, metric, range]);

  const scoredPoints = points.filter(({ score }) => score !== null);
  const selectedPoint =
    scoredPoints.find(({ endDay }) => endDay === selectedDay) ?? scoredPoints.at(-1);

  return (
    <Card className="gap-3">
      <Text variant="overline" color="textMuted">
        {t('progress.chart.overline', {
          zone: t(`skin.zones.${zone}`),
          metric: t(`skin.metrics.${metric}`),
        })}
      </Text>
      {selectedPoint ? (
        <>
          <View className="-mt-2 flex-row flex-wrap items-center justify-between gap-x-2">
            <SelectedValue point={selectedPoint} />
            {change && <ChangeBadge {...change} />}
          </View>
          <TrendChart
            points={points}
            metric={metric}
            selectedPoint={selectedPoint}
            onSelect={({ endDay }) => setSelectedDay(endDay)}
          />
          {points.some(({ isLimited }) => isLimited) && (
            <Footnote text={t('progress.chart.hollowPoints')} />
          )}
          {scoredPoints.length < points.length && <Footnote text={t('progress.chart.gaps')} />}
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
    </Card>
  );
}
