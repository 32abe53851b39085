import { addDays } from 'date-fns/addDays';
import { max } from 'date-fns/max';
import { set } from 'date-fns/set';
import { t } from 'i18next';

import { formatDate } from '@/i18n/format';
import type { LocalNotification } from '@/services/shelf/notifications';

import { formatIsoDate, sortByExpiry, type ExpiringItem } from '../expiry';
import type { ReminderRecords, ShelfItem } from '../types';

const REMINDER_HOUR = 9;

/** iOS keeps only 64 pending notifications for an app. */
const MAX_PENDING_COUNT = 60;

function setReminderHour(date: Date): Date {
  return set(date, { hours: REMINDER_HOUR, minutes: 0, seconds: 0, milliseconds: 0 });
}

/**
 * Returns 09:00 local time, `leadDays` before `expiryDate`. If that has passed, returns the next
 * 09:00, or null if the item has expired by then.
 */
export function getReminderTime(expiryDate: Date, leadDays: number, now: Date): Date | null {
  const dueTime = setReminderHour(addDays(expiryDate, -leadDays));
  const earliestTime = setReminderHour(now.getHours() < REMINDER_HOUR ? now : addDays(now, 1));
  const reminderTime = max([dueTime, earliestTime]);
  return reminderTime <= setReminderHour(expiryDate) ? reminderTime : null;
}

function createNotification({ item, expiry }: ExpiringItem, triggerAt: string): LocalNotification {
  return {
    id: item.id,
    title: t('shelf.reminders.notificationTitle', { name: item.name }),
    body: t('shelf.reminders.notificationBody', { date: formatDate(expiry.date) }),
    triggerAt,
  };
}

interface ScheduleInput {
  items: readonly ShelfItem[];
  defaultLeadDays: number;
  deliveredRecords: ReminderRecords;
  now: Date;
}

export interface Schedule {
  /** The notifications that should be pending, earliest first. */
  notifications: LocalNotification[];
  /** The records of `notifications`, and of the delivered reminders that still apply. */
  records: ReminderRecords;
}

export function createSchedule(input: ScheduleInput): Schedule {
  const { items, defaultLeadDays, deliveredRecords, now } = input;
  const records: ReminderRecords = {};
  const reminders: { dueDate: string; notification: LocalNotification }[] = [];

  for (const { item, expiry } of sortByExpiry(items, now)) {
    const leadDays = item.remindLeadDays ?? defaultLeadDays;
    const dueDate = formatIsoDate(addDays(expiry.date, -leadDays));
    const triggerAt = getReminderTime(expiry.date, leadDays, now)?.toISOString();
    const deliveredRecord = deliveredRecords[item.id];
    if (deliveredRecord?.dueDate === dueDate) {
      records[item.id] = deliveredRecord;
    } else if (triggerAt) {
      reminders.push({ dueDate, notification: createNotification({ item, expiry }, triggerAt) });
    }
  }

  const earliestReminders = reminders
    .sort(
      (first, second) =>
        Date.parse(first.notification.triggerAt) - Date.parse(second.notification.triggerAt),
    )
    .slice(0, MAX_PENDING_COUNT);
  for (const { dueDate, notification } of earliestReminders) {
    records[notification.id] = { dueDate, triggerAt: notification.triggerAt };
  }
  return { notifications: earliestReminders.map(({ notification }) => notification), records };
}
