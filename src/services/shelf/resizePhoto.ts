import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { Photo } from '../photoPicker';

const MAX_SIDE_PIXELS = 1024;
const JPEG_QUALITY = 0.8;

/** Writes a temporary JPEG of at most `MAX_SIDE_PIXELS` on its longer side, and returns its URI. */
export async function resizePhoto({ uri, width, height }: Photo): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    context.resize(width > height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
  }
  const image = await context.renderAsync().finally(() => context.release());
  const result = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => image.release());
  return result.uri;
}
