import { useWindowDimensions } from 'react-native';

import { useFontScale } from '@/hooks/useFontScale';

const MIN_SCALED_WIDTH = 270;

/** False if enlarged text needs the width that a decorative illustration would take. */
export function useHasIllustrationSpace(): boolean {
  const { width } = useWindowDimensions();
  return width / useFontScale() >= MIN_SCALED_WIDTH;
}
