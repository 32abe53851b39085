import { t } from 'i18next';
import { useMemo } from 'react';

import type { ScanDay, Zone } from '@/api/generated/api';
import { METRICS, type Metric } from '@/constants/skin';
import { formatShortDate } from '@/i18n/format';

import { findChange, type Change, type SeriesChange } from './changes';
import { useRecentProgress } from './progressApi';
import { isComparable, listReadings } from './readings';
import { findSinceDay, findUndecidedSeries } from './summary';

interface ZoneChanges {
  /** Omits a metric that is undecided, or whose score in this scan was not compared. */
  changeByMetric: Partial<Record<Metric, Change>>;
  /** Says since when the changes are measured, or how many scan days they still need. */
  caption?: string;
}

function describeBasis(changes: readonly SeriesChange[]): string | undefined {
  const sinceDay = findSinceDay(changes);
  if (sinceDay) return t('progress.change.trendSince', { date: formatShortDate(sinceDay) });
  const count = findUndecidedSeries(changes)?.missingDayCount;
  return count === undefined ? undefined : t('progress.change.missingForTrend', { count });
}

function findZoneChanges(scanDays: readonly ScanDay[], zone: Zone): ZoneChanges {
  const changes = METRICS.flatMap((metric): SeriesChange | [] => {
    const readings = listReadings(scanDays, { zone, metric }).filter(isComparable);
    const includesLatestScan = readings.at(-1)?.day === scanDays.at(-1)?.scanDay;
    return includesLatestScan ? { zone, metric, ...findChange(readings) } : [];
  });
  const decided = changes.filter(({ direction }) => direction !== 'too_early');
  return {
    changeByMetric: Object.fromEntries(decided.map((change) => [change.metric, change])),
    caption: describeBasis(changes),
  };
}

/** Returns the changes that Progress shows if `scan` is the latest one, and none otherwise. */
export function useZoneChanges(scan: { id: string }, zone: Zone): ZoneChanges {
  const scanDays = useRecentProgress().data?.scanDays;
  return useMemo(
    () =>
      scanDays?.at(-1)?.scanId === scan.id
        ? findZoneChanges(scanDays, zone)
        : { changeByMetric: {} },
    [scanDays, scan.id, zone],
  );
}
