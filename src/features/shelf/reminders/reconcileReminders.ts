import { parseISO } from 'date-fns/parseISO';
import { shallowEqual } from 'react-redux';

import { getTimeZone } from '@/api/timeZone';
import type { LocalNotification, Notifications } from '@/services/shelf/notifications';
import { selectUserId } from '@/state/session';
import type { AppThunk } from '@/state/thunks';

import { createSchedule, type Schedule } from './schedule';
import {
  selectDefaultLeadDays,
  selectReminderRecords,
  selectShelfItems,
  shelfActions,
} from '../shelfSlice';
import type { ReminderRecords } from '../types';

const EMPTY_SCHEDULE: Schedule = { notifications: [], records: {} };

/** Android can delay an alarm, so a reminder is delivered only once it is no longer pending. */
function findDeliveredRecords(
  records: ReminderRecords,
  pending: LocalNotification[],
  now: Date,
): ReminderRecords {
  const pendingIds = new Set(pending.map(({ id }) => id));
  return Object.fromEntries(
    Object.entries(records).filter(
      ([id, { localTime }]) => parseISO(localTime) <= now && !pendingIds.has(id),
    ),
  );
}

async function replacePending(
  notifications: Notifications,
  pending: LocalNotification[],
  expected: LocalNotification[],
): Promise<void> {
  const expectedIds = new Set(expected.map(({ id }) => id));
  for (const { id } of pending) {
    if (!expectedIds.has(id)) await notifications.cancelNotification(id);
  }
  for (const notification of expected) {
    const isPending = pending.some((other) => shallowEqual(other, notification));
    if (!isPending) await notifications.scheduleNotification(notification);
  }
}

function clearReminders(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services: { notifications } }) => {
    await replacePending(notifications, await notifications.listPending(), []);
    await notifications.dismissDelivered();
  };
}

function scheduleReminders(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { notifications } }) => {
    const pending = await notifications.listPending();
    const now = new Date();
    const requiredSchedule = createSchedule({
      items: selectShelfItems(getState()),
      defaultLeadDays: selectDefaultLeadDays(getState()),
      deliveredRecords: findDeliveredRecords(selectReminderRecords(getState()), pending, now),
      now,
      timeZone: getTimeZone(),
    });

    let permission = await notifications.getPermission();
    if (permission === 'undetermined' && requiredSchedule.notifications.length > 0) {
      permission = await notifications.requestPermission();
    }
    const schedule = permission === 'granted' ? requiredSchedule : EMPTY_SCHEDULE;
    await replacePending(notifications, pending, schedule.notifications);

    if (selectUserId(getState()) !== userId) return;
    const status = permission === 'denied' ? 'permissionDenied' : 'synced';
    dispatch(shelfActions.reminderRecordsChanged(schedule.records));
    dispatch(shelfActions.reminderStatusChanged(status));
  };
}

let lastReconciliation: Promise<void> = Promise.resolve();

/**
 * Makes the pending notifications equal to the signed-in user's shelf, or cancels all of them if
 * no user is signed in. Calls run in sequence. A failure sets `reminderStatus` and does not reject.
 */
export function reconcileReminders(): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    lastReconciliation = lastReconciliation.then(async () => {
      const userId = selectUserId(getState());
      try {
        await dispatch(userId === undefined ? clearReminders() : scheduleReminders(userId));
      } catch {
        dispatch(shelfActions.reminderStatusChanged('failed'));
      }
    });
    return lastReconciliation;
  };
}
