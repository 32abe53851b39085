import { weakMapMemoize } from '@reduxjs/toolkit';

import ingredientData from '@/api/generated/ingredients.json';
import type { Metric } from '@/constants/skin';

import { foldText, normalizeName } from './normalizeName';
import { createCandidate, findSuggestions } from './suggestions';

export type RoutineSlot = 'am' | 'pm';

export interface ActiveFamily {
  id: string;
  label: string;
  betterSlot: RoutineSlot | null;
  caution: string | null;
  targetMetrics: Metric[];
  /** Other names of the family as a whole. */
  terms: string[];
  memberNames: string[];
  /** Regular expressions that match the normalized names of members. */
  patterns: string[];
}

export const activeFamilies = ingredientData.activeFamilies as ActiveFamily[];

/** "Retinol-free", "retinol alternative", "sans rétinol" and "phyto-retinol" hold no retinol. */
const ABSENCE_CLAIM = new RegExp(ingredientData.absenceClaimPattern, 'g');

export function removeAbsenceClaims(text: string): string {
  return foldText(text).replace(ABSENCE_CLAIM, '');
}

/** The names of the active ingredients in a product name, or in the names of an ingredient list. */
export function findActiveIngredients(source: string | readonly string[]): string[] {
  const names =
    typeof source === 'string'
      ? activeFamilies.flatMap((family) => findMentionedNames(source, family))
      : source.flatMap(findListedMember);
  return [...new Set(names)];
}

/** The families of `activeIngredient`. Typed text such as "AHA/BHA" can name more than one. */
export const findActiveFamilies = weakMapMemoize((activeIngredient: string) =>
  activeFamilies.filter(
    (family) =>
      findMentionedNames(activeIngredient, family).length > 0 ||
      matchesPattern(activeIngredient, family),
  ),
);

const activeCandidates = [
  ...activeFamilies.map(({ label, terms }) => createCandidate(label, terms)),
  ...activeFamilies.flatMap(({ memberNames }) => memberNames.map((name) => createCandidate(name))),
];

export function suggestActiveIngredients(query: string, chosen: readonly string[] = []): string[] {
  return findSuggestions(activeCandidates, query, chosen);
}

/** Family labels do not count in a list, where "BHA" is an antioxidant. */
function findListedMember(printedName: string): string[] {
  const words = toPaddedWords(printedName);
  if (words.includes('polymer')) return [];
  return activeFamilies.flatMap((family) => {
    const [longestName] = family.memberNames
      .filter((name) => words.includes(toPaddedWords(name)))
      .sort((first, second) => second.length - first.length);
    return longestName ?? (matchesPattern(printedName, family) ? printedName : []);
  });
}

/** The members of `family` that `text` mentions, or else its label if `text` mentions the family. */
function findMentionedNames(text: string, family: ActiveFamily): string[] {
  const words = toPaddedWords(text);
  // Product names shorten "Glycolic Acid Toner" to "Glycolic Toner".
  const memberNames = family.memberNames.filter((name) =>
    words.includes(toPaddedWords(name.replace(/ Acid$/, ''))),
  );
  if (memberNames.length > 0) {
    return memberNames.filter(
      (name) => !memberNames.some((other) => other !== name && other.endsWith(name)),
    );
  }
  const isMentioned = [family.label, ...family.terms].some((term) =>
    words.includes(toPaddedWords(term)),
  );
  return isMentioned ? [family.label] : [];
}

function matchesPattern(text: string, family: ActiveFamily): boolean {
  return family.patterns.some((pattern) => new RegExp(pattern).test(toPaddedWords(text)));
}

/** Singular words with a space at both ends, so that `includes` matches whole words. */
const toPaddedWords = weakMapMemoize((text: string) => {
  const words = normalizeName(removeAbsenceClaims(text));
  return ` ${words.replace(/(\w{3})s\b/g, '$1')} `;
});
