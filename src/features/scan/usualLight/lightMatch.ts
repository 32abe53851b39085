/** Compares the light on the face with that of the user's earlier scans. */
import type { LightSummary } from '../positioning/lighting';

/** A difference up to `tolerance` counts as the same light. `below` and `above` name a larger one. */
const DIFFERENCES = [
  { quantity: 'lightLevel', tolerance: 30, below: 'darker', above: 'brighter' },
  { quantity: 'sideStops', tolerance: 0.5, below: 'fromRight', above: 'fromLeft' },
  { quantity: 'overheadStops', tolerance: 0.5, below: 'lower', above: 'higher' },
  { quantity: 'warmthStops', tolerance: 0.6, below: 'cooler', above: 'warmer' },
  // Less backlight than usual only improves the photo.
  { quantity: 'backlightStops', tolerance: 1.5, below: 'same', above: 'behind' },
] as const;

/** The fraction of its tolerance by which the shown result is favored, so that it cannot flicker. */
const HYSTERESIS = 0.25;

export type LightMatch = (typeof DIFFERENCES)[number]['below' | 'above'];

function computeMedian(values: number[]): number {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)]!;
}

/** Names the largest difference from the median of `history`, which must not be empty. */
export function matchUsualLight(
  light: LightSummary,
  history: readonly LightSummary[],
  shownMatch: LightMatch | null = null,
): LightMatch {
  let largest: { match: LightMatch; ratio: number } = { match: 'same', ratio: 1 };
  for (const { quantity, tolerance, below, above } of DIFFERENCES) {
    const difference = light[quantity] - computeMedian(history.map((item) => item[quantity]));
    const match = difference < 0 ? below : above;
    const ratio = Math.abs(difference) / tolerance + (match === shownMatch ? HYSTERESIS : 0);
    if (match !== 'same' && ratio > largest.ratio) largest = { match, ratio };
  }
  return largest.match;
}
