import type {
  RNMLKitFace,
  RNMLKitFaceDetector,
} from '@infinitered/react-native-mlkit-face-detection';

import type { DetectedFace, FaceDetector, Point } from './types';

const OPTIONS = { performanceMode: 'fast', landmarkMode: true, classificationMode: true };

/** Android sends `FaceLandmark.LEFT_EYE` and `RIGHT_EYE` as numbers, and iOS sends their names. */
const EYE_LANDMARK_PATTERN = /^(4|10)$|(left|right)eye$/i;

/** Where the eyes lie in the box of an upright face, as fractions of its size. */
const EYES_IN_BOX = { leftX: 0.31, rightX: 0.69, y: 0.39 };

type NativeDetector = Pick<RNMLKitFaceDetector, 'initialize' | 'detectFaces'>;

function locateEyes({ landmarks, frame: { origin, size } }: RNMLKitFace): [Point, Point] {
  const [first, second] = landmarks.filter(({ type }) => EYE_LANDMARK_PATTERN.test(type ?? ''));
  if (first?.position && second?.position) return [first.position, second.position];
  // ML Kit omits the landmark of an eye that it cannot see.
  const y = origin.y + size.y * EYES_IN_BOX.y;
  return [
    { x: origin.x + size.x * EYES_IN_BOX.leftX, y },
    { x: origin.x + size.x * EYES_IN_BOX.rightX, y },
  ];
}

// The typings declare `hasHeadEulerAngle*`, but neither platform sends those fields.
function toDetectedFace(face: RNMLKitFace): DetectedFace {
  return {
    eyes: locateEyes(face),
    yawDegrees: face.headEulerAngleY ?? 0,
    pitchDegrees: face.headEulerAngleX ?? 0,
    rollDegrees: face.headEulerAngleZ ?? 0,
    smileProbability: face.smilingProbability ?? 0,
    eyesOpenProbability: Math.max(
      face.leftEyeOpenProbability ?? 1,
      face.rightEyeOpenProbability ?? 1,
    ),
  };
}

export function createMlKitFaceDetector(
  Detector: new (options: typeof OPTIONS, deferInitialization: boolean) => NativeDetector,
): FaceDetector {
  const detector = new Detector(OPTIONS, true);
  let initialization: Promise<void> | null = null;
  return {
    async detectFaces(imageUri) {
      initialization ??= detector.initialize();
      await initialization;
      // The library catches every native error, a failed initialization included.
      const result = await detector.detectFaces(imageUri);
      if (!result) {
        initialization = null;
        throw new Error('ML Kit face detection failed.');
      }
      return result.faces.map(toDetectedFace);
    },
  };
}
