import { t } from 'i18next';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Button, Footnote, Icon, RowGroup, Section, Text, Touchable } from '@/components/ui';
import { openShelfItem } from '@/features/shelf/navigation';
import { selectShelfItems } from '@/features/shelf/shelfSlice';
import { useToday } from '@/hooks/clock';
import { describeAreas } from '@/i18n/areas';

import { useRecentProgress } from '../progressApi';
import { countPoints } from '../summary';
import {
  findProductProgress,
  isStartedItem,
  type ProductProgress,
  type StartedItem,
} from './productProgress';
import { useProductProgress } from './useProductProgress';

const PAGE_SIZE = 5;

function describeProgress({ weekNumber, status, groups }: ProductProgress): string {
  const shifts = groups.map((group) =>
    t(`progress.products.shifts.${group.direction}`, {
      metric: t(`progress.metricNouns.${group.metric}`),
      points: countPoints(group),
      areas: describeAreas(group.zones),
    }),
  );
  const result = status === 'changed' ? shifts.join('; ') : t(`progress.products.brief.${status}`);
  return `${t('progress.products.week', { weekNumber })} · ${result}`;
}

function ProductRow({ item }: { item: StartedItem }) {
  const { progress, isFetching } = useProductProgress(item);
  return (
    <Touchable
      onPress={() => openShelfItem(item.id)}
      className="min-h-14 flex-row items-center gap-3 py-3"
    >
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={2}>
          {item.name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {progress
            ? describeProgress(progress)
            : t(`progress.earlierDays.${isFetching ? 'loading' : 'failed'}`)}
        </Text>
      </View>
      <Icon name="chevron-forward" size={16} color="textMuted" />
    </Touchable>
  );
}

/** Returns the items with a recent change first, and otherwise the newest first. */
function useStartedItems(): StartedItem[] {
  const items = useSelector(selectShelfItems);
  const scanDays = useRecentProgress().data?.scanDays;
  const today = useToday();
  return useMemo(() => {
    const newestFirst = items
      .filter(isStartedItem)
      .sort((first, second) => second.openedAt.localeCompare(first.openedAt));
    const changedItems = newestFirst.filter(
      (item) => findProductProgress(item, scanDays ?? [], today).status === 'changed',
    );
    return [...new Set([...changedItems, ...newestFirst])];
  }, [items, scanDays, today]);
}

/** Lists the shelf's started products. Renders nothing without one. */
export function SinceYouStarted() {
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const items = useStartedItems();
  if (items.length === 0) return null;
  return (
    <Section title={t('progress.products.title')}>
      <RowGroup>
        {items.slice(0, rowCount).map((item) => (
          <ProductRow key={item.id} item={item} />
        ))}
      </RowGroup>
      {items.length > rowCount && (
        <Button
          label={t('progress.products.showMore')}
          variant="text"
          isCompact
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
      <Footnote text={t('progress.products.noCause')} />
    </Section>
  );
}
