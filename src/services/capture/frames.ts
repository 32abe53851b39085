import type { PictureRef } from 'expo-camera';
import { ImageManipulator, type ImageRef } from 'expo-image-manipulator';

import type { Frame } from './types';

/** At the guided distance a face is about 200 pixels wide, twice what ML Kit needs. */
export const FRAME_HEIGHT = 640;
export const THUMBNAIL_HEIGHT = 240;

const FRAME_QUALITY = 0.8;

async function resizeImage(source: PictureRef | ImageRef, height: number): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    return await context.resize({ height }).renderAsync();
  } finally {
    context.release();
  }
}

/** Writes the two files of a frame, and releases `picture`. */
export async function saveFrame(picture: PictureRef, capturedAtMs: number): Promise<Frame> {
  // Each image holds a native bitmap, which the garbage collector would free too late.
  const images: Partial<Pick<ImageRef, 'release'>>[] = [picture];
  try {
    const frameImage = await resizeImage(picture, FRAME_HEIGHT);
    images.push(frameImage);
    const thumbnailImage = await resizeImage(frameImage, THUMBNAIL_HEIGHT);
    images.push(thumbnailImage);
    const { uri, width, height } = await frameImage.saveAsync({ compress: FRAME_QUALITY });
    const thumbnail = await thumbnailImage.saveAsync({ compress: FRAME_QUALITY, base64: true });
    return {
      uri,
      width,
      height,
      capturedAtMs,
      thumbnail: { uri: thumbnail.uri, base64: thumbnail.base64! },
    };
  } finally {
    images.forEach((image) => image.release?.());
  }
}
