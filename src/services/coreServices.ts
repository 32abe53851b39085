import { openSettings } from 'expo-linking';

import type { CoreServices } from './context';
import { cropPhoto } from './cropPhoto';
import { deviceFileStore } from './fileStore';
import { systemPhotoPicker } from './photoPicker';
import { deviceResponseStore } from './responseStore';
import { secureTokenStore } from './tokenStore';

export function createCoreServices(apiUrl: string): CoreServices {
  return {
    apiUrl,
    tokenStore: secureTokenStore,
    fileStore: deviceFileStore,
    responseStore: deviceResponseStore,
    photoPicker: systemPhotoPicker,
    cropPhoto,
    openSystemSettings: openSettings,
  };
}
