import { createSelector } from '@reduxjs/toolkit';

import type { RoutineSlot } from '@/features/ingredients/activeIngredients';
import { findClashes, type Clash } from '@/features/ingredients/clashes';

import { selectItemsBySlot } from '../shelfSlice';
import type { ShelfItem, Slot } from '../types';

/** Advice to take `item` out of `slot` and use it in `clash.first.betterSlot`. */
export interface TimingTip {
  slot: RoutineSlot;
  item: ShelfItem;
  /** The items in `slot` that clash with `item` and can stay there. */
  otherItems: [ShelfItem, ...ShelfItem[]];
  /** The clash of `item` (`first`) with `otherItems[0]` (`second`). */
  clash: Clash;
  /** An item that is only in the better slot and also clashes with `item`. */
  targetConflict: ShelfItem | undefined;
}

type Routines = Record<RoutineSlot, readonly ShelfItem[]>;

function findItemClashes(item: ShelfItem, otherItem: ShelfItem): Clash[] {
  if (item.id === otherItem.id) return [];
  return findClashes(item.activeIngredients, otherItem.activeIngredients);
}

function findTimingTip(routines: Routines, slot: RoutineSlot, item: ShelfItem): TimingTip | null {
  const [firstMatch, ...laterMatches] = routines[slot].flatMap((otherItem) => {
    const clash = findItemClashes(item, otherItem).find(({ first }) => first.betterSlot !== slot);
    return clash ? { clash, otherItem } : [];
  });
  if (!firstMatch) return null;

  const { clash } = firstMatch;
  return {
    slot,
    item,
    otherItems: [firstMatch.otherItem, ...laterMatches.map(({ otherItem }) => otherItem)],
    clash,
    targetConflict: routines[clash.first.betterSlot].find(
      (other) => findItemClashes(item, other).length > 0 && !routines[slot].includes(other),
    ),
  };
}

/** One tip for each item that should leave `slot`. */
export function findTimingTips(routines: Routines, slot: RoutineSlot): TimingTip[] {
  return routines[slot]
    .filter(({ activeIngredients }) => activeIngredients.length > 0)
    .flatMap((item) => findTimingTip(routines, slot, item) ?? []);
}

export function isItemInTip({ item, otherItems }: TimingTip, itemId: string): boolean {
  return item.id === itemId || otherItems.some(({ id }) => id === itemId);
}

export const selectTipsBySlot = createSelector(
  [selectItemsBySlot],
  (itemsBySlot): Record<Slot, TimingTip[]> => ({
    am: findTimingTips(itemsBySlot, 'am'),
    pm: findTimingTips(itemsBySlot, 'pm'),
    unsorted: [],
  }),
);
