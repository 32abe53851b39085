import { SchedulableTriggerInputTypes, type NotificationTriggerInput } from 'expo-notifications';
import { Platform } from 'react-native';

export const ANDROID_CHANNEL_ID = 'shelf-reminders';

/** Uses `Intl`, because in Hermes `Date` keeps the time zone in which the app was launched. */
function getUtcOffsetMs(timestamp: number, timeZone: string): number {
  const parts = new Intl.DateTimeFormat('en-GB', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
  }).formatToParts(timestamp);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  return Date.parse(`${year}-${month}-${day}T${hour}:${minute}Z`) - timestamp;
}

/** Returns a trigger that fires every day at the time of day of `localTime`. */
export function createDailyTrigger(localTime: string): NotificationTriggerInput {
  const utcDate = new Date(`${localTime}Z`);
  return {
    type: SchedulableTriggerInputTypes.DAILY,
    hour: utcDate.getUTCHours(),
    minute: utcDate.getUTCMinutes(),
    channelId: ANDROID_CHANNEL_ID,
  };
}

/** Returns a trigger that fires once, at `localTime` ("2027-06-25T09:00") in `timeZone`. */
export function createTrigger(localTime: string, timeZone: string): NotificationTriggerInput {
  const utcDate = new Date(`${localTime}Z`);
  if (Platform.OS === 'android') {
    // The first estimate can lie on the other side of a daylight-saving change.
    const estimate = utcDate.getTime() - getUtcOffsetMs(utcDate.getTime(), timeZone);
    const date = new Date(utcDate.getTime() - getUtcOffsetMs(estimate, timeZone));
    return { type: SchedulableTriggerInputTypes.DATE, date, channelId: ANDROID_CHANNEL_ID };
  }
  // A calendar trigger (iOS only) follows the device's time zone, even while the app is closed.
  return {
    type: SchedulableTriggerInputTypes.CALENDAR,
    year: utcDate.getUTCFullYear(),
    month: utcDate.getUTCMonth() + 1,
    day: utcDate.getUTCDate(),
    hour: utcDate.getUTCHours(),
    minute: utcDate.getUTCMinutes(),
  };
}
