import { MAX_SCORE } from '@/constants/skin';

import { estimateVariance, isShift, type Change } from '../changes';
import { isComparable, type Reading } from '../readings';

/** In standard deviations. About nine in ten readings of unchanged skin lie within it. */
const NORMAL_RANGE_RADIUS = 1.65;
/** In readings. A long series uses a twelfth of its length. */
const MIN_SMOOTHING_RADIUS = 5;
/** A step is drawn only if it fits this much better than a smooth line. */
const MAX_STEP_VARIANCE_RATIO = 0.7;

/** The trend on one day, and the normal range around it. */
export interface TrendValue {
  score: number;
  low: number;
  high: number;
}

/** Returns the moving average of the scores, with triangular weights. */
function smoothScores(readings: readonly Reading[], radius: number): number[] {
  return readings.map((_, centerIndex) => {
    const startIndex = Math.max(0, centerIndex - radius);
    let weightedSum = 0;
    let totalWeight = 0;
    readings.slice(startIndex, centerIndex + radius + 1).forEach(({ score }, offset) => {
      const weight = radius + 1 - Math.abs(startIndex + offset - centerIndex);
      weightedSum += weight * score;
      totalWeight += weight;
    });
    return weightedSum / totalWeight;
  });
}

/** Smooths the readings before `splitIndex` apart from the rest. */
function fitTrend(readings: readonly Reading[], splitIndex: number) {
  const radius = Math.max(MIN_SMOOTHING_RADIUS, Math.round(readings.length / 12));
  const scores = [readings.slice(0, splitIndex), readings.slice(splitIndex)].flatMap((segment) =>
    smoothScores(segment, radius),
  );
  const residuals = readings.map(({ score }, index) => score - (scores[index] ?? score));
  return { scores, variance: estimateVariance(readings, residuals, 1) };
}

/** Returns the trend by day for the comparable readings. An abrupt shift stays a step. */
export function computeTrend(
  oldestFirst: readonly Reading[],
  change: Change,
): Map<string, TrendValue> {
  const readings = oldestFirst.filter(isComparable);
  let fit = fitTrend(readings, 0);
  if (isShift(change)) {
    const shiftIndex = readings.findIndex(({ day }) => day === change.shiftDay);
    const stepFit = fitTrend(readings, shiftIndex);
    if (stepFit.variance < MAX_STEP_VARIANCE_RATIO * fit.variance) fit = stepFit;
  }
  const margin = NORMAL_RANGE_RADIUS * Math.sqrt(fit.variance);
  return new Map(
    readings.map(({ day }, index) => {
      const score = fit.scores[index] ?? 0;
      const [low, high] = [Math.max(0, score - margin), Math.min(MAX_SCORE, score + margin)];
      return [day, { score, low, high }];
    }),
  );
}
