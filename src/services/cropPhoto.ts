import { FlipType, ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { Photo } from './photoPicker';

const MAX_SIDE_PIXELS = 1800;
const JPEG_QUALITY = 0.85;

/** The edits are applied in this order, after the photo's EXIF orientation. */
export interface PhotoEdits {
  /** Fractions of the photo's width and height. */
  crop: { x: number; y: number; width: number; height: number };
  /** Clockwise. */
  quarterTurnCount: number;
  isFlipped: boolean;
}

/** Writes a temporary JPEG without EXIF data. */
export type CropPhoto = (uri: string, edits: PhotoEdits) => Promise<Photo>;

export const cropPhoto: CropPhoto = async (uri, { crop, quarterTurnCount, isFlipped }) => {
  const context = ImageManipulator.manipulate(uri);
  try {
    const original = await context.renderAsync();
    const width = Math.floor(crop.width * original.width);
    const height = Math.floor(crop.height * original.height);
    const originX = Math.floor(crop.x * original.width);
    const originY = Math.floor(crop.y * original.height);
    original.release();

    context.crop({ originX, originY, width, height });
    if (Math.max(width, height) > MAX_SIDE_PIXELS) {
      context.resize(width > height ? { width: MAX_SIDE_PIXELS } : { height: MAX_SIDE_PIXELS });
    }
    if (quarterTurnCount > 0) context.rotate(90 * quarterTurnCount);
    if (isFlipped) context.flip(FlipType.Horizontal);

    const image = await context.renderAsync();
    return await image
      .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
      .finally(() => image.release());
  } finally {
    context.release();
  }
};
