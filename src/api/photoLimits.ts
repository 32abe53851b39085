const MAX_FILE_BYTES = 25 * 1024 * 1024;
const MAX_PIXEL_COUNT = 9280 * 6944;

interface PhotoSize {
  width: number;
  height: number;
  fileSize?: number;
}

/** Returns the error code with which the server would refuse the photo, or null. */
export function findExceededLimit({ width, height, fileSize = 0 }: PhotoSize) {
  if (fileSize > MAX_FILE_BYTES) return 'file_too_large';
  return width * height > MAX_PIXEL_COUNT ? 'too_many_pixels' : null;
}
