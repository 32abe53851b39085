import { t } from 'i18next';

import type { CarePlan, CareStep, Concern, Weekday } from '@/api/generated/api';
import type { Metric } from '@/constants/skin';

const DAYS_PER_WEEK = 7;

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

function joinNames(names: readonly string[]): string {
  if (names.length < 2) return names.join('');
  return t('skin.areaList', { first: names.slice(0, -1).join(', '), last: names.at(-1) ?? '' });
}

export function describeConcern({ concern, hasStretchedPores }: CareStep): string {
  return concern === 'firmness_related_pores' && hasStretchedPores
    ? t('report.care.stretchedPores')
    : t(`report.care.concerns.${concern}`);
}

export function describeWeekdays(weekdays: readonly Weekday[]): string {
  return joinNames(weekdays.map((weekday) => t(`report.care.weekdays.${weekday}`)));
}

export function getTimeOfDay({ slots }: CareStep): 'am' | 'pm' | 'both' {
  return (slots.length === 1 && slots[0]) || 'both';
}

/** "every morning" or "Mon and Thu evenings" */
export function describeSchedule(step: CareStep): string {
  return step.weekdays.length === DAYS_PER_WEEK
    ? t(`report.care.daily.${getTimeOfDay(step)}`)
    : t(`report.care.onDays.${getTimeOfDay(step)}`, { days: describeWeekdays(step.weekdays) });
}

export function describeBasics({ basics }: CarePlan): string {
  return t('report.care.basics', { products: joinNames(basics) });
}

/** One sentence for each reason. */
export function describeExclusions({ exclusions }: CarePlan): string {
  const reasons = [...new Set(exclusions.map(({ reason }) => reason))];
  return reasons
    .map((reason) => {
      const names = exclusions
        .filter((item) => item.reason === reason)
        .map((item) => item.shortName);
      return t(`report.care.exclusions.${reason}`, { treatments: joinNames(names) });
    })
    .map(capitalizeSentence)
    .join(' ');
}
