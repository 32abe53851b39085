import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Zone } from '@/api/generated/api';
import { palettes, type ColorToken } from '@/constants/colors';
import { ZONES } from '@/constants/skin';

import { FaceLines } from './FaceLines';
import { FACE_BOUNDS, formatViewBox, HEAD_PATH, ZONE_PATHS } from './paths';

/** Also used in the dark scheme, whose fill makes the gaps between zones look like facial features. */
const FACE_COLORS = palettes.light;

interface HighlightedFaceProps {
  zones: readonly Zone[];
  /** The color of single zones. A whole face is tinted in the accent color instead. */
  tint: ColorToken;
  height: number;
}

/** A small face with `zones` tinted. Screen readers skip it, so name the zones beside it. */
export function HighlightedFace({ zones, tint, height }: HighlightedFaceProps) {
  const width = (height * FACE_BOUNDS.width) / FACE_BOUNDS.height;
  return (
    <View aria-hidden>
      <Svg width={width} height={height} viewBox={formatViewBox(FACE_BOUNDS)}>
        <Path d={HEAD_PATH} fill={FACE_COLORS.background} />
        {zones.length === ZONES.length ? (
          <Path d={HEAD_PATH} fill={FACE_COLORS.accent} fillOpacity={0.35} />
        ) : (
          zones.map((zone) => (
            <Path key={zone} d={ZONE_PATHS[zone]} fill={FACE_COLORS[tint]} fillOpacity={0.55} />
          ))
        )}
        <FaceLines stroke={FACE_COLORS.primary} strokeWidth={2} />
      </Svg>
    </View>
  );
}
