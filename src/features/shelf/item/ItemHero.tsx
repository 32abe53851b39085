import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Footnote, Text } from '@/components/ui';

import type { Expiry } from '../expiry';
import { describeFreshness } from '../expiryDisplay';
import { ProductPhoto } from '../photos/ProductPhoto';
import { usePhotoUri } from '../photos/usePhotoUri';
import type { ShelfItem } from '../types';

export function ItemHero({ item, expiry }: { item: ShelfItem; expiry: Expiry | null }) {
  const { t } = useTranslation();
  const photo = usePhotoUri(item.photoPath);
  return (
    <View className="items-center gap-2 pb-2">
      <View className="mb-1 rounded-3xl bg-accent/15 p-2">
        <ProductPhoto uri={photo.uri} productType={item.productType} className="h-44 w-36" />
      </View>
      <Text role="heading" variant="heading" className="max-w-full text-center">
        {item.name}
      </Text>
      <Badge icon="time-outline" {...describeFreshness(item, expiry)} />
      {photo.isMissing && <Footnote text={t('shelf.item.missingPhoto')} />}
    </View>
  );
}
