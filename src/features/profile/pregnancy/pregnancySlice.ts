import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface PregnancyChoice {
  isChosen: boolean;
  /** The avoid terms that the choice added. Turning it off removes only these. */
  addedTerms: string[];
}

const initialState: PregnancyChoice = { isChosen: false, addedTerms: [] };

/** The pregnancy or breastfeeding choice. It is never sent: the server sees only avoid terms. */
export const pregnancySlice = createSlice({
  name: 'pregnancy',
  initialState,
  reducers: {
    pregnancyChosen: (_, { payload: addedTerms }: PayloadAction<string[]>) => ({
      isChosen: true,
      addedTerms,
    }),
    pregnancyCleared: () => initialState,
  },
  selectors: { selectPregnancyChoice: (state) => state },
});

export const { pregnancyChosen, pregnancyCleared } = pregnancySlice.actions;
export const { selectPregnancyChoice } = pregnancySlice.selectors;
