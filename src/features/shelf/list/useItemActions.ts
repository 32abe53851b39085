import { t } from 'i18next';
import { AccessibilityInfo } from 'react-native';
import { useSelector } from 'react-redux';

import type { IconName } from '@/components/ui';
import { SLOT_ICONS } from '@/constants/slotIcons';
import { useAppDispatch } from '@/state/thunks';

import { openShelfItemForm } from '../navigation';
import { selectPlacement, shelfActions, type ShelfRootState } from '../shelfSlice';
import { PLACEMENTS, type ShelfItem, type Slot } from '../types';
import { deleteItem, moveItem } from '../undoableActions';

interface ItemAction {
  name: string;
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onSelect: () => void;
}

export interface ListedItem {
  item: ShelfItem;
  slot: Slot;
  index: number;
  isLast: boolean;
}

/** The actions of a card, for both its options sheet and screen readers. */
export function useItemActions({ item, slot, index, isLast }: ListedItem): ItemAction[] {
  const dispatch = useAppDispatch();
  const placement = useSelector((state: ShelfRootState) => selectPlacement(state, item.id));

  function createReorderAction(name: 'moveUp' | 'moveDown', icon: IconName, toIndex: number) {
    function onSelect() {
      dispatch(shelfActions.itemReordered({ slot, fromIndex: index, toIndex }));
      AccessibilityInfo.announceForAccessibility(
        t('shelf.actions.reordered', { name: item.name, position: toIndex + 1 }),
      );
    }
    return { name, label: t(`shelf.actions.${name}`), icon, onSelect };
  }

  return [
    ...(index === 0 ? [] : [createReorderAction('moveUp', 'arrow-up', index - 1)]),
    ...(isLast ? [] : [createReorderAction('moveDown', 'arrow-down', index + 1)]),
    ...PLACEMENTS.filter((target) => target !== placement).map((target) => ({
      name: target,
      label: t(`shelf.actions.moveTo.${target}`),
      icon: SLOT_ICONS[target],
      onSelect: () => dispatch(moveItem(item, target)),
    })),
    {
      name: 'edit',
      label: t('shelf.actions.edit'),
      icon: 'create-outline',
      onSelect: () => openShelfItemForm(item.id),
    },
    {
      name: 'delete',
      label: t('shelf.actions.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onSelect: () => dispatch(deleteItem(item)),
    },
  ];
}
