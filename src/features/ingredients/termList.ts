/** True for the comma of "1,2-Hexanediol", "N,N-Dimethylglycine" and "Propane-1,3-Diol". */
function isLocantComma(textBefore: string, textAfter: string): boolean {
  const isInPrefix = /^\s*[\dN](,\s*[\dN])*$/i.test(textBefore);
  return isInPrefix || (/\b\d$/.test(textBefore) && /^(\d|$)/.test(textAfter));
}

/** True inside the brackets of "Parabens (methylparaben, propylparaben)". */
function hasOpenBracket(text: string): boolean {
  return text.lastIndexOf('(') > text.lastIndexOf(')');
}

function splitAtCommas(line: string): string[] {
  const [firstPart = '', ...otherParts] = line.split(',');
  const entries: string[] = [];
  let entry = firstPart;
  for (const part of otherParts) {
    if (isLocantComma(entry, part) || hasOpenBracket(entry)) {
      entry += `,${part}`;
    } else {
      entries.push(entry);
      entry = part;
    }
  }
  return [...entries, entry];
}

/** Splits `text` at list separators. The last entry is empty if `text` ends with one. */
export function splitEntries(text: string): string[] {
  return text.split(/[;\n\t•·|，、]/).flatMap(splitAtCommas);
}

function cleanEntry(entry: string): string {
  return entry
    .replace(/^\s*ingredients\s*:|^[\s*-]+|[\s.,]+$/gi, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns `terms` followed by the `entries` that are neither blank nor already listed. */
export function mergeTerms(terms: readonly string[], entries: readonly string[]): string[] {
  const termsByKey = new Map(terms.map((term) => [term.toLowerCase(), term]));
  for (const term of entries.map(cleanEntry)) {
    if (term !== '' && !termsByKey.has(term.toLowerCase()))
      termsByKey.set(term.toLowerCase(), term);
  }
  return [...termsByKey.values()];
}

/** Returns `terms` with `replacement` in the position of `term`, and without duplicates. */
export function replaceTerm(terms: readonly string[], term: string, replacement: string): string[] {
  return mergeTerms(
    terms.map((other) => (other === term ? replacement : other)),
    [],
  );
}

/** The server matches a term in double quotes as typed, even if it does not know it. */
export function quoteTerm(term: string): string {
  return `"${term}"`;
}

export function unquoteTerm(term: string): string {
  return term.replace(/^"(.+)"$/, '$1');
}
