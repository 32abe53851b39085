import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import {
  Banner,
  Card,
  IconButton,
  ListRow,
  navigateBack,
  RowGroup,
  Screen,
  StackHeader,
} from '@/components/ui';
import { useAvoidFilters } from '@/features/ingredients/avoidFilters';
import { UncheckedTermsBanner } from '@/features/ingredients/UncheckedTermsBanner';
import { SinceYouStartedCard } from '@/features/progress/products/SinceYouStartedCard';
import { FollowedPlanNotice } from '@/features/routine/FollowedPlanNotice';
import { useToday } from '@/hooks/clock';
import { formatShortDate } from '@/i18n/format';
import { useAppDispatch } from '@/state/thunks';

import { findAvoidedTerm } from '../avoidedIngredients';
import { getExpiry } from '../expiry';
import { openShelfItemForm } from '../navigation';
import { ActiveIngredientList } from './ActiveIngredientList';
import { ItemHero } from './ItemHero';
import { ItemNotFound } from './ItemNotFound';
import { SuspectsSheet } from '../pause/SuspectsSheet';
import { PlacementControl } from '../PlacementControl';
import { ScheduleField } from '../schedule/ScheduleField';
import { shelfActions } from '../shelfSlice';
import { TimingTipList } from '../tips/TimingTipList';
import { isItemInTip, selectTipsBySlot } from '../tips/timingTips';
import { deleteItem, moveItem, pauseItem, resumeItem } from '../undoableActions';
import { FreshnessCard } from './FreshnessCard';
import { useRouteItem } from './useRouteItem';

export function ItemScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useToday();
  const { item, placement } = useRouteItem();
  const { am: morningTips, pm: eveningTips } = useSelector(selectTipsBySlot);
  const { filters: avoidFilters } = useAvoidFilters();
  const [isClosing, setIsClosing] = useState(false);
  const [isSuspectsSheetOpen, setIsSuspectsSheetOpen] = useState(false);
  // After a deletion, the closing transition must not show the not-found message.
  if (!item) return isClosing ? <Screen /> : <ItemNotFound />;

  const { productReportId } = item;
  const expiry = getExpiry(item, today);
  const avoidedTerm = findAvoidedTerm(item, avoidFilters);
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
      {item.pausedAt !== null && (
        <Banner
          icon="pause-circle-outline"
          title={t('shelf.pause.title', { date: formatShortDate(item.pausedAt) })}
          message={t('shelf.pause.bannerMessage')}
          action={{ label: t('shelf.pause.resume'), onPress: () => dispatch(resumeItem(item)) }}
        />
      )}
      {avoidedTerm !== undefined && (
        <Banner tone="warning" title={t('routine.step.avoided', { term: avoidedTerm })} />
      )}
      <UncheckedTermsBanner />
      <SinceYouStartedCard item={item} />
      <FreshnessCard item={item} expiry={expiry} />
      <FollowedPlanNotice item={item} />
      <Card className="gap-4">
        <PlacementControl
          value={placement}
          onChange={(target) => target !== placement && dispatch(moveItem(item, target))}
        />
        {placement !== 'unsorted' && (
          <ScheduleField
            item={item}
            onChange={(schedule) =>
              dispatch(shelfActions.itemsUpdated([{ id: item.id, schedule }]))
            }
          />
        )}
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
          icon="hand-left-outline"
          label={t(`shelf.pause.${item.pausedAt === null ? 'action' : 'review'}`)}
          onPress={() => {
            if (item.pausedAt === null) dispatch(pauseItem(item));
            setIsSuspectsSheetOpen(true);
          }}
        />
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
      {isSuspectsSheetOpen && (
        <SuspectsSheet item={item} onClose={() => setIsSuspectsSheetOpen(false)} />
      )}
    </Screen>
  );
}
