import type { Config } from 'tailwindcss';

import { palettes } from './src/constants/colors';
import { radii } from './src/constants/layout';

export default {
  content: { relative: true, files: ['./{app,src,dev}/**/*.tsx'] },
  darkMode: 'class',
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset has no ES typings.
  presets: [require('nativewind/preset')],
  theme: {
    // ThemeScope sets these variables from the active palette.
    colors: Object.fromEntries(
      Object.keys(palettes.light).map((token) => [token, `rgb(var(--${token}) / <alpha-value>)`]),
    ),
    extend: {
      borderRadius: { card: `${radii.card}px`, sheet: `${radii.sheet}px` },
      opacity: { 8: '0.08' },
    },
  },
} satisfies Config;
