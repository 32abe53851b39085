import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';

import type { CaptureServices } from '@/services/capture';
import { createScreenFillLight } from '@/services/capture/fillLight';
import { createFrontCamera } from '@/services/capture/frontCamera';
import { createSystemSpeech, systemScreenReader } from '@/services/capture/speech';
import type { ScreenReader } from '@/services/capture/types';
import { deviceFileStore } from '@/services/fileStore';
import { readPendingPhoto } from '@/services/photoPicker';

import { createBrowserCamera } from './browserCamera';
import { createServerFaceDetector } from './serverFaceDetector';
import { browserFileStore } from '../browser/fileStore';

// React Native for Web always reports a screen reader, which would silence the voice.
const absentScreenReader: ScreenReader = {
  watchStatus: () => () => undefined,
  announce: () => undefined,
};

export function createDevCaptureServices(): CaptureServices {
  if (requireOptionalNativeModule('RNMLKitFaceDetection')) {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- It throws without ML Kit.
    const phoneServices: typeof import('@/services/capture') = require('@/services/capture');
    return phoneServices.createCaptureServices();
  }
  const isBrowser = Platform.OS === 'web';
  return {
    faceCamera: isBrowser ? createBrowserCamera() : createFrontCamera(deviceFileStore),
    faceDetector: createServerFaceDetector(isBrowser ? browserFileStore : deviceFileStore),
    fillLight: createScreenFillLight(),
    readPendingPhoto,
    screenReader: isBrowser ? absentScreenReader : systemScreenReader,
    speech: createSystemSpeech(),
  };
}
