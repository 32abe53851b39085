import type { ProductType } from '@/api/generated/api';
import type { ContainerShape } from '@/components/product/containerShapes';
import type { ColorToken } from '@/constants/colors';

export const PRODUCT_STYLES: Record<ProductType, { shape: ContainerShape; tint: ColorToken }> = {
  cleanser: { shape: 'pump', tint: 'oil' },
  mask: { shape: 'jar', tint: 'accent' },
  toner: { shape: 'bottle', tint: 'blackheads' },
  exfoliant: { shape: 'bottle', tint: 'mixed' },
  serum: { shape: 'dropper', tint: 'poreSize' },
  spot_treatment: { shape: 'tube', tint: 'blackheads' },
  retinoid: { shape: 'dropper', tint: 'darkSpots' },
  moisturizer: { shape: 'jar', tint: 'redness' },
  sunscreen: { shape: 'tube', tint: 'breakouts' },
};

export const PRODUCT_TYPES = Object.keys(PRODUCT_STYLES) as ProductType[];
