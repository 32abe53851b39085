import type { TextStyle } from 'react-native';

export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  serif: 'Fraunces_500Medium',
};

export const textStyles = {
  display: { fontFamily: fontFamilies.serif, fontSize: 44, lineHeight: 54 },
  title: { fontFamily: fontFamilies.serif, fontSize: 30, lineHeight: 38 },
  heading: { fontFamily: fontFamilies.serif, fontSize: 22, lineHeight: 28 },
  subheading: { fontFamily: fontFamilies.serif, fontSize: 18, lineHeight: 26 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  footnoteStrong: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fontFamilies.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

export const MAX_FONT_SCALE = 1.6;

/** As in the platforms' own type scales, titles grow less than body text and stay larger than it. */
export const MAX_TITLE_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.1,
  title: 1.15,
  heading: 1.3,
  subheading: 1.4,
};

/** For text in a fixed header or footer, or in a row of columns that cannot wrap. */
export const MAX_BAR_FONT_SCALE = 1.2;

/** For the labels of a drawing, which keeps its size. */
export const MAX_DRAWING_FONT_SCALE = 1.1;
