// This import throws where ML Kit's native module is absent, so no other file makes it.
import { RNMLKitFaceDetector } from '@infinitered/react-native-mlkit-face-detection';

import { deviceFileStore } from '../fileStore';
import { readPendingPhoto } from '../photoPicker';
import { createScreenFillLight } from './fillLight';
import { createFrontCamera } from './frontCamera';
import { createMlKitFaceDetector } from './mlKitFaceDetector';
import { createSystemSpeech, systemScreenReader } from './speech';
import type { FaceCamera, FaceDetector, FillLight, ScreenReader, Speech } from './types';

export interface CaptureServices {
  faceCamera: FaceCamera;
  faceDetector: FaceDetector;
  fillLight: FillLight;
  readPendingPhoto: typeof readPendingPhoto;
  screenReader: ScreenReader;
  speech: Speech;
}

export function createCaptureServices(): CaptureServices {
  return {
    faceCamera: createFrontCamera(deviceFileStore),
    faceDetector: createMlKitFaceDetector(RNMLKitFaceDetector),
    fillLight: createScreenFillLight(),
    readPendingPhoto,
    screenReader: systemScreenReader,
    speech: createSystemSpeech(),
  };
}
