export const PREGNANCY_TERMS = ['Retinoids', 'Hydroquinone', 'Salicylic acid'];

const PREGNANCY_WORD = 'pregnan(?:t|cy)|breast[ -]?feeding|nursing|lactating';
const FILLER_WORD = "i['’]?m|i|am|currently|and|or|safe|unsafe";
const PREGNANCY_PATTERN = new RegExp(`\\b(?:${PREGNANCY_WORD})\\b`, 'i');
const NON_INGREDIENT_PATTERN = new RegExp(`\\b(?:${PREGNANCY_WORD}|${FILLER_WORD})\\b`, 'gi');

export function mentionsPregnancy(text: string): boolean {
  return PREGNANCY_PATTERN.test(text);
}

/** False for "retinol (pregnancy)", which also names something to avoid. */
export function namesPregnancy(text: string): boolean {
  return mentionsPregnancy(text) && !/\p{L}/u.test(text.replace(NON_INGREDIENT_PATTERN, ''));
}

/** Ignores letter case, as the server does. */
export function subtractTerms(terms: readonly string[], removedTerms: readonly string[]): string[] {
  const removedKeys = new Set(removedTerms.map((term) => term.toLowerCase()));
  return terms.filter((term) => !removedKeys.has(term.toLowerCase()));
}
