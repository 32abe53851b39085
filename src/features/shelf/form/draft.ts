import { t } from 'i18next';

import { findActiveIngredients } from '@/features/ingredients/activeIngredients';
import { mergeTerms, splitEntries } from '@/features/ingredients/termList';

import { inferProductType } from '../inferProductType';
import type { Placement, ShelfItem } from '../types';

const MAX_NAME_LENGTH = 200;
const MAX_PAO_MONTHS = 60;
const MAX_ACTIVE_COUNT = 40;
const MAX_ACTIVE_LENGTH = 100;

/** "12", "12M" or "12 months". */
const PAO_PATTERN = /^(\d+)\s*(m|mos?|months?)?$/i;

/** The state of the form. */
export interface Draft extends Omit<ShelfItem, 'paoMonths'> {
  placement: Placement;
  /** Empty if the period after opening is unknown. */
  paoText: string;
  /** Typed active ingredients that are not chips yet. */
  activeText: string;
  /** A temporary file that replaces `photoPath` on save. */
  pickedPhotoUri: string | null;
}

export interface DraftFieldProps {
  draft: Draft;
  onChange: (changes: Partial<Draft>) => void;
}

interface DraftErrors {
  name: string | undefined;
  paoText: string | undefined;
  activeText: string | undefined;
}

export function createDraft({ paoMonths, ...item }: ShelfItem, placement: Placement): Draft {
  const paoText = paoMonths === null ? '' : String(paoMonths);
  return { ...item, placement, paoText, activeText: '', pickedPhotoUri: null };
}

/** Returns null unless `text` is a whole number of months from 1 to `MAX_PAO_MONTHS`. */
function parsePaoMonths(text: string): number | null {
  const months = Number(PAO_PATTERN.exec(text.trim())?.[1]);
  return months >= 1 && months <= MAX_PAO_MONTHS ? months : null;
}

export function convertDraftToItem(draft: Draft): ShelfItem {
  const { placement, pickedPhotoUri, paoText, activeText, ...item } = draft;
  return {
    ...item,
    name: item.name.trim().replace(/\s+/g, ' '),
    paoMonths: parsePaoMonths(paoText),
    activeIngredients: mergeTerms(item.activeIngredients, splitEntries(activeText)),
  };
}

/**
 * Returns the draft's active ingredients after its name changes to `name`. They follow what the
 * name mentions, except that a removed one stays removed and one that the label lists is kept.
 */
function getActivesForName(draft: Draft, name: string): string[] {
  const previousActives = findActiveIngredients(draft.name);
  const nextActives = findActiveIngredients(name);
  const isListUnread = draft.productReportId !== null && draft.ingredientNames.length === 0;
  const listedActives = isListUnread
    ? draft.activeIngredients
    : findActiveIngredients(draft.ingredientNames);
  const isStale = (active: string) =>
    previousActives.includes(active) &&
    !nextActives.includes(active) &&
    !listedActives.includes(active);
  return mergeTerms(
    draft.activeIngredients.filter((active) => !isStale(active)),
    nextActives.filter((active) => !previousActives.includes(active)),
  );
}

/** The type follows the name, unless it was chosen against the name or the name states none. */
export function renameDraft(draft: Draft, name: string): Draft {
  const previousType = inferProductType(draft.name);
  const followsName = previousType === null || previousType === draft.productType;
  return {
    ...draft,
    name,
    activeIngredients: getActivesForName(draft, name),
    productType: (followsName && inferProductType(name)) || draft.productType,
  };
}

function validateName(name: string): string | undefined {
  if (name === '') return t('shelf.form.errors.nameRequired');
  if (name.length <= MAX_NAME_LENGTH) return undefined;
  return t('shelf.form.errors.nameTooLong', { max: MAX_NAME_LENGTH });
}

function validatePaoText(text: string): string | undefined {
  if (text.trim() === '' || parsePaoMonths(text) !== null) return undefined;
  return t('shelf.form.errors.invalidPeriod', { max: MAX_PAO_MONTHS });
}

function validateActives(actives: readonly string[]): string | undefined {
  if (actives.length > MAX_ACTIVE_COUNT) {
    return t('shelf.form.errors.tooManyActives', { max: MAX_ACTIVE_COUNT });
  }
  if (actives.every((active) => active.length <= MAX_ACTIVE_LENGTH)) return undefined;
  return t('shelf.form.errors.activeTooLong', { max: MAX_ACTIVE_LENGTH });
}

export function validateDraft(draft: Draft): DraftErrors {
  const { name, activeIngredients } = convertDraftToItem(draft);
  return {
    name: validateName(name),
    paoText: validatePaoText(draft.paoText),
    activeText: validateActives(activeIngredients),
  };
}
