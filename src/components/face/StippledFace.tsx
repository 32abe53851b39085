import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/state/theme';

import { FaceLines } from './FaceLines';
import { FACE_BOUNDS, formatViewBox } from './paths';
import { buildDotsPath, createHexGrid, type Point } from './stipple';

const MAX_RADIUS = 1.75;
const MIN_RADIUS = 0.28;

/** Elliptical areas of the right half of the face in which the dots grow toward the center. */
const SHADED_AREAS = [
  { x: 0, y: -77, radiusX: 66, radiusY: 29 },
  { x: 0, y: -58, radiusX: 17, radiusY: 26 },
  { x: 0, y: -8, radiusX: 13, radiusY: 28 },
  { x: 45, y: 11, radiusX: 26, radiusY: 33 },
  { x: 0, y: 76, radiusX: 34, radiusY: 19 },
];

function computeRadius({ x, y }: Point): number {
  const distances = SHADED_AREAS.map((area) =>
    Math.hypot((Math.abs(x) - area.x) / area.radiusX, (y - area.y) / area.radiusY),
  );
  return MAX_RADIUS * (1 - Math.min(...distances) ** 1.4);
}

const DOTS_PATH = buildDotsPath(
  createHexGrid(4.6, 110)
    .map((point) => ({ ...point, radius: computeRadius(point) }))
    .filter(({ radius }) => radius >= MIN_RADIUS),
);

/** The brand illustration. It shows no measurement, so it never stands in for a zone map. */
export function StippledFace({ height }: { height: number }) {
  const { accent } = useColors();
  const width = (height * FACE_BOUNDS.width) / FACE_BOUNDS.height;
  return (
    <View aria-hidden>
      <Svg width={width} height={height} viewBox={formatViewBox(FACE_BOUNDS)}>
        <Path d={DOTS_PATH} fill={accent} />
        <FaceLines stroke={accent} />
      </Svg>
    </View>
  );
}
