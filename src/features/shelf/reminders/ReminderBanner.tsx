import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Banner } from '@/components/ui';
import { useServices } from '@/services/context';
import { useAppDispatch } from '@/state/thunks';

import { reconcileReminders } from './reconcileReminders';
import { selectReminderStatus } from '../shelfSlice';

/** Returns why reminders are not scheduled and how to fix it, or null while they are. */
export function useReminderProblem() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { openSystemSettings } = useServices();
  const status = useSelector(selectReminderStatus);
  if (status === 'synced') return null;

  const actions = {
    permissionDenied: { label: t('common.openSettings'), onPress: openSystemSettings },
    failed: { label: t('common.retry'), onPress: () => dispatch(reconcileReminders()) },
  };
  return {
    icon: 'notifications-off-outline' as const,
    title: t(`shelf.reminders.${status}.title`),
    message: t(`shelf.reminders.${status}.message`),
    action: actions[status],
  };
}

export function ReminderBanner() {
  const problem = useReminderProblem();
  return problem && <Banner {...problem} />;
}
