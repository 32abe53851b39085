import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { TINT_OPACITY } from '@/constants/colors';
import { useColors } from '@/state/theme';

import { FaceLines } from './FaceLines';
import { FACE_BOUNDS, formatViewBox, HEAD_PATH } from './paths';
import { buildDotsPath, createHexGrid, type Point } from './stipple';

const FINE_PITCH = 4.6;
const COARSE_PITCH = 7.2;
/** Dot radii, as fractions of the grid pitch. */
const MAX_RADIUS_RATIO = 0.4;
const MIN_RADIUS_RATIO = 0.07;
/** Below this height, in points, the dots of the fine grid blur into each other. */
const MIN_FINE_GRID_HEIGHT = 220;
/** In points, so that the lines keep their weight at every height. */
const LINE_WIDTH = 1.3;

/** Elliptical areas of the right half of the face in which the dots grow toward the center. */
const SHADED_AREAS = [
  { x: 0, y: -77, radiusX: 66, radiusY: 29 },
  { x: 0, y: -58, radiusX: 17, radiusY: 26 },
  { x: 0, y: -8, radiusX: 13, radiusY: 28 },
  { x: 45, y: 11, radiusX: 26, radiusY: 33 },
  { x: 0, y: 76, radiusX: 34, radiusY: 19 },
];

function computeRadiusRatio({ x, y }: Point): number {
  const distances = SHADED_AREAS.map((area) =>
    Math.hypot((Math.abs(x) - area.x) / area.radiusX, (y - area.y) / area.radiusY),
  );
  return MAX_RADIUS_RATIO * (1 - Math.min(...distances) ** 1.4);
}

function buildShadingPath(pitch: number): string {
  return buildDotsPath(
    createHexGrid(pitch, 110)
      .map((point) => ({ ...point, radius: pitch * computeRadiusRatio(point) }))
      .filter(({ radius }) => radius >= pitch * MIN_RADIUS_RATIO),
  );
}

/** The brand illustration. It shows no measurement, so it never stands in for a zone map. */
export function StippledFace({ height }: { height: number }) {
  const colors = useColors();
  const pitch = height < MIN_FINE_GRID_HEIGHT ? COARSE_PITCH : FINE_PITCH;
  const dotsPath = useMemo(() => buildShadingPath(pitch), [pitch]);
  const scale = height / FACE_BOUNDS.height;
  return (
    <View aria-hidden>
      <Svg width={FACE_BOUNDS.width * scale} height={height} viewBox={formatViewBox(FACE_BOUNDS)}>
        <Path d={HEAD_PATH} fill={colors.accent} fillOpacity={TINT_OPACITY} />
        <Path d={dotsPath} fill={colors.accent} />
        <FaceLines stroke={colors.gradientStart} strokeWidth={LINE_WIDTH / scale} />
      </Svg>
    </View>
  );
}
