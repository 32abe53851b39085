/** Warns about a library photo before it is uploaded. The server decides with the same limits. */
import type { DetectedFace } from '@/services/capture/types';
import type { Photo } from '@/services/photoPicker';

import { EYE_DISTANCE_MM, measureEyeDistance, TARGET_EYE_DISTANCE } from '../positioning/geometry';

const MAX_FILE_BYTES = 25 * 1024 * 1024;
const MAX_PIXEL_COUNT = 9280 * 6944;
const MIN_FULL_DETAIL_PIXELS_PER_MM = 6;

export function findExceededLimit({ width, height, fileSize = 0 }: Photo) {
  if (fileSize > MAX_FILE_BYTES) return 'file_too_large';
  return width * height > MAX_PIXEL_COUNT ? 'too_many_pixels' : null;
}

/** Assumes a close selfie if `faces` is empty. */
export function isTooSmallForPores({ width, height }: Photo, faces: DetectedFace[]): boolean {
  const eyeDistance =
    faces.length > 0
      ? Math.max(...faces.map(measureEyeDistance))
      : Math.min(width, height) * TARGET_EYE_DISTANCE;
  return eyeDistance / EYE_DISTANCE_MM < MIN_FULL_DETAIL_PIXELS_PER_MM;
}
