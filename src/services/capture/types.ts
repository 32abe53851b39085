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
  /** The `performance.now()` at which the camera was asked for it. */
  capturedAtMs: number;
  /** A JPEG of the same view that is small enough to decode in JavaScript. */
  thumbnail: { uri: string; base64: string };
}

/** A temporary, unmirrored, full-size JPEG. */
export interface CapturedPhoto {
  uri: string;
  /** False if the flash was disabled or failed. */
  isFlashUsed: boolean;
}

/** A running camera. Calls may overlap: each waits for the one before it. */
export interface CameraSession {
  sampleFrame(): Promise<Frame>;
  takePhoto(isFlashEnabled: boolean): Promise<CapturedPhoto>;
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
  /** Read when the preview mounts. */
  profile: CameraProfile;
  onProfileChange: (changes: Partial<CameraProfile>) => void;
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
  smileProbability: number;
  /** That of the eye that is more likely open. */
  eyesOpenProbability: number;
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
