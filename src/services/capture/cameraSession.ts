import type { CameraView, PictureRef } from 'expo-camera';
import { ImageManipulator, type ImageRef } from 'expo-image-manipulator';

import { createSerialQueue } from '../serialQueue';
import type { CameraSession, Frame } from './types';

/** ML Kit asks for at least 480×360 pixels. */
export const FRAME_HEIGHT = 480;
export const THUMBNAIL_HEIGHT = 192;

const FRAME_QUALITY = 0.8;
// Stronger compression erases pores.
const PHOTO_QUALITY = 0.95;

const SILENT_JPEG = { shutterSound: false, imageType: 'jpg' } as const;

async function resizeImage(source: PictureRef | ImageRef, height: number): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    return await context.resize({ height }).renderAsync();
  } finally {
    context.release();
  }
}

async function saveFrame(picture: PictureRef): Promise<Frame> {
  // Each image holds a native bitmap, which the garbage collector would free too late.
  const images: Partial<Pick<ImageRef, 'release'>>[] = [picture];
  try {
    const frameImage = await resizeImage(picture, FRAME_HEIGHT);
    images.push(frameImage);
    const thumbnailImage = await resizeImage(frameImage, THUMBNAIL_HEIGHT);
    images.push(thumbnailImage);
    const { uri, width, height } = await frameImage.saveAsync({ compress: FRAME_QUALITY });
    const thumbnail = await thumbnailImage.saveAsync({ compress: FRAME_QUALITY, base64: true });
    return { uri, width, height, thumbnail: { uri: thumbnail.uri, base64: thumbnail.base64! } };
  } finally {
    images.forEach((image) => image.release?.());
  }
}

export function createCameraSession(camera: Pick<CameraView, 'takePictureAsync'>): CameraSession {
  // The native camera throws if two captures overlap.
  const enqueueTask = createSerialQueue();
  return {
    async sampleFrame() {
      const picture = await enqueueTask(() =>
        camera.takePictureAsync({ ...SILENT_JPEG, quality: FRAME_QUALITY, pictureRef: true }),
      );
      return saveFrame(picture);
    },
    async takePhoto() {
      const photo = await enqueueTask(() =>
        camera.takePictureAsync({ ...SILENT_JPEG, quality: PHOTO_QUALITY }),
      );
      return photo.uri;
    },
  };
}
