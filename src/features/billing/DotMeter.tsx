import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { buildDotsPath } from '@/components/face/stipple';
import { useColors } from '@/state/theme';

const DOTS_PER_ROW = 20;
const PITCH = 16;
const REMAINING_RADIUS = 5;
const USED_RADIUS = 2;

/** Draws `limit` dots. The first `remaining` have the larger radius. */
export function DotMeter({ limit, remaining }: { limit: number; remaining: number }) {
  const colors = useColors();
  const width = DOTS_PER_ROW * PITCH;
  const height = Math.ceil(limit / DOTS_PER_ROW) * PITCH;
  const dots = Array.from({ length: limit }, (_, index) => ({
    x: ((index % DOTS_PER_ROW) + 0.5) * PITCH,
    y: (Math.floor(index / DOTS_PER_ROW) + 0.5) * PITCH,
    radius: index < remaining ? REMAINING_RADIUS : USED_RADIUS,
  }));

  return (
    <View aria-hidden className="w-full" style={{ aspectRatio: width / height }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Path d={buildDotsPath(dots.slice(0, remaining))} fill={colors.primary} />
        <Path d={buildDotsPath(dots.slice(remaining))} fill={colors.accent} />
      </Svg>
    </View>
  );
}
