import { normalizeName } from './normalizeName';

const MAX_SUGGESTION_COUNT = 6;

interface Candidate {
  text: string;
  /** The normalized `text`, followed by other normalized names that lead to it. */
  searchKeys: string[];
}

export function createCandidate(text: string, aliases: readonly string[] = []): Candidate {
  return { text, searchKeys: [text, ...aliases].map(normalizeName) };
}

/** Candidates that start with `query`, then those in which a later word does, in given order. */
export function findSuggestions(
  candidates: readonly Candidate[],
  query: string,
  chosenTexts: readonly string[],
): string[] {
  const prefix = normalizeName(query);
  if (prefix === '' && query.trim() !== '') {
    return [];
  }
  const chosenKeys = new Set(chosenTexts.map(normalizeName));
  const matches = [
    ...candidates.filter(({ searchKeys }) => searchKeys.some((key) => key.startsWith(prefix))),
    ...candidates.filter(({ searchKeys }) => searchKeys.some((key) => key.includes(` ${prefix}`))),
  ];
  return [...new Set(matches.map(({ text }) => text))]
    .filter((text) => !chosenKeys.has(normalizeName(text)))
    .slice(0, MAX_SUGGESTION_COUNT);
}
