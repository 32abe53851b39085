import { RNMLKitFaceDetector } from '@infinitered/react-native-mlkit-face-detection';

import { createMlKitFaceDetector } from './mlKitFaceDetector';

const NATIVE_MODULE_PATH =
  '@infinitered/react-native-mlkit-face-detection/build/module/RNMLKitFaceDetectionModule';

// Only the native module is replaced, so the library's own error handling runs.
jest.mock(
  '@infinitered/react-native-mlkit-face-detection/build/module/RNMLKitFaceDetectionModule',
  () => ({ initialize: jest.fn(), detectFaces: jest.fn() }),
);

const nativeModule =
  jest.requireMock<Record<'initialize' | 'detectFaces', jest.Mock>>(NATIVE_MODULE_PATH);

const LEFT_EYE = { x: 126, y: 205 };
const RIGHT_EYE = { x: 234, y: 207 };
const OTHER_POINT = { x: 180, y: 270 };

/** The record of RNMLKitFaceDetectionResult.kt and RNMLKitFaceDetectorResult.swift. */
function createNativeResult(landmarks: Record<string, typeof LEFT_EYE>, probabilities = {}) {
  const face = {
    frame: { origin: { x: 80, y: 100 }, size: { x: 200, y: 200 } },
    landmarks: Object.entries(landmarks).map(([type, position]) => ({ type, position })),
    contours: [],
    trackingID: null,
    headEulerAngleX: 4,
    headEulerAngleY: -12,
    headEulerAngleZ: 2,
    smilingProbability: null,
    leftEyeOpenProbability: null,
    rightEyeOpenProbability: null,
    ...probabilities,
  };
  return { faces: [face], imagePath: 'file:///frame.jpg' };
}

const createDetector = () => createMlKitFaceDetector(RNMLKitFaceDetector);

beforeEach(() => {
  nativeModule.initialize.mockReset().mockResolvedValue(null);
  nativeModule.detectFaces.mockReset().mockResolvedValue({ faces: [], imagePath: '' });
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

it.each([
  ['Android', { 0: OTHER_POINT, 1: OTHER_POINT, 4: LEFT_EYE, 10: RIGHT_EYE, 11: OTHER_POINT }],
  ['iOS', { LeftEar: OTHER_POINT, LeftEye: LEFT_EYE, NoseBase: OTHER_POINT, RightEye: RIGHT_EYE }],
])('reads the eyes and angles of a face from %s', async (_, landmarks) => {
  nativeModule.detectFaces.mockResolvedValue(createNativeResult(landmarks));

  expect(await createDetector().detectFaces('frame.jpg')).toMatchObject([
    { eyes: [LEFT_EYE, RIGHT_EYE], pitchDegrees: 4, yawDegrees: -12, rollDegrees: 2 },
  ]);
});

it('reads the smile and the more open eye', async () => {
  const probabilities = {
    smilingProbability: 0.9,
    leftEyeOpenProbability: 0.1,
    rightEyeOpenProbability: 0.2,
  };
  nativeModule.detectFaces.mockResolvedValue(createNativeResult({}, probabilities));

  expect(await createDetector().detectFaces('frame.jpg')).toMatchObject([
    { smileProbability: 0.9, eyesOpenProbability: 0.2 },
  ]);
});

it('assumes a relaxed face with open eyes if ML Kit classifies neither', async () => {
  nativeModule.detectFaces.mockResolvedValue(createNativeResult({}));

  expect(await createDetector().detectFaces('frame.jpg')).toMatchObject([
    { smileProbability: 0, eyesOpenProbability: 1 },
  ]);
});

it('estimates the eyes from the box if a landmark is missing', async () => {
  nativeModule.detectFaces.mockResolvedValue(createNativeResult({ 4: LEFT_EYE }));

  const [face] = await createDetector().detectFaces('frame.jpg');

  expect(face?.eyes).toEqual([
    { x: 142, y: 178 },
    { x: 218, y: 178 },
  ]);
});

it('detects nothing before initialization has finished', async () => {
  nativeModule.initialize.mockReturnValue(new Promise(() => undefined));

  void createDetector().detectFaces('frame.jpg');
  await new Promise((resolve) => setTimeout(resolve));

  expect(nativeModule.detectFaces).not.toHaveBeenCalled();
});

it('initializes once, with landmarks and classification on', async () => {
  const detector = createDetector();

  await detector.detectFaces('first.jpg');
  await detector.detectFaces('second.jpg');

  expect(nativeModule.initialize.mock.calls).toEqual([
    [{ performanceMode: 'fast', landmarkMode: true, classificationMode: true }],
  ]);
});

it('rejects on a native error, and initializes again for the next frame', async () => {
  const detector = createDetector();
  nativeModule.detectFaces.mockRejectedValueOnce(new Error('Face Detector not initialized'));

  await expect(detector.detectFaces('first.jpg')).rejects.toThrow('ML Kit');
  await detector.detectFaces('second.jpg');

  expect(nativeModule.initialize).toHaveBeenCalledTimes(2);
});
