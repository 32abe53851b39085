import type { Plan, PlanStep, Suggestion } from '@/api/generated/api';
import { useAddToShelf } from '@/features/shelf/useAddToShelf';

/** Returns a function that opens the shelf's form for a suggestion, linked to `step`'s product. */
export function useAddSuggestionToShelf(
  plan: Plan,
  step: PlanStep,
): (suggestion: Suggestion) => void {
  const addToShelf = useAddToShelf();
  const { productId, productType, zones } = step;
  const slots = plan.products.find(({ id }) => id === productId)?.slots;
  return ({ name, ingredients: ingredientNames, irritants: irritantNames }) =>
    addToShelf({
      name,
      ingredientNames,
      irritantNames,
      productType,
      zones,
      slots,
      planId: plan.id,
      productId,
    });
}
