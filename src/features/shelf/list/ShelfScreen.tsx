import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { FadeIn, IconButton, Screen, SegmentedControl, TabHeader } from '@/components/ui';
import { useAppDispatch } from '@/state/thunks';

import { EmptyShelf } from './EmptyShelf';
import { SlotList } from './SlotList';
import { PhotoCleanup } from '../photos/PhotoCleanup';
import {
  selectItemsBySlot,
  selectSelectedSlot,
  selectShelfItemCount,
  shelfActions,
} from '../shelfSlice';
import { SLOTS } from '../types';
import { useAddToShelf } from '../useAddToShelf';

export function ShelfScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const addToShelf = useAddToShelf();
  const itemCount = useSelector(selectShelfItemCount);
  const itemsBySlot = useSelector(selectItemsBySlot);
  const selectedSlot = useSelector(selectSelectedSlot);
  const isEmpty = itemCount === 0;
  const addToSelectedSlot = () => addToShelf({ slots: selectedSlot });

  const header = (
    <TabHeader
      title={t('shelf.title')}
      overline={t('shelf.productCount', { count: itemCount })}
      trailing={
        <IconButton
          icon="add"
          variant="primary"
          accessibilityLabel={t('shelf.addProduct')}
          onPress={addToSelectedSlot}
        />
      }
    />
  );

  return (
    <Screen isTab isScrollable={isEmpty} header={header}>
      <PhotoCleanup />
      {isEmpty ? (
        <EmptyShelf onAdd={addToSelectedSlot} />
      ) : (
        <>
          <View className="px-5 pb-2 pt-1">
            <SegmentedControl
              label={t('shelf.title')}
              value={selectedSlot}
              onChange={(slot) => dispatch(shelfActions.slotSelected(slot))}
              segments={SLOTS.map((slot) => ({
                value: slot,
                label: t(`shelf.placements.${slot}`),
                count: itemsBySlot[slot].length,
              }))}
            />
          </View>
          <FadeIn key={selectedSlot} style={{ flex: 1 }}>
            <SlotList slot={selectedSlot} onAdd={addToSelectedSlot} />
          </FadeIn>
        </>
      )}
    </Screen>
  );
}
