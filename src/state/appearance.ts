import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';

import type { ColorScheme } from '@/constants/colors';

export type Appearance = ColorScheme | 'auto';

export const appearanceSlice = createSlice({
  name: 'appearance',
  initialState: 'auto' as Appearance,
  reducers: { appearanceChanged: (_, { payload }: PayloadAction<Appearance>) => payload },
  selectors: { selectAppearance: (state) => state },
});

export const { appearanceChanged } = appearanceSlice.actions;
export const { selectAppearance } = appearanceSlice.selectors;

export function usePreferredScheme(): ColorScheme {
  const appearance = useSelector(selectAppearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return appearance === 'auto' ? systemScheme : appearance;
}
