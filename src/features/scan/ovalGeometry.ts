/** The oval around the line face, in the face's millimeters. */
import { PREVIEW_ASPECT_RATIO } from './positioning/geometry';

const CENTER_Y = -6;
const RADIUS_X = 93;
const RADIUS_Y = RADIUS_X / PREVIEW_ASPECT_RATIO;
const RING_GAP = 5.5;
const PADDING = 8;

/** Runs clockwise from the top. */
function buildEllipsePath(radiusX: number, radiusY: number): string {
  const arc = `a${radiusX},${radiusY} 0 1 1`;
  return `M0,${CENTER_Y - radiusY} ${arc} 0,${2 * radiusY} ${arc} 0,${-2 * radiusY}`;
}

/** Ramanujan's approximation. */
function computePerimeter(radiusX: number, radiusY: number): number {
  const root = Math.sqrt((3 * radiusX + radiusY) * (radiusX + 3 * radiusY));
  return Math.PI * (3 * (radiusX + radiusY) - root);
}

export const OVAL_BOUNDS = {
  x: -RADIUS_X - PADDING,
  y: CENTER_Y - RADIUS_Y - PADDING,
  width: 2 * (RADIUS_X + PADDING),
  height: 2 * (RADIUS_Y + PADDING),
};
export const OVAL_ASPECT_RATIO = OVAL_BOUNDS.width / OVAL_BOUNDS.height;

export const RING_PROPS = {
  d: buildEllipsePath(RADIUS_X + RING_GAP, RADIUS_Y + RING_GAP),
  fill: 'none',
  strokeWidth: 3,
  strokeLinecap: 'round',
} as const;
export const RING_LENGTH = computePerimeter(RADIUS_X + RING_GAP, RADIUS_Y + RING_GAP);

/** With the even-odd rule, this fills everything outside the oval. */
export const SURROUND_PATH = `M-200,-200 h400 v400 h-400 z ${buildEllipsePath(RADIUS_X, RADIUS_Y)}`;
