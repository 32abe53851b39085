import { createSelector } from '@reduxjs/toolkit';

import { findActiveFamilies, type RoutineSlot } from '@/features/ingredients/activeIngredients';
import { findClashes, type Clash } from '@/features/ingredients/clashes';

import { selectItemsBySlot } from '../shelfSlice';
import type { ShelfItem, Slot } from '../types';

/** Advice to take `item` out of `slot` and use it in `clash.first.betterSlot`. */
export interface TimingTip {
  slot: RoutineSlot;
  item: ShelfItem;
  otherItem: ShelfItem;
  /** The clash of `item` (`first`) with `otherItem` (`second`). */
  clash: Clash;
  /** `otherItem`, and every further item in `slot` that the move separates from `item`. */
  clashingItems: ShelfItem[];
  /** An item that is only in the better slot and also clashes with `item`. */
  targetConflict: ShelfItem | undefined;
}

type Routines = Record<RoutineSlot, readonly ShelfItem[]>;

/** Items with the same families have the same clashes, so one comparison serves a whole group. */
function groupByFamilies(items: readonly ShelfItem[]): ShelfItem[][] {
  const groups = new Map<string, ShelfItem[]>();
  for (const item of items) {
    const families = item.activeIngredients.flatMap((active) => findActiveFamilies(active));
    const key = [...new Set(families.map(({ id }) => id))].sort().join();
    groups.set(key, [...(groups.get(key) ?? []), item]);
  }
  return [...groups.values()];
}

function findGroupClashes(item: ShelfItem, groups: ShelfItem[][]) {
  return groups.flatMap((group) => {
    const otherItem = group.find((member) => member !== item);
    if (!otherItem) return [];
    const clashes = findClashes(item.activeIngredients, otherItem.activeIngredients);
    return clashes.map((clash) => ({ clash, otherItem, group }));
  });
}

/** One tip for each item that should leave `slot`. */
export function findTimingTips(routines: Routines, slot: RoutineSlot): TimingTip[] {
  const items = routines[slot];
  const groups = groupByFamilies(items);
  const targetItems = routines[slot === 'am' ? 'pm' : 'am'];
  const targetGroups = groupByFamilies(targetItems.filter((item) => !items.includes(item)));

  return items.flatMap((item) => {
    const matches = findGroupClashes(item, groups).filter(
      ({ clash }) => clash.first.betterSlot !== slot,
    );
    if (!matches[0]) return [];
    const { clash, otherItem } = matches[0];
    return {
      slot,
      item,
      otherItem,
      clash,
      clashingItems: matches.flatMap(({ group }) => group),
      targetConflict: findGroupClashes(item, targetGroups)[0]?.otherItem,
    };
  });
}

export function isItemInTip(tip: TimingTip, item: ShelfItem): boolean {
  return tip.item === item || tip.clashingItems.includes(item);
}

export const selectTipsBySlot = createSelector(
  [selectItemsBySlot],
  (itemsBySlot): Record<Slot, TimingTip[]> => ({
    am: findTimingTips(itemsBySlot, 'am'),
    pm: findTimingTips(itemsBySlot, 'pm'),
    unsorted: [],
  }),
);
