const metricColors = {
  poreSize: '#8C7CA6',
  oil: '#6E9A7E',
  redness: '#C16B6B',
  darkSpots: '#9A6B4A',
  breakouts: '#C8923E',
  blackheads: '#6E7686',
};

const light = {
  background: '#F7F3EC',
  surface: '#FFFFFF',
  surfaceMuted: '#EFE9DF',
  surfaceSheet: '#FBF8F2',
  scrim: '#1A1714',
  textPrimary: '#2B2722',
  textSecondary: '#5C564E',
  textMuted: '#6E675D',
  primary: '#665845',
  gradientStart: '#7A6950',
  gradientEnd: '#54483A',
  onPrimary: '#FFFFFF',
  oilProne: '#855C14',
  firmnessRelated: '#6B5892',
  mixed: '#2C6C72',
  success: '#2F7052',
  warning: '#855C14',
  danger: '#A5412F',
  /** Decoration only: its contrast is too low for text. */
  accent: '#B79B6E',
  ...metricColors,
};

export type Palette = typeof light;
export type ColorToken = keyof Palette;
export type ColorScheme = 'light' | 'dark';

const dark: Palette = {
  background: '#1A1714',
  surface: '#241F1A',
  surfaceMuted: '#2E2823',
  surfaceSheet: '#1F1B17',
  scrim: '#000000',
  textPrimary: '#F2EDE3',
  textSecondary: '#C4BCAF',
  textMuted: '#A39B8E',
  primary: '#B7A083',
  gradientStart: '#D0BE9F',
  gradientEnd: '#B7A083',
  onPrimary: '#1A1714',
  oilProne: '#D9A85A',
  firmnessRelated: '#B6A2D6',
  mixed: '#7FBCB8',
  success: '#5FB386',
  warning: '#D9A85A',
  danger: '#D9745E',
  accent: '#CBAE80',
  ...metricColors,
};

export const palettes: Record<ColorScheme, Palette> = { light, dark };

/** Drawn over a photo in either scheme, on a `shadow` that sets them off from any skin tone. */
export const photoColors = {
  outline: '#FFFFFF',
  shadow: '#1A1714',
  poreSize: '#E9DEFF',
  oil: '#9DF0BC',
  redness: '#FF8F9C',
  darkSpots: '#FFEBD1',
  breakouts: '#FFDF8A',
  blackheads: '#D3E2FF',
};

/** The strongest tint on which text of the same color keeps a contrast of 4.5:1. */
export const TINT_OPACITY = 0.08;

/** Appends an alpha channel to a `#RRGGBB` color. `opacity` is from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
