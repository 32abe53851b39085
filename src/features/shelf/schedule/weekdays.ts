import { getISODay } from 'date-fns/getISODay';

import type { Weekday } from '@/api/generated/api';

import { formatIsoDate } from '../expiry';
import { WEEKDAYS, type Schedule } from '../types';

export function getWeekday(date: Date): Weekday {
  return WEEKDAYS[getISODay(date) - 1] as Weekday;
}

/** The weekdays after any gradual start. A null `schedule` has all seven. */
export function getWeekdays(schedule: Schedule | null): readonly Weekday[] {
  return schedule?.weekdays ?? WEEKDAYS;
}

/** Returns the gradual start of `schedule` if it is still in effect on `date`. */
export function getCurrentIntro(schedule: Schedule | null, date: Date): Schedule['intro'] {
  return schedule?.intro && formatIsoDate(date) < schedule.intro.endsAt ? schedule.intro : null;
}

export function getCurrentWeekdays(schedule: Schedule | null, date: Date): readonly Weekday[] {
  return getCurrentIntro(schedule, date)?.weekdays ?? getWeekdays(schedule);
}

export function isScheduledOn(schedule: Schedule | null, date: Date): boolean {
  return getCurrentWeekdays(schedule, date).includes(getWeekday(date));
}

export function haveCommonWeekday(first: Schedule | null, second: Schedule | null): boolean {
  return getWeekdays(first).some((weekday) => getWeekdays(second).includes(weekday));
}
