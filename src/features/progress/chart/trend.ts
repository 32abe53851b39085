import { MAX_SCORE } from '@/constants/skin';

import { estimateVariance, isShift, type Change } from '../changes';
import { isComparable, type Reading } from '../readings';

/** In standard deviations. About nine in ten readings of unchanged skin lie within it. */
const NORMAL_RANGE_RADIUS = 1.65;
/** In readings. A long series uses a twelfth of its length. */
const MIN_SMOOTHING_RADIUS = 5;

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

/** Returns the trend by day for the comparable readings. It is not smoothed across a shift. */
export function computeTrend(
  oldestFirst: readonly Reading[],
  change: Change,
): Map<string, TrendValue> {
  const readings = oldestFirst.filter(isComparable);
  const radius = Math.max(MIN_SMOOTHING_RADIUS, Math.round(readings.length / 12));
  const shiftIndex = isShift(change) ? readings.findIndex(({ day }) => day === change.shiftDay) : 0;
  const trendScores = [readings.slice(0, shiftIndex), readings.slice(shiftIndex)].flatMap(
    (segment) => smoothScores(segment, radius),
  );
  const residuals = readings.map(({ score }, index) => score - (trendScores[index] ?? score));
  const margin = NORMAL_RANGE_RADIUS * Math.sqrt(estimateVariance(readings, residuals, 1));
  return new Map(
    readings.map(({ day }, index) => {
      const score = trendScores[index] ?? 0;
      return [
        day,
        { score, low: Math.max(0, score - margin), high: Math.min(MAX_SCORE, score + margin) },
      ];
    }),
  );
}
