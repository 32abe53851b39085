/** A stored plan is not rebuilt, so the device compares it with the current profile and shelf. */
import { t } from 'i18next';

import type { Plan, PlanStep, UserProfile } from '@/api/generated/api';
import { findActiveIngredients } from '@/features/ingredients/activeIngredients';
import { subtractTerms } from '@/features/profile/pregnancy/pregnancyTerms';
import { findAvoidedTerm, type IngredientLists } from '@/features/shelf/avoidedIngredients';
import { USAGE_RULES } from '@/features/shelf/schedule/usageRules';
import type { ShelfItem } from '@/features/shelf/types';

import { findPausedItem, isBasic } from './shelfCoverage';

type PlanAvoidTerms = Pick<Plan, 'appliedAvoidTerms'>;

export function listAddedAvoidTerms(
  plan: PlanAvoidTerms,
  profile: UserProfile | undefined,
): string[] {
  return subtractTerms(profile?.avoidIngredients ?? [], plan.appliedAvoidTerms);
}

export function getStepIngredients({ suggestions }: PlanStep): IngredientLists {
  const ingredientNames = suggestions[0]?.ingredients ?? [];
  return { ingredientNames, activeIngredients: findActiveIngredients(ingredientNames) };
}

/** Returns why `profile` now rules out the treatment `step`: "your skin is sensitive". */
function findExclusionReason(
  plan: PlanAvoidTerms,
  step: PlanStep,
  profile: UserProfile | undefined,
): string | undefined {
  if (!profile) return undefined;
  const term = findAvoidedTerm(getStepIngredients(step), listAddedAvoidTerms(plan, profile));
  if (term) return t('planner.exclusions.avoided', { term });
  const rule = USAGE_RULES.find(({ familyId }) => familyId === step.familyId);
  if (profile.hasSensitiveSkin && rule?.mayIrritate) return t('planner.exclusions.sensitiveSkin');
  return profile.hasDrySkin && rule?.isDrying ? t('planner.exclusions.drySkin') : undefined;
}

/**
 * Returns, by product id, why a treatment no longer applies: the user paused it, or `profile` rules
 * it out. A basic is never skipped.
 */
export function findSkipReasons(
  plan: Pick<Plan, 'id' | 'products' | 'steps' | 'appliedAvoidTerms'>,
  items: readonly ShelfItem[],
  coveringItems: ReadonlyMap<string, ShelfItem>,
  profile: UserProfile | undefined,
): Map<string, string> {
  const reasons = new Map<string, string>();
  for (const step of plan.steps.filter((candidate) => !isBasic(candidate))) {
    const product = plan.products.find(({ id }) => id === step.productId);
    const pausedItem =
      product && !coveringItems.has(product.id) && findPausedItem(plan, product, items);
    const reason = pausedItem
      ? t('planner.exclusions.paused', { name: pausedItem.name })
      : findExclusionReason(plan, step, profile);
    if (reason) reasons.set(step.productId, reason);
  }
  return reasons;
}
