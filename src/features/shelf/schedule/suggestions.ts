/** Suggests weekdays for one item, and alternate days for items that clash. */
import { addWeeks } from 'date-fns/addWeeks';

import type { Weekday } from '@/api/generated/api';
import { findClashes } from '@/features/ingredients/clashes';

import { formatIsoDate } from '../expiry';
import { ROUTINE_SLOTS, WEEKDAYS, type Routines, type Schedule, type ShelfItem } from '../types';
import { findUsageRules, INTRO_WEEK_COUNT, type UsageRule } from './usageRules';
import { haveCommonWeekday } from './weekdays';

function isAlwaysDaily({ productType }: ShelfItem): boolean {
  return productType === 'sunscreen' || productType === 'cleanser';
}

function shiftWeekdays(weekdays: readonly Weekday[], offset: number): Weekday[] {
  const indexes = weekdays.map((weekday) => (WEEKDAYS.indexOf(weekday) + offset) % WEEKDAYS.length);
  return WEEKDAYS.filter((_, index) => indexes.includes(index));
}

/** An item that is used daily reserves no weekday, because no choice of days avoids it. */
function listReservedWeekdays(items: readonly ShelfItem[]): Weekday[] {
  return items.flatMap(({ schedule }) =>
    schedule && schedule.weekdays.length < WEEKDAYS.length ? schedule.weekdays : [],
  );
}

/** The items that share a slot with `item` and whose ingredients clash with it, on any day. */
function listOpposingItems(item: ShelfItem, routines: Routines): ShelfItem[] {
  return ROUTINE_SLOTS.filter((slot) => routines[slot].some(({ id }) => id === item.id))
    .flatMap((slot) => routines[slot])
    .filter(
      (other) =>
        other.id !== item.id &&
        findClashes(item.activeIngredients, other.activeIngredients).length > 0,
    );
}

/** An item that was opened more than `INTRO_WEEK_COUNT` weeks before `today` needs no intro. */
function createIntro(item: ShelfItem, weekdays: Weekday[], today: Date): Schedule['intro'] {
  const isNew =
    (item.openedAt ?? formatIsoDate(today)) > formatIsoDate(addWeeks(today, -INTRO_WEEK_COUNT));
  if (!isNew || weekdays.length === 0) return null;
  return { weekdays, endsAt: formatIsoDate(addWeeks(today, INTRO_WEEK_COUNT)) };
}

/**
 * Shifts the weekdays of `rule` off those of opposing items and, where possible, off those of other
 * irritants. Returns null if every shift meets an opposing item.
 */
function fitSchedule(
  item: ShelfItem,
  rule: UsageRule,
  routines: Routines,
  today: Date,
): Schedule | null {
  const clashingDays = listReservedWeekdays(listOpposingItems(item, routines));
  const irritantDays = listReservedWeekdays(
    [...routines.am, ...routines.pm].filter(
      ({ id, activeIngredients }) =>
        id !== item.id && findUsageRules(activeIngredients).some(({ mayIrritate }) => mayIrritate),
    ),
  );
  const findFreeOffset = (takenDays: Weekday[]) =>
    [...WEEKDAYS.keys()].find((offset) =>
      shiftWeekdays(rule.weekdays, offset).every((weekday) => !takenDays.includes(weekday)),
    );
  const offset = findFreeOffset([...clashingDays, ...irritantDays]) ?? findFreeOffset(clashingDays);
  if (offset === undefined) return null;
  return {
    weekdays: shiftWeekdays(rule.weekdays, offset),
    intro: createIntro(item, shiftWeekdays(rule.introWeekdays, offset), today),
  };
}

/** Returns null for an item that suits daily use, as a moisturizer without a retinoid does. */
export function suggestSchedule(item: ShelfItem, routines: Routines, today: Date): Schedule | null {
  const { productType, activeIngredients } = item;
  if (isAlwaysDaily(item)) return null;
  const rule = findUsageRules(activeIngredients).find(
    ({ familyId }) => productType !== 'moisturizer' || familyId === 'retinoid',
  );
  return rule ? fitSchedule(item, rule, routines, today) : null;
}

function replaceItem(routines: Routines, item: ShelfItem): Routines {
  const replace = (items: readonly ShelfItem[]) =>
    items.map((other) => (other.id === item.id ? item : other));
  return { am: replace(routines.am), pm: replace(routines.pm) };
}

/**
 * Returns the items whose schedules change so that `item` shares no weekday with `clashingItems`,
 * or null if they do not fit in a week. A sunscreen or a cleanser always stays daily.
 */
export function planAlternateDays(
  item: ShelfItem,
  clashingItems: readonly ShelfItem[],
  routines: Routines,
  today: Date,
): ShelfItem[] | null {
  const dailyItems = clashingItems.filter((other) => listReservedWeekdays([other]).length === 0);
  const changedItems: ShelfItem[] = [];
  let nextRoutines = routines;

  function rescheduleItem(target: ShelfItem): boolean {
    const [rule] = findUsageRules(target.activeIngredients);
    const schedule = rule && fitSchedule(target, rule, nextRoutines, today);
    if (!schedule || isAlwaysDaily(target)) return false;
    const changedItem = { ...target, schedule };
    changedItems.push(changedItem);
    nextRoutines = replaceItem(nextRoutines, changedItem);
    return true;
  }

  if (!dailyItems.every(rescheduleItem)) return null;
  const isSeparated = listOpposingItems(item, nextRoutines).every(
    (other) => !haveCommonWeekday(item.schedule, other.schedule),
  );
  return isSeparated || rescheduleItem(item) ? changedItems : null;
}
