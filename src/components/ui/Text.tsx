import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorToken } from '@/constants/colors';
import {
  MAX_FONT_SCALE,
  MAX_TITLE_FONT_SCALES,
  textStyles,
  type TextVariant,
} from '@/constants/typography';
import { useColors } from '@/state/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

export function Text({ variant = 'body', color = 'textPrimary', style, ...props }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TITLE_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[textStyles[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
