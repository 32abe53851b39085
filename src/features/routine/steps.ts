/** Builds the steps of the morning and the evening from the followed plan, or else the shelf. */
import { addWeeks } from 'date-fns/addWeeks';
import { parseISO } from 'date-fns/parseISO';

import type { PlanProduct, PlanStep, ProductType, Zone } from '@/api/generated/api';
import { ZONES } from '@/constants/skin';
import { findActiveIngredients, type RoutineSlot } from '@/features/ingredients/activeIngredients';
import {
  findCoveringItems,
  hasOtherIrritant,
  isBasic,
  isEquivalent,
  isLinked,
} from '@/features/planner/shelfCoverage';
import { formatIsoDate } from '@/features/shelf/expiry';
import { isActive } from '@/features/shelf/shelfSlice';
import type { Routines, Schedule, ShelfItem } from '@/features/shelf/types';

import type { FollowedPlan } from './routineSlice';

export interface RoutineStep {
  /** Unique within a slot. */
  id: string;
  name: string;
  productType: ProductType | null;
  zones: readonly Zone[];
  activeIngredients: string[];
  schedule: Schedule | null;
  /** Undefined for a plan step that no shelf item covers. */
  item: ShelfItem | undefined;
}

export type RoutineSteps = Record<RoutineSlot, RoutineStep[]>;

function convertItem(item: ShelfItem): RoutineStep {
  const { id, name, productType, zones, activeIngredients, schedule } = item;
  return { id, name, productType, zones: zones ?? ZONES, activeIngredients, schedule, item };
}

export function listShelfSteps(routines: Routines): RoutineSteps {
  return { am: routines.am.map(convertItem), pm: routines.pm.map(convertItem) };
}

function createSchedule({ weekdays, intro }: PlanStep, startedAt: string): Schedule {
  const endsAt = formatIsoDate(addWeeks(parseISO(startedAt), intro?.weekCount ?? 0));
  return { weekdays, intro: intro && { weekdays: intro.weekdays, endsAt } };
}

/**
 * Keeps the plan's order, zones and weekdays, and names the shelf items that cover its products.
 * Omits a step whose product, or whose active ingredient, the user has paused.
 */
export function listPlanSteps(
  plan: FollowedPlan,
  items: readonly ShelfItem[],
  today: Date,
): RoutineSteps {
  const coveringItems = findCoveringItems(plan, items, today);
  const pausedItems = items.filter((item) => !isActive(item));
  const isPaused = (product: PlanProduct) =>
    !coveringItems.has(product.id) &&
    pausedItems.some(
      (item) =>
        isLinked(item, plan.id, product.id) || (!isBasic(product) && isEquivalent(item, product)),
    );

  function convertStep(step: PlanStep): RoutineStep | [] {
    const product = plan.products.find(({ id }) => id === step.productId);
    if (!product || isPaused(product)) return [];
    const coveringItem = coveringItems.get(product.id);
    const item =
      coveringItem && !hasOtherIrritant(coveringItem, product) ? coveringItem : undefined;
    return {
      id: product.id,
      name: item?.name ?? product.name,
      productType: step.productType,
      zones: step.zones,
      activeIngredients:
        item?.activeIngredients ?? findActiveIngredients(step.suggestions[0]?.ingredients ?? []),
      schedule: createSchedule(step, plan.startedAt),
      item,
    };
  }

  const listSteps = (slot: RoutineSlot) =>
    plan.steps.filter((step) => step.slot === slot).flatMap(convertStep);
  return { am: listSteps('am'), pm: listSteps('pm') };
}
