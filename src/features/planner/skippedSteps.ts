/** A stored plan is not rebuilt, so the device compares it with the current profile and shelf. */
import { t } from 'i18next';

import type { AvoidFilter, Plan, PlanProduct, PlanStep, UserProfile } from '@/api/generated/api';
import { findActiveIngredients } from '@/features/ingredients/activeIngredients';
import { subtractTerms } from '@/features/profile/pregnancy/pregnancyTerms';
import { findAvoidedTerm, type IngredientLists } from '@/features/shelf/avoidedIngredients';
import { USAGE_RULES } from '@/features/shelf/schedule/usageRules';
import type { ShelfItem } from '@/features/shelf/types';

import { findPausedItem, isBasic } from './shelfCoverage';

type PlanAvoidTerms = Pick<Plan, 'appliedAvoidTerms'>;
type PlanOutline = Pick<Plan, 'id' | 'products' | 'appliedAvoidTerms'> & { steps?: PlanStep[] };
type Treatment = Pick<PlanProduct, 'id' | 'familyId' | 'ingredients'>;

export function listAddedAvoidTerms(
  plan: PlanAvoidTerms,
  profile: UserProfile | undefined,
): string[] {
  return subtractTerms(profile?.avoidIngredients ?? [], plan.appliedAvoidTerms);
}

function toIngredientLists(ingredientNames: string[]): IngredientLists {
  return { ingredientNames, activeIngredients: findActiveIngredients(ingredientNames) };
}

export function getStepIngredients({ suggestions }: PlanStep): IngredientLists {
  return toIngredientLists(suggestions[0]?.ingredients ?? []);
}

/** Steps take precedence, because products stored by version 2.1.0 or earlier lack ingredients. */
function listTreatments({ steps, products }: PlanOutline): Treatment[] {
  if (!steps) return products.filter((product) => !isBasic(product) && 'ingredients' in product);
  return steps
    .filter((step) => !isBasic(step))
    .map(({ productId, familyId, suggestions }) => ({
      id: productId,
      familyId,
      ingredients: suggestions[0]?.ingredients ?? [],
    }));
}

/** Returns why `profile` now rules out the treatment: "your skin is sensitive". */
function findExclusionReason(
  plan: PlanAvoidTerms,
  { familyId, ingredients }: Treatment,
  profile: UserProfile | undefined,
  avoidFilters: readonly AvoidFilter[],
): string | undefined {
  if (!profile) return undefined;
  const addedTerms = listAddedAvoidTerms(plan, profile);
  const addedFilters = avoidFilters.filter((filter) => addedTerms.includes(filter.term));
  const term = findAvoidedTerm(toIngredientLists(ingredients), addedFilters);
  if (term) return t('planner.exclusions.avoided', { term });
  const rule = USAGE_RULES.find((candidate) => candidate.familyId === familyId);
  if (profile.hasSensitiveSkin && rule?.mayIrritate) return t('planner.exclusions.sensitiveSkin');
  return profile.hasDrySkin && rule?.isDrying ? t('planner.exclusions.drySkin') : undefined;
}

/**
 * Returns, by product id, why a treatment no longer applies: the user paused it, or `profile` rules
 * it out. A basic is never skipped.
 */
export function findSkipReasons(
  plan: PlanOutline,
  items: readonly ShelfItem[],
  coveringItems: ReadonlyMap<string, ShelfItem>,
  profile: UserProfile | undefined,
  avoidFilters: readonly AvoidFilter[],
): Map<string, string> {
  const reasons = new Map<string, string>();
  for (const treatment of listTreatments(plan)) {
    const product = plan.products.find(({ id }) => id === treatment.id);
    const pausedItem =
      product && !coveringItems.has(product.id) && findPausedItem(plan, product, items);
    const reason = pausedItem
      ? t('planner.exclusions.paused', { name: pausedItem.name })
      : findExclusionReason(plan, treatment, profile, avoidFilters);
    if (reason) reasons.set(treatment.id, reason);
  }
  return reasons;
}
