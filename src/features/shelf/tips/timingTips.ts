import { createSelector } from '@reduxjs/toolkit';

import type { RoutineSlot } from '@/features/ingredients/activeIngredients';
import { findClashes, type Clash } from '@/features/ingredients/clashes';

import { listFamilyIds } from '../schedule/usageRules';
import { getWeekdays, haveCommonWeekday } from '../schedule/weekdays';
import { selectRoutines } from '../shelfSlice';
import type { Routines, ShelfItem, Slot } from '../types';

/** Advice to separate `item` from the items that it clashes with in `slot`. */
export interface TimingTip {
  slot: RoutineSlot;
  item: ShelfItem;
  otherItem: ShelfItem;
  /** The clash of `item` (`first`) with `otherItem` (`second`). */
  clash: Clash;
  /** `otherItem`, and every further item in `slot` that `item` should be separated from. */
  clashingItems: ShelfItem[];
  /** An item that `item` would newly clash with in `clash.first.betterSlot`. */
  targetConflict: ShelfItem | undefined;
  canMove: boolean;
}

/** Items with the same families and weekdays have the same clashes, so one comparison serves all. */
function groupEquivalentItems(items: readonly ShelfItem[]): ShelfItem[][] {
  const groups = new Map<string, ShelfItem[]>();
  for (const item of items) {
    const familyIds = listFamilyIds(item.activeIngredients).sort();
    const key = [...familyIds, ...getWeekdays(item.schedule)].join();
    groups.set(key, [...(groups.get(key) ?? []), item]);
  }
  return [...groups.values()];
}

function findGroupClashes(item: ShelfItem, groups: ShelfItem[][]) {
  return groups.flatMap((group) => {
    const otherItem = group.find((member) => member !== item);
    if (!otherItem || !haveCommonWeekday(item.schedule, otherItem.schedule)) return [];
    const clashes = findClashes(item.activeIngredients, otherItem.activeIngredients);
    return clashes.map((clash) => ({ clash, otherItem, group }));
  });
}

/** One tip for each item that clashes in `slot` and would suit the other slot better. */
export function findTimingTips(routines: Routines, slot: RoutineSlot): TimingTip[] {
  const items = routines[slot];
  const groups = groupEquivalentItems(items);
  const targetItems = routines[slot === 'am' ? 'pm' : 'am'];
  const targetGroups = groupEquivalentItems(targetItems);

  return items.flatMap((item) => {
    const matches = findGroupClashes(item, groups).filter(
      ({ clash }) => clash.first.betterSlot !== slot,
    );
    if (!matches[0]) return [];
    const { clash, otherItem } = matches[0];
    const groupMembers = new Set(matches.flatMap(({ group }) => group));
    const targetConflict = targetItems.includes(item)
      ? undefined
      : findGroupClashes(item, targetGroups)[0]?.otherItem;
    const leavesMorningWithoutSunscreen = slot === 'am' && item.productType === 'sunscreen';
    return {
      slot,
      item,
      otherItem,
      clash,
      clashingItems: [...groupMembers].filter((member) => member !== item),
      targetConflict,
      canMove: !targetConflict && !leavesMorningWithoutSunscreen,
    };
  });
}

export function isItemInTip(tip: TimingTip, item: ShelfItem): boolean {
  return tip.item === item || tip.clashingItems.includes(item);
}

export const selectTipsBySlot = createSelector(
  [selectRoutines],
  (routines): Record<Slot, TimingTip[]> => ({
    am: findTimingTips(routines, 'am'),
    pm: findTimingTips(routines, 'pm'),
    unsorted: [],
  }),
);
