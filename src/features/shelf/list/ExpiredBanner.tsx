import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Banner } from '@/components/ui';

import { sortByExpiry } from '../expiry';
import { openShelfItem } from '../navigation';
import { selectShelfItems } from '../shelfSlice';

/** Counts the expired items of every slot, and links to the one that expired first. */
export function ExpiredBanner({ today }: { today: Date }) {
  const { t } = useTranslation();
  const expiredItems = sortByExpiry(useSelector(selectShelfItems), today).filter(
    ({ expiry }) => expiry.status === 'expired',
  );
  const firstItem = expiredItems[0]?.item;
  if (!firstItem) return null;

  return (
    <Banner
      tone="danger"
      icon="hourglass-outline"
      title={t('shelf.expiry.expiredTitle', { count: expiredItems.length })}
      action={{
        label: t('shelf.expiry.expiredAction', { name: firstItem.name }),
        onPress: () => openShelfItem(firstItem.id),
      }}
    />
  );
}
