import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Banner, FieldGroup } from '@/components/ui';
import { useToday } from '@/hooks/clock';

import { getExpiry } from '../expiry';
import { EXPIRY_COLORS, formatExpiryDate } from '../expiryDisplay';
import { LeadDayChips } from '../reminders/LeadDayChips';
import { useReminderText } from '../reminders/useReminderText';
import { selectDefaultLeadDays } from '../shelfSlice';
import { convertDraftToItem, type DraftFieldProps } from './draft';

/** The lead days, and a preview of the expiry. Shows nothing without a period after opening. */
export function ReminderField({ draft, onChange }: DraftFieldProps) {
  const { t } = useTranslation();
  const defaultLeadDays = useSelector(selectDefaultLeadDays);
  const item = convertDraftToItem(draft);
  const expiry = getExpiry(item, useToday());
  const reminderText = useReminderText(item);
  if (item.paoMonths === null) return null;

  return (
    <FieldGroup label={t('shelf.form.leadDays')}>
      <LeadDayChips
        value={item.remindLeadDays ?? defaultLeadDays}
        onChange={(remindLeadDays) => onChange({ remindLeadDays })}
      />
      {expiry && (
        <Banner
          tone={EXPIRY_COLORS[expiry.status]}
          icon="calendar-outline"
          title={formatExpiryDate(expiry)}
          message={reminderText}
        />
      )}
    </FieldGroup>
  );
}
