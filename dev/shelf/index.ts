import { Platform } from 'react-native';

import type { ShelfServices } from '@/services/shelf';
import { resizePhoto } from '@/services/shelf/resizePhoto';

import { BrowserDatePicker } from './BrowserDatePicker';
import { browserNotifications } from './browserNotifications';

export function createDevShelfServices(): ShelfServices {
  if (Platform.OS !== 'web') {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- expo-notifications warns on import in a browser.
    return (require('@/services/shelf') as typeof import('@/services/shelf')).createShelfServices();
  }
  return {
    notifications: browserNotifications,
    DatePicker: BrowserDatePicker,
    resizeShelfPhoto: resizePhoto,
  };
}
