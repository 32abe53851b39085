import { daysInWeek } from 'date-fns/constants';
import { t } from 'i18next';

import type { CarePlan, CareStep, Concern, Weekday } from '@/api/generated/api';
import type { Metric } from '@/constants/skin';
import { formatWeekdays } from '@/features/shelf/schedule/scheduleDisplay';
import { formatList } from '@/i18n/format';

export const METRIC_BY_CONCERN: Record<Concern, Metric> = {
  oil_prone_pores: 'poreSize',
  firmness_related_pores: 'poreSize',
  oil: 'oil',
  redness: 'redness',
  dark_spots: 'darkSpots',
  breakouts: 'breakouts',
  blackheads: 'blackheads',
};

export function capitalizeSentence(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function describeConcern({ concern, hasStretchedPores }: CareStep): string {
  return concern === 'firmness_related_pores' && hasStretchedPores
    ? t('report.care.stretchedPores')
    : t(`report.care.concerns.${concern}`);
}

/** "daily" or "Mon and Thu" */
export function describeWeekdays(weekdays: readonly Weekday[]): string {
  return weekdays.length === daysInWeek ? t('report.care.everyDay') : formatWeekdays(weekdays);
}

export function getTimeOfDay({ slots }: CareStep): 'am' | 'pm' | 'both' {
  return (slots.length === 1 && slots[0]) || 'both';
}

/** "every morning" or "Mon and Thu evenings" */
export function describeSchedule(step: CareStep): string {
  return step.weekdays.length === daysInWeek
    ? t(`report.care.daily.${getTimeOfDay(step)}`)
    : t(`report.care.onDays.${getTimeOfDay(step)}`, { days: describeWeekdays(step.weekdays) });
}

export function describeBasics({ basics }: CarePlan): string {
  return t('report.care.basics', { products: formatList(basics) });
}

/** One sentence for each reason. */
export function describeExclusions({ exclusions }: CarePlan): string {
  const reasons = [...new Set(exclusions.map(({ reason }) => reason))];
  return reasons
    .map((reason) => {
      const names = exclusions
        .filter((item) => item.reason === reason)
        .map((item) => item.shortName);
      return t(`report.care.exclusions.${reason}`, { treatments: formatList(names) });
    })
    .map(capitalizeSentence)
    .join(' ');
}
