import { G, Path } from 'react-native-svg';

import { FEATURES_PATH, HEAD_PATH } from './paths';

interface FaceLinesProps {
  stroke: string;
  fill?: string;
  strokeWidth?: number;
}

/** The head and its features, for use inside an `Svg` whose view box is in face coordinates. */
export function FaceLines({ stroke, fill = 'none', strokeWidth = 0.9 }: FaceLinesProps) {
  return (
    <G stroke={stroke} strokeWidth={strokeWidth} strokeLinecap="round" strokeLinejoin="round">
      <Path d={HEAD_PATH} fill={fill} />
      <Path d={FEATURES_PATH} fill="none" />
    </G>
  );
}
