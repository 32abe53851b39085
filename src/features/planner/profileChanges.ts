/** A stored plan is not rebuilt, so the device compares it with the current profile. */
import { t } from 'i18next';

import type { Plan, PlanStep, UserProfile } from '@/api/generated/api';
import { findActiveIngredients } from '@/features/ingredients/activeIngredients';
import { subtractTerms } from '@/features/profile/pregnancy/pregnancyTerms';
import { findAvoidedTerm, type IngredientLists } from '@/features/shelf/avoidedIngredients';
import { USAGE_RULES } from '@/features/shelf/schedule/usageRules';

import { isBasic } from './shelfCoverage';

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
export function findExclusionReason(
  plan: PlanAvoidTerms,
  step: PlanStep,
  profile: UserProfile | undefined,
): string | undefined {
  if (!profile || isBasic(step)) return undefined;
  const term = findAvoidedTerm(getStepIngredients(step), listAddedAvoidTerms(plan, profile));
  if (term) return t('planner.exclusions.avoided', { term });
  const rule = USAGE_RULES.find(({ familyId }) => familyId === step.familyId);
  if (profile.hasSensitiveSkin && rule?.mayIrritate) return t('planner.exclusions.sensitiveSkin');
  return profile.hasDrySkin && rule?.isDrying ? t('planner.exclusions.drySkin') : undefined;
}
