import ingredientData from '@/api/generated/ingredients.json';

import { createCandidate, findSuggestions } from './suggestions';

const { avoidFamilies, avoidNames } = ingredientData;

const commonCandidates = avoidFamilies
  .filter(({ isCommon }) => isCommon)
  .map(({ label }) => createCandidate(label));

const allCandidates = [
  ...avoidFamilies.map(({ label, terms }) => createCandidate(label, terms)),
  ...avoidNames.map((name) => createCandidate(name)),
];

/** Avoid terms that the server understands, families first. An empty `query` gives common ones. */
export function suggestAvoidTerms(query: string, chosenTerms: readonly string[] = []): string[] {
  return findSuggestions(
    query.trim() === '' ? commonCandidates : allCandidates,
    query,
    chosenTerms,
  );
}
