/**
 * Decides whether a series has changed. Every claim of change in the app comes from this module.
 * `npm run benchmark:progress` measures its error rates, and is how its constants were chosen.
 */
import type { ScanDay } from '@/api/generated/api';
import { METRICS, ZONES } from '@/constants/skin';

import {
  computeMean,
  computeMeanScore,
  isComparable,
  listReadings,
  type Reading,
  type SeriesKey,
} from './readings';

/** In standard errors. It is this high because a user sees 30 series at once. */
const MIN_TEST_STATISTIC = 2.9;
/** In points: the error that more scans do not average out, such as that of a different room. */
const SYSTEMATIC_ERROR = 3.3;
/** The served uncertainty weighs as much as this many of the user's own residuals. */
const PRIOR_DEGREES_OF_FREEDOM = 10;
/** Subtracted from a window's size, because a few readings do not average out heavy tails. */
const WINDOW_SIZE_PENALTY = 1.5;

const MIN_WINDOW_SIZE = 2;
/** A window grows past this size only in a long series, to a third of its readings. */
const BASE_WINDOW_SIZE = 10;
/** Fewer readings can show a large change, and cannot show that there is none. */
const MIN_STEADY_DAY_COUNT = 6;
/** This much of a shift must remain in the latest readings, and without each window's extreme. */
const MIN_REMAINING_FRACTION = 0.5;
const LATEST_READING_COUNT = 3;
/** The readings up to a start date that give the level at that date. */
const START_READING_COUNT = 7;

export interface Shift {
  direction: 'higher' | 'lower';
  /** The first day of the baseline window. */
  sinceDay: string;
  /** The first day of the recent window. */
  shiftDay: string;
  fromScore: number;
  toScore: number;
}

export type Change =
  | Shift
  | { direction: 'steady'; sinceDay: string }
  | { direction: 'too_early'; missingDayCount: number };

export type SeriesChange = SeriesKey & Change;

export function isShift<T extends Change>(change: T): change is T & Shift {
  return change.direction === 'higher' || change.direction === 'lower';
}

/** Returns the variance of one reading: the served uncertainty, updated by `residuals`. */
export function estimateVariance(
  readings: readonly Reading[],
  residuals: readonly number[],
  fittedMeanCount: number,
): number {
  const priorVariance = computeMean(readings.map(({ uncertainty }) => uncertainty ** 2));
  const sumOfSquares = residuals.reduce((sum, residual) => sum + residual ** 2, 0);
  return (
    (PRIOR_DEGREES_OF_FREEDOM * priorVariance + sumOfSquares) /
    (PRIOR_DEGREES_OF_FREEDOM + residuals.length - fittedMeanCount)
  );
}

/** Returns the mean without the score that lies farthest toward `sign`, which is 1 or -1. */
function computeTrimmedMean(readings: readonly Reading[], sign: number): number {
  const scores = readings.map(({ score }) => sign * score);
  const sum = scores.reduce((total, score) => total + score);
  return (sign * (sum - Math.max(...scores))) / (scores.length - 1);
}

/** A two-sample t test with a moderated variance. */
function compareWindows(baseline: readonly Reading[], recent: readonly Reading[]) {
  const fromScore = computeMeanScore(baseline);
  const toScore = computeMeanScore(recent);
  const residuals = [
    ...baseline.map(({ score }) => score - fromScore),
    ...recent.map(({ score }) => score - toScore),
  ];
  const variance = estimateVariance([...baseline, ...recent], residuals, 2);
  const samplingVariance =
    variance / (baseline.length - WINDOW_SIZE_PENALTY) +
    variance / (recent.length - WINDOW_SIZE_PENALTY);
  const standardError = Math.sqrt(samplingVariance + SYSTEMATIC_ERROR ** 2);
  const statistic = Math.abs(toScore - fromScore) / standardError;
  return { baseline, recent, fromScore, toScore, statistic };
}

type Comparison = ReturnType<typeof compareWindows>;

function dependsOnOutlier({ baseline, recent, fromScore, toScore }: Comparison): boolean {
  const sign = Math.sign(toScore - fromScore);
  const trimmedDifference = computeTrimmedMean(recent, sign) - computeTrimmedMean(baseline, -sign);
  return trimmedDifference / (toScore - fromScore) < MIN_REMAINING_FRACTION;
}

function hasEnded({ recent, fromScore, toScore }: Comparison): boolean {
  const latestScore = computeMeanScore(recent.slice(-LATEST_READING_COUNT));
  return (latestScore - fromScore) / (toScore - fromScore) < MIN_REMAINING_FRACTION;
}

/** Compares the earliest readings with recent windows of several sizes. */
function listComparisons(readings: readonly Reading[]): Comparison[] {
  const maxSize = Math.max(BASE_WINDOW_SIZE, Math.floor(readings.length / 3));
  const comparisons: Comparison[] = [];
  let size = MIN_WINDOW_SIZE;
  while (size <= Math.min(maxSize, readings.length - MIN_WINDOW_SIZE)) {
    const baseline = readings.slice(0, Math.min(maxSize, readings.length - size));
    comparisons.push(compareWindows(baseline, readings.slice(-size)));
    size = size < BASE_WINDOW_SIZE ? size + 1 : size * 2;
  }
  return comparisons;
}

/** Compares the current level of `oldestFirst` with the level at its start. */
export function findChange(oldestFirst: readonly Reading[]): Change {
  const readings = oldestFirst.filter(isComparable);
  const sinceDay = readings[0]?.day ?? '';
  const [strongest] = listComparisons(readings)
    .filter(({ statistic }) => statistic >= MIN_TEST_STATISTIC)
    .filter((comparison) => !dependsOnOutlier(comparison) && !hasEnded(comparison))
    .sort((first, second) => second.statistic - first.statistic);

  if (strongest) {
    return {
      direction: strongest.toScore > strongest.fromScore ? 'higher' : 'lower',
      sinceDay,
      shiftDay: strongest.recent[0]?.day ?? '',
      fromScore: Math.round(strongest.fromScore),
      toScore: Math.round(strongest.toScore),
    };
  }
  const missingDayCount = MIN_STEADY_DAY_COUNT - readings.length;
  return missingDayCount > 0
    ? { direction: 'too_early', missingDayCount }
    : { direction: 'steady', sinceDay };
}

/** Compares the current level of `oldestFirst` with its level on the ISO date `startDay`. */
export function findChangeSince(oldestFirst: readonly Reading[], startDay: string): Change {
  const readings = oldestFirst.filter(isComparable);
  const before = readings.filter(({ day }) => day <= startDay).slice(-START_READING_COUNT);
  const after = readings.filter(({ day }) => day > startDay);
  const change = findChange([...before, ...after]);

  if (isShift(change)) {
    if (change.shiftDay > startDay) return change;
    // The shift preceded `startDay`, so only the level after it is a baseline.
    return findChangeSince(
      readings.filter(({ day }) => day >= change.shiftDay),
      startDay,
    );
  }
  const missingDayCount = Math.max(
    LATEST_READING_COUNT - after.length,
    MIN_STEADY_DAY_COUNT - before.length - after.length,
  );
  return missingDayCount > 0 ? { direction: 'too_early', missingDayCount } : change;
}

/** Returns the change of every metric in every zone. `scanDays` is oldest first. */
export function findChanges(scanDays: readonly ScanDay[]): SeriesChange[] {
  return ZONES.flatMap((zone) =>
    METRICS.map((metric) => ({
      zone,
      metric,
      ...findChange(listReadings(scanDays, { zone, metric })),
    })),
  );
}
