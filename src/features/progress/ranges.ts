import { millisecondsInDay } from 'date-fns/constants';

const RANGE_DAYS = { month: 31, quarter: 92, year: 366, all: Infinity };

/** A range ends on the latest scan day, so that it is never empty after a pause. */
export type Range = keyof typeof RANGE_DAYS;

export const RANGES = Object.keys(RANGE_DAYS) as Range[];

/** Both are ISO dates, which parse as UTC, so the result is a whole number. */
export function countDaysBetween(startDay: string, endDay: string): number {
  return (Date.parse(endDay) - Date.parse(startDay)) / millisecondsInDay;
}

export function isInRange(day: string, latestDay: string, range: Range): boolean {
  return countDaysBetween(day, latestDay) < RANGE_DAYS[range];
}

/** Returns the shortest range, of a quarter or more, that reaches `dayCount` days back. */
export function findCoveringRange(dayCount: number): Range {
  return (['quarter', 'year'] as const).find((range) => dayCount < RANGE_DAYS[range]) ?? 'all';
}
