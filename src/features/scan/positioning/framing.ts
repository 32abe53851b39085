/** Chooses the distance to guide to. Focus outranks resolution. */
import bandTable from '@/api/generated/bands.json';
import type { CameraOptics } from '@/services/capture/types';

export interface Framing {
  /** The target distance from the camera to the eyes. */
  distanceMm: number;
  /** The width that the photo covers at `distanceMm`. */
  viewWidthMm: number;
}

/** A narrower range is smaller than the movement that one spoken prompt causes. */
export const DISTANCE_TOLERANCE_MM = 25;

/** The server marks a scan as limited in detail below this value. */
export const MIN_FULL_DETAIL_PIXELS_PER_MM = bandTable.minFullDetailPixelsPerMm;
const PREFERRED_PIXELS_PER_MM = 8;

/** A fixed-focus camera blurs pores when it is nearer than `min`. */
const TARGET_DISTANCE_MM = { min: 280, preferredMin: 305, max: 325 };
const BLUR_STEP_MM = 40;
const MAX_BLUR_STEP_COUNT = 2;

/** The shorter side of a 4:3 frame that has the diagonal of 35 mm film. */
const FILM_WIDTH_MM = 25.96;
const DEFAULT_FOCAL_LENGTH_MM = 26;
const DEFAULT_PHOTO_WIDTH = 2448;

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** `blurCount` is the number of this camera's photos that were refused for blur. */
export function chooseFraming(optics: CameraOptics | null, blurCount: number): Framing {
  const focalRatio = (optics?.focalLengthMm ?? DEFAULT_FOCAL_LENGTH_MM) / FILM_WIDTH_MM;
  const focalLengthPixels = focalRatio * (optics?.photoWidth ?? DEFAULT_PHOTO_WIDTH);
  const findFurthestTarget = (pixelsPerMm: number) =>
    Math.floor(focalLengthPixels / pixelsPerMm) - DISTANCE_TOLERANCE_MM;

  const { min, preferredMin, max } = TARGET_DISTANCE_MM;
  const nearestMm = clampValue(
    findFurthestTarget(MIN_FULL_DETAIL_PIXELS_PER_MM),
    min,
    preferredMin,
  );
  const distanceMm =
    clampValue(findFurthestTarget(PREFERRED_PIXELS_PER_MM), nearestMm, max) +
    BLUR_STEP_MM * Math.min(blurCount, MAX_BLUR_STEP_COUNT);
  return { distanceMm, viewWidthMm: distanceMm / focalRatio };
}
