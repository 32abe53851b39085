/** Condenses the changes of many series into the few lines that a card shows. */
import type { Zone } from '@/api/generated/api';
import { METRICS, type Metric } from '@/constants/skin';

import { isShift, type SeriesChange, type Shift } from './changes';
import { computeMean } from './readings';

/** The zones in which one metric moved in one direction, with their mean scores. */
export interface ShiftGroup extends Pick<Shift, 'direction' | 'fromScore' | 'toScore'> {
  metric: Metric;
  zones: [Zone, ...Zone[]];
}

export function countPoints({ fromScore, toScore }: Pick<Shift, 'fromScore' | 'toScore'>): number {
  return Math.abs(toScore - fromScore);
}

/** Orders the largest shift first. */
export function groupShifts(changes: readonly SeriesChange[]): ShiftGroup[] {
  const shifts = changes.filter(isShift);
  const groups = METRICS.flatMap((metric) =>
    (['lower', 'higher'] as const).flatMap((direction): ShiftGroup | [] => {
      const members = shifts.filter(
        (shift) => shift.metric === metric && shift.direction === direction,
      );
      const [firstZone, ...otherZones] = members.map(({ zone }) => zone);
      if (!firstZone) return [];
      return {
        metric,
        direction,
        zones: [firstZone, ...otherZones],
        fromScore: Math.round(computeMean(members.map(({ fromScore }) => fromScore))),
        toScore: Math.round(computeMean(members.map(({ toScore }) => toScore))),
      };
    }),
  );
  return groups.sort((first, second) => countPoints(second) - countPoints(first));
}

/** Returns the first day on which any decided change rests, or undefined if none is decided. */
export function findSinceDay(changes: readonly SeriesChange[]): string | undefined {
  return changes.flatMap((change) => ('sinceDay' in change ? change.sinceDay : [])).sort()[0];
}

export interface UndecidedSeries {
  /** The metrics that are undecided in every zone. */
  metrics: Metric[];
  /** The zones in which another metric is undecided. */
  zones: Zone[];
  /** The scan days until the next of them is decided. */
  missingDayCount: number;
}

export function findUndecidedSeries(changes: readonly SeriesChange[]): UndecidedSeries | null {
  const undecided = changes.filter((change) => change.direction === 'too_early');
  if (undecided.length === 0) return null;
  const metrics = [...new Set(undecided.map(({ metric }) => metric))].filter((metric) =>
    changes.every((change) => change.metric !== metric || change.direction === 'too_early'),
  );
  const others = undecided.filter(({ metric }) => !metrics.includes(metric));
  return {
    metrics,
    zones: [...new Set(others.map(({ zone }) => zone))],
    missingDayCount: Math.min(...undecided.map(({ missingDayCount }) => missingDayCount)),
  };
}
