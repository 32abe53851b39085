import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { ProductType } from '@/api/generated/api';
import { ContainerOutline } from '@/components/product/ContainerOutline';
import { PRODUCT_STYLES } from '@/components/product/productTypes';

const CONTAINER_CENTER_X = 50;
const CONTAINER_PITCH = 52;

interface ProductLineupProps {
  productTypes: readonly ProductType[];
  height: number;
}

/** A drawing of products that stand side by side. It shrinks to fit its parent's width. */
export function ProductLineup({ productTypes, height }: ProductLineupProps) {
  const minX = CONTAINER_CENTER_X - CONTAINER_PITCH / 2;
  return (
    <View aria-hidden className="self-stretch overflow-hidden rounded-2xl bg-background pt-2">
      <Svg
        width="100%"
        height={height}
        viewBox={`${minX} 4 ${productTypes.length * CONTAINER_PITCH} 85`}
        preserveAspectRatio="xMidYMax meet"
      >
        {productTypes.map((productType, index) => (
          <ContainerOutline
            key={index}
            {...PRODUCT_STYLES[productType]}
            offsetX={index * CONTAINER_PITCH}
          />
        ))}
      </Svg>
      <View className="h-3 bg-accent/30" />
    </View>
  );
}
