import { t } from 'i18next';

import { Badge, Text } from '@/components/ui';
import { formatShortDate } from '@/i18n/format';

import { isShift, type Change } from './changes';
import { countPoints } from './summary';

export const CHANGE_APPEARANCES = {
  too_early: { color: 'textSecondary', icon: 'hourglass-outline' },
  steady: { color: 'textSecondary', icon: 'remove' },
  lower: { color: 'success', icon: 'arrow-down' },
  higher: { color: 'warning', icon: 'arrow-up' },
} as const;

function describeChange(change: Change): string {
  return isShift(change)
    ? t(`progress.change.${change.direction}`, { points: countPoints(change) })
    : t(`progress.change.${change.direction}`);
}

export function ChangeLabel({ change }: { change: Change }) {
  return (
    <Text
      variant={isShift(change) ? 'captionStrong' : 'caption'}
      color={CHANGE_APPEARANCES[change.direction].color}
    >
      {describeChange(change)}
    </Text>
  );
}

export function ChangeBadge({ change }: { change: Change }) {
  const label =
    change.direction === 'too_early'
      ? t('progress.change.missingDays', { count: change.missingDayCount })
      : t('progress.change.since', {
          change: describeChange(change),
          date: formatShortDate(change.sinceDay),
        });
  return <Badge label={label} {...CHANGE_APPEARANCES[change.direction]} />;
}
