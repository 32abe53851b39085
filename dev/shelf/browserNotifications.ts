import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '@/services/shelf/notifications';

export const NOTIFICATIONS_KEY = 'stipple-dev/notifications';
export const NOTIFICATION_PERMISSION_KEY = 'stipple-dev/notification-permission';
/** A `CustomEvent` on `window` whose `detail` is the id of the tapped notification. */
export const NOTIFICATION_TAP_EVENT = 'stipple-dev/notification-tap';

function readPending(): LocalNotification[] {
  const stored = JSON.parse(localStorage.getItem(NOTIFICATIONS_KEY) ?? '[]') as LocalNotification[];
  return stored.filter(
    ({ localTime, repeatsDaily }) => repeatsDaily || new Date(localTime) > new Date(),
  );
}

function replaceNotification(id: string, replacements: LocalNotification[]): void {
  const others = readPending().filter((notification) => notification.id !== id);
  localStorage.setItem(NOTIFICATIONS_KEY, JSON.stringify([...others, ...replacements]));
}

/** Keeps the schedule in localStorage and displays nothing. A permission request is granted. */
export const browserNotifications: Notifications = {
  async getPermission() {
    const permission = localStorage.getItem(NOTIFICATION_PERMISSION_KEY) ?? 'undetermined';
    return permission as NotificationPermission;
  },
  async requestPermission() {
    localStorage.setItem(NOTIFICATION_PERMISSION_KEY, 'granted');
    return 'granted';
  },
  listPendingIds: async () => readPending().map(({ id }) => id),
  scheduleNotification: async (notification) =>
    replaceNotification(notification.id, [notification]),
  cancelNotification: async (id) => replaceNotification(id, []),
  dismissDelivered: async () => undefined,
  subscribeToTaps(onTap) {
    const handleEvent = (event: Event) => onTap((event as CustomEvent<string>).detail);
    window.addEventListener(NOTIFICATION_TAP_EVENT, handleEvent);
    return () => window.removeEventListener(NOTIFICATION_TAP_EVENT, handleEvent);
  },
};
