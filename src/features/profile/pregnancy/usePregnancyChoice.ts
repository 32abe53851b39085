import { useSelector } from 'react-redux';

import { useGetProfileQuery } from '@/api/generated/api';
import { useAppDispatch } from '@/state/thunks';

import { pregnancyChoiceChanged, selectPregnancyChoice } from './pregnancySlice';

const PREGNANCY_TERMS = ['Retinoids', 'Hydroquinone', 'Salicylic acid'];

/** Replaces an avoid list, and returns false if it could not. */
export type SaveTerms = (terms: string[]) => boolean | Promise<boolean>;

export type PregnancyChoiceState = ReturnType<typeof usePregnancyChoice>;

function subtractTerms(terms: readonly string[], removedTerms: readonly string[]): string[] {
  const removedKeys = new Set(removedTerms.map((term) => term.toLowerCase()));
  return terms.filter((term) => !removedKeys.has(term.toLowerCase()));
}

function useIsChosenFor(terms: readonly string[]): boolean {
  const { isChosen } = useSelector(selectPregnancyChoice);
  return isChosen && subtractTerms(PREGNANCY_TERMS, terms).length === 0;
}

/** The choice counts as off while the avoid list `terms` lacks one of the choice's terms. */
export function usePregnancyChoice(terms: readonly string[], saveTerms: SaveTerms) {
  const dispatch = useAppDispatch();
  const storedChoice = useSelector(selectPregnancyChoice);

  async function setIsChosen(isChosen: boolean): Promise<void> {
    const addedTerms = isChosen ? subtractTerms(PREGNANCY_TERMS, terms) : [];
    const nextTerms = isChosen
      ? [...terms, ...addedTerms]
      : subtractTerms(terms, storedChoice.addedTerms);
    if (await saveTerms(nextTerms)) dispatch(pregnancyChoiceChanged({ isChosen, addedTerms }));
  }

  return { isChosen: useIsChosenFor(terms), setIsChosen };
}

export function useIsPregnancyChosen(): boolean {
  return useIsChosenFor(useGetProfileQuery().data?.avoidIngredients ?? []);
}
