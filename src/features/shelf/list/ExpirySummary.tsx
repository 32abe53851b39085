import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar, Text } from '@/components/ui';
import { formatDate } from '@/i18n/format';

import { getExpiry } from '../expiry';
import { describeFreshness, formatExpiryDate } from '../expiryDisplay';
import type { ShelfItem } from '../types';

export function ExpirySummary({ item, today }: { item: ShelfItem; today: Date }) {
  const { t } = useTranslation();
  const { openedAt, paoMonths } = item;
  const expiry = getExpiry(item, today);
  const { label, color } = describeFreshness(item, expiry);

  return (
    <View className="gap-1">
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
      {expiry && <ProgressBar fraction={expiry.fractionLeft} color={color} height={4} />}
      <View>
        {openedAt !== null && (
          <Text variant="footnote" color="textMuted">
            {t('shelf.expiry.openedOn', { date: formatDate(openedAt) })}
          </Text>
        )}
        {paoMonths !== null && (
          <Text variant="footnote" color="textMuted">
            {expiry ? formatExpiryDate(expiry) : t('shelf.expiry.period', { count: paoMonths })}
          </Text>
        )}
      </View>
    </View>
  );
}
