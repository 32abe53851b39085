import { mergeTerms } from '@/features/ingredients/termList';

import { getIngredientKey } from '../avoidedIngredients';
import type { ShelfItem } from '../types';

const MAX_SUSPECT_COUNT = 5;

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
