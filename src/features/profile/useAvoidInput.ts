import { useState } from 'react';

import { mergeTerms, replaceTerm, splitEntries } from '@/features/ingredients/termList';

import { findAvoidListError, type AvoidListError } from './avoidList';

export type AvoidInputState = ReturnType<typeof useAvoidInput>;

/** The state of an `AvoidInput`: its chips, and the text that is not a chip yet. */
export function useAvoidInput(initialTerms: readonly string[]) {
  const [terms, setTerms] = useState(initialTerms);
  const [text, setText] = useState('');
  const [error, setError] = useState<AvoidListError>();

  /** Sets `error` instead, and returns false, if `nextTerms` exceed a limit. */
  function applyTerms(nextTerms: string[]): boolean {
    const nextError = findAvoidListError(nextTerms);
    setError(nextError);
    if (!nextError) setTerms(nextTerms);
    return !nextError;
  }

  function addEntries(entries: readonly string[], remainingText = ''): string[] | null {
    const nextTerms = mergeTerms(terms, entries);
    if (!applyTerms(nextTerms)) return null;
    setText(remainingText.trimStart());
    return nextTerms;
  }

  function changeText(nextText: string) {
    setText(nextText);
    setError(undefined);
    const entries = splitEntries(nextText);
    if (entries.length === 1) return;
    const isPasted = nextText.length > text.length + 1;
    if (isPasted) addEntries(entries);
    else addEntries(entries.slice(0, -1), entries.at(-1));
  }

  return {
    terms,
    text,
    error,
    changeText,
    setTerms,
    addTerm: (term: string) => addEntries([term]),
    replaceTerm: (term: string, replacement: string) =>
      applyTerms(replaceTerm(terms, term, replacement)),
    removeTerm: (term: string) => setTerms(terms.filter((other) => other !== term)),
    /** Adds the pending text and returns every term, or sets `error` and returns null. */
    commitText: () => addEntries(splitEntries(text)),
  };
}
