import { t } from 'i18next';

import type { Weekday } from '@/api/generated/api';
import { formatList, formatShortDate } from '@/i18n/format';

import { WEEKDAYS, type Schedule } from '../types';
import { getCurrentIntro, getWeekdays } from './weekdays';

/** "Every day", "Sun" or "Wed, Fri and Sun" */
export function formatWeekdays(weekdays: readonly Weekday[]): string {
  if (weekdays.length === WEEKDAYS.length) return t('shelf.schedule.everyDay');
  return formatList(weekdays.map((weekday) => t(`shelf.weekdays.${weekday}.short`)));
}

/** "Tue and Sat" or, during a gradual start, "Sat, then Tue and Sat from 23 Jan" */
export function formatSchedule(schedule: Schedule | null, today: Date): string {
  const days = formatWeekdays(getWeekdays(schedule));
  const intro = getCurrentIntro(schedule, today);
  if (!intro) return days;
  return t('shelf.schedule.withIntro', {
    days,
    introDays: formatWeekdays(intro.weekdays),
    date: formatShortDate(intro.endsAt),
  });
}
