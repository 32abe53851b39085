import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Zone } from '@/api/generated/api';
import { FaceLines } from '@/components/face/FaceLines';
import { FACE_BOUNDS, formatViewBox, HEAD_PATH, ZONE_PATHS } from '@/components/face/paths';
import type { ColorToken } from '@/constants/colors';
import { ZONES } from '@/constants/skin';
import { useColors } from '@/state/theme';

const HEIGHT = 84;
const WIDTH = (HEIGHT * FACE_BOUNDS.width) / FACE_BOUNDS.height;

/** A small face with the zones that a product goes on. Name the zones in text beside it. */
export function ApplicationMap({ zones, tint }: { zones: readonly Zone[]; tint: ColorToken }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT} viewBox={formatViewBox(FACE_BOUNDS)}>
        <FaceLines stroke={colors.primary} fill={colors.background} strokeWidth={2} />
        {zones.length === ZONES.length ? (
          <Path d={HEAD_PATH} fill={colors[tint]} fillOpacity={0.3} />
        ) : (
          zones.map((zone) => (
            <Path key={zone} d={ZONE_PATHS[zone]} fill={colors[tint]} fillOpacity={0.7} />
          ))
        )}
      </Svg>
    </View>
  );
}
