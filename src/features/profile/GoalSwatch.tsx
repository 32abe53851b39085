import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Goal, PoreShape } from '@/api/generated/api';
import { buildDotsPath, createHexGrid, type Point } from '@/components/face/stipple';
import { TINT_OPACITY, type ColorToken } from '@/constants/colors';
import { useColors } from '@/state/theme';

const SIZE = 56;
const MIN_RADIUS = 0.6;
const GRID = createHexGrid(7, 21).filter(({ x, y }) => Math.hypot(x, y) < 22);

function buildSwatchPath(computeRadius: (point: Point) => number, shape?: PoreShape): string {
  const dots = GRID.map((point) => ({
    ...point,
    radius: Math.max(MIN_RADIUS, computeRadius(point)),
  }));
  return buildDotsPath(dots, shape);
}

const SWATCHES: Record<Goal, { color: ColorToken; path: string }> = {
  pores: { color: 'poreSize', path: buildSwatchPath(({ x, y }) => 3 - Math.hypot(x, y) / 11) },
  oil: { color: 'oil', path: buildSwatchPath(({ y }) => 1.6 + y / 26, 'teardrop') },
  redness: { color: 'redness', path: buildSwatchPath(({ x, y }) => 3 - Math.abs(y + x / 2) / 7) },
  spots: {
    color: 'darkSpots',
    path: buildSwatchPath(
      ({ x, y }) => 5 - Math.min(Math.hypot(x + 7, y + 8), Math.hypot(x - 10, y - 10)) / 2,
    ),
  },
  breakouts: {
    color: 'breakouts',
    path: buildSwatchPath(({ x, y }) => 4.4 - Math.hypot(x, y) / 3),
  },
  blackheads: { color: 'blackheads', path: buildSwatchPath(({ x }) => (x % 10.5 === 0 ? 2.2 : 0)) },
};

/** A patch of dots that suggests what `goal` is about, in the color of its metric. */
export function GoalSwatch({ goal }: { goal: Goal }) {
  const { color, path } = SWATCHES[goal];
  const fill = useColors()[color];
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
        <Circle r={SIZE / 2} fill={fill} opacity={TINT_OPACITY} />
        <Path d={path} fill={fill} />
      </Svg>
    </View>
  );
}
