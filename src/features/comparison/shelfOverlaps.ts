import type { ProductReport } from '@/api/generated/api';
import {
  findActiveFamilies,
  findActiveIngredients,
} from '@/features/ingredients/activeIngredients';
import { findClashes } from '@/features/ingredients/clashes';
import type { ShelfItem } from '@/features/shelf/types';

export interface ShelfOverlap {
  kind: 'clash' | 'doubled';
  item: ShelfItem;
  /** The active ingredient of the reported product. */
  ingredient: string;
  shelfIngredient: string;
}

function findItemClashes(actives: string[], item: ShelfItem): ShelfOverlap[] {
  return findClashes(actives, item.activeIngredients).map(({ first, second }) => ({
    kind: 'clash',
    item,
    ingredient: first.ingredient,
    shelfIngredient: second.ingredient,
  }));
}

/** Returns one overlap for each family that both products contain. */
function findItemDoubles(actives: string[], item: ShelfItem): ShelfOverlap[] {
  const families = new Set(actives.flatMap((active) => findActiveFamilies(active)));
  return [...families].flatMap((family) => {
    const isMember = (active: string) => findActiveFamilies(active).includes(family);
    const shelfIngredient = item.activeIngredients.find(isMember);
    if (!shelfIngredient) return [];
    return { kind: 'doubled', item, ingredient: actives.find(isMember)!, shelfIngredient };
  });
}

/** The items of `shelfItems` that are not the reported product itself. */
export function listOtherItems(
  report: ProductReport,
  shelfItems: readonly ShelfItem[],
): ShelfItem[] {
  return shelfItems.filter(({ productReportId }) => productReportId !== report.id);
}

/** Returns the clashes, and then the doubled active ingredients. */
export function findShelfOverlaps(
  report: ProductReport,
  shelfItems: readonly ShelfItem[],
): ShelfOverlap[] {
  const actives = findActiveIngredients(report.ingredients);
  const items = listOtherItems(report, shelfItems);
  return [
    ...items.flatMap((item) => findItemClashes(actives, item)),
    ...items.flatMap((item) => findItemDoubles(actives, item)),
  ];
}

/** Lowers the capitals of words, and keeps those of "AHA" and "vitamin C". */
export function formatWithinSentence(ingredient: string): string {
  return ingredient.replace(/\b[A-Z](?=[a-z])/g, (letter) => letter.toLowerCase());
}
