import { randomUUID } from 'expo-crypto';

import { findActiveIngredients } from '@/features/ingredients/activeIngredients';
import { mergeTerms } from '@/features/ingredients/termList';

import { formatIsoDate } from '../expiry';
import { ITEM_DEFAULTS, PLACEMENTS, type ShelfItem } from '../types';
import { createDraft, type Draft } from './draft';

/** The query of `/shelf-item/new`. A repeated parameter arrives as an array. */
export type PrefillParams = Partial<
  Record<'name' | 'productReportId' | 'activeIngredients' | 'slots', string | string[]>
>;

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
  const name = isString(params.name) ? params.name : '';
  const item: ShelfItem = {
    ...ITEM_DEFAULTS,
    id: randomUUID(),
    productReportId: (isString(params.productReportId) && params.productReportId) || null,
    name,
    openedAt: formatIsoDate(today),
    activeIngredients: mergeTerms(
      parseStringArray(String(params.activeIngredients)),
      findActiveIngredients(name),
    ),
  };
  return createDraft(item, PLACEMENTS.find((value) => value === params.slots) ?? 'unsorted');
}
