import { parseISO } from 'date-fns/parseISO';

import type { Tier } from '@/api/generated/api';
import { shelfActions } from '@/features/shelf/shelfSlice';
import type { Placement, ShelfItem } from '@/features/shelf/types';
import type { Services } from '@/services/context';
import { NativeDatePicker } from '@/services/shelf/DatePicker';
import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '@/services/shelf/notifications';

import { launchTestApp } from './app';
import { buildEntitlement } from './entitlements';
import { buildShelfItem } from './shelfItems';

/** A notification counts as delivered, and is no longer pending, once its time has passed. */
export class MemoryNotifications implements Notifications {
  permission: NotificationPermission = 'undetermined';
  /** The user's answer to a permission request. */
  requestResult: NotificationPermission = 'granted';
  tapListener: ((id: string) => void) | undefined;
  private readonly scheduled = new Map<string, LocalNotification>();

  get pending(): LocalNotification[] {
    return [...this.scheduled.values()].filter(
      ({ localTime, repeatsDaily }) => repeatsDaily || parseISO(localTime) > new Date(),
    );
  }

  getPermission = async () => this.permission;
  requestPermission = jest.fn(async () => (this.permission = this.requestResult));
  listPendingIds = jest.fn(async () => this.pending.map(({ id }) => id));
  scheduleNotification = jest.fn(async (notification: LocalNotification) => {
    this.scheduled.set(notification.id, notification);
  });
  cancelNotification = async (id: string) => void this.scheduled.delete(id);
  dismissDelivered = jest.fn(async () => undefined);

  subscribeToTaps(onTap: (id: string) => void) {
    this.tapListener = onTap;
    return () => (this.tapListener = undefined);
  }
}

interface ShelfAppOptions {
  tier?: Tier;
  services?: Partial<Services>;
}

export async function launchShelfApp({ tier = 'pro', services }: ShelfAppOptions = {}) {
  const notifications = new MemoryNotifications();
  const app = await launchTestApp({
    handleRequest: () => ({ data: buildEntitlement(tier) }),
    services: {
      notifications,
      DatePicker: NativeDatePicker,
      resizeShelfPhoto: async ({ uri }) => `${uri}.resized`,
      ...services,
    },
  });

  function saveItem(id: string, overrides: Partial<ShelfItem> = {}, placement: Placement = 'pm') {
    const item = buildShelfItem(id, overrides);
    app.store.dispatch(shelfActions.itemSaved({ item, placement }));
    return item;
  }

  return { ...app, notifications, saveItem };
}

export type ShelfApp = Awaited<ReturnType<typeof launchShelfApp>>;
