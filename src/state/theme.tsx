import { vars } from 'nativewind';
import { createContext, useContext, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { palettes, type ColorScheme, type Palette } from '@/constants/colors';

function toRgbChannels(color: string): string {
  return [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16)).join(' ');
}

function createVariables(palette: Palette) {
  return vars(
    Object.fromEntries(
      Object.entries(palette).map(([token, color]) => [`--${token}`, toRgbChannels(color)]),
    ),
  );
}

const variables = { light: createVariables(palettes.light), dark: createVariables(palettes.dark) };

const SchemeContext = createContext<ColorScheme>('light');

/** Applies `scheme` to the color classes and to `useColors` below it. */
export function ThemeScope({ scheme, children }: PropsWithChildren<{ scheme: ColorScheme }>) {
  return (
    <SchemeContext value={scheme}>
      <View className="flex-1" style={variables[scheme]}>
        {children}
      </View>
    </SchemeContext>
  );
}

export function useScheme(): ColorScheme {
  return useContext(SchemeContext);
}

export function useColors(): Palette {
  return palettes[useScheme()];
}
