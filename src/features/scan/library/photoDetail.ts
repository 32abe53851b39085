import type { DetectedFace } from '@/services/capture/types';
import type { Photo } from '@/services/photoPicker';

import { EYE_DISTANCE_MM, measureEyeDistance, TARGET_EYE_DISTANCE } from '../positioning/geometry';

/** The server marks a scan as limited in detail below the same value. */
const MIN_FULL_DETAIL_PIXELS_PER_MM = 6;

/** Assumes a close selfie if `faces` is empty. */
export function isTooSmallForPores({ width, height }: Photo, faces: DetectedFace[]): boolean {
  const eyeDistance =
    faces.length > 0
      ? Math.max(...faces.map(measureEyeDistance))
      : Math.min(width, height) * TARGET_EYE_DISTANCE;
  return eyeDistance / EYE_DISTANCE_MM < MIN_FULL_DETAIL_PIXELS_PER_MM;
}
