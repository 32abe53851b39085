import { clsx } from 'clsx';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { ProductType } from '@/api/generated/api';
import { ContainerOutline } from '@/components/product/ContainerOutline';
import { PRODUCT_STYLES } from '@/components/product/productTypes';

interface ProductPhotoProps {
  uri: string | null;
  /** Selects the drawing. */
  productType: ProductType | null;
  /** Sets the size. */
  className: string;
}

/** Shows a drawing if `uri` is null or unreadable. The name beside it serves screen readers. */
export function ProductPhoto({ uri, productType, className }: ProductPhotoProps) {
  const [failedUri, setFailedUri] = useState<string>();
  return (
    <View aria-hidden className={clsx('overflow-hidden rounded-2xl bg-surfaceMuted', className)}>
      {uri === null || uri === failedUri ? (
        <Svg
          testID="photo-placeholder"
          width="100%"
          height="100%"
          viewBox="10 0 80 100"
          style={StyleSheet.absoluteFill}
        >
          <ContainerOutline
            {...(productType ? PRODUCT_STYLES[productType] : { shape: 'dropper' })}
          />
        </Svg>
      ) : (
        <Image
          testID="product-photo"
          source={{ uri }}
          // A disk cache would keep a copy after the item or the account is deleted.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
          onError={() => setFailedUri(uri)}
        />
      )}
    </View>
  );
}
