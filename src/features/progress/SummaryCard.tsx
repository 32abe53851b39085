import { useTranslation } from 'react-i18next';

import type { Progress } from '@/api/generated/api';
import { Card, Text } from '@/components/ui';
import { describeAreas } from '@/i18n/areas';
import { formatList, formatShortDate } from '@/i18n/format';

import { ChangeList, ShiftRow, StatusRow } from './ChangeRow';
import type { SeriesChange } from './changes';
import { listReadings, type SeriesKey } from './readings';
import { findSinceDay, findUndecidedSeries, groupShifts, type UndecidedSeries } from './summary';

interface SummaryCardProps {
  progress: Progress;
  changes: readonly SeriesChange[];
  onSelect: (series: SeriesKey) => void;
}

/** Returns why the latest excluded reading of an undecided series was not compared. */
function findDelayReason({ scanDays }: Progress, changes: readonly SeriesChange[]) {
  return changes
    .filter(({ direction }) => direction === 'too_early')
    .flatMap((series) => listReadings(scanDays, series))
    .filter(({ exclusionReason }) => exclusionReason !== null)
    .sort((first, second) => Date.parse(second.day) - Date.parse(first.day))[0]?.exclusionReason;
}

export function SummaryCard({ progress, changes: allChanges, onSelect }: SummaryCardProps) {
  const { t } = useTranslation();
  // More scans would not decide a zone that stays hidden, as under a beard.
  const changes = allChanges.filter(({ zone, metric }) =>
    progress.rollingProfile.some((profile) => profile.zone === zone && profile[metric] !== null),
  );
  const groups = groupShifts(changes);
  const sinceDay = findSinceDay(changes);
  const undecided = findUndecidedSeries(changes);

  function describeUndecided({ metrics, zones }: UndecidedSeries): string {
    if (!sinceDay) return t('progress.summary.tooEarly');
    const names = metrics.map((metric): string => t(`progress.metricNouns.${metric}`));
    if (zones.length > 0) names.push(t('progress.summary.areas', { areas: describeAreas(zones) }));
    return t('progress.summary.tooEarlyFor', { names: formatList(names) });
  }

  function describeDelay({ missingDayCount: count }: UndecidedSeries): string {
    const reason = findDelayReason(progress, changes);
    const need = t('progress.summary.missingDays', { count });
    return reason ? `${need} ${t(`progress.summary.delays.${reason}`)}` : need;
  }

  function describeSteady(): string {
    if (undecided) return t(`progress.summary.${groups.length > 0 ? 'noOtherChange' : 'noChange'}`);
    return t(`progress.summary.${groups.length > 0 ? 'restSteady' : 'allSteady'}`);
  }

  return (
    <Card hasPadding={false} className="px-4 pb-1.5 pt-4" testID="change-summary">
      <Text role="heading" variant="overline" color="textMuted">
        {sinceDay
          ? t('progress.summary.since', { date: formatShortDate(sinceDay) })
          : t('progress.summary.title')}
      </Text>
      <ChangeList>
        {groups.map((group) => (
          <ShiftRow
            key={group.metric + group.direction}
            group={group}
            onPress={() => onSelect({ zone: group.zones[0], metric: group.metric })}
          />
        ))}
        {changes.some(({ direction }) => direction === 'steady') && (
          <StatusRow title={describeSteady()} description={t('progress.summary.withinRange')} />
        )}
        {undecided && (
          <StatusRow
            icon="hourglass-outline"
            title={describeUndecided(undecided)}
            description={describeDelay(undecided)}
          />
        )}
      </ChangeList>
    </Card>
  );
}
