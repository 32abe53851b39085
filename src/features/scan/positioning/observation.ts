/** Turns a frame and its detected faces into what the user sees in the mirrored preview. */
import { decode as decodeJpeg } from 'jpeg-js';

import type { DetectedFace, Frame, Point } from '@/services/capture/types';

import { locateFacePoint, measureEyeDistance, PREVIEW_ASPECT_RATIO } from './geometry';
import { measureLighting, type Lighting, type RgbaImage } from './lighting';

/** Lengths are fractions of the preview's width. */
export interface FaceObservation extends Lighting, Omit<DetectedFace, 'eyes'> {
  /** Positive when the face is right of the oval's center in the preview. */
  offsetX: number;
  /** Positive when the face is below the oval's center. */
  offsetY: number;
  eyeDistance: number;
  hasOtherFaces: boolean;
}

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

/** Describes the largest of `faces`, or returns null if there is none. */
export function observeFace(frame: Frame, faces: DetectedFace[]): FaceObservation | null {
  const [face, ...otherFaces] = [...faces].sort(
    (first, second) => measureEyeDistance(second) - measureEyeDistance(first),
  );
  if (!face) return null;

  // The preview shows the middle of a frame that has another shape.
  const previewWidth = Math.min(frame.width, frame.height * PREVIEW_ASPECT_RATIO);
  const center = locateFacePoint(face, FACE_CENTER_MM);
  const eyeDistance = measureEyeDistance(face);
  const thumbnail = decodeThumbnail(frame);
  return {
    offsetX: (frame.width / 2 - center.x) / previewWidth,
    offsetY: (center.y - frame.height / 2) / previewWidth,
    eyeDistance: eyeDistance / previewWidth,
    yawDegrees: face.yawDegrees,
    pitchDegrees: face.pitchDegrees,
    rollDegrees: face.rollDegrees,
    hasOtherFaces: otherFaces.some(
      (other) => measureEyeDistance(other) > eyeDistance * MAX_BACKGROUND_FACE_RATIO,
    ),
    ...measureLighting(thumbnail, scaleFace(face, thumbnail.height / frame.height)),
  };
}
