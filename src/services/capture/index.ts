// This import throws where ML Kit's native module is absent, so no other file makes it.
import { RNMLKitFaceDetector } from '@infinitered/react-native-mlkit-face-detection';

import { createScreenFillLight } from './fillLight';
import { frontCamera } from './frontCamera';
import { createMlKitFaceDetector } from './mlKitFaceDetector';
import { createSystemSpeech, systemScreenReader } from './speech';
import type { FaceCamera, FaceDetector, FillLight, ScreenReader, Speech } from './types';

export interface CaptureServices {
  faceCamera: FaceCamera;
  faceDetector: FaceDetector;
  fillLight: FillLight;
  screenReader: ScreenReader;
  speech: Speech;
}

export function createCaptureServices(): CaptureServices {
  return {
    faceCamera: frontCamera,
    faceDetector: createMlKitFaceDetector(RNMLKitFaceDetector),
    fillLight: createScreenFillLight(),
    screenReader: systemScreenReader,
    speech: createSystemSpeech(),
  };
}
