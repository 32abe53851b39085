/** Finds the shelf items that stand for the products of a plan. */
import type { PlanProduct, PlanSummary, ProductType } from '@/api/generated/api';
import { normalizeName } from '@/features/ingredients/normalizeName';
import { getExpiry } from '@/features/shelf/expiry';
import { findUsageRules, listFamilyIds } from '@/features/shelf/schedule/usageRules';
import { isActive } from '@/features/shelf/shelfSlice';
import type { ShelfItem } from '@/features/shelf/types';

type PlanProducts = Pick<PlanSummary, 'id' | 'products'>;

const BASIC_TYPES: ProductType[] = ['cleanser', 'moisturizer', 'sunscreen'];

/** With the same active ingredient these do the same job, as does an item of unknown type. */
const LEAVE_ON_TREATMENT_TYPES: (ProductType | null)[] = [
  'toner',
  'exfoliant',
  'serum',
  'spot_treatment',
  'retinoid',
  null,
];

export function isBasic({ productType }: Pick<PlanProduct, 'productType'>): boolean {
  return BASIC_TYPES.includes(productType);
}

function isLinked(item: ShelfItem, planId: string, productId: string): boolean {
  return item.planLinks.some((link) => link.planId === planId && link.productId === productId);
}

/** The weekdays of `product` keep only its own irritant apart from the plan's others. */
export function hasOtherIrritant(item: ShelfItem, product: PlanProduct): boolean {
  return findUsageRules(item.activeIngredients).some(
    ({ familyId, mayIrritate }) => mayIrritate && familyId !== product.familyId,
  );
}

function hasEquivalentType({ productType }: ShelfItem, product: PlanProduct): boolean {
  const isRetinoidCream = productType === 'moisturizer' && product.productType === 'retinoid';
  const areTreatments = [productType, product.productType].every((type) =>
    LEAVE_ON_TREATMENT_TYPES.includes(type),
  );
  return productType === product.productType || isRetinoidCream || areTreatments;
}

function hasKeyword(item: ShelfItem, { keywords }: PlanProduct): boolean {
  const text = [item.name, ...item.activeIngredients, ...item.ingredientNames].join(' ');
  const words = normalizeName(text).split(' ');
  return keywords.some((keyword) => words.includes(keyword));
}

/** True if `item` has the type and the active ingredient of `product`, and no other irritant. */
export function isEquivalent(item: ShelfItem, product: PlanProduct): boolean {
  if (!hasEquivalentType(item, product) || hasOtherIrritant(item, product)) return false;
  if (isBasic(product)) return true;
  // A keyword such as "hyaluronate" is in many ingredient lists, so it needs the exact type.
  if (item.productType === product.productType && hasKeyword(item, product)) return true;
  return listFamilyIds(item.activeIngredients).some((familyId) => familyId === product.familyId);
}

/** Returns the paused item that is `product` itself or, for a treatment, has its active ingredient. */
export function findPausedItem(
  plan: PlanProducts,
  product: PlanProduct,
  items: readonly ShelfItem[],
): ShelfItem | undefined {
  return items.find(
    (item) =>
      !isActive(item) &&
      (isLinked(item, plan.id, product.id) || (!isBasic(product) && isEquivalent(item, product))),
  );
}

/**
 * Returns the covering items by product id. A link outranks an equivalent product, and an item
 * covers at most one product. Items that are paused, or expired on `today`, cover none.
 */
export function findCoveringItems(
  plan: PlanProducts,
  items: readonly ShelfItem[],
  today: Date,
): Map<string, ShelfItem> {
  const freeItems = new Set(
    items.filter((item) => isActive(item) && getExpiry(item, today)?.status !== 'expired'),
  );
  const coveringItems = new Map<string, ShelfItem>();

  function assignItems(covers: (item: ShelfItem, product: PlanProduct) => boolean) {
    for (const product of plan.products.filter(({ id }) => !coveringItems.has(id))) {
      const item = [...freeItems].find((candidate) => covers(candidate, product));
      if (!item) continue;
      coveringItems.set(product.id, item);
      freeItems.delete(item);
    }
  }

  assignItems((item, product) => isLinked(item, plan.id, product.id) || item.name === product.name);
  assignItems(isEquivalent);
  return coveringItems;
}
