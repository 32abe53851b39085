import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import type { TextVariant } from '@/constants/typography';

import { Text } from './Text';

function measureMaxFontSize(variant: TextVariant): number {
  render(<Text variant={variant}>Sample</Text>);
  const { style, maxFontSizeMultiplier } = screen.getByText('Sample').props;
  return StyleSheet.flatten(style).fontSize * maxFontSizeMultiplier;
}

test('the largest text size keeps the order of the type scale', () => {
  const variants = ['caption', 'body', 'subheading', 'heading', 'title', 'display'] as const;

  const fontSizes = variants.map(measureMaxFontSize);

  expect(fontSizes).toEqual([...fontSizes].sort((first, second) => first - second));
});

test('a title stays under 36 points at the largest text size', () => {
  expect(measureMaxFontSize('title')).toBeLessThan(36);
});
