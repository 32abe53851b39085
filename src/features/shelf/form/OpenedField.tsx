import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldGroup, SegmentedControl, Text } from '@/components/ui';
import { useToday } from '@/hooks/clock';
import { useServices } from '@/services/context';

import { formatIsoDate } from '../expiry';
import type { DraftFieldProps } from './draft';

export function OpenedField({ draft: { openedAt }, onChange }: DraftFieldProps) {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const today = useToday();
  const [lastOpenedAt, setLastOpenedAt] = useState(openedAt ?? formatIsoDate(today));

  function changeDate(date: Date) {
    setLastOpenedAt(formatIsoDate(date));
    onChange({ openedAt: formatIsoDate(date) });
  }

  return (
    <FieldGroup label={t('shelf.form.freshness')}>
      <SegmentedControl
        label={t('shelf.form.freshness')}
        value={openedAt === null ? 'notOpened' : 'opened'}
        onChange={(value) => onChange({ openedAt: value === 'opened' ? lastOpenedAt : null })}
        segments={[
          { value: 'opened', label: t('shelf.expiry.opened') },
          { value: 'notOpened', label: t('shelf.expiry.notOpened') },
        ]}
      />
      {openedAt !== null && (
        <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-2">
          <Text color="textSecondary">{t('shelf.form.openedDate')}</Text>
          <DatePicker
            accessibilityLabel={t('shelf.form.openedDate')}
            value={parseISO(openedAt)}
            maximumDate={endOfDay(today)}
            onChange={changeDate}
          />
        </View>
      )}
    </FieldGroup>
  );
}
