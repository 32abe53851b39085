import type { ProductReport } from '@/api/generated/api';
import {
  findActiveFamilies,
  findActiveIngredients,
} from '@/features/ingredients/activeIngredients';
import { findClashes } from '@/features/ingredients/clashes';
import { inferProductType } from '@/features/shelf/inferProductType';
import type { ShelfItem } from '@/features/shelf/types';

export interface UsedProduct extends Pick<ShelfItem, 'name' | 'productType' | 'activeIngredients'> {
  /** The shelf item's id, or null for a step of the followed plan that is not on the shelf. */
  id: string | null;
  isExpired?: boolean;
}

export interface ShelfOverlap {
  /** `planned` shares an active ingredient with a plan step, which the product could fill. */
  kind: 'clash' | 'doubled' | 'planned';
  item: UsedProduct;
  /** The active ingredient of the reported product. */
  ingredient: string;
  shelfIngredient: string;
}

function findItemClashes(actives: string[], item: UsedProduct): ShelfOverlap[] {
  return findClashes(actives, item.activeIngredients).map(({ first, second }) => ({
    kind: 'clash',
    item,
    ingredient: first.ingredient,
    shelfIngredient: second.ingredient,
  }));
}

/** Returns one overlap for each family that both products contain. */
function findItemDoubles(actives: string[], item: UsedProduct): ShelfOverlap[] {
  const families = new Set(actives.flatMap((active) => findActiveFamilies(active)));
  return [...families].flatMap((family) => {
    const isMember = (active: string) => findActiveFamilies(active).includes(family);
    const shelfIngredient = item.activeIngredients.find(isMember);
    if (!shelfIngredient) return [];
    const kind = item.id === null ? 'planned' : 'doubled';
    return { kind, item, ingredient: actives.find(isMember)!, shelfIngredient };
  });
}

/** Returns the clashes, and then the doubled active ingredients. */
export function findShelfOverlaps(
  report: ProductReport,
  items: readonly UsedProduct[],
): ShelfOverlap[] {
  const actives = findActiveIngredients(report.ingredients);
  // A cleanser is rinsed off, so it doubles only another cleanser.
  const isCleanser = inferProductType(report.productName ?? '') === 'cleanser';
  // An expired item is due for replacement, so nothing doubles it.
  const comparableItems = items.filter(
    (item) => !item.isExpired && (item.productType === 'cleanser') === isCleanser,
  );
  return [
    ...items.flatMap((item) => findItemClashes(actives, item)),
    ...comparableItems.flatMap((item) => findItemDoubles(actives, item)),
  ];
}

/** Lowers the capitals of words, and keeps those of "AHA" and "vitamin C". */
export function formatWithinSentence(ingredient: string): string {
  return ingredient.replace(/\b[A-Z](?=[a-z])/g, (letter) => letter.toLowerCase());
}
