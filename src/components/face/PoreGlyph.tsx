import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { PoreShape, PoreType } from '@/api/generated/api';
import { getPoreTypeColor } from '@/constants/skin';
import { useColors } from '@/state/theme';

import { buildDotsPath } from './stipple';

interface PoreGlyphProps {
  poreShape: PoreShape | null;
  poreType: PoreType | null;
}

/** One dot in a zone's pore shape and color. It is hollow if the zone has no shape. */
export function PoreGlyph({ poreShape, poreType }: PoreGlyphProps) {
  const color = useColors()[getPoreTypeColor(poreType)];
  return (
    <View aria-hidden>
      <Svg width={14} height={16} viewBox="-7 -8 14 16">
        <Path
          d={buildDotsPath([{ x: 0, y: 0, radius: 4 }], poreShape ?? 'round')}
          fill={poreShape ? color : 'none'}
          stroke={color}
        />
      </Svg>
    </View>
  );
}
