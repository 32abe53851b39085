/** The server says what each avoid term catches. The device applies that to the shelf. */
import { weakMapMemoize } from '@reduxjs/toolkit';

import {
  useGetProfileQuery,
  useListAvoidFiltersQuery,
  type AvoidFilter,
} from '@/api/generated/api';
import ingredientData from '@/api/generated/ingredients.json';
import { mentionsPregnancy, PREGNANCY_TERMS } from '@/features/profile/pregnancy/pregnancyTerms';

import { findActiveFamilies, removeAbsenceClaims } from './activeIngredients';
import { makeLookupKey, normalizeName } from './normalizeName';

const BRACKETED_TEXT = /\(.*?\)/g;
const NO_MATCH_PATTERN = '(?!)';

const listKeysByFamily = weakMapMemoize(() =>
  ingredientData.avoidFamilies.map(({ label, terms }) => [label, ...terms].map(makeLookupKey)),
);

/** The lookup keys of `term` and of the other names of its family: "perfume" gives "parfum". */
function listSynonymKeys(term: string): string[] {
  const key = makeLookupKey(term);
  if (key === '') return [];
  return listKeysByFamily().find((keys) => keys.includes(key)) ?? [key];
}

/** Catches only active families and whole names, so a product that passes is still unchecked. */
function buildFallbackFilters(term: string): AvoidFilter[] {
  const labels = mentionsPregnancy(term) ? [...PREGNANCY_TERMS, term] : [term];
  return labels.map((label) => ({
    term,
    label,
    activeFamilyIds: findActiveFamilies(label).map(({ id }) => id),
    nameKeys: listSynonymKeys(label),
    pattern: NO_MATCH_PATTERN,
  }));
}

/** The profile is a separate response, so `servedFilters` can be missing or predate it. */
const reconcileFilters = weakMapMemoize(
  (avoidTerms: readonly string[] = [], servedFilters: readonly AvoidFilter[] = []) => {
    const currentFilters = servedFilters.filter(({ term }) => avoidTerms.includes(term));
    const servedTerms = new Set(currentFilters.map(({ term }) => term));
    const uncheckedTerms = avoidTerms.filter((term) => !servedTerms.has(term));
    const filters = [...currentFilters, ...uncheckedTerms.flatMap(buildFallbackFilters)];
    return { filters, uncheckedTerms };
  },
);

/**
 * The filters of the profile's avoid list. Offline, they come from the stored response.
 * `uncheckedTerms` have only a fallback filter.
 */
export function useAvoidFilters() {
  const avoidTerms = useGetProfileQuery().data?.avoidIngredients;
  const { currentData, isFetching, refetch } = useListAvoidFiltersQuery(undefined, {
    skip: !avoidTerms?.length,
  });
  return { ...reconcileFilters(avoidTerms, currentData), isFetching, refetch };
}

const compileFilter = weakMapMemoize(({ nameKeys, pattern }: AvoidFilter) => ({
  nameKeys: new Set(nameKeys),
  pattern: new RegExp(pattern),
}));

/** "Aqua/Water (Eau)" also holds the names "Aqua", "Water" and "Eau". */
const splitNames = weakMapMemoize((printedName: string) => {
  const text = removeAbsenceClaims(printedName);
  const mainName = text.replace(BRACKETED_TEXT, ' ');
  const names = new Set([mainName, ...mainName.split('/'), ...(text.match(BRACKETED_TEXT) ?? [])]);
  return [...names].map((name) => ({ key: makeLookupKey(name), words: normalizeName(name) }));
});

export function isExcludedBy(filter: AvoidFilter, printedName: string): boolean {
  const { nameKeys, pattern } = compileFilter(filter);
  return splitNames(printedName).some(({ key, words }) => nameKeys.has(key) || pattern.test(words));
}
