/** Adds the fields that version 1.1.0 lacks to the plans that it stored on the device. */
import type { PagePlanSummary, Plan, PlanProduct, PlanStep } from '@/api/generated/api';
import { findActiveIngredients } from '@/features/ingredients/activeIngredients';
import { findUsageRules, INTRO_WEEK_COUNT } from '@/features/shelf/schedule/usageRules';
import { WEEKDAYS } from '@/features/shelf/types';
import type { ResponseMigration } from '@/state/storage/responseMigration';

function migrateProduct(product: PlanProduct): PlanProduct {
  return { ...product, familyId: null, keywords: [] };
}

function migrateStep(step: PlanStep): PlanStep {
  const [rule] = findUsageRules(
    findActiveIngredients(step.suggestions[0]?.ingredients ?? []),
  ).filter(({ mayIrritate }) => mayIrritate || step.productType === 'exfoliant');
  return {
    ...step,
    familyId: rule?.familyId ?? null,
    keywords: [],
    weekdays: rule?.weekdays ?? (step.productType === 'mask' ? ['sun'] : [...WEEKDAYS]),
    intro: rule ? { weekdays: rule.introWeekdays, weekCount: INTRO_WEEK_COUNT } : null,
    suggestions: step.suggestions.map((suggestion, id) => ({ ...suggestion, id, irritants: [] })),
  };
}

export const PLAN_RESPONSE_MIGRATIONS: ResponseMigration[] = [
  {
    urlPattern: /^\/plans\?/,
    migrateResponse: (page: PagePlanSummary): PagePlanSummary => ({
      ...page,
      items: page.items.map((plan) => ({ ...plan, products: plan.products.map(migrateProduct) })),
    }),
  },
  {
    urlPattern: /^\/plans\//,
    migrateResponse: (plan: Plan): Plan => ({
      ...plan,
      notes: [],
      products: plan.products.map(migrateProduct),
      steps: plan.steps.map(migrateStep),
    }),
  },
];
