import { computeMeanScore, isMeasured, type MeasuredReading, type Reading } from './readings';

export interface Change {
  direction: 'steady' | 'lower' | 'higher';
  points: number;
}

/** A change is claimed only between full-detail readings by the same analyzer version. */
function filterComparable(reading: Reading, others: readonly Reading[]): MeasuredReading[] {
  if (reading.isLimited) return [];
  return others
    .filter(isMeasured)
    .filter((other) => !other.isLimited && other.analyzerVersion === reading.analyzerVersion);
}

/** Returns null if nothing in `baseline` is comparable. A change within `noise` is steady. */
export function compareWithMean(
  reading: Reading,
  baseline: readonly Reading[],
  noise: number,
): Change | null {
  const comparable = filterComparable(reading, baseline);
  if (reading.score === null || comparable.length === 0) return null;
  const difference = reading.score - computeMeanScore(comparable);
  const points = Math.abs(difference);
  if (points <= noise) return { direction: 'steady', points };
  return { direction: difference < 0 ? 'lower' : 'higher', points };
}

/** Compares the latest measured reading with the earliest one that is comparable. */
export function findOverallChange(
  oldestFirst: readonly Reading[],
  noise: number,
): (Change & { sinceDay: string }) | null {
  const earlier = oldestFirst.filter(isMeasured);
  const latest = earlier.pop();
  const earliest = latest && filterComparable(latest, earlier)[0];
  if (!latest || !earliest) return null;
  const change = compareWithMean(latest, [earliest], noise);
  return change && { ...change, sinceDay: earliest.day };
}
