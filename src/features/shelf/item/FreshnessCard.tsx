import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Icon, ProgressBar, Text, type IconName } from '@/components/ui';
import { formatDate } from '@/i18n/format';
import { useAppDispatch } from '@/state/thunks';

import type { Expiry } from '../expiry';
import { EXPIRY_COLORS } from '../expiryDisplay';
import { openShelfItemForm } from '../navigation';
import { useReminderText } from '../reminders/useReminderText';
import type { ShelfItem } from '../types';
import { markItemOpened } from '../undoableActions';

function DateColumn({ label, date }: { label: string; date: Date | string }) {
  return (
    <View>
      <Text variant="overline" color="textMuted">
        {label}
      </Text>
      <Text variant="subheading">{formatDate(date)}</Text>
    </View>
  );
}

function DetailRow({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View className="flex-row items-center gap-2.5">
      <Icon name={icon} size={18} />
      <Text color="textSecondary" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

export function FreshnessCard({ item, expiry }: { item: ShelfItem; expiry: Expiry | null }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const reminderText = useReminderText(item);
  const { openedAt, paoMonths } = item;
  const markOpened = () => dispatch(markItemOpened(item));

  return (
    <Card className="gap-3">
      {openedAt !== null && (
        <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2">
          <DateColumn label={t('shelf.expiry.opened')} date={openedAt} />
          {expiry && (
            <DateColumn
              label={t(`shelf.expiry.${expiry.status === 'expired' ? 'expired' : 'expires'}`)}
              date={expiry.date}
            />
          )}
        </View>
      )}
      {expiry && (
        <ProgressBar
          fraction={expiry.fractionLeft}
          color={EXPIRY_COLORS[expiry.status]}
          height={8}
        />
      )}
      {paoMonths === null ? (
        <Button
          isCompact
          variant="secondary"
          label={t('shelf.item.addPeriod')}
          onPress={() => openShelfItemForm(item.id)}
        />
      ) : (
        <DetailRow icon="hourglass-outline" text={t('shelf.expiry.period', { count: paoMonths })} />
      )}
      {expiry && <DetailRow icon="notifications-outline" text={reminderText} />}
      {openedAt === null && <Button label={t('shelf.item.markOpened')} onPress={markOpened} />}
      {expiry && expiry.status !== 'fresh' && (
        <Button
          isCompact
          variant="secondary"
          icon="refresh"
          label={t('shelf.item.markReplaced')}
          onPress={markOpened}
        />
      )}
    </Card>
  );
}
