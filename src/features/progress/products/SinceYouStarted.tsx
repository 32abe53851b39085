import { t } from 'i18next';
import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Button, Footnote, Icon, RowGroup, Section, Text, Touchable } from '@/components/ui';
import { openShelfItem } from '@/features/shelf/navigation';
import { selectShelfItems } from '@/features/shelf/shelfSlice';
import { describeAreas } from '@/i18n/areas';

import { countPoints } from '../summary';
import { isStartedItem, type ProductProgress, type StartedItem } from './productProgress';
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

/** Lists the shelf's started products, newest first. Renders nothing without one. */
export function SinceYouStarted() {
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const items = useSelector(selectShelfItems)
    .filter(isStartedItem)
    .sort((first, second) => second.openedAt.localeCompare(first.openedAt));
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
