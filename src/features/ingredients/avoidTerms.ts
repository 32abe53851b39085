import ingredientData from '@/api/generated/ingredients.json';

import { normalizeName } from './normalizeName';
import { createCandidate, findSuggestions } from './suggestions';

const { avoidFamilies, avoidNames } = ingredientData;

const commonCandidates = avoidFamilies
  .filter(({ isCommon }) => isCommon)
  .map(({ label }) => createCandidate(label));

const allCandidates = [
  ...avoidFamilies.map(({ label, terms }) => createCandidate(label, terms)),
  ...avoidNames.map((name) => createCandidate(name)),
];

/** The labels of the families that `chosenTerms` name by a synonym: "Parfum" gives "Fragrance". */
function findFamilyLabels(chosenTerms: readonly string[]): string[] {
  const chosenKeys = new Set(chosenTerms.map(normalizeName));
  return avoidFamilies
    .filter(({ terms }) => terms.some((term) => chosenKeys.has(normalizeName(term))))
    .map(({ label }) => label);
}

/** Avoid terms that the server understands, families first. An empty `query` gives common ones. */
export function suggestAvoidTerms(query: string, chosenTerms: readonly string[] = []): string[] {
  return findSuggestions(query.trim() === '' ? commonCandidates : allCandidates, query, [
    ...chosenTerms,
    ...findFamilyLabels(chosenTerms),
  ]);
}
