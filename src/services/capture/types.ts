import type { ComponentType } from 'react';

export interface Point {
  x: number;
  y: number;
}

/** A small, upright, unmirrored copy of what the camera sees. The caller deletes both files. */
export interface Frame {
  uri: string;
  width: number;
  height: number;
  /** A JPEG of the same view that is small enough to decode in JavaScript. */
  thumbnail: { uri: string; base64: string };
}

/** A running camera. Calls may overlap: each waits for the one before it. */
export interface CameraSession {
  sampleFrame(): Promise<Frame>;
  /** Resolves to the URI of a temporary, unmirrored, full-resolution JPEG. */
  takePhoto(): Promise<string>;
}

export interface CameraOptics {
  /** The shorter side of a full-size photo, in pixels. */
  photoWidth: number;
  /** The 35 mm equivalent that the photo's EXIF data states, if it is plausible. */
  focalLengthMm: number | null;
}

export interface CameraProfile {
  /** Null until the camera has been measured. */
  optics: CameraOptics | null;
  /** False once a change of the picture size has failed. */
  canChangeSize: boolean;
}

export interface PreviewProps {
  onReady: (session: CameraSession) => void;
  onError: () => void;
}

/** `denied` can be asked again; `blocked` changes only in the system settings. */
export type CameraPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface FaceCamera {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** Fills its parent with a mirrored view. The camera runs while this is mounted. */
  Preview: ComponentType<PreviewProps>;
}

/** Coordinates are pixels of the upright image. */
export interface DetectedFace {
  /** The centers of the eyes, in either order. */
  eyes: [Point, Point];
  /** Positive when the face turns to the subject's left, in an unmirrored image. */
  yawDegrees: number;
  /** Positive when the chin is raised. */
  pitchDegrees: number;
  /** Positive when the face leans counterclockwise in the image. */
  rollDegrees: number;
}

export interface FaceDetector {
  /** Rejects if detection fails, which differs from finding no face. */
  detectFaces(imageUri: string): Promise<DetectedFace[]>;
}

export interface Speech {
  /** Interrupts the current utterance. */
  speak(text: string): void;
  stop(): void;
}

export interface ScreenReader {
  /** Reports whether one is on, now and on each change. Returns a function that unsubscribes. */
  watchStatus(onStatus: (isEnabled: boolean) => void): () => void;
  announce(text: string): void;
}

/** Keeps the screen awake at full brightness. */
export interface FillLight {
  turnOn(): void;
  turnOff(): void;
}
