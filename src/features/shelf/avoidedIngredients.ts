/** Compares products with the avoid list on the device, because the server never sees the shelf. */
import ingredientData from '@/api/generated/ingredients.json';
import { normalizeName } from '@/features/ingredients/normalizeName';
import { mentionsPregnancy, PREGNANCY_TERMS } from '@/features/profile/pregnancy/pregnancyTerms';

import { listFamilyIds } from './schedule/usageRules';
import type { ShelfItem } from './types';

export type IngredientLists = Pick<ShelfItem, 'activeIngredients' | 'ingredientNames'>;

const FAMILY_LABELS_BY_NAME = new Map(
  ingredientData.avoidFamilies.flatMap(({ label, terms }) =>
    [label, ...terms].map((term) => [normalizeName(term), label]),
  ),
);

/** Equal for the ways in which labels print one ingredient: "Parfum (Fragrance)" and "Fragrance". */
export function getIngredientKey(name: string): string {
  const [firstName = ''] = name.replace(/\(.*?\)/g, ' ').split('/');
  const key = normalizeName(firstName);
  return FAMILY_LABELS_BY_NAME.get(key) ?? key;
}

/**
 * Returns the first of `avoidTerms` that names an active ingredient's family or a listed ingredient.
 * The device lacks the members of other families, so undefined does not mean that none matches.
 */
export function findAvoidedTerm(
  { activeIngredients, ingredientNames }: IngredientLists,
  avoidTerms: readonly string[],
): string | undefined {
  const familyIds = listFamilyIds(activeIngredients);
  const ingredientKeys = new Set(ingredientNames.map(getIngredientKey));
  return avoidTerms
    .flatMap((term) => (mentionsPregnancy(term) ? [...PREGNANCY_TERMS, term] : term))
    .find((term) => {
      const termFamilyIds = listFamilyIds([term]);
      return termFamilyIds.length > 0
        ? termFamilyIds.some((familyId) => familyIds.includes(familyId))
        : ingredientKeys.has(getIngredientKey(term));
    });
}
