import ingredientData from '@/api/generated/ingredients.json';
import { normalizeName } from '@/features/ingredients/normalizeName';
import { mergeTerms } from '@/features/ingredients/termList';

import type { ShelfItem } from '../types';

const MAX_SUSPECT_COUNT = 5;

const FAMILY_LABELS_BY_NAME = new Map(
  ingredientData.avoidFamilies.flatMap(({ label, terms }) =>
    [label, ...terms].map((term) => [normalizeName(term), label]),
  ),
);

/** Equal for the ways in which labels print one ingredient: "Parfum (Fragrance)" and "Fragrance". */
function getIngredientKey(name: string): string {
  const [firstName = ''] = name.replace(/\(.*?\)/g, ' ').split('/');
  const key = normalizeName(firstName);
  return FAMILY_LABELS_BY_NAME.get(key) ?? key;
}

/**
 * Returns the active ingredients, irritants and allergens of `item` that are neither in one of
 * `otherItems` nor among `avoidTerms`. The two kinds alternate, so that the limit drops neither.
 */
export function findSuspects(
  item: ShelfItem,
  otherItems: readonly ShelfItem[],
  avoidTerms: readonly string[],
): string[] {
  const otherNames = otherItems.flatMap((other) => [
    ...other.activeIngredients,
    ...other.irritantNames,
    ...other.ingredientNames,
  ]);
  const excludedKeys = new Set([...otherNames, ...avoidTerms].map(getIngredientKey));
  const rankedNames = [item.activeIngredients, item.irritantNames]
    .flatMap((names) => [
      ...names.filter((name) => !excludedKeys.has(getIngredientKey(name))).entries(),
    ])
    .sort(([firstIndex], [secondIndex]) => firstIndex - secondIndex)
    .map(([, name]) => name);
  return mergeTerms([], rankedNames).slice(0, MAX_SUSPECT_COUNT);
}
