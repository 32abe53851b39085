import { openSettings } from 'expo-linking';

import type { CoreServices } from './context';
import { deviceFileStore } from './fileStore';
import { systemPhotoPicker } from './photoPicker';
import { secureTokenStore } from './tokenStore';

export function createCoreServices(apiUrl: string): CoreServices {
  return {
    apiUrl,
    tokenStore: secureTokenStore,
    fileStore: deviceFileStore,
    photoPicker: systemPhotoPicker,
    openSystemSettings: openSettings,
  };
}
