import { MAX_SCORE } from '@/constants/skin';

import { countDaysBetween } from '../ranges';
import { computeMeanScore, isComparable, type ExclusionReason, type Reading } from '../readings';
import type { TrendValue } from './trend';

export const MAX_POINT_COUNT = 32;

const AXIS_STEP = 20;
// A narrower axis would draw measurement noise as a trend.
const MIN_AXIS_SPAN = 40;

export interface ChartPoint {
  startDay: string;
  /** Differs from `startDay` if the point is the average of several scan days. */
  endDay: string;
  score: number;
  exclusionReason: ExclusionReason | null;
  /** Undefined for an excluded point. */
  trend: TrendValue | undefined;
}

/** Returns one group per reading, or at most `MAX_POINT_COUNT` groups of equal duration. */
function groupReadings(oldestFirst: readonly Reading[]): Reading[][] {
  const ages = oldestFirst.map(({ day }) => countDaysBetween(day, oldestFirst.at(-1)?.day ?? day));
  const dayCount = Math.max(...ages) + 1;
  const groupDays = ages.length > MAX_POINT_COUNT ? Math.ceil(dayCount / MAX_POINT_COUNT) : 1;
  const groupIndices = ages.map((age) => Math.floor(age / groupDays));
  return [...new Set(groupIndices)].map((groupIndex) =>
    oldestFirst.filter((_, index) => groupIndices[index] === groupIndex),
  );
}

/** A point averages its group's comparable readings, or else those excluded as its last one is. */
export function buildChartPoints(
  oldestFirst: readonly Reading[],
  trendByDay: ReadonlyMap<string, TrendValue>,
): ChartPoint[] {
  return groupReadings(oldestFirst).map((group) => {
    const exclusionReason = (group.find(isComparable) ?? group.at(-1))?.exclusionReason ?? null;
    const readings = group.filter((reading) => reading.exclusionReason === exclusionReason);
    const days = readings.map(({ day }) => day);
    return {
      startDay: days[0] ?? '',
      endDay: days.at(-1) ?? '',
      score: Math.round(computeMeanScore(readings)),
      exclusionReason,
      trend: trendByDay.get(days[Math.floor(days.length / 2)] ?? ''),
    };
  });
}

/** Returns 0 for the day of the first of `points` and 1 for that of the last. */
export function getDayPosition(points: readonly ChartPoint[], day: string): number {
  const lastDay = points.at(-1)?.endDay ?? day;
  const spanDays = Math.max(1, countDaysBetween(points[0]?.endDay ?? day, lastDay));
  return 1 - countDaysBetween(day, lastDay) / spanDays;
}

export function computeScoreAxis(scores: readonly number[]) {
  const lowest = Math.floor(Math.min(...scores) / (AXIS_STEP / 2)) * (AXIS_STEP / 2);
  const sectionCount = Math.ceil(Math.max(Math.max(...scores) - lowest, MIN_AXIS_SPAN) / AXIS_STEP);
  const span = sectionCount * AXIS_STEP;
  return { min: Math.min(lowest, MAX_SCORE - span), span, sectionCount };
}
