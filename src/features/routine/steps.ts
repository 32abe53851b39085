/** Builds the steps of the morning and the evening from the followed plan, or else the shelf. */
import { addWeeks } from 'date-fns/addWeeks';
import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';

import type { AvoidFilter, PlanStep, ProductType, UserProfile, Zone } from '@/api/generated/api';
import { ZONES } from '@/constants/skin';
import type { RoutineSlot } from '@/features/ingredients/activeIngredients';
import {
  findCoveringItems,
  findPausedItem,
  hasOtherIrritant,
} from '@/features/planner/shelfCoverage';
import { findSkipReasons, getStepIngredients } from '@/features/planner/skippedSteps';
import type { IngredientLists } from '@/features/shelf/avoidedIngredients';
import { formatIsoDate } from '@/features/shelf/expiry';
import type { Routines, Schedule, ShelfItem } from '@/features/shelf/types';

import type { FollowedPlan } from './routineSlice';

export interface RoutineStep extends IngredientLists {
  /** Unique within a slot. */
  id: string;
  name: string;
  productType: ProductType | null;
  zones: readonly Zone[];
  schedule: Schedule | null;
  /** Undefined for a plan step that no shelf item covers. */
  item?: ShelfItem;
}

interface RoutineContents {
  steps: Record<RoutineSlot, RoutineStep[]>;
  /** One sentence for each product that is left out of a followed plan. */
  omissions: string[];
}

type StepProduct = Pick<RoutineStep, 'name' | 'item' | keyof IngredientLists>;

function getItemProduct(item: ShelfItem): StepProduct {
  const { name, activeIngredients, ingredientNames } = item;
  return { name, activeIngredients, ingredientNames, item };
}

function convertItem(item: ShelfItem): RoutineStep {
  const { id, productType, zones, schedule } = item;
  return { id, productType, zones: zones ?? ZONES, schedule, ...getItemProduct(item) };
}

export function buildShelfRoutine({ am, pm }: Routines): RoutineContents {
  return { steps: { am: am.map(convertItem), pm: pm.map(convertItem) }, omissions: [] };
}

function createSchedule({ weekdays, intro }: PlanStep, startedAt: string): Schedule {
  const endsAt = formatIsoDate(addWeeks(parseISO(startedAt), intro?.weekCount ?? 0));
  return { weekdays, intro: intro && { weekdays: intro.weekdays, endsAt } };
}

/**
 * Keeps the plan's order, zones and weekdays, and names the shelf items that cover its products.
 * Omits a treatment that is paused or that `profile` rules out. A paused basic keeps its step, so
 * that an acid never loses its moisturizer or sunscreen.
 */
export function buildPlanRoutine(
  plan: FollowedPlan,
  items: readonly ShelfItem[],
  profile: UserProfile | undefined,
  avoidFilters: readonly AvoidFilter[],
  today: Date,
): RoutineContents {
  const coveringItems = findCoveringItems(plan, items, today);
  const skipReasons = findSkipReasons(plan, items, coveringItems, profile, avoidFilters);
  const steps: RoutineContents['steps'] = { am: [], pm: [] };
  const omissions = new Set<string>();

  for (const step of plan.steps) {
    const product = plan.products.find(({ id }) => id === step.productId);
    if (!product) continue;
    const { id, name, productType } = product;
    const schedule = createSchedule(step, plan.startedAt);
    const addStep = (stepProduct: StepProduct) =>
      steps[step.slot].push({ id, productType, zones: step.zones, schedule, ...stepProduct });
    const item = coveringItems.get(id);
    const reason = skipReasons.get(id);

    if (reason) {
      omissions.add(t('routine.omissions.item', { name, reason }));
    } else if (!item && findPausedItem(plan, product, items)) {
      const typeName = t(`planner.productTypes.${productType}`).toLowerCase();
      const replacementName = t('routine.step.replacement', { productType: typeName });
      addStep({ name: replacementName, activeIngredients: [], ingredientNames: [] });
    } else if (item && !hasOtherIrritant(item, product)) {
      addStep(getItemProduct(item));
    } else {
      addStep({ name, ...getStepIngredients(step) });
    }
  }
  return { steps, omissions: [...omissions] };
}
