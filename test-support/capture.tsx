/** Test doubles of the capture services. */
import { encode as encodeJpeg } from 'jpeg-js';
import { useEffect } from 'react';
import { View } from 'react-native';

import type { FaceObservation } from '@/features/scan/positioning/observation';
import type { CaptureServices } from '@/services/capture';
import type { CameraPermission, DetectedFace, Frame, PreviewProps } from '@/services/capture/types';
import type { Photo } from '@/services/photoPicker';

export const CENTERED_FACE: FaceObservation = {
  offsetXMm: 0,
  offsetYMm: 0,
  offsetZMm: 0,
  yawDegrees: 0,
  pitchDegrees: 0,
  rollDegrees: 0,
  smileProbability: 0,
  eyesOpenProbability: 1,
  lightLevel: 160,
  clippedFraction: 0,
  sideStops: 0,
  overheadStops: 0,
  backlightStops: 0,
  warmthStops: 1.3,
  tintStops: 0,
  tintImbalanceStops: 0,
  hazeFraction: 0,
  glareStops: 0,
  hasOtherFaces: false,
};

/** RGB gains of skin under white light, with a luma of 1. */
const SKIN_GAINS = [1.17, 0.95, 0.8];

/** `getLevel` returns the luma at a pixel of the 360×480 frame. */
export function createFrame(
  getLevel: (x: number, y: number) => number = () => 160,
  gains = SKIN_GAINS,
): Frame {
  const [width, height, scale] = [144, 192, 2.5];
  const data = Uint8ClampedArray.from({ length: width * height * 4 }, (_, index) => {
    const pixelIndex = index >> 2;
    const level = getLevel((pixelIndex % width) * scale, Math.floor(pixelIndex / width) * scale);
    return level * (gains[index % 4] ?? 1);
  });
  const base64 = encodeJpeg({ data, width, height }, 95).data.toString('base64');
  return {
    uri: 'frame.jpg',
    width: 360,
    height: 480,
    capturedAtMs: 0,
    thumbnail: { uri: 'thumbnail.jpg', base64 },
  };
}

/** An even frame with a dark line through the pupils of `createFace`. */
export function createLitFrame(level = 160): Frame {
  return createFrame((_, y) => (y === 215 ? 10 : level));
}

/** By default, a face that is centered in the oval at the target distance. */
export function createFace({ x = 180, y = 216.5, eyeDistance = 74 } = {}): DetectedFace {
  return {
    eyes: [
      { x: x - eyeDistance / 2, y },
      { x: x + eyeDistance / 2, y },
    ],
    yawDegrees: 0,
    pitchDegrees: 0,
    rollDegrees: 0,
    smileProbability: 0,
    eyesOpenProbability: 1,
  };
}

export function createFakeCapture() {
  const scene = { frame: createLitFrame() };
  const session = {
    sampleFrame: jest.fn(async () => ({ ...scene.frame, capturedAtMs: performance.now() })),
    takePhoto: jest.fn(async (isFlashUsed: boolean) => ({ uri: 'photo.jpg', isFlashUsed })),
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
  return { scene, session, ...services };
}
