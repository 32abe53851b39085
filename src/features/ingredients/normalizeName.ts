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
