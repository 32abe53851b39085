import { useSelector } from 'react-redux';

import { useGetProfileQuery } from '@/api/generated/api';
import { useAppDispatch } from '@/state/thunks';

import { pregnancyChosen, pregnancyCleared, selectPregnancyChoice } from './pregnancySlice';
import { PREGNANCY_TERMS, subtractTerms } from './pregnancyTerms';

/** Replaces an avoid list, and returns false if it could not. */
type SaveTerms = (terms: string[]) => boolean | Promise<boolean>;

export type PregnancyChoiceState = ReturnType<typeof usePregnancyChoice>;

function useIsChosenFor(terms: readonly string[]): boolean {
  const { isChosen } = useSelector(selectPregnancyChoice);
  return isChosen && subtractTerms(PREGNANCY_TERMS, terms).length === 0;
}

/** The choice counts as off while the avoid list `terms` lacks one of the choice's terms. */
export function usePregnancyChoice(terms: readonly string[], saveTerms: SaveTerms) {
  const dispatch = useAppDispatch();
  const { addedTerms } = useSelector(selectPregnancyChoice);
  const isChosen = useIsChosenFor(terms);

  async function turnChoiceOn(): Promise<void> {
    const missingTerms = subtractTerms(PREGNANCY_TERMS, terms);
    const isSaved = await saveTerms([...terms, ...missingTerms]);
    if (isSaved && !isChosen) dispatch(pregnancyChosen(missingTerms));
  }

  async function turnChoiceOff(): Promise<void> {
    if (await saveTerms(subtractTerms(terms, addedTerms))) dispatch(pregnancyCleared());
  }

  return { isChosen, setIsChosen: (value: boolean) => (value ? turnChoiceOn() : turnChoiceOff()) };
}

export function useIsPregnancyChosen(): boolean {
  return useIsChosenFor(useGetProfileQuery().data?.avoidIngredients ?? []);
}
