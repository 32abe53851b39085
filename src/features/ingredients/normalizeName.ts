/** `text` in lower case and without accents. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** The words and numbers of `text` in lower case, unaccented and space-separated. */
export function normalizeName(text: string): string {
  const respelledText = foldText(text)
    .replace(/sulph?/g, 'sulf')
    .replace(/aluminium/g, 'aluminum')
    .replace(/(col|flav)our/g, '$1or')
    .replace(/vitamin[ae] /g, 'vitamin ');
  return (respelledText.match(/[a-z]+|\d+/g) ?? []).join(' ');
}

/** A key that also ignores spacing: "Methyl paraben" equals "METHYLPARABEN". */
export function makeLookupKey(text: string): string {
  return normalizeName(text).replaceAll(' ', '');
}

/** `normalizeName` without plural endings, and "FD&C Yellow No. 5" reduced to "yellow 5". */
export function singularizeName(text: string): string {
  return normalizeName(text)
    .replace(/\bno (?=\d)|\bf? ?d (?:and )?c (?=[a-z]{3,6} (?:no )?\d)/g, '')
    .replace(/(\w{3})ies\b/g, '$1y')
    .replace(/(\w{3}o|ch)es\b|(\w{3})s\b/g, '$1$2');
}
