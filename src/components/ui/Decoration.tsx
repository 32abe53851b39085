import type { PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';

import { useFontScale } from '@/hooks/useFontScale';

const MIN_SCALED_WIDTH = 270;

/** A drawing or icon beside text. It is omitted if enlarged text needs its width. */
export function Decoration({ children }: PropsWithChildren) {
  const { width } = useWindowDimensions();
  return width / useFontScale() >= MIN_SCALED_WIDTH ? children : null;
}
