import { parseISO } from 'date-fns/parseISO';

import { getTimeZone } from '@/api/timeZone';
import { listRoutineNotifications } from '@/features/routine/reminders';
import { selectReminderTimes } from '@/features/routine/routineSlice';
import { createSerialQueue } from '@/services/serialQueue';
import type { LocalNotification, Notifications } from '@/services/shelf/notifications';
import { selectUserId } from '@/state/session';
import type { AppThunk } from '@/state/thunks';

import {
  selectDefaultLeadDays,
  selectReminderRecords,
  selectShelfItems,
  shelfActions,
} from '../shelfSlice';
import type { ReminderRecords } from '../types';
import { createSchedule, type Schedule } from './schedule';

const EMPTY_SCHEDULE: Schedule = { notifications: [], records: {} };

/** Android can delay an alarm, so a reminder is delivered only once it is no longer pending. */
function findDeliveredRecords(
  records: ReminderRecords,
  pendingIds: string[],
  now: Date,
): ReminderRecords {
  return Object.fromEntries(
    Object.entries(records).filter(
      ([id, { localTime }]) => parseISO(localTime) <= now && !pendingIds.includes(id),
    ),
  );
}

async function replaceNotifications(
  notifications: Notifications,
  pendingIds: string[],
  expected: LocalNotification[],
): Promise<void> {
  const expectedIds = new Set(expected.map(({ id }) => id));
  for (const id of pendingIds) {
    if (!expectedIds.has(id)) await notifications.cancelNotification(id);
  }
  // Unchanged notifications are scheduled again too: a force stop on Android cancels their alarms,
  // but they stay listed as pending.
  for (const notification of expected) await notifications.scheduleNotification(notification);
}

function clearReminders(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services: { notifications } }) => {
    await replaceNotifications(notifications, await notifications.listPendingIds(), []);
    await notifications.dismissDelivered();
  };
}

function scheduleReminders(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { notifications } }) => {
    const pendingIds = await notifications.listPendingIds();
    const now = new Date();
    const timeZone = getTimeZone();
    const requiredSchedule = createSchedule({
      items: selectShelfItems(getState()),
      defaultLeadDays: selectDefaultLeadDays(getState()),
      deliveredRecords: findDeliveredRecords(selectReminderRecords(getState()), pendingIds, now),
      routineNotifications: listRoutineNotifications(
        selectReminderTimes(getState()),
        now,
        timeZone,
      ),
      now,
      timeZone,
    });

    let permission = await notifications.getPermission();
    if (permission === 'undetermined' && requiredSchedule.notifications.length > 0) {
      permission = await notifications.requestPermission();
    }
    const schedule = permission === 'granted' ? requiredSchedule : EMPTY_SCHEDULE;
    await replaceNotifications(notifications, pendingIds, schedule.notifications);

    if (selectUserId(getState()) !== userId) return;
    const status = permission === 'denied' ? 'permissionDenied' : 'synced';
    dispatch(shelfActions.reminderRecordsChanged(schedule.records));
    dispatch(shelfActions.reminderStatusChanged(status));
  };
}

const enqueueTask = createSerialQueue();

/**
 * Makes the pending notifications equal to the signed-in user's reminders, or cancels them all if
 * no user is signed in. Calls run in sequence. A failure sets `reminderStatus` and does not reject.
 */
export function reconcileReminders(): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    enqueueTask(async () => {
      const userId = selectUserId(getState());
      try {
        await dispatch(userId === undefined ? clearReminders() : scheduleReminders(userId));
      } catch {
        dispatch(shelfActions.reminderStatusChanged('failed'));
      }
    });
}
