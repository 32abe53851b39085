import type { ShelfItem } from '@/features/shelf/types';

import { listTargetSeries } from '../products/productProgress';
import type { SeriesKey } from '../readings';
import type { ChartPoint } from './series';

/** The shelf items that were opened on one day. */
export interface ProductMark {
  day: string;
  items: ShelfItem[];
}

/** Returns the marks within the days of `points`, oldest first. */
export function listProductMarks(
  items: readonly ShelfItem[],
  points: readonly ChartPoint[],
): ProductMark[] {
  const [firstPoint, lastPoint] = [points[0], points.at(-1)];
  if (!firstPoint || !lastPoint) return [];
  return [...new Set(items.flatMap(({ openedAt }) => openedAt ?? []))]
    .filter((day) => day >= firstPoint.endDay && day <= lastPoint.endDay)
    .sort()
    .map((day) => ({ day, items: items.filter(({ openedAt }) => openedAt === day) }));
}

/**
 * The chart has room for one label. It goes to the latest mark up to `selectedDay`, or else to
 * that of `itemId`, or else to the first product that targets `series`.
 */
export function findLabeledMark(
  marks: readonly ProductMark[],
  { series, itemId, selectedDay }: { series: SeriesKey; itemId?: string; selectedDay?: string },
): ProductMark | undefined {
  const targetsSeries = (item: ShelfItem) =>
    listTargetSeries(item).some(
      ({ zone, metric }) => zone === series.zone && metric === series.metric,
    );
  return (
    marks.filter(({ day }) => selectedDay !== undefined && day <= selectedDay).at(-1) ??
    marks.find(({ items }) => items.some(({ id }) => id === itemId)) ??
    marks.find(({ items }) => items.some(targetsSeries)) ??
    marks.at(-1)
  );
}
