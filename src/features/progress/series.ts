import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { MAX_SCORE } from '@/constants/skin';

import { computeMeanScore, isMeasured, type Reading } from './readings';

export const MAX_POINT_COUNT = 32;

const AXIS_STEP = 25;
// A narrower axis would draw measurement noise as a trend.
const MIN_AXIS_SPAN = 50;

export const RANGE_DAYS = { month: 31, quarter: 92, year: 366, all: Infinity };

export type Range = keyof typeof RANGE_DAYS;

export interface ChartPoint {
  startDay: string;
  /** Differs from `startDay` if the point is the average of several scan days. */
  endDay: string;
  /** From 0 (the first point) to 1 (the last), in proportion to time. */
  position: number;
  score: number | null;
  isLimited: boolean;
}

function countDaysToLatest(readings: readonly Reading[], day: string): number {
  return differenceInCalendarDays(parseISO(readings.at(-1)?.day ?? day), parseISO(day));
}

/** A range ends on the latest scan day, so that it is never empty after a pause. */
export function filterToRange(oldestFirst: readonly Reading[], range: Range): Reading[] {
  return oldestFirst.filter(({ day }) => countDaysToLatest(oldestFirst, day) < RANGE_DAYS[range]);
}

/** Returns one group per reading, or at most `MAX_POINT_COUNT` groups of equal duration. */
function groupReadings(oldestFirst: readonly Reading[]): Reading[][] {
  const ages = oldestFirst.map(({ day }) => countDaysToLatest(oldestFirst, day));
  const dayCount = Math.max(...ages) + 1;
  const groupDays = ages.length > MAX_POINT_COUNT ? Math.ceil(dayCount / MAX_POINT_COUNT) : 1;
  const groupIndices = ages.map((age) => Math.floor(age / groupDays));
  return [...new Set(groupIndices)].map((groupIndex) =>
    oldestFirst.filter((_, index) => groupIndices[index] === groupIndex),
  );
}

function averageGroup(group: readonly Reading[]): Omit<ChartPoint, 'position'> {
  const measured = group.filter(isMeasured);
  const detailed = measured.filter(({ isLimited }) => !isLimited);
  const averaged = detailed.length > 0 ? detailed : measured;
  return {
    startDay: group[0]?.day ?? '',
    endDay: group.at(-1)?.day ?? '',
    score: averaged.length > 0 ? computeMeanScore(averaged) : null,
    isLimited: averaged.some(({ isLimited }) => isLimited),
  };
}

export function buildChartPoints(oldestFirst: readonly Reading[]): ChartPoint[] {
  const points = groupReadings(oldestFirst).map(averageGroup);
  const getAge = ({ endDay }: { endDay: string }) => countDaysToLatest(oldestFirst, endDay);
  const maxAge = Math.max(1, ...points.map(getAge));
  return points.map((point) => ({ ...point, position: 1 - getAge(point) / maxAge }));
}

export function computeScoreAxis(scores: readonly number[]) {
  const lowest = Math.floor(Math.min(...scores) / AXIS_STEP) * AXIS_STEP;
  const highest = Math.ceil(Math.max(...scores) / AXIS_STEP) * AXIS_STEP;
  const min = Math.min(lowest, MAX_SCORE - MIN_AXIS_SPAN);
  const span = Math.max(highest - min, MIN_AXIS_SPAN);
  return { min, span, sectionCount: span / AXIS_STEP };
}
