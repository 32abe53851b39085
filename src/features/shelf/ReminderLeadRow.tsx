import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button, ListRow, Sheet, Text } from '@/components/ui';
import { useAppDispatch } from '@/state/thunks';

import { LeadDayChips } from './reminders/LeadDayChips';
import { selectDefaultLeadDays, shelfActions } from './shelfSlice';

/** The Settings row for the default lead days. */
export function ReminderLeadRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const defaultLeadDays = useSelector(selectDefaultLeadDays);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <>
      <ListRow
        icon="notifications-outline"
        label={t('shelf.reminders.settingLabel')}
        description={t('shelf.reminders.leadDaysBefore', { count: defaultLeadDays })}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        title={t('shelf.reminders.settingLabel')}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
      >
        <Text color="textSecondary">{t('shelf.reminders.settingMessage')}</Text>
        <LeadDayChips
          value={defaultLeadDays}
          onChange={(leadDays) => dispatch(shelfActions.defaultLeadDaysChanged(leadDays))}
        />
      </Sheet>
    </>
  );
}
