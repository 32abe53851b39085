/** The words and numbers of `text` in lower case, unaccented and space-separated. */
export function normalizeName(text: string): string {
  const unaccentedText = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/sulph?/g, 'sulf');
  return (unaccentedText.match(/[a-z]+|\d+/g) ?? []).join(' ');
}
