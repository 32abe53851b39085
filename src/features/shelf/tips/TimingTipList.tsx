import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Banner, Footnote, Text } from '@/components/ui';
import { useAppDispatch } from '@/state/thunks';

import type { TimingTip } from './timingTips';
import { selectPlacement, type ShelfRootState } from '../shelfSlice';
import { moveItem } from '../undoableActions';

const MAX_VISIBLE_TIP_COUNT = 2;

function TimingTipBanner({ tip }: { tip: TimingTip }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { item, otherItem, clash, targetConflict } = tip;
  const { name } = item;
  const { betterSlot, family } = clash.first;
  const placement = useSelector((state: ShelfRootState) => selectPlacement(state, item.id));
  const isMorningAcid = clash.pairId === 'retinoid_acid' && betterSlot === 'am';
  const notes = [
    t('shelf.tips.general'),
    isMorningAcid && t('shelf.tips.sunscreen'),
    family.caution,
  ];

  return (
    <Banner
      tone="warning"
      title={t('shelf.tips.title')}
      message={t(`shelf.tips.pairs.${clash.pairId}`, { name, otherName: otherItem.name })}
      action={{
        label: t(`shelf.tips.${placement === 'both' ? 'keepIn' : 'moveTo'}.${betterSlot}`, {
          name,
        }),
        onPress: () => dispatch(moveItem(item, betterSlot)),
      }}
    >
      {targetConflict && (
        <Text variant="caption" color="textSecondary">
          {t(`shelf.tips.targetClash.${betterSlot}`, { name, otherName: targetConflict.name })}
        </Text>
      )}
      <Text variant="footnote" color="textSecondary" className="mt-1">
        {notes.filter(Boolean).join(' ')}
      </Text>
    </Banner>
  );
}

export function TimingTipList({ tips }: { tips: readonly TimingTip[] }) {
  const { t } = useTranslation();
  const hiddenCount = tips.length - MAX_VISIBLE_TIP_COUNT;
  return (
    <>
      {tips.slice(0, MAX_VISIBLE_TIP_COUNT).map((tip) => (
        <TimingTipBanner key={`${tip.slot}/${tip.item.id}`} tip={tip} />
      ))}
      {hiddenCount > 0 && <Footnote text={t('shelf.tips.remaining', { count: hiddenCount })} />}
    </>
  );
}
