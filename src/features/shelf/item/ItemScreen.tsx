import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import {
  Card,
  IconButton,
  ListRow,
  navigateBack,
  RowGroup,
  Screen,
  StackHeader,
} from '@/components/ui';
import { useToday } from '@/hooks/clock';
import { useAppDispatch } from '@/state/thunks';

import { getExpiry } from '../expiry';
import { openShelfItemForm } from '../navigation';
import { PlacementControl } from '../PlacementControl';
import { TimingTipList } from '../tips/TimingTipList';
import { isItemInTip, selectTipsBySlot } from '../tips/timingTips';
import { deleteItem, moveItem } from '../undoableActions';
import { ActiveIngredientList } from './ActiveIngredientList';
import { FreshnessCard } from './FreshnessCard';
import { ItemHero } from './ItemHero';
import { ItemNotFound } from './ItemNotFound';
import { useRouteItem } from './useRouteItem';

export function ItemScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const { item, placement } = useRouteItem();
  const { am: morningTips, pm: eveningTips } = useSelector(selectTipsBySlot);
  const [isClosing, setIsClosing] = useState(false);
  // After a deletion, the closing transition must not show the not-found message.
  if (!item) return isClosing ? <Screen /> : <ItemNotFound />;

  const { productReportId } = item;
  const expiry = getExpiry(item, today);
  const tips = [...morningTips, ...eveningTips].filter((tip) => isItemInTip(tip, item));
  const editButton = (
    <IconButton
      icon="create-outline"
      accessibilityLabel={t('shelf.actions.edit')}
      onPress={() => openShelfItemForm(item.id)}
    />
  );

  return (
    <Screen header={<StackHeader title={t('shelf.item.title')} trailing={editButton} />}>
      <ItemHero item={item} expiry={expiry} />
      <FreshnessCard item={item} expiry={expiry} />
      <Card className="gap-4">
        <PlacementControl
          value={placement}
          onChange={(target) => target !== placement && dispatch(moveItem(item, target))}
        />
        <ActiveIngredientList actives={item.activeIngredients} />
      </Card>
      <TimingTipList tips={tips} />
      <RowGroup>
        {productReportId !== null && (
          <ListRow
            icon="flask-outline"
            label={t('shelf.item.openReport')}
            onPress={() =>
              router.navigate({ pathname: '/product/[id]', params: { id: productReportId } })
            }
          />
        )}
        <ListRow
          isDestructive
          icon="trash-outline"
          label={t('shelf.actions.delete')}
          trailing={false}
          onPress={() => {
            setIsClosing(true);
            dispatch(deleteItem(item));
            navigateBack();
          }}
        />
      </RowGroup>
    </Screen>
  );
}
