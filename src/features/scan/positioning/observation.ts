/** Turns a frame and its detected faces into what the user sees in the mirrored preview. */
import { decode as decodeJpeg } from 'jpeg-js';

import type { DetectedFace, Frame, Point } from '@/services/capture/types';

import type { Framing } from './framing';
import {
  EYE_DISTANCE_MM,
  locateFacePoint,
  measureEyeDistance,
  PREVIEW_ASPECT_RATIO,
} from './geometry';
import { measureImageLevel, measureLighting, type Lighting, type RgbaImage } from './lighting';

export interface FaceObservation extends Lighting, Omit<DetectedFace, 'eyes'> {
  /** Positive when the face is right of the oval's center in the preview. */
  offsetXMm: number;
  /** Positive when the face is below the oval's center. */
  offsetYMm: number;
  /** Positive when the face is beyond the target distance. */
  offsetZMm: number;
  hasOtherFaces: boolean;
}

export interface Sample {
  capturedAtMs: number;
  /** The largest face. */
  face: FaceObservation | null;
  /** True if no face was found in a frame that is too dark to show one. */
  isUnlit: boolean;
}

const MAX_UNLIT_LEVEL = 40;

const FACE_CENTER_MM = { x: 0, y: 20 };

/** Another face up to this fraction of the user's size is background. The server allows 0.5. */
const MAX_BACKGROUND_FACE_RATIO = 0.4;

function decodeThumbnail({ thumbnail }: Frame): RgbaImage {
  const jpeg = Uint8Array.from(atob(thumbnail.base64), (character) => character.charCodeAt(0));
  return decodeJpeg(jpeg, { useTArray: true });
}

function scaleFace(face: DetectedFace, scale: number): DetectedFace {
  const scalePoint = ({ x, y }: Point) => ({ x: x * scale, y: y * scale });
  return { ...face, eyes: [scalePoint(face.eyes[0]), scalePoint(face.eyes[1])] };
}

export function observeFrame(frame: Frame, faces: DetectedFace[], framing: Framing): Sample {
  const { capturedAtMs } = frame;
  const thumbnail = decodeThumbnail(frame);
  const [face, ...otherFaces] = [...faces].sort(
    (first, second) => measureEyeDistance(second) - measureEyeDistance(first),
  );
  if (!face) {
    return { capturedAtMs, face: null, isUnlit: measureImageLevel(thumbnail) <= MAX_UNLIT_LEVEL };
  }

  const { eyes, ...poseAndExpression } = face;
  const center = locateFacePoint(face, FACE_CENTER_MM);
  const eyeDistance = measureEyeDistance(face);
  const mmPerPixel = EYE_DISTANCE_MM / eyeDistance;
  // The preview shows the middle of a frame that has another shape.
  const viewWidthMm = Math.min(frame.width, frame.height * PREVIEW_ASPECT_RATIO) * mmPerPixel;
  const lighting = measureLighting(thumbnail, scaleFace(face, thumbnail.height / frame.height));
  const observation: FaceObservation = {
    offsetXMm: (frame.width / 2 - center.x) * mmPerPixel,
    offsetYMm: (center.y - frame.height / 2) * mmPerPixel,
    offsetZMm: framing.distanceMm * (viewWidthMm / framing.viewWidthMm - 1),
    hasOtherFaces: otherFaces.some(
      (other) => measureEyeDistance(other) > eyeDistance * MAX_BACKGROUND_FACE_RATIO,
    ),
    ...poseAndExpression,
    ...lighting,
    // Closed eyes hide the pupils that haze is measured on.
    hazeFraction: face.eyesOpenProbability < 0.5 ? 0 : lighting.hazeFraction,
  };
  return { capturedAtMs, face: observation, isUnlit: false };
}
