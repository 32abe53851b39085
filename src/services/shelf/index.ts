import type { ComponentType } from 'react';

import { NativeDatePicker, type DatePickerProps } from './DatePicker';
import { createDeviceNotifications, type Notifications } from './notifications';
import { resizePhoto } from './resizePhoto';

export interface ShelfServices {
  notifications: Notifications;
  DatePicker: ComponentType<DatePickerProps>;
  resizeShelfPhoto: typeof resizePhoto;
}

export function createShelfServices(): ShelfServices {
  return {
    notifications: createDeviceNotifications(),
    DatePicker: NativeDatePicker,
    resizeShelfPhoto: resizePhoto,
  };
}
