export type AvoidListError = 'tooLong' | 'tooMany';

export const MAX_AVOID_TERMS = 100;
const MAX_TERM_LENGTH = 100;

export function findAvoidListError(terms: readonly string[]): AvoidListError | undefined {
  if (terms.length > MAX_AVOID_TERMS) return 'tooMany';
  return terms.some((term) => term.length > MAX_TERM_LENGTH) ? 'tooLong' : undefined;
}
