import { randomUUID } from 'expo-crypto';

import { PRODUCT_TYPES } from '@/components/product/productTypes';
import { ZONES } from '@/constants/skin';
import { findActiveIngredients } from '@/features/ingredients/activeIngredients';
import { mergeTerms } from '@/features/ingredients/termList';

import { formatIsoDate } from '../expiry';
import { inferProductType } from '../inferProductType';
import { ITEM_DEFAULTS, PLACEMENTS, type ShelfItem } from '../types';
import { createDraft, type Draft } from './draft';

type TextParam = 'name' | 'productReportId' | 'productType' | 'slots' | 'planId' | 'productId';
/** These hold a JSON array of strings. */
type ListParam = 'ingredientNames' | 'irritantNames' | 'zones';

/** The query of `/shelf-item/new`. A repeated parameter arrives as an array. */
export type PrefillParams = Partial<Record<TextParam | ListParam, string | string[]>>;

const isString = (value: unknown) => typeof value === 'string';

/** Returns the strings of a JSON array, or none if `json` is anything else. */
function parseStringArray(json: string): string[] {
  try {
    const value: unknown = JSON.parse(json);
    return Array.isArray(value) ? value.filter(isString) : [];
  } catch {
    return [];
  }
}

/** Returns the draft of a new item that was opened on `today`. Ignores malformed parameters. */
export function createPrefilledDraft(params: PrefillParams, today: Date): Draft {
  const readParam = (key: keyof PrefillParams) => (isString(params[key]) ? params[key] : '');
  const name = readParam('name');
  const ingredientNames = parseStringArray(readParam('ingredientNames'));
  const zones = ZONES.filter((zone) => parseStringArray(readParam('zones')).includes(zone));
  const planLink = { planId: readParam('planId'), productId: readParam('productId') };
  const item: ShelfItem = {
    ...ITEM_DEFAULTS,
    id: randomUUID(),
    productReportId: readParam('productReportId') || null,
    name,
    openedAt: formatIsoDate(today),
    activeIngredients: mergeTerms(
      findActiveIngredients(ingredientNames),
      findActiveIngredients(name),
    ),
    ingredientNames,
    irritantNames: parseStringArray(readParam('irritantNames')),
    productType:
      PRODUCT_TYPES.find((type) => type === params.productType) ?? inferProductType(name),
    zones: zones.length > 0 && zones.length < ZONES.length ? zones : null,
    planLinks: planLink.planId && planLink.productId ? [planLink] : [],
  };
  return createDraft(item, PLACEMENTS.find((value) => value === params.slots) ?? 'unsorted');
}
