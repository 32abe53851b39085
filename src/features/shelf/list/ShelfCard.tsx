import { selectionAsync } from 'expo-haptics';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { Badge, Card, Decoration, Icon, Text, Touchable } from '@/components/ui';

import { ExpirySummary } from './ExpirySummary';
import { useItemActions, type ListedItem } from './useItemActions';
import { openShelfItem } from '../navigation';
import { ProductPhoto } from '../photos/ProductPhoto';
import { usePhotoUri } from '../photos/usePhotoUri';
import { formatWeekdays } from '../schedule/scheduleDisplay';
import { getCurrentWeekdays } from '../schedule/weekdays';
import { WEEKDAYS } from '../types';

/** Long enough that a scroll which starts on the handle does not begin a drag. */
const HANDLE_DRAG_DELAY_MS = 120;

const SIDE_CONTROL_CLASS_NAME = 'min-h-11 w-11 grow items-center justify-center';

interface ShelfCardProps extends ListedItem {
  hasClash: boolean;
  today: Date;
  onOpenActions: (listedItem: ListedItem) => void;
}

export const ShelfCard = memo(function ShelfCard({
  hasClash,
  today,
  onOpenActions,
  ...listedItem
}: ShelfCardProps) {
  const { t } = useTranslation();
  const { item, slot, index } = listedItem;
  const photo = usePhotoUri(item.photoPath);
  const actions = useItemActions(listedItem);
  const dragCard = useReorderableDrag();
  const weekdays = getCurrentWeekdays(item.schedule, today);

  function startDrag() {
    void selectionAsync();
    dragCard();
  }

  return (
    <Card testID="shelf-card" hasPadding={false} className="mb-3 flex-row">
      <Touchable
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ name }) => name === nativeEvent.actionName)?.onSelect()
        }
        onPress={() => openShelfItem(item.id)}
        onLongPress={startDrag}
        className="flex-1 flex-row gap-3 py-3 pl-3"
      >
        <Decoration>
          <View>
            <ProductPhoto
              uri={photo.uri}
              productType={item.productType}
              className="min-h-[92px] w-[72px] grow"
            />
            {slot !== 'unsorted' && (
              <View className="absolute -left-1 -top-1 min-w-6 items-center rounded-full border-2 border-surface bg-primary px-1 py-0.5">
                <Text variant="footnoteStrong" color="onPrimary">
                  {index + 1}
                </Text>
              </View>
            )}
          </View>
        </Decoration>
        <View className="flex-1 justify-center gap-1">
          <View className="flex-row items-center gap-1.5">
            <Text variant="bodyStrong" numberOfLines={2} className="shrink">
              {item.name}
            </Text>
            {hasClash && (
              <View role="img" aria-label={t('shelf.tips.warning')}>
                <Icon name="warning" size={16} color="warning" />
              </View>
            )}
          </View>
          {item.pausedAt !== null && (
            <View className="flex-row">
              <Badge icon="pause" label={t('shelf.pause.badge')} />
            </View>
          )}
          {item.pausedAt === null && slot !== 'unsorted' && weekdays.length < WEEKDAYS.length && (
            <View className="flex-row">
              <Badge color="primary" icon="calendar-outline" label={formatWeekdays(weekdays)} />
            </View>
          )}
          <ExpirySummary item={item} today={today} />
        </View>
      </Touchable>
      <View>
        <Touchable
          aria-label={t('shelf.actions.open', { name: item.name })}
          onPress={() => onOpenActions(listedItem)}
          className={SIDE_CONTROL_CLASS_NAME}
        >
          <Icon name="ellipsis-horizontal" color="textSecondary" />
        </Touchable>
        <Touchable
          testID="drag-handle"
          aria-hidden
          tabIndex={-1}
          delayLongPress={HANDLE_DRAG_DELAY_MS}
          onLongPress={startDrag}
          className={SIDE_CONTROL_CLASS_NAME}
        >
          <Icon name="reorder-two-outline" size={22} color="textMuted" />
        </Touchable>
      </View>
    </Card>
  );
});
