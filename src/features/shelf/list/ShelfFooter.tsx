import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Banner, Footnote } from '@/components/ui';
import { useAllowance } from '@/features/billing/useAllowance';

import { selectShelfItemCount } from '../shelfSlice';

export function ShelfFooter({ onAdd }: { onAdd: () => void }) {
  const { t } = useTranslation();
  const allowance = useAllowance('shelf_item', useSelector(selectShelfItemCount));
  return (
    <View className="gap-3">
      {allowance?.isExhausted && (
        <Banner
          icon="sparkles-outline"
          title={t('shelf.limit.title')}
          message={t('shelf.limit.message')}
          action={{ label: t('shelf.limit.action'), onPress: onAdd }}
        />
      )}
      <Footnote icon="lock-closed-outline" text={t('shelf.privacy')} />
    </View>
  );
}
