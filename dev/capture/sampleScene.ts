/** Moves the sample face into the oval as a user would: closer first, then sideways. */
import { Extrapolation, interpolate } from 'react-native-reanimated';

import { PREVIEW_ASPECT_RATIO } from '@/features/scan/positioning/geometry';
import { FRAME_HEIGHT, THUMBNAIL_HEIGHT } from '@/services/capture/frames';
import type { CameraSession } from '@/services/capture/types';

const KEYFRAMES = {
  timeMs: [0, 900, 1900, 2600, 3400],
  scale: [0.56, 0.56, 0.715, 0.715, 0.715],
  offsetX: [0.1, 0.1, 0.1, 0.1, 0],
};

interface SampleScene extends CameraSession {
  drawFrame(canvas: HTMLCanvasElement): void;
}

/** Draws `image` into a rectangle, and stretches its edge pixels over the rest of the canvas. */
function drawWithClampedEdges(canvas: HTMLCanvasElement, image: ImageBitmap, rect: DOMRect) {
  const splitAxis = (sourceSize: number, start: number, end: number, canvasSize: number) => [
    { source: 0, sourceSize: 1, target: 0, targetSize: start + 1 },
    { source: sourceSize - 1, sourceSize: 1, target: end - 1, targetSize: canvasSize },
    { source: 0, sourceSize, target: start, targetSize: end - start },
  ];
  const context = canvas.getContext('2d')!;
  for (const x of splitAxis(image.width, rect.left, rect.right, canvas.width)) {
    for (const y of splitAxis(image.height, rect.top, rect.bottom, canvas.height)) {
      const source = [x.source, y.source, x.sourceSize, y.sourceSize] as const;
      context.drawImage(image, ...source, x.target, y.target, x.targetSize, y.targetSize);
    }
  }
}

export async function createSampleScene(photo: Blob, previewHeight: number): Promise<SampleScene> {
  const image = await createImageBitmap(photo, {
    resizeHeight: previewHeight,
    resizeQuality: 'high',
  });
  const startedAtMs = performance.now();

  function drawFrame(canvas: HTMLCanvasElement) {
    const getValue = (values: number[]) =>
      interpolate(performance.now() - startedAtMs, KEYFRAMES.timeMs, values, Extrapolation.CLAMP);
    const { width, height } = canvas;
    const scale = getValue(KEYFRAMES.scale);
    const margin = (1 - scale) / 2;
    const left = (margin + getValue(KEYFRAMES.offsetX)) * width;
    drawWithClampedEdges(
      canvas,
      image,
      new DOMRect(left, margin * height, scale * width, scale * height),
    );
  }

  function encodeFrame(height: number) {
    const width = height * PREVIEW_ASPECT_RATIO;
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    drawFrame(canvas);
    const uri = canvas.toDataURL('image/jpeg');
    return { uri, width, height, base64: uri.slice(uri.indexOf(',') + 1) };
  }

  return {
    drawFrame,
    sampleFrame: async () => ({
      ...encodeFrame(FRAME_HEIGHT),
      capturedAtMs: performance.now(),
      thumbnail: encodeFrame(THUMBNAIL_HEIGHT),
    }),
    takePhoto: async (isFlashUsed) => ({ uri: URL.createObjectURL(photo), isFlashUsed }),
  };
}
