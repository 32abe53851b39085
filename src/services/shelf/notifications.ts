import * as ExpoNotifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

import { ANDROID_CHANNEL_ID, createDailyTrigger, createTrigger } from './trigger';

/** Notification channels exist from Android 8. */
const MIN_CHANNEL_API_LEVEL = 26;

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** An ISO date and time without an offset: "2027-06-25T09:00". */
  localTime: string;
  /** An IANA name. */
  timeZone: string;
  /** Fires every day at the time of day of `localTime`, and stays pending. */
  repeatsDaily?: boolean;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  listPendingIds(): Promise<string[]>;
  /** Replaces a pending notification that has the same `id`. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  dismissDelivered(): Promise<void>;
  /** Also reports an earlier tap, such as the one that launched the app. Returns an unsubscriber. */
  subscribeToTaps(onTap: (id: string) => void): () => void;
}

async function getPermission(): Promise<NotificationPermission> {
  const { status, granted } = await ExpoNotifications.getPermissionsAsync();
  if (Platform.OS !== 'android' || Platform.Version < MIN_CHANNEL_API_LEVEL) return status;

  // Android reports "denied" before the first request too. Only a request creates the channel.
  const channel = await ExpoNotifications.getNotificationChannelAsync(ANDROID_CHANNEL_ID);
  if (!channel) return 'undetermined';
  const isChannelEnabled = channel.importance !== ExpoNotifications.AndroidImportance.NONE;
  return granted && isChannelEnabled ? 'granted' : 'denied';
}

export function createDeviceNotifications(): Notifications {
  // Without a handler, a notification that arrives in the foreground is dropped.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission,

    async requestPermission() {
      if (Platform.OS === 'android') {
        await ExpoNotifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
          name: t('shelf.reminders.channelName'),
          importance: ExpoNotifications.AndroidImportance.DEFAULT,
        });
      }
      await ExpoNotifications.requestPermissionsAsync();
      return getPermission();
    },

    async listPendingIds() {
      const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },

    async scheduleNotification({ id, title, body, localTime, timeZone, repeatsDaily }) {
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: repeatsDaily ? createDailyTrigger(localTime) : createTrigger(localTime, timeZone),
      });
    },

    cancelNotification: ExpoNotifications.cancelScheduledNotificationAsync,

    dismissDelivered: ExpoNotifications.dismissAllNotificationsAsync,

    subscribeToTaps(onTap) {
      function handleResponse(response: ExpoNotifications.NotificationResponse | null) {
        if (!response) return;
        ExpoNotifications.clearLastNotificationResponse();
        onTap(response.notification.request.identifier);
      }

      handleResponse(ExpoNotifications.getLastNotificationResponse());
      const subscription =
        ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
