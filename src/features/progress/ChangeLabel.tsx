import { useTranslation } from 'react-i18next';

import { Badge, Text } from '@/components/ui';
import { formatShortDate } from '@/i18n/format';

import type { Change } from './changes';

const APPEARANCES = {
  steady: { color: 'textSecondary', icon: 'remove' },
  lower: { color: 'success', icon: 'arrow-down' },
  higher: { color: 'warning', icon: 'arrow-up' },
} as const;

export function ChangeLabel({ change: { direction, points } }: { change: Change }) {
  const { t } = useTranslation();
  return (
    <Text
      variant={direction === 'steady' ? 'caption' : 'captionStrong'}
      color={APPEARANCES[direction].color}
    >
      {t(`progress.change.${direction}`, { points })}
    </Text>
  );
}

export function ChangeBadge({ direction, points, sinceDay }: Change & { sinceDay: string }) {
  const { t } = useTranslation();
  const label = t('progress.change.since', {
    change: t(`progress.change.${direction}`, { points }),
    date: formatShortDate(sinceDay),
  });
  return <Badge label={label} {...APPEARANCES[direction]} />;
}
