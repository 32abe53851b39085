import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Banner } from '@/components/ui';
import { useServices } from '@/services/context';
import { useAppDispatch } from '@/state/thunks';

import { reconcileReminders } from './reconcileReminders';
import { selectReminderStatus } from '../shelfSlice';

/** Says why reminders are not scheduled, and shows nothing while they are. */
export function ReminderBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { openSystemSettings } = useServices();
  const status = useSelector(selectReminderStatus);
  if (status === 'synced') return null;

  const actions = {
    permissionDenied: { label: t('common.openSettings'), onPress: openSystemSettings },
    failed: { label: t('common.retry'), onPress: () => dispatch(reconcileReminders()) },
  };
  return (
    <Banner
      icon="notifications-off-outline"
      title={t(`shelf.reminders.${status}.title`)}
      message={t(`shelf.reminders.${status}.message`)}
      action={actions[status]}
    />
  );
}
