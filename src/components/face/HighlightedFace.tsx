import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Zone } from '@/api/generated/api';
import type { ColorToken } from '@/constants/colors';
import { ZONES } from '@/constants/skin';
import { useColors } from '@/state/theme';

import { FaceLines } from './FaceLines';
import { FACE_BOUNDS, formatViewBox, HEAD_PATH, ZONE_PATHS } from './paths';

interface HighlightedFaceProps {
  zones: readonly Zone[];
  /** The color of single zones. A whole face is tinted in the accent color instead. */
  tint: ColorToken;
  height: number;
}

/** A small face with `zones` tinted. Screen readers skip it, so name the zones beside it. */
export function HighlightedFace({ zones, tint, height }: HighlightedFaceProps) {
  const colors = useColors();
  const width = (height * FACE_BOUNDS.width) / FACE_BOUNDS.height;
  return (
    <View aria-hidden>
      <Svg width={width} height={height} viewBox={formatViewBox(FACE_BOUNDS)}>
        <FaceLines stroke={colors.primary} fill={colors.background} strokeWidth={2} />
        {zones.length === ZONES.length ? (
          <Path d={HEAD_PATH} fill={colors.accent} fillOpacity={0.35} />
        ) : (
          zones.map((zone) => (
            <Path key={zone} d={ZONE_PATHS[zone]} fill={colors[tint]} fillOpacity={0.7} />
          ))
        )}
      </Svg>
    </View>
  );
}
