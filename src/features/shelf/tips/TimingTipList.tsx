import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Banner, Button, Footnote, Text } from '@/components/ui';
import { useToday } from '@/hooks/clock';
import { useAppDispatch, type AppThunk } from '@/state/thunks';

import type { TimingTip } from './timingTips';
import { planAlternateDays } from '../schedule/suggestions';
import { selectPlacement, selectRoutines, type ShelfRootState } from '../shelfSlice';
import { moveItem, rescheduleItems } from '../undoableActions';

const MAX_VISIBLE_TIP_COUNT = 2;

function TimingTipBanner({ tip, onApplied }: { tip: TimingTip; onApplied?: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { item, otherItem, clash, targetConflict } = tip;
  const { name } = item;
  const { betterSlot, family } = clash.first;
  const placement = useSelector((state: ShelfRootState) => selectPlacement(state, item.id));
  const routines = useSelector(selectRoutines);
  const alternatingItems = planAlternateDays(item, tip.clashingItems, routines, useToday());
  const isMorningAcid = tip.canMove && clash.pairId === 'retinoid_acid' && betterSlot === 'am';
  const notes = [
    t('shelf.tips.general'),
    isMorningAcid && t('shelf.tips.sunscreen'),
    family.caution,
  ];

  function applyChange(change: AppThunk) {
    onApplied?.();
    dispatch(change);
  }

  return (
    <Banner
      tone="warning"
      title={t('shelf.tips.title')}
      message={t(`shelf.tips.pairs.${clash.pairId}`, { name, otherName: otherItem.name })}
    >
      {targetConflict && (
        <Text variant="caption" color="textSecondary">
          {t(`shelf.tips.targetClash.${betterSlot}`, { name, otherName: targetConflict.name })}
        </Text>
      )}
      <Text variant="footnote" color="textSecondary" className="mt-1">
        {notes.filter(Boolean).join(' ')}
      </Text>
      <View className="mt-2 gap-2">
        {alternatingItems && (
          <Button
            isCompact
            label={t(`shelf.tips.alternate.${tip.slot}`)}
            onPress={() => applyChange(rescheduleItems(alternatingItems))}
          />
        )}
        {tip.canMove && (
          <Button
            isCompact
            variant="secondary"
            label={t(`shelf.tips.${placement === 'both' ? 'keepIn' : 'moveTo'}.${betterSlot}`, {
              name,
            })}
            onPress={() => applyChange(moveItem(item, betterSlot))}
          />
        )}
      </View>
    </Banner>
  );
}

interface TimingTipListProps {
  tips: readonly TimingTip[];
  onApplied?: () => void;
}

export function TimingTipList({ tips, onApplied }: TimingTipListProps) {
  const { t } = useTranslation();
  const hiddenCount = tips.length - MAX_VISIBLE_TIP_COUNT;
  return (
    <>
      {tips.slice(0, MAX_VISIBLE_TIP_COUNT).map((tip) => (
        <TimingTipBanner key={`${tip.slot}/${tip.item.id}`} tip={tip} onApplied={onApplied} />
      ))}
      {hiddenCount > 0 && <Footnote text={t('shelf.tips.remaining', { count: hiddenCount })} />}
    </>
  );
}
