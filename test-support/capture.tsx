/** Test doubles of the capture services. */
import { encode as encodeJpeg } from 'jpeg-js';
import { useEffect } from 'react';
import { View } from 'react-native';

import type { CaptureServices } from '@/services/capture';
import type { CameraPermission, DetectedFace, Frame, PreviewProps } from '@/services/capture/types';
import type { Photo } from '@/services/photoPicker';

/** `getLevel` returns the gray level at a pixel of the 360×480 frame. */
export function createFrame(getLevel: (x: number, y: number) => number = () => 160): Frame {
  const [width, height, scale] = [144, 192, 2.5];
  const data = Uint8Array.from({ length: width * height * 4 }, (_, index) => {
    const pixelIndex = index >> 2;
    return getLevel((pixelIndex % width) * scale, Math.floor(pixelIndex / width) * scale);
  });
  const base64 = encodeJpeg({ data, width, height }, 95).data.toString('base64');
  return { uri: 'frame.jpg', width: 360, height: 480, thumbnail: { uri: 'thumbnail.jpg', base64 } };
}

/** By default, a face that is centered in the oval at the target distance. */
export function createFace({ x = 180, y = 206, eyeDistance = 108 } = {}): DetectedFace {
  return {
    eyes: [
      { x: x - eyeDistance / 2, y },
      { x: x + eyeDistance / 2, y },
    ],
    yawDegrees: 0,
    pitchDegrees: 0,
    rollDegrees: 0,
  };
}

export function createFakeCapture() {
  const frame = createFrame();
  const session = {
    sampleFrame: jest.fn(async () => frame),
    takePhoto: jest.fn(async () => 'photo.jpg'),
  };

  function Preview({ onReady }: PreviewProps) {
    useEffect(() => onReady(session), [onReady]);
    return <View testID="camera-preview" />;
  }

  const services = {
    faceCamera: {
      getPermission: jest.fn(async (): Promise<CameraPermission> => 'granted'),
      requestPermission: jest.fn(async (): Promise<CameraPermission> => 'granted'),
      Preview,
    },
    faceDetector: { detectFaces: jest.fn(async (): Promise<DetectedFace[]> => []) },
    fillLight: { turnOn: jest.fn(), turnOff: jest.fn() },
    readPendingPhoto: jest.fn(async (): Promise<Photo | null> => null),
    screenReader: {
      watchStatus: jest.fn((_onStatus: (isEnabled: boolean) => void) => () => undefined),
      announce: jest.fn(),
    },
    speech: { speak: jest.fn(), stop: jest.fn() },
  } satisfies CaptureServices;
  return { session, ...services };
}
