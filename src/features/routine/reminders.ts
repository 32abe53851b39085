import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';

import { formatIsoDate } from '@/features/shelf/expiry';
import { ROUTINE_SLOTS } from '@/features/shelf/types';
import type { LocalNotification } from '@/services/shelf/notifications';

import type { ReminderTimes } from './routineSlice';

const NOTIFICATION_ID_PREFIX = 'routine-';

/** Returns the local `time` ("HH:mm") on the day of `date`. */
export function setClockTime(date: Date, time: string): Date {
  return parseISO(`${formatIsoDate(date)}T${time}`);
}

export function isRoutineNotification(id: string): boolean {
  return id.startsWith(NOTIFICATION_ID_PREFIX);
}

/** Each reminder is one repeating notification, so it continues while the app stays closed. */
export function listRoutineNotifications(
  times: ReminderTimes,
  now: Date,
  timeZone: string,
): LocalNotification[] {
  return ROUTINE_SLOTS.filter((slot) => times[slot] !== null).map((slot) => ({
    id: NOTIFICATION_ID_PREFIX + slot,
    title: t(`routine.reminders.${slot}.title`),
    body: t(`routine.reminders.${slot}.body`),
    localTime: `${formatIsoDate(now)}T${times[slot]}`,
    timeZone,
    repeatsDaily: true,
  }));
}
