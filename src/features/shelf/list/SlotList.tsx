import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ReorderableList from 'react-native-reorderable-list';
import { useSelector } from 'react-redux';

import { Button, EmptyState, SCREEN_CONTENT_STYLE } from '@/components/ui';
import { SLOT_ICONS } from '@/constants/slotIcons';
import { useToday } from '@/hooks/clock';
import { useAppDispatch } from '@/state/thunks';

import { selectItemsBySlot, shelfActions } from '../shelfSlice';
import { ItemActionsSheet } from './ItemActionsSheet';
import { ShelfCard } from './ShelfCard';
import { ShelfFooter } from './ShelfFooter';
import { isItemInTip, selectTipsBySlot } from '../tips/timingTips';
import type { Slot } from '../types';
import { ShelfNotices } from './ShelfNotices';
import type { ListedItem } from './useItemActions';

// A drag shifts each cell by its measured height, so the cells hold the spacing and `gap` is 0.
const LIST_CONTENT_STYLE = { ...SCREEN_CONTENT_STYLE, gap: 0 };

/** The rendered area, in viewport heights. */
const WINDOW_SIZE = 7;

export function SlotList({ slot, onAdd }: { slot: Slot; onAdd: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const items = useSelector(selectItemsBySlot)[slot];
  const tips = useSelector(selectTipsBySlot)[slot];
  const [sheetItem, setSheetItem] = useState<ListedItem | null>(null);

  return (
    <>
      <ReorderableList
        testID="shelf-list"
        data={items}
        keyExtractor={({ id }) => id}
        windowSize={WINDOW_SIZE}
        contentContainerStyle={LIST_CONTENT_STYLE}
        onReorder={({ from, to }) =>
          dispatch(shelfActions.itemReordered({ slot, fromIndex: from, toIndex: to }))
        }
        renderItem={({ item, index }) => (
          <ShelfCard
            item={item}
            slot={slot}
            index={index}
            isLast={index === items.length - 1}
            hasClash={tips.some((tip) => isItemInTip(tip, item))}
            today={today}
            onOpenActions={setSheetItem}
          />
        )}
        ListHeaderComponent={<ShelfNotices tips={tips} today={today} />}
        ListEmptyComponent={
          <EmptyState
            icon={SLOT_ICONS[slot]}
            title={t(`shelf.emptySlots.${slot}.title`)}
            message={t(`shelf.emptySlots.${slot}.message`)}
          >
            <Button
              variant="secondary"
              icon="add"
              label={t('shelf.addToSlot', { slot: t(`shelf.placements.${slot}`) })}
              onPress={onAdd}
            />
          </EmptyState>
        }
        ListFooterComponent={<ShelfFooter onAdd={onAdd} />}
      />
      {sheetItem && <ItemActionsSheet listedItem={sheetItem} onClose={() => setSheetItem(null)} />}
    </>
  );
}
