import type { DetectedFace, Point } from '@/services/capture/types';

/** Width over height. iOS crops the photo to the preview, and this is the sensor's own shape. */
export const PREVIEW_ASPECT_RATIO = 3 / 4;

/** The mean distance between an adult's eyes, which gives a photo its scale. */
export const EYE_DISTANCE_MM = 63;

export function measureEyeDistance({ eyes: [first, second] }: DetectedFace): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

/**
 * Converts `offsetMm` from the point between the eyes to image pixels. Its `x` runs along the
 * eye line toward the image's right, and its `y` toward the chin.
 */
export function locateFacePoint({ eyes: [first, second] }: DetectedFace, offsetMm: Point): Point {
  const scale = Math.sign(second.x - first.x) / EYE_DISTANCE_MM;
  const axis = { x: (second.x - first.x) * scale, y: (second.y - first.y) * scale };
  return {
    x: (first.x + second.x) / 2 + axis.x * offsetMm.x - axis.y * offsetMm.y,
    y: (first.y + second.y) / 2 + axis.y * offsetMm.x + axis.x * offsetMm.y,
  };
}
