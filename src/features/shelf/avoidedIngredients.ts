/** Compares products with the avoid list on the device, because the server never sees the shelf. */
import type { AvoidFilter } from '@/api/generated/api';
import ingredientData from '@/api/generated/ingredients.json';
import { isExcludedBy } from '@/features/ingredients/avoidFilters';
import { normalizeName } from '@/features/ingredients/normalizeName';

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
 * Returns the label of the first of `filters` that excludes an active or a listed ingredient. The
 * device corrects and translates no ingredient name, so undefined does not mean that none matches.
 */
export function findAvoidedTerm(
  { activeIngredients, ingredientNames }: IngredientLists,
  filters: readonly AvoidFilter[],
): string | undefined {
  const familyIds = listFamilyIds(activeIngredients);
  return filters.find(
    (filter) =>
      filter.activeFamilyIds.some((familyId) => familyIds.includes(familyId)) ||
      [...activeIngredients, ...ingredientNames].some((name) => isExcludedBy(filter, name)),
  )?.label;
}
