import { useCalendars } from 'expo-localization';
import { useSegments } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';

import { useServices } from '@/services/context';
import { selectUserId } from '@/state/session';
import { useAppDispatch } from '@/state/thunks';

import { openShelfItem } from './navigation';
import { reconcileReminders } from './reminders/reconcileReminders';
import { selectDefaultLeadDays, selectShelfItems } from './shelfSlice';

/** Reconciles the reminders whenever their inputs can change, and opens a tapped one's item. */
export function ReminderSync() {
  const dispatch = useAppDispatch();
  const { notifications } = useServices();
  const userId = useSelector(selectUserId);
  const items = useSelector(selectShelfItems);
  const defaultLeadDays = useSelector(selectDefaultLeadDays);
  const [{ timeZone }] = useCalendars();
  const canOpenItem = useSegments()[0] === '(signed-in)';

  useEffect(() => {
    void dispatch(reconcileReminders());
  }, [dispatch, userId, items, defaultLeadDays, timeZone]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void dispatch(reconcileReminders());
    });
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(() => {
    if (canOpenItem) return notifications.subscribeToTaps(openShelfItem);
  }, [canOpenItem, notifications]);

  return null;
}
