/** Applies the server's exported avoid rules to ingredient names. */
import { weakMapMemoize } from '@reduxjs/toolkit';

import avoidRules from '@/api/generated/avoidRules.json';

import { removeAbsenceClaims } from './activeIngredients';
import { normalizeName, singularizeName } from './normalizeName';

const MAX_PHRASE_WORD_COUNT = 8;
const WILDCARD = '*';
const BRACKETED_TEXT = /\(.*?\)/g;
const GRADED_TRADE_NAME = /^[a-z]{5,}( ([a-z]{1,2}|\d+))+$/;
const TERM_SEPARATOR = /[,;/&+()]| (?:and|or) /i;

interface Family {
  /** The singularized INCI names of the members that no pattern finds. */
  memberKeys: string[];
  patterns: string[];
  sources: string[];
}

/** Built on first use, so that a launch without an avoid list does not pay for it. */
const getTables = weakMapMemoize(() => {
  const sourceNames = Object.entries<string[]>(avoidRules.sources).flatMap(([source, names]) =>
    [source, ...names].map((name) => ({ name, source })),
  );
  const sourcesByName = new Map<string, string[]>();
  for (const { name, source } of sourceNames.filter(({ name }) => !name.includes(WILDCARD))) {
    const key = singularizeName(name);
    sourcesByName.set(key, [...(sourcesByName.get(key) ?? []), source]);
  }
  const synonymsByInciName = new Map<string, string[]>();
  for (const [synonym, inciName] of Object.entries<string>(avoidRules.inciNamesBySynonym)) {
    synonymsByInciName.set(inciName, [...(synonymsByInciName.get(inciName) ?? []), synonym]);
  }
  return {
    sourcesByName,
    synonymsByInciName,
    derivatives: sourceNames
      .filter(({ name }) => name.includes(WILDCARD))
      .map(({ name, source }) => ({
        pattern: new RegExp(`\\b${name.replaceAll(WILDCARD, '\\w*')}\\b`),
        source,
      })),
    otherMeaningPattern: new RegExp(avoidRules.otherMeaningPattern, 'g'),
    rulesByTerm: new Map(Object.entries<string>(avoidRules.rulesByTerm)),
    inciNamesBySynonym: new Map(Object.entries<string>(avoidRules.inciNamesBySynonym)),
    fillers: new Set(avoidRules.fillers),
    families: Object.entries<Family>(avoidRules.families).map(([id, family]) => ({
      ...family,
      id,
      pattern: new RegExp(family.patterns.join('|') || '(?!)'),
    })),
  };
});

/** Covers `text` from the left with the longest keys of `table`, and single words between them. */
function splitPhrases(text: string, table: ReadonlyMap<string, unknown>): string[] {
  const words = text.split(' ');
  const phrases = [];
  while (words.length > 0) {
    let wordCount = Math.min(words.length, MAX_PHRASE_WORD_COUNT);
    while (wordCount > 1 && !table.has(words.slice(0, wordCount).join(' '))) wordCount -= 1;
    phrases.push(words.splice(0, wordCount).join(' '));
  }
  return phrases;
}

/** Returns rules such as "family:paraben", "source:almond" and "phrase:propylene glycol". */
const listTermRules = weakMapMemoize((term: string): string[] => {
  // Only its capitals tell this abbreviation from the plant.
  const name = term === 'TEA' ? 'Triethanolamine' : term;
  const rules = getTables().rulesByTerm.get(singularizeName(name));
  return rules?.split(',') ?? [term, ...term.split(TERM_SEPARATOR)].flatMap(listPartRules);
});

/** A part with an unknown word is matched literally, so "ellagic acid" does not mean "acids". */
function listPartRules(part: string): string[] {
  const { rulesByTerm, fillers } = getTables();
  const phrases = splitPhrases(singularizeName(part.replace(/[\d.,]+ ?%/g, ' ')), rulesByTerm);
  const names = phrases.filter((phrase) => rulesByTerm.has(phrase) || !fillers.has(phrase));
  // "Vitamin E oil" is a form of that family.
  if (names.at(-1) === 'oil' && rulesByTerm.get(names.at(-2) ?? '')?.startsWith('family:'))
    names.pop();
  const [firstRules, ...otherRules] = names.map((name) => rulesByTerm.get(name));
  // What follows a plant is its form ("rice water"), and a trade name its grade ("Kathon CG").
  const isGraded = GRADED_TRADE_NAME.test(names.join(' '));
  if (firstRules && (isGraded || firstRules.startsWith('source:'))) return firstRules.split(',');
  if (firstRules && otherRules.every(Boolean)) return [firstRules, ...otherRules].join().split(',');
  return names.join('') ? [`phrase:${names.join(' ')}`] : [];
}

function findSources(normalizedName: string): string[] {
  const { sourcesByName, derivatives, otherMeaningPattern } = getTables();
  const name = normalizedName.replace(otherMeaningPattern, '$1');
  return [
    ...splitPhrases(singularizeName(name), sourcesByName).flatMap(
      (phrase) => sourcesByName.get(phrase) ?? [],
    ),
    ...derivatives.filter(({ pattern }) => pattern.test(name)).map(({ source }) => source),
  ];
}

/** Returns the family and source rules that exclude `printedName`, and its singularized names. */
const describeName = weakMapMemoize((printedName: string) => {
  const { families, inciNamesBySynonym, synonymsByInciName } = getTables();
  const text = removeAbsenceClaims(printedName);
  const mainName = text.replace(BRACKETED_TEXT, ' ');
  const names = [mainName, ...mainName.split('/'), ...(text.match(BRACKETED_TEXT) ?? [])];
  const normalizedNames = names.map(normalizeName);
  const keys = names
    .map(singularizeName)
    .flatMap((key) => [key, inciNamesBySynonym.get(key) ?? key]);
  const sources = [...normalizedNames, ...keys].flatMap(findSources);
  const familyIds = families
    .filter(
      (family) =>
        [...normalizedNames, ...keys].some((name) => family.pattern.test(name)) ||
        keys.some((key) => family.memberKeys.includes(key)) ||
        sources.some((source) => family.sources.includes(source)),
    )
    .map(({ id }) => id);
  // A synonym can show a source that the INCI name hides: CI 75470 is carmine.
  const synonyms = keys.flatMap((key) => synonymsByInciName.get(key) ?? []);
  const rules = [
    ...familyIds.map((id) => `family:${id}`),
    ...[...sources, ...synonyms.flatMap(findSources)].map((id) => `source:${id}`),
  ];
  return { rules, joinedKeys: [...keys, ...synonyms].join('|') };
});

/** Matches whole words, however they are spaced: "methyl paraben" or "methylparaben". */
const compilePhrase = weakMapMemoize(
  (phrase: string) => new RegExp(`\\b${[...phrase.replaceAll(' ', '')].join(' ?')}\\b`),
);

export function isExcludedBy(avoidTerm: string, printedName: string): boolean {
  const { rules, joinedKeys } = describeName(printedName);
  return listTermRules(avoidTerm).some((rule) => {
    const [kind, phrase = ''] = rule.split(':');
    return kind === 'phrase' ? compilePhrase(phrase).test(joinedKeys) : rules.includes(rule);
  });
}
