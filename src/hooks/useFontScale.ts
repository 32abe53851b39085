import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/constants/typography';

/** The factor by which the phone's text size setting scales `Text`. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
