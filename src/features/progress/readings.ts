import type { ScanDay, Zone } from '@/api/generated/api';
import type { Metric } from '@/constants/skin';

const FINE_DETAIL_METRICS: readonly Metric[] = ['poreSize', 'blackheads'];
/** In points, for analyzer 1, which served none. Rounded up from its spread on real selfies. */
const DEFAULT_UNCERTAINTY: Record<Metric, number> = {
  poreSize: 13,
  oil: 15,
  redness: 19,
  darkSpots: 9,
  breakouts: 7,
  blackheads: 4,
};

/** Identifies one of the 30 series that Progress follows. */
export interface SeriesKey {
  zone: Zone;
  metric: Metric;
}

/** Why a reading is plotted and never compared. */
export type ExclusionReason = 'limitedDetail' | 'otherFlash' | 'otherVersion';

/** One series' score on one scan day. */
export interface Reading {
  day: string;
  score: number;
  /** The standard deviation of `score` between photos of unchanged skin. */
  uncertainty: number;
  exclusionReason: ExclusionReason | null;
}

function findExclusionReason(day: ScanDay, latestDay: ScanDay, metric: Metric) {
  if (day.analyzerVersion !== latestDay.analyzerVersion) return 'otherVersion';
  if (day.hasLimitedDetail && FINE_DETAIL_METRICS.includes(metric)) return 'limitedDetail';
  return metric === 'oil' && day.isFlashUsed !== latestDay.isFlashUsed ? 'otherFlash' : null;
}

/** `scanDays` and the result are oldest first. A day on which the zone was hidden has no reading. */
export function listReadings(scanDays: readonly ScanDay[], { zone, metric }: SeriesKey): Reading[] {
  return scanDays.flatMap((day) => {
    const scores = day.zones.find((result) => result.zone === zone);
    const score = scores?.[metric] ?? null;
    if (score === null) return [];
    return {
      day: day.scanDay,
      score,
      uncertainty: scores?.uncertainty?.[metric] ?? DEFAULT_UNCERTAINTY[metric],
      exclusionReason: findExclusionReason(day, scanDays.at(-1) ?? day, metric),
    };
  });
}

export function isComparable({ exclusionReason }: Reading): boolean {
  return exclusionReason === null;
}

export function computeMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function computeMeanScore(readings: readonly Reading[]): number {
  return computeMean(readings.map(({ score }) => score));
}
