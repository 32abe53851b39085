import { useCalendars } from 'expo-localization';
import { router, useSegments } from 'expo-router';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { isRoutineNotification } from '@/features/routine/reminders';
import { selectReminderTimes } from '@/features/routine/routineSlice';
import { subscribeToForeground } from '@/services/appState';
import { useServices } from '@/services/context';
import { selectUserId } from '@/state/session';
import { useAppDispatch } from '@/state/thunks';

import { openShelfItem } from './navigation';
import { reconcileReminders } from './reminders/reconcileReminders';
import { selectDefaultLeadDays, selectShelfItems } from './shelfSlice';

function openNotification(id: string): void {
  if (isRoutineNotification(id)) router.navigate('/routine');
  else openShelfItem(id);
}

/** Reconciles the reminders whenever their inputs can change, and opens a tapped one's screen. */
export function ReminderSync() {
  const dispatch = useAppDispatch();
  const { notifications } = useServices();
  const userId = useSelector(selectUserId);
  const items = useSelector(selectShelfItems);
  const defaultLeadDays = useSelector(selectDefaultLeadDays);
  const routineTimes = useSelector(selectReminderTimes);
  const [{ timeZone }] = useCalendars();
  const canOpenItem = useSegments()[0] === '(signed-in)';

  useEffect(() => {
    void dispatch(reconcileReminders());
  }, [dispatch, userId, items, defaultLeadDays, routineTimes, timeZone]);

  useEffect(() => subscribeToForeground(() => void dispatch(reconcileReminders())), [dispatch]);

  useEffect(() => {
    if (canOpenItem) return notifications.subscribeToTaps(openNotification);
  }, [canOpenItem, notifications]);

  return null;
}
