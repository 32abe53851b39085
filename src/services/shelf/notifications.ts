import * as ExpoNotifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** An ISO timestamp. */
  triggerAt: string;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  listPending(): Promise<LocalNotification[]>;
  /** Replaces a pending notification that has the same `id`. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  dismissDelivered(): Promise<void>;
  /** Also reports an earlier tap, such as the one that launched the app. Returns an unsubscriber. */
  subscribeToTaps(onTap: (id: string) => void): () => void;
}

const ANDROID_CHANNEL_ID = 'shelf-reminders';

async function getPermission(): Promise<NotificationPermission> {
  const { status, granted } = await ExpoNotifications.getPermissionsAsync();
  if (Platform.OS !== 'android') return status;

  // Android reports "denied" before the first request too. Only a request creates the channel.
  const channel = await ExpoNotifications.getNotificationChannelAsync(ANDROID_CHANNEL_ID);
  if (!channel) return 'undetermined';
  const isChannelEnabled = channel.importance !== ExpoNotifications.AndroidImportance.NONE;
  return granted && isChannelEnabled ? 'granted' : 'denied';
}

function createTrigger(date: Date): ExpoNotifications.NotificationTriggerInput {
  const { CALENDAR, DATE } = ExpoNotifications.SchedulableTriggerInputTypes;
  if (Platform.OS === 'android') return { type: DATE, date, channelId: ANDROID_CHANNEL_ID };
  // A calendar trigger (iOS only) keeps its local time if the zone changes while the app is closed.
  return {
    type: CALENDAR,
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: date.getHours(),
    minute: date.getMinutes(),
  };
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

    async listPending() {
      const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content }) => ({
        id: identifier,
        title: content.title ?? '',
        body: content.body ?? '',
        triggerAt: String(content.data?.triggerAt),
      }));
    },

    async scheduleNotification({ id, title, body, triggerAt }) {
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        // Each platform returns a trigger in its own format, so `listPending` reads `data`.
        content: { title, body, sound: true, data: { triggerAt } },
        trigger: createTrigger(new Date(triggerAt)),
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
