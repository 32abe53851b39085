import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { formatDate, formatDateTime } from '@/i18n/format';

import { getDueDate, getReminderTime } from './schedule';
import { getExpiry } from '../expiry';
import { selectDefaultLeadDays, selectReminderRecords, selectReminderStatus } from '../shelfSlice';
import type { ShelfItem } from '../types';

/** Says when the reminder of `item` is or was sent, or why there is none. */
export function useReminderText(item: ShelfItem): string {
  const { t } = useTranslation();
  const defaultLeadDays = useSelector(selectDefaultLeadDays);
  const status = useSelector(selectReminderStatus);
  const record = useSelector(selectReminderRecords)[item.id];
  const now = new Date();
  const expiry = getExpiry(item, now);
  if (!expiry) return t('shelf.reminders.none');

  const leadDays = item.remindLeadDays ?? defaultLeadDays;
  if (record?.dueDate === getDueDate(expiry.date, leadDays) && parseISO(record.localTime) <= now) {
    return t('shelf.reminders.sent', { date: formatDate(record.localTime) });
  }
  const reminderTime = getReminderTime(expiry.date, leadDays, now);
  if (!reminderTime) return t('shelf.reminders.none');
  if (status !== 'synced') return t(`shelf.reminders.${status}.title`);
  return t('shelf.reminders.scheduled', { time: formatDateTime(reminderTime) });
}
