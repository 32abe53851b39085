import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { max } from 'date-fns/max';
import { set } from 'date-fns/set';
import { t } from 'i18next';

import { formatDate } from '@/i18n/format';
import type { LocalNotification } from '@/services/shelf/notifications';

import { formatIsoDate, sortByExpiry } from '../expiry';
import type { ReminderRecords, ShelfItem } from '../types';

const REMINDER_HOUR = 9;

/** iOS keeps only 64 pending notifications for an app. */
const MAX_PENDING_COUNT = 60;

function setReminderHour(date: Date): Date {
  return set(date, { hours: REMINDER_HOUR, minutes: 0, seconds: 0, milliseconds: 0 });
}

export function getDueDate(expiryDate: Date, leadDays: number): string {
  return formatIsoDate(addDays(expiryDate, -leadDays));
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

interface ScheduleInput {
  items: readonly ShelfItem[];
  defaultLeadDays: number;
  deliveredRecords: ReminderRecords;
  /** These count toward `MAX_PENDING_COUNT` before any expiry reminder. */
  routineNotifications?: readonly LocalNotification[];
  now: Date;
  timeZone: string;
}

export interface Schedule {
  /** The notifications that should be pending. An expiry reminder has its item's id. */
  notifications: LocalNotification[];
  /** The records of `notifications`, and of the delivered reminders that still apply. */
  records: ReminderRecords;
}

export function createSchedule(input: ScheduleInput): Schedule {
  const {
    items,
    defaultLeadDays,
    deliveredRecords,
    routineNotifications = [],
    now,
    timeZone,
  } = input;
  const reminders = sortByExpiry(items, now).map(({ item, expiry }) => {
    const leadDays = item.remindLeadDays ?? defaultLeadDays;
    return { item, expiryDate: expiry.date, leadDays, daysUntilDue: expiry.daysLeft - leadDays };
  });
  reminders.sort((first, second) => first.daysUntilDue - second.daysUntilDue);

  const schedule: Schedule = { notifications: [...routineNotifications], records: {} };
  for (const { item, expiryDate, leadDays } of reminders) {
    const dueDate = getDueDate(expiryDate, leadDays);
    const reminderTime = getReminderTime(expiryDate, leadDays, now);
    const deliveredRecord = deliveredRecords[item.id];
    if (deliveredRecord?.dueDate === dueDate) {
      schedule.records[item.id] = deliveredRecord;
    } else if (reminderTime && schedule.notifications.length < MAX_PENDING_COUNT) {
      const localTime = format(reminderTime, "yyyy-MM-dd'T'HH:mm");
      schedule.records[item.id] = { dueDate, localTime };
      schedule.notifications.push({
        id: item.id,
        title: t('shelf.reminders.notificationTitle', { name: item.name }),
        body: t('shelf.reminders.notificationBody', { date: formatDate(expiryDate) }),
        localTime,
        timeZone,
      });
    }
  }
  return schedule;
}
