import type { ProductType } from '@/api/generated/api';
import type { ColorToken } from '@/constants/colors';

import type { ContainerShape } from './containerShapes';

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

/** In order of application. */
export const PRODUCT_TYPES = Object.keys(PRODUCT_STYLES) as ProductType[];
