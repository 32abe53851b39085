/** The server says what each avoid term catches. The device applies that to the shelf. */
import { weakMapMemoize } from '@reduxjs/toolkit';

import {
  useGetProfileQuery,
  useListAvoidFiltersQuery,
  type AvoidFilter,
} from '@/api/generated/api';

import { removeAbsenceClaims } from './activeIngredients';
import { makeLookupKey, normalizeName } from './normalizeName';

const BRACKETED_TEXT = /\(.*?\)/g;
const NO_FILTERS: readonly AvoidFilter[] = [];

/** The filters of the profile's avoid list. Offline, they come from the stored response. */
export function useAvoidFilters(): readonly AvoidFilter[] {
  const avoidTerms = useGetProfileQuery().data?.avoidIngredients ?? [];
  const skip = avoidTerms.length === 0;
  return useListAvoidFiltersQuery(undefined, { skip }).currentData ?? NO_FILTERS;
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
