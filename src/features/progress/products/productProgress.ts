/** What has changed since a shelf item was opened, in the series that its actives target. */
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import type { ScanDay } from '@/api/generated/api';
import { METRICS, ZONES, type Metric } from '@/constants/skin';
import { findActiveFamilies } from '@/features/ingredients/activeIngredients';
import type { ShelfItem } from '@/features/shelf/types';

import { findChangeSince, type SeriesChange } from '../changes';
import { countDaysBetween } from '../ranges';
import { isComparable, listReadings, type SeriesKey } from '../readings';
import { findUndecidedSeries, groupShifts, type ShiftGroup } from '../summary';

/** A reading within these days of the opened date shows the level at the start. */
export const MAX_DAYS_BEFORE_START = 30;
const MAX_DAYS_AFTER_START = 14;
/** Skin care takes weeks to show, so an earlier absence of change is "too early". */
const FIRST_STEADY_WEEK = 5;

export type StartedItem = ShelfItem & { openedAt: string };

export interface ProductProgress {
  /** 1 for the first seven days. */
  weekNumber: number;
  status: 'changed' | 'steady' | 'tooEarly' | 'noBaseline';
  groups: ShiftGroup[];
  /** The metrics that are steady in some zone and have shifted in none. */
  steadyMetrics: Metric[];
  /** The scan days until the first series is decided, or 0 if one already is. */
  missingDayCount: number;
}

export function listTargetSeries({ activeIngredients, zones }: ShelfItem): SeriesKey[] {
  const families = activeIngredients.flatMap((name) => findActiveFamilies(name));
  return METRICS.filter((metric) =>
    families.some(({ targetMetrics }) => targetMetrics.includes(metric)),
  ).flatMap((metric) => (zones ?? ZONES).map((zone) => ({ zone, metric })));
}

/** Whether `item` is opened, in use, and has an active ingredient that targets a metric. */
export function isStartedItem(item: ShelfItem): item is StartedItem {
  return item.openedAt !== null && item.pausedAt === null && listTargetSeries(item).length > 0;
}

/** Omits a series that has no reading near the opened date. */
function findTargetChanges(item: StartedItem, scanDays: readonly ScanDay[]): SeriesChange[] {
  const days = scanDays.filter(
    ({ scanDay }) => countDaysBetween(scanDay, item.openedAt) <= MAX_DAYS_BEFORE_START,
  );
  return listTargetSeries(item).flatMap((series) => {
    const readings = listReadings(days, series).filter(isComparable);
    const firstDay = readings[0]?.day;
    if (!firstDay || countDaysBetween(item.openedAt, firstDay) > MAX_DAYS_AFTER_START) return [];
    return { ...series, ...findChangeSince(readings, item.openedAt) };
  });
}

export function findProductProgress(
  item: StartedItem,
  scanDays: readonly ScanDay[],
  today: Date,
): ProductProgress {
  const ageDays = Math.max(0, differenceInCalendarDays(today, parseISO(item.openedAt)));
  const weekNumber = Math.floor(ageDays / 7) + 1;
  const changes = findTargetChanges(item, scanDays);
  const groups = groupShifts(changes);
  const steadyMetrics = METRICS.filter(
    (metric) =>
      changes.some((change) => change.metric === metric && change.direction === 'steady') &&
      groups.every((group) => group.metric !== metric),
  );

  function getStatus(): ProductProgress['status'] {
    if (groups.length > 0) return 'changed';
    if (changes.length === 0 && ageDays > MAX_DAYS_AFTER_START) return 'noBaseline';
    return steadyMetrics.length > 0 && weekNumber >= FIRST_STEADY_WEEK ? 'steady' : 'tooEarly';
  }

  const isDecided = groups.length > 0 || steadyMetrics.length > 0;
  const missingDayCount = isDecided ? 0 : (findUndecidedSeries(changes)?.missingDayCount ?? 0);
  return { weekNumber, status: getStatus(), groups, steadyMetrics, missingDayCount };
}
