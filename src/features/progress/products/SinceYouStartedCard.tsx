import { useTranslation } from 'react-i18next';

import { Badge, Card, Footnote, SectionTitle } from '@/components/ui';
import type { ShelfItem } from '@/features/shelf/types';
import { formatList } from '@/i18n/format';

import { ChangeList, ShiftRow, StatusRow } from '../ChangeRow';
import { openZoneTrend } from '../navigation';
import { isStartedItem, type ProductProgress, type StartedItem } from './productProgress';
import { useProductProgress } from './useProductProgress';

function UndecidedRow({ status, missingDayCount: count }: ProductProgress) {
  const { t } = useTranslation();
  if (status === 'noBaseline') {
    return (
      <StatusRow
        icon="calendar-outline"
        title={t('progress.products.noBaseline.title')}
        description={t('progress.products.noBaseline.message')}
      />
    );
  }
  return (
    <StatusRow
      icon="hourglass-outline"
      title={t('progress.summary.tooEarly')}
      description={
        count > 0 ? t('progress.summary.missingDays', { count }) : t('progress.products.takesWeeks')
      }
    />
  );
}

function ProgressCard({ item }: { item: StartedItem }) {
  const { t } = useTranslation();
  const { progress } = useProductProgress(item);
  if (!progress) return null;
  const { weekNumber, status, groups, steadyMetrics } = progress;
  const isDecided = status === 'changed' || status === 'steady';
  const names = formatList(steadyMetrics.map((metric) => t(`progress.metricNouns.${metric}`)));

  return (
    <Card className="gap-1">
      <SectionTitle
        title={t('progress.products.title')}
        trailing={<Badge label={t('progress.products.week', { weekNumber })} />}
      />
      <ChangeList>
        {groups.map((group) => (
          <ShiftRow
            key={group.metric + group.direction}
            group={group}
            onPress={() => openZoneTrend(group.zones[0], group.metric, item.id)}
          />
        ))}
        {isDecided && steadyMetrics.length > 0 && (
          <StatusRow
            title={t('progress.products.steady', { names })}
            description={t('progress.summary.withinRange')}
          />
        )}
        {!isDecided && <UndecidedRow {...progress} />}
      </ChangeList>
      {status === 'changed' && <Footnote text={t('progress.products.noCause')} />}
    </Card>
  );
}

/** Renders nothing for an item that is unopened or paused, or that targets no metric. */
export function SinceYouStartedCard({ item }: { item: ShelfItem }) {
  return isStartedItem(item) ? <ProgressCard item={item} /> : null;
}
